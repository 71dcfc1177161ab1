import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { joinWords } from '@/lib/domain/diary/words';
import { isolate } from '@/lib/domain/format';
import { setOptionsDraft, useReport, useReportOptions, useSendReport } from '@/lib/hooks/report';
import { Button, IconButton } from '../ui/Button';
import { LoadFailed } from '../ui/Loaded';
import { usePalette } from '../ui/palette';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';
import { ReportOptionsSheet } from './ReportOptionsSheet';

/** Report options and Share, for a header. Share keeps its size while a report is being made. */
export function ShareReport(): ReactElement {
  const { t } = useTranslation();
  const { onAccent } = usePalette();
  const { isBusy, draft } = useReport();
  const { data: options } = useReportOptions();
  const send = useSendReport();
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

export function PrintReport(): ReactElement {
  const { t } = useTranslation();
  const { isBusy } = useReport();
  const { data: options, isError, error, refetch } = useReportOptions();
  const send = useSendReport();
  const print = (): void => send('print');
  // The options are kept for the next report, so the user should see them without opening the sheet.
  const chosen = joinWords([
    isolate(options?.name ?? ''),
    !!options?.questions && t('report.options.withQuestions'),
    !!options?.isSummaryOnly && t('report.options.summaryOnly'),
  ]);
  return (
    <View className="gap-1">
      <Button
        look="outline"
        icon="print-outline"
        label={t('report.print')}
        disabled={isBusy}
        onPress={print}
      />
      {chosen !== '' && <Caption className="text-center">{chosen}</Caption>}
      {isError && <LoadFailed error={error} onRetry={() => void refetch()} />}
    </View>
  );
}
