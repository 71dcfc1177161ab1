import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SOURCES } from '@/lib/domain/sources';
import { showNotice } from '@/lib/hooks/core/notices';
import { openLink } from '@/lib/platform/browser';
import { Pressable } from '../ui/Pressable';
import { Icon } from '../ui/Icon';
import { Caption, Text } from '../ui/Text';
import { RowCard } from './RowCard';

export function SourceList(): ReactElement {
  const { t } = useTranslation();
  const open = (url: string): Promise<void> =>
    openLink(url).catch(() => showNotice({ text: t('profile.sources.notOpened', { url }), isFailure: true }));
  return (
    <>
      <Text tone="muted" className="px-1">
        {t('profile.sources.intro')}
      </Text>
      <RowCard>
        {SOURCES.map(({ id, title, year, url }) => (
          <Pressable
            key={id}
            role="link"
            onPress={() => open(url)}
            className="flex-row items-center gap-2 px-3 py-2 active:bg-well"
          >
            <View className="flex-1 gap-0.5">
              <Text bold>{t(`profile.sourceUse.${id}`)}</Text>
              <Caption>{`${title} (${year})`}</Caption>
            </View>
            <Icon name="open-outline" size={20} />
          </Pressable>
        ))}
      </RowCard>
    </>
  );
}
