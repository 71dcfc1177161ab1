import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinWords } from '@/lib/domain/diary/words';
import { isolate } from '@/lib/domain/format';
import { useReportOptions } from '@/lib/hooks/report/options';
import { useReport } from '@/lib/hooks/report/report';
import { Button } from '../ui/Button';
import { LoadFailed } from '../ui/Loaded';
import { Text } from '../ui/Text';

export function PrintReport(): ReactElement {
  const { t } = useTranslation();
  const { isBusy, send } = useReport();
  const options = useReportOptions();
  // The options are kept for the next report, so the user should see them without opening the sheet.
  const chosen =
    options.data &&
    joinWords([
      isolate(options.data.name),
      options.data.questions !== '' && t('report.options.withQuestions'),
      options.data.isSummaryOnly && t('report.options.summaryOnly'),
    ]);

  return (
    <View className="gap-1">
      <Button
        look="outline"
        icon="print-outline"
        label={t('report.print')}
        disabled={isBusy}
        onPress={() => send('print')}
      />
      {chosen ? (
        <Text size="small" tone="muted" className="text-center">
          {chosen}
        </Text>
      ) : null}
      {options.isError && <LoadFailed error={options.error} onRetry={() => void options.refetch()} />}
    </View>
  );
}
