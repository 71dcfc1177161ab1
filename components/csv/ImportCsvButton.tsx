import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportCsv } from '@/lib/hooks/csv/import';
import { Button } from '../ui/Button';

export function ImportCsvButton({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  return <Button look="outline" label={t('csv.import')} onPress={useImportCsv()} className={className} />;
}
