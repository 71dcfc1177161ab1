import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { counted, useWhenText } from '@/lib/hooks/backup/status';
import { exportDiary } from '@/lib/hooks/csv/export';
import { undoLastImport, useImportScreen, useLastImport } from '@/lib/hooks/csv/import';
import { pickCsv } from '@/lib/hooks/csv/pickFile';
import { useIsBusy, useLongJob } from '@/lib/hooks/longJobs';
import { JobButton, JobOutcome, JobProgress } from '../backup/LongJob';
import { Card } from '../ui/Card';
import { Caption } from '../ui/Text';

/** For a screen with no room for the outcome, which the import screen then shows. */
export function ImportCsvButton(): ReactElement {
  const { t } = useTranslation();
  return <JobButton look="outline" label={t('csv.import')} onPress={() => pickCsv(true)} />;
}

/** Tells the Diary's reader that it may be showing only part of an import. */
export function ImportProgress(): ReactElement | null {
  const isChanging = useLongJob(({ job, percent }) => percent !== null && ['import', 'undo'].includes(job!));
  return isChanging ? (
    <Card>
      <JobProgress />
    </Card>
  ) : null;
}

export function UndoImport({ asksFirst }: { asksFirst: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const last = useLastImport();
  const when = useWhenText();
  if (useIsBusy() || !last) return null;
  const words = { when: when(last.atMs), ...counted(last.added) };
  return (
    <>
      <Caption>{last.isWhole ? t('csv.undo.last', words) : t('csv.undo.unfinished')}</Caption>
      <JobButton look="outline" label={t('csv.undo.action')} onPress={() => undoLastImport(asksFirst)} />
    </>
  );
}

export function CsvTransfer(): ReactElement {
  const { t } = useTranslation();
  // The import screen shows the same outcome, and a screen reader would announce both.
  const isCovered = useImportScreen(({ isOpen }) => isOpen);
  return (
    <Card title={t('csv.title')}>
      <Caption>{t('csv.help')}</Caption>
      <View className="flex-row flex-wrap gap-2">
        <JobButton look="outline" label={t('csv.export')} onPress={exportDiary} className="grow" />
        <JobButton look="outline" label={t('csv.import')} onPress={() => pickCsv(false)} className="grow" />
      </View>
      {!isCovered && <JobOutcome job={['read', 'import', 'undo', 'export']} />}
      {!isCovered && <UndoImport asksFirst />}
    </Card>
  );
}
