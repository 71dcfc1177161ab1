import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePickFile } from '@/lib/hooks/csv/pickFile';
import { useIsBusy } from '@/lib/hooks/longJobs';
import { Button } from '../ui/Button';
import { JobOutcome } from './JobOutcome';

export function RestoreBackupButton(): ReactElement {
  const { t } = useTranslation();
  const { pickBackup } = usePickFile();
  return (
    <>
      <Button look="outline" label={t('backup.restore')} disabled={useIsBusy()} onPress={pickBackup} />
      <JobOutcome job="restore" />
    </>
  );
}
