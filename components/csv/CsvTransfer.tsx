import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExportCsv } from '@/lib/hooks/csv/export';
import { useImportScreen } from '@/lib/hooks/csv/import';
import { useCsvStatus } from '@/lib/hooks/csv/status';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CsvOutcome } from './CsvOutcome';
import { ImportCsvButton } from './ImportCsvButton';
import { UndoImport } from './UndoImport';

export function CsvTransfer(): ReactElement {
  const { t } = useTranslation();
  const exportCsv = useExportCsv();
  const isBusy = useCsvStatus((status) => 'percent' in status);
  // Or a screen reader would hear each outcome twice.
  const isCovered = useImportScreen(({ isOpen }) => isOpen);

  return (
    <Card title={t('csv.title')}>
      <Text size="small" tone="muted">
        {t('backup.csv.leavesOut')}
      </Text>
      <Text size="small" tone="muted">
        {t('csv.importHelp')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          look="outline"
          label={t('csv.export')}
          disabled={isBusy}
          onPress={exportCsv}
          className="grow"
        />
        <ImportCsvButton hasOutcome className="grow" />
      </View>
      {!isCovered && <CsvOutcome />}
      {!isCovered && <UndoImport />}
    </Card>
  );
}
