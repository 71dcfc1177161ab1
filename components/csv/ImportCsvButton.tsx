import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportCsv } from '@/lib/hooks/csv/import';
import { useCsvStatus } from '@/lib/hooks/csv/status';
import { Button } from '../ui/Button';

interface Props {
  /** The screen around it shows the progress and the outcome itself. */
  hasOutcome?: boolean;
  className?: string;
}

export function ImportCsvButton({ hasOutcome = false, className }: Props): ReactElement {
  const { t } = useTranslation();
  const { pick } = useImportCsv();
  const isBusy = useCsvStatus((status) => 'percent' in status);
  return (
    <Button
      look="outline"
      label={t('csv.import')}
      disabled={isBusy}
      onPress={() => pick({ onOwnScreen: !hasOutcome })}
      className={className}
    />
  );
}
