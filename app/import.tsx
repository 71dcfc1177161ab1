import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobOutcome } from '@/components/backup/LongJob';
import { ColumnStep } from '@/components/csv/ColumnStep';
import { ImportCsvButton, UndoImport } from '@/components/csv/CsvTransfer';
import { PreviewStep } from '@/components/csv/PreviewStep';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/lib/hooks/core/navigation';
import { showColumns, useImportScreen, useWhileImportScreenShows } from '@/lib/hooks/csv/import';
import { useIsBusy, useLongJob } from '@/lib/hooks/longJobs';

export default function ImportRoute(): ReactElement {
  const { t } = useTranslation();
  useWhileImportScreenShows();
  const isBusy = useIsBusy();
  const isDone = useLongJob(({ outcome }) => outcome !== null && !outcome.isFailure);
  const hasImported = useLongJob(({ outcome }) => outcome?.hasImported);
  const step = useImportScreen((screen) => screen.step);
  // Back from a table's preview leads to its columns, with the corrections kept.
  const table = step?.name === 'preview' && !step.read.table.layout ? step.read : null;
  usePreventRemove(table !== null, () => table && showColumns(table));

  if (step?.name === 'columns') return <ColumnStep opened={step.opened} />;
  if (step?.name === 'preview') return <PreviewStep read={step.read} preview={step.preview} />;
  return (
    <Screen title={t('csv.import')} onBack={goBack}>
      <Card>
        <JobOutcome job={['read', 'import', 'undo', 'restore']} />
        {!isBusy && !isDone && <Text>{t('csv.help')}</Text>}
        {!isBusy && !isDone && <ImportCsvButton />}
        {isDone && <Button label={t('csv.done')} onPress={goBack} />}
        {hasImported && <UndoImport asksFirst={false} />}
      </Card>
    </Screen>
  );
}
