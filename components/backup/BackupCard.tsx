import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOST_COUNTED } from '@/lib/domain/backup/state';
import { HAS_DAILY_FOLDER, useBackupActions, useEntriesAtRisk } from '@/lib/hooks/backup/backUp';
import { counted, useBackupStatus } from '@/lib/hooks/backup/status';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { JobOutcome, useIsJobRunning } from './JobOutcome';
import { RepairChoices } from './RepairChoices';

export function DamageCard(): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Card role="alert" title={t('backup.damage.title')} className="border border-low">
      <Text size="small" tone="muted">
        {t('backup.damage.help')}
      </Text>
      <Button label={t('backup.damage.repair')} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <Sheet title={t('backup.damage.repair')} onClose={() => setIsChoosing(false)}>
          <RepairChoices />
        </Sheet>
      )}
    </Card>
  );
}

function Prompt({
  title,
  help,
  children,
}: {
  title: string;
  help: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card testID="backup-card" className="gap-0.5 pb-1">
      <Text heading={2} bold>
        {title}
      </Text>
      <Text size="small" tone="muted">
        {help}
      </Text>
      <View className="-mx-1 flex-row flex-wrap gap-x-3">{children}</View>
      <JobOutcome job="backUp" />
    </Card>
  );
}

function Reminder({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { backUp, putOff } = useBackupActions();
  const isRunning = useIsJobRunning();
  const title = t(
    `backup.reminder.${count > MOST_COUNTED ? 'many' : 'title'}`,
    counted(Math.min(count, MOST_COUNTED)),
  );
  return (
    <Prompt
      title={title}
      help={[t('backup.reminder.help'), ...(HAS_DAILY_FOLDER ? [t('backup.folder.offer')] : [])].join(' ')}
    >
      <Button look="quiet" label={t('backup.backUp')} disabled={isRunning} onPress={backUp} />
      <Button look="quiet" label={t('backup.later')} disabled={isRunning} onPress={putOff} />
    </Prompt>
  );
}

function FolderProblem({ problem }: { problem: string }): ReactElement {
  const { t } = useTranslation();
  const { backUpElsewhere, stopDailyBackups } = useBackupActions();
  const isRunning = useIsJobRunning();
  return (
    <Prompt title={t('backup.folder.stopped')} help={problem}>
      <Button look="quiet" label={t('backup.folder.change')} disabled={isRunning} onPress={backUpElsewhere} />
      <Button look="quiet" label={t('backup.folder.stop')} disabled={isRunning} onPress={stopDailyBackups} />
    </Prompt>
  );
}

/** The Diary's one card about keeping it safe. Most days there is none. */
export function BackupCard(): ReactElement | null {
  const isDamaged = useBackupStatus((status) => status.isDamaged);
  const folderProblem = useBackupStatus((status) => status.folderProblem);
  const entriesAtRisk = useEntriesAtRisk();
  if (isDamaged) return <DamageCard />;
  if (folderProblem) return <FolderProblem problem={folderProblem} />;
  return entriesAtRisk > 0 ? <Reminder count={entriesAtRisk} /> : null;
}
