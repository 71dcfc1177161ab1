import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_COUNTED } from '@/lib/domain/backup/state';
import { HAS_DAILY_FOLDER, useBackupActions, useEntriesAtRisk } from '@/lib/hooks/backup/backUp';
import { counted, useBackupStatus } from '@/lib/hooks/backup/status';
import { useIsBusy } from '@/lib/hooks/longJobs';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { JobOutcome } from './JobOutcome';
import { RepairChoices } from './RepairChoices';

interface RowProps {
  label: string;
  caption?: string;
  isAlert?: boolean;
  /** The title and content of the sheet that the row opens. */
  title: string;
  children: ReactNode;
}

function SheetRow({ label, caption, isAlert, title, children }: RowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card flush testID="backup-card" role={isAlert ? 'alert' : undefined}>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={caption}
        onPress={() => setIsOpen(true)}
        className="min-h-tap flex-row items-center gap-1 px-2 py-1 active:bg-well"
      >
        <Icon name={isAlert ? 'alert-circle' : 'save-outline'} tone={isAlert ? 'low' : 'accent'} size={18} />
        <Text size="small" bold tone={isAlert ? 'low' : 'ink'} className="flex-1">
          {caption ? `${caption}. ${label}` : label}
        </Text>
        <Icon name="chevron-forward" tone="muted" size={18} />
      </Pressable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {children}
        </Sheet>
      )}
    </Card>
  );
}

export function DamageRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetRow
      isAlert
      label={t('backup.damage.repair')}
      caption={t('backup.damage.title')}
      title={t('backup.damage.repair')}
    >
      <Text>{t('backup.damage.help')}</Text>
      <RepairChoices />
    </SheetRow>
  );
}

export function FolderButtons(): ReactElement {
  const { t } = useTranslation();
  const { backUpElsewhere, stopDailyBackups } = useBackupActions();
  const isBusy = useIsBusy();
  return (
    <>
      <Button look="quiet" label={t('backup.folder.change')} disabled={isBusy} onPress={backUpElsewhere} />
      <Button look="quiet" label={t('backup.folder.stop')} disabled={isBusy} onPress={stopDailyBackups} />
    </>
  );
}

function ReminderRow({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { backUp, putOff } = useBackupActions();
  const isBusy = useIsBusy();
  const label = t(
    `backup.reminder.${count > MOST_COUNTED ? 'many' : 'title'}`,
    counted(Math.min(count, MOST_COUNTED)),
  );
  return (
    <SheetRow label={label} title={t('backup.title')}>
      <Text>
        {[t('backup.reminder.help'), ...(HAS_DAILY_FOLDER ? [t('backup.folder.offer')] : [])].join(' ')}
      </Text>
      <JobOutcome job="backUp" />
      <Button label={t('backup.backUp')} disabled={isBusy} onPress={backUp} />
      <Button look="outline" label={t('backup.later')} disabled={isBusy} onPress={putOff} />
    </SheetRow>
  );
}

/** The Diary's one row about backups and damage. Most days there is none. */
export function BackupCard(): ReactElement | null {
  const { t } = useTranslation();
  const isDamaged = useBackupStatus((status) => status.isDamaged);
  const folderProblem = useBackupStatus((status) => status.folderProblem);
  const entriesAtRisk = useEntriesAtRisk();
  if (isDamaged) return <DamageRow />;
  if (!folderProblem) return entriesAtRisk > 0 ? <ReminderRow count={entriesAtRisk} /> : null;
  return (
    <SheetRow isAlert label={t('backup.folder.stopped')} title={t('backup.title')}>
      <Text>{folderProblem}</Text>
      <JobOutcome job="backUp" />
      <FolderButtons />
    </SheetRow>
  );
}
