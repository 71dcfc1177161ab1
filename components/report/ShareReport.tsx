import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useReport } from '@/lib/hooks/report/report';
import { usePalette } from '../ui/palette';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** For a header. It keeps its size while a report is being made. */
export function ShareReport(): ReactElement {
  const { t } = useTranslation();
  const { onAccent } = usePalette();
  const { isBusy, send } = useReport();
  return (
    <Pressable
      role="button"
      aria-label={t('report.share')}
      accessibilityHint={t('report.shareHint')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => send('share')}
      className="min-h-tap items-center justify-center rounded-full bg-accent px-2.5 active:opacity-70"
    >
      <Text bold size="small" tone="onAccent" maxScale={1.3} className={isBusy ? 'opacity-0' : ''}>
        {t('report.share')}
      </Text>
      {isBusy && <ActivityIndicator aria-hidden color={onAccent} style={{ position: 'absolute' }} />}
    </Pressable>
  );
}
