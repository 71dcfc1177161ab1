import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HAS_DAILY_FOLDER, useBackupActions, useBackupState } from '@/lib/hooks/backup/backUp';
import { useBackupStatus, when } from '@/lib/hooks/backup/status';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';
import { DamageCard } from './BackupCard';
import { CopiesButton } from './CopiesButton';
import { JobOutcome, useIsJobRunning } from './JobOutcome';
import { RestoreBackupButton } from './RestoreBackupButton';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const { lastBackupAt = null, folder = null } = useBackupState() ?? {};
  const isDamaged = useBackupStatus((status) => status.isDamaged);
  const folderProblem = useBackupStatus((status) => status.folderProblem);
  const { backUp, backUpElsewhere, stopDailyBackups } = useBackupActions();
  const isRunning = useIsJobRunning();

  return (
    <>
      {isDamaged && <DamageCard />}
      <Card title={t('backup.title')}>
        <Text size="small" tone="muted">
          {t('backup.help')}
          {HAS_DAILY_FOLDER && ` ${t(folder === null ? 'backup.folder.offer' : 'backup.folder.isSet')}`}
        </Text>
        <Text size="small" bold>
          {lastBackupAt === null ? t('backup.never') : t('backup.last', { when: when(lastBackupAt) })}
        </Text>
        {folderProblem && <Problem text={`${t('backup.folder.stopped')}. ${folderProblem}`} />}
        <Button label={t('backup.backUp')} disabled={isRunning} onPress={backUp} />
        <JobOutcome job="backUp" />
        {folder !== null && (
          <View className="flex-row flex-wrap justify-center gap-x-3">
            <Button
              look="quiet"
              label={t('backup.folder.change')}
              disabled={isRunning}
              onPress={backUpElsewhere}
            />
            <Button
              look="quiet"
              label={t('backup.folder.stop')}
              disabled={isRunning}
              onPress={stopDailyBackups}
            />
          </View>
        )}
        <RestoreBackupButton />
        <CopiesButton />
      </Card>
    </>
  );
}
