import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyPolicy } from '@/components/profile/About';
import { Screen } from '@/components/ui/Screen';
import { useSettings } from '@/lib/hooks/core/contexts';
import { goBack } from '@/lib/hooks/core/navigation';

/** Health Connect's privacy link opens this, before onboarding too. */
export default function PrivacyRoute(): ReactElement {
  const { t } = useTranslation();
  const { onboarded } = useSettings();
  return (
    <Screen title={t('common.appName')} onBack={onboarded ? goBack : () => router.replace('/onboarding')}>
      <PrivacyPolicy />
    </Screen>
  );
}
