import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { setOptionsDraft, useOptionsDraft, useReportOptions } from '@/lib/hooks/report/options';
import { useReport } from '@/lib/hooks/report/report';
import { IconButton } from '../ui/Button';
import { usePalette } from '../ui/palette';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ReportOptionsSheet } from './ReportOptionsSheet';

/** Report options and Share, for a header. Share keeps its size while a report is being made. */
export function ShareReport(): ReactElement {
  const { t } = useTranslation();
  const { onAccent } = usePalette();
  const { isBusy, send } = useReport();
  const { data: options } = useReportOptions();
  const { draft } = useOptionsDraft();
  return (
    <View className="flex-row">
      <IconButton
        icon="options-outline"
        label={t('report.options.title')}
        disabled={!options}
        onPress={() => setOptionsDraft(options!)}
      />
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
      {draft && <ReportOptionsSheet options={draft} isChanged={draft !== options} />}
    </View>
  );
}
