import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinWords } from '@/lib/domain/diary/words';
import { isolate } from '@/lib/domain/format';
import { setOptionsDraft, useOptionsDraft, useReportOptions } from '@/lib/hooks/report/options';
import { useReport } from '@/lib/hooks/report/report';
import { Button } from '../ui/Button';
import { LoadFailed } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { ReportOptionsSheet } from './ReportOptionsSheet';

/** Print, with the report's options beside it. */
export function PrintReport(): ReactElement {
  const { t } = useTranslation();
  const { isBusy, send } = useReport();
  const options = useReportOptions();
  const { draft } = useOptionsDraft();
  // The options last from one visit to the next, so they are shown without being opened.
  const chosen =
    options.data &&
    joinWords([
      isolate(options.data.name),
      options.data.questions !== '' && t('report.options.withQuestions'),
      options.data.isSummaryOnly && t('report.options.summaryOnly'),
    ]);

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-1">
        <Button
          look="outline"
          icon="print-outline"
          label={t('report.print')}
          disabled={isBusy}
          onPress={() => send('print')}
          className="grow"
        />
        <Button
          look="quiet"
          label={t('report.options.title')}
          disabled={!options.data}
          onPress={() => setOptionsDraft(options.data!)}
          className="grow"
        />
      </View>
      {chosen ? (
        <Text size="small" tone="muted" className="text-center">
          {chosen}
        </Text>
      ) : null}
      {options.isError && <LoadFailed error={options.error} onRetry={() => void options.refetch()} />}
      {draft && <ReportOptionsSheet options={draft} isChanged={draft !== options.data} />}
    </View>
  );
}
