import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePickFile } from '@/lib/hooks/csv/pickFile';
import { useIsBusy } from '@/lib/hooks/longJobs';
import { Button } from '../ui/Button';

interface Props {
  /** The screen around it shows the progress and the outcome itself. */
  hasOutcome?: boolean;
  className?: string;
}

export function ImportCsvButton({ hasOutcome = false, className }: Props): ReactElement {
  const { t } = useTranslation();
  const { pickCsv } = usePickFile();
  return (
    <Button
      look="outline"
      label={t('csv.import')}
      disabled={useIsBusy()}
      onPress={() => pickCsv(!hasOutcome)}
      className={className}
    />
  );
}
