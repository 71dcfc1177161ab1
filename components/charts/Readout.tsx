import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  text: string;
  onOpen?(): void;
  onClose(): void;
}

/** The values under the finger. It covers the chart's key and title, where the hand cannot hide it. */
export function Readout({ text, onOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const Body = onOpen ? Pressable : View;
  return (
    <View className="absolute -inset-x-1 -top-[42px]  bottom-0">
      <View
        testID="readout"
        className="absolute bottom-0 min-h-full w-full flex-row items-center rounded-md bg-ink"
      >
        <Body
          {...(onOpen && { role: 'button', onPress: onOpen })}
          className={`min-h-control flex-1 flex-row items-center py-1 pl-2 ${onOpen ? 'active:opacity-70' : ''}`}
        >
          <Text size="small" bold tone="page" maxScale={1.4} numberOfLines={5} className="flex-1">
            {/* A word joiner keeps 25–75 on one line. */}
            {text.replaceAll('–', '–\u2060')}
          </Text>
          {onOpen && <Icon name="chevron-forward" tone="page" size={20} />}
        </Body>
        <IconButton icon="close" tone="page" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}
