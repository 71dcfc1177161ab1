import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

export function RestoreBackupButton(): ReactElement {
  const { t } = useTranslation();
  return <Button look="outline" label={t('backup.restore')} disabled onPress={() => {}} />;
}
