import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/lib/hooks/core/contexts';
import { goBack } from '@/lib/hooks/core/navigation';

/** Health Connect's privacy link opens this, before onboarding too. */
export default function PrivacyRoute(): ReactElement {
  const { t } = useTranslation();
  const { onboarded } = useSettings();
  return (
    <Screen title={t('common.appName')} onBack={onboarded ? goBack : () => router.replace('/onboarding')}>
      <Card title={t('profile.about.privacy')}>
        <Text tone="muted">{t('profile.about.privacyText')}</Text>
        <Text tone="muted">{t('profile.about.healthText')}</Text>
      </Card>
    </Screen>
  );
}
