import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestore } from '@/lib/hooks/backup/restore';
import { Button } from '../ui/Button';
import { JobOutcome, useIsJobRunning } from './JobOutcome';

export function RestoreBackupButton(): ReactElement {
  const { t } = useTranslation();
  const { restoreFile } = useRestore();
  return (
    <>
      <Button look="outline" label={t('backup.restore')} disabled={useIsJobRunning()} onPress={restoreFile} />
      <JobOutcome job="restore" />
    </>
  );
}
