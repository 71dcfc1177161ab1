import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '../ui/Button';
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
    <View testID="readout" className="absolute -inset-x-1 bottom-0 flex-row items-center rounded-md bg-ink">
      <Body
        role={onOpen && 'button'}
        onPress={onOpen}
        className={`min-h-control flex-1 flex-row items-center py-1 pl-2 ${onOpen ? 'active:opacity-70' : ''}`}
      >
        <Text size="small" bold tone="page" numberOfLines={4} className="flex-1">
          {text}
        </Text>
        {onOpen && <Icon name="chevron-forward" tone="page" size={20} />}
      </Body>
      <IconButton icon="close" tone="page" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
