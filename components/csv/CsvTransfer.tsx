import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExportCsv } from '@/lib/hooks/csv/export';
import { useImportScreen } from '@/lib/hooks/csv/import';
import { useIsBusy } from '@/lib/hooks/longJobs';
import { JobOutcome } from '../backup/JobOutcome';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ImportCsvButton } from './ImportCsvButton';
import { UndoImport } from './UndoImport';

export function CsvTransfer(): ReactElement {
  const { t } = useTranslation();
  const exportCsv = useExportCsv();
  const isBusy = useIsBusy();
  // The import screen shows the same outcome, and a screen reader would announce both.
  const isCovered = useImportScreen(({ isOpen }) => isOpen);

  return (
    <Card title={t('csv.title')}>
      <Text size="small" tone="muted">
        {t('csv.help')}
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
      {!isCovered && <JobOutcome job={['read', 'import', 'undo', 'export']} />}
      {!isCovered && <UndoImport asksFirst />}
    </Card>
  );
}
