import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { holdQuestions } from '@/lib/hooks/core/questions';
import { IconButton } from './Button';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** Any other sheet makes questions wait until it has closed. */
  isQuestion?: boolean;
  children: ReactNode;
}

/** A dialog at the foot of the screen, in the thumb's reach. It is open while it is rendered. */
export function Sheet({ title, onClose, isQuestion, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => (isQuestion ? undefined : holdQuestions()), [isQuestion]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end bg-scrim">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="grow"
          style={{ minHeight: top + 12 }}
        />
        <View
          onAccessibilityEscape={onClose}
          className="w-full max-w-[520px] shrink self-center rounded-t-lg bg-card"
        >
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-2 px-3 pt-2" style={{ paddingBottom: bottom + 18 }}>
              <View className="flex-row items-center gap-1">
                <Text heading={2} size="lead" bold maxScale={1.5} className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
              </View>
              {children}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
