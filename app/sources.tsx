import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SourceList } from '@/components/profile/SourceList';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/hooks/core/navigation';

export default function SourcesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.sources')} onBack={goBack}>
      <SourceList />
    </Screen>
  );
}
