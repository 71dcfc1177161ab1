import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackupActions, useBackupState } from '@/lib/hooks/backup/backUp';
import { useBackupStatus, when } from '@/lib/hooks/backup/status';
import { useIsBusy } from '@/lib/hooks/longJobs';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';
import { DamageRow, FolderButtons } from './BackupCard';
import { CopiesButton } from './CopiesButton';
import { JobOutcome } from './JobOutcome';
import { RestoreBackupButton } from './RestoreBackupButton';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const { lastBackupAt = null, folder = null } = useBackupState() ?? {};
  const { isDamaged, folderProblem } = useBackupStatus();
  const { backUp } = useBackupActions();

  return (
    <>
      {isDamaged && <DamageRow />}
      <Card title={t('backup.title')}>
        <Text size="small" tone="muted">
          {t(folder === null ? 'backup.help' : 'backup.folder.isSet')}
        </Text>
        <Text size="small" bold>
          {lastBackupAt === null ? t('backup.never') : t('backup.last', { when: when(lastBackupAt) })}
        </Text>
        {folderProblem && <Problem text={`${t('backup.folder.stopped')}. ${folderProblem}`} />}
        <Button label={t('backup.backUp')} disabled={useIsBusy()} onPress={backUp} />
        <JobOutcome job="backUp" />
        {folder !== null && <FolderButtons />}
        <RestoreBackupButton />
        <CopiesButton />
      </Card>
    </>
  );
}
