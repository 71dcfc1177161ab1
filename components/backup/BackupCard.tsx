import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_COUNTED } from '@/lib/domain/backup/state';
import { backUp, forgetFolder, remindLater, useEntriesAtRisk } from '@/lib/hooks/backup/backUp';
import { counted, useBackupStatus } from '@/lib/hooks/backup/status';
import { backupFiles } from '@/lib/platform/backup/backupFiles';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { JobButton, JobOutcome } from './LongJob';
import { RepairChoices } from './RepairChoices';

interface RowProps {
  label: string;
  caption?: string;
  isAlert?: boolean;
  /** The title and content of the sheet that the row opens. */
  title?: string;
  children: ReactNode;
}

function SheetRow({ label, caption, isAlert, title = label, children }: RowProps): ReactElement {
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
    <SheetRow isAlert label={t('backup.damage.repair')} caption={t('backup.damage.title')}>
      <Text>{t('backup.damage.help')}</Text>
      <RepairChoices />
    </SheetRow>
  );
}

export function FolderButtons(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <JobButton
        look="quiet"
        label={t('backup.folder.change')}
        onPress={() => backUp({ picksFolder: true })}
      />
      <JobButton look="quiet" label={t('backup.folder.stop')} onPress={forgetFolder} />
    </>
  );
}

/** The Diary's one row about backups and damage. Most days there is none. */
export function BackupCard(): ReactElement | null {
  const { t } = useTranslation();
  const { isDamaged, folderProblem } = useBackupStatus();
  const atRisk = useEntriesAtRisk();
  if (isDamaged) return <DamageRow />;
  if (folderProblem) {
    return (
      <SheetRow key="folder" isAlert label={t('backup.folder.stopped')} title={t('backup.title')}>
        <Text>{folderProblem}</Text>
        <JobOutcome job="backUp" />
        <FolderButtons />
      </SheetRow>
    );
  }
  if (atRisk === 0) return null;
  const size = atRisk > MOST_COUNTED ? 'many' : 'title';
  const label = t(`backup.reminder.${size}`, counted(Math.min(atRisk, MOST_COUNTED)));
  return (
    <SheetRow label={label} title={t('backup.title')}>
      <Text>
        {t('backup.reminder.help') + (backupFiles.keepsFolders ? ` ${t('backup.folder.offer')}` : '')}
      </Text>
      <JobOutcome job="backUp" />
      <JobButton label={t('backup.backUp')} onPress={backUp} />
      <JobButton look="outline" label={t('backup.later')} onPress={remindLater} />
    </SheetRow>
  );
}
