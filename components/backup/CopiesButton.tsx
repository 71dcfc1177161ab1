import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Copy, copyName } from '@/lib/domain/backup/copies';
import { useRestore } from '@/lib/hooks/backup/restore';
import { refreshCopies, useBackupStatus, when } from '@/lib/hooks/backup/status';
import { useIsBusy } from '@/lib/hooks/longJobs';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Lists the copies that the app keeps by itself. Restoring one shows its progress under RestoreBackupButton. */
export function CopiesButton({ onlyIfAny }: { onlyIfAny?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const copies = useBackupStatus((status) => status.copies);
  const { openCopy } = useRestore();
  const isBusy = useIsBusy();
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => void refreshCopies(), [isOpen]);

  function choose(copy: Copy): void {
    setIsOpen(false);
    openCopy(copy);
  }

  if (onlyIfAny && copies.length === 0) return null;
  return (
    <>
      <Button
        look="quiet"
        label={t('backup.copies.title')}
        disabled={isBusy}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('backup.copies.title')} onClose={() => setIsOpen(false)}>
          <Text size="small" tone="muted">
            {t('backup.copies.help')}
          </Text>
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
