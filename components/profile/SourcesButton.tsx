import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSources } from '@/lib/hooks/core/navigation';
import { Button } from '../ui/Button';

export function SourcesButton(): ReactElement {
  const { t } = useTranslation();
  return <Button look="outline" icon="library-outline" label={t('common.sources')} onPress={showSources} />;
}
