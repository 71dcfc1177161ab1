import type { ReactElement } from 'react';
import { dayAndTime } from '@/lib/domain/format';
import { momentIn } from '@/lib/domain/zone';
import { useWording } from '@/lib/hooks/core/contexts';
import { useDevice } from '@/lib/hooks/core/device';
import { useToday } from '@/lib/hooks/core/now';
import { useImportCsv, useLastImport } from '@/lib/hooks/csv/import';
import { useIsBusy } from '@/lib/hooks/longJobs';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function UndoImport({ asksFirst }: { asksFirst: boolean }): ReactElement | null {
  const { t, format } = useWording();
  const today = useToday();
  const { timeZone } = useDevice();
  const last = useLastImport();
  const { undo } = useImportCsv();
  const isBusy = useIsBusy();
  if (!last || isBusy) return null;

  const when = dayAndTime(format, momentIn(timeZone, last.atMs), today);
  return (
    <>
      <Text size="small" tone="muted">
        {last.isWhole
          ? t('csv.undo.last', { when, number: format.count(last.added) })
          : t('csv.undo.unfinished')}
      </Text>
      <Button look="outline" label={t('csv.undo.action')} onPress={() => undo(asksFirst)} />
    </>
  );
}
