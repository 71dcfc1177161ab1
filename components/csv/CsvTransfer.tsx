import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayAndTime } from '@/lib/domain/format';
import { momentIn } from '@/lib/domain/zone';
import { useFormat, useSettings } from '@/lib/hooks/core/contexts';
import { useExportCsv } from '@/lib/hooks/csv/export';
import { useImportCsv } from '@/lib/hooks/csv/import';
import { useCsvStatus } from '@/lib/hooks/csv/status';
import { useDevice } from '@/lib/hooks/core/device';
import { useToday } from '@/lib/hooks/core/now';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CsvOutcome } from './CsvOutcome';

export function CsvTransfer(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useDevice();
  const { lastExport } = useSettings();
  const exportCsv = useExportCsv();
  const importCsv = useImportCsv();
  const isBusy = useCsvStatus((status) => 'percent' in status);

  return (
    <Card title={t('csv.title')}>
      <Text size="small" tone="muted">
        {t('csv.help')}
      </Text>
      <Text size="small" bold>
        {lastExport === null
          ? t('csv.neverExported')
          : t('csv.lastExport', { when: dayAndTime(format, momentIn(timeZone, lastExport), today) })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button label={t('csv.export')} disabled={isBusy} onPress={exportCsv} className="grow" />
        <Button
          look="outline"
          label={t('csv.import')}
          disabled={isBusy}
          onPress={importCsv}
          className="grow"
        />
      </View>
      <CsvOutcome />
    </Card>
  );
}
