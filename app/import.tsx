import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnStep } from '@/components/csv/ColumnStep';
import { CsvOutcome } from '@/components/csv/CsvOutcome';
import { ImportCsvButton } from '@/components/csv/ImportCsvButton';
import { PreviewStep } from '@/components/csv/PreviewStep';
import { UndoImport } from '@/components/csv/UndoImport';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/lib/hooks/core/navigation';
import { useImportScreen, useWhileImportScreenShows } from '@/lib/hooks/csv/import';
import { useCsvStatus } from '@/lib/hooks/csv/status';

export default function ImportRoute(): ReactElement {
  const { t } = useTranslation();
  useWhileImportScreenShows();
  const isBusy = useCsvStatus((status) => 'percent' in status);
  const isDone = useCsvStatus(({ phase }) => phase === 'done');
  const step = useImportScreen((screen) => (isBusy ? null : screen.step));

  if (step?.name === 'columns') return <ColumnStep opened={step.opened} />;
  if (step?.name === 'preview') return <PreviewStep read={step.read} preview={step.preview} />;
  return (
    <Screen title={t('csv.import')} onBack={goBack}>
      <Card>
        <CsvOutcome />
        {!isBusy && !isDone && <Text>{t('csv.importHelp')}</Text>}
        {!isBusy && !isDone && <ImportCsvButton />}
        {isDone && <Button label={t('csv.done')} onPress={goBack} />}
        {isDone && <UndoImport />}
      </Card>
    </Screen>
  );
}
