import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Copy, copyName } from '@/lib/domain/backup/copies';
import { openCopy } from '@/lib/hooks/backup/restore';
import { refreshCopies, useBackupStatus, useWhenText } from '@/lib/hooks/backup/status';
import { pickBackup } from '@/lib/hooks/csv/pickFile';
import { LinkRow } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { Caption, Text } from '../ui/Text';
import { JobButton, JobOutcome } from './LongJob';

export function RestoreBackupButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <JobButton look="outline" label={t('backup.restore')} onPress={pickBackup} />
      <JobOutcome job="restore" />
    </>
  );
}

/** Lists the copies that the app keeps by itself. Restoring one shows its progress under RestoreBackupButton. */
export function CopiesButton({ onlyIfAny }: { onlyIfAny?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const copies = useBackupStatus((status) => status.copies);
  const when = useWhenText();
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => void refreshCopies(), [isOpen]);

  function choose(copy: Copy): void {
    setIsOpen(false);
    openCopy(copy);
  }

  if (onlyIfAny && copies.length === 0) return null;
  return (
    <>
      <JobButton look="quiet" label={t('backup.copies.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('backup.copies.title')} onClose={() => setIsOpen(false)}>
          <Caption>{t('backup.copies.help')}</Caption>
          {copies.length === 0 && <Text>{t('backup.copies.none')}</Text>}
          {copies.map((copy) => (
            <LinkRow
              key={copyName(copy)}
              label={when(copy.atMs)}
              caption={t(`backup.copies.${copy.kind}`)}
              onPress={() => choose(copy)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
