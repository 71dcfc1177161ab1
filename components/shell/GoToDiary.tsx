import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/lib/hooks/contexts';
import { Button } from '../ui/Button';

export function GoToDiary({ look }: { look?: 'outline' }): ReactElement {
  const { t } = useTranslation();
  const { onboarded } = useSettings();
  function leave(): void {
    if (router.canDismiss()) router.dismissAll();
    router.replace(onboarded ? '/' : '/onboarding');
  }
  return <Button look={look} label={t('profile.goToDiary')} onPress={leave} />;
}
