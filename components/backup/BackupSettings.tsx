import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { backUp, useBackupState } from '@/lib/hooks/backup/backUp';
import { useBackupStatus, useWhenText } from '@/lib/hooks/backup/status';
import { Card } from '../ui/Card';
import { Problem } from '../ui/Problem';
import { Caption, Text } from '../ui/Text';
import { DamageRow, FolderButtons } from './BackupCard';
import { JobButton, JobOutcome } from './LongJob';
import { CopiesButton, RestoreBackupButton } from './RestoreButtons';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const { lastBackupAt = null, folder = null } = useBackupState() ?? {};
  const { isDamaged, folderProblem } = useBackupStatus();
  const when = useWhenText();
  return (
    <>
      {isDamaged && <DamageRow />}
      <Card title={t('backup.title')}>
        <Caption>{t(folder === null ? 'backup.help' : 'backup.folder.isSet')}</Caption>
        <Text size="small" bold>
          {lastBackupAt === null ? t('backup.never') : t('backup.last', { when: when(lastBackupAt) })}
        </Text>
        {folderProblem && <Problem text={`${t('backup.folder.stopped')}. ${folderProblem}`} />}
        <JobButton label={t('backup.backUp')} onPress={backUp} />
        <JobOutcome job="backUp" />
        {folder !== null && <FolderButtons />}
        <RestoreBackupButton />
        <CopiesButton />
      </Card>
    </>
  );
}
