import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/lib/hooks/core/contexts';
import { dispatch } from '@/lib/hooks/editor/store';
import { Button } from '../ui/Button';

export function GoToDiary({ look }: { look?: 'outline' }): ReactElement {
  const { t } = useTranslation();
  const { onboarded } = useSettings();
  const isEditor = usePathname() === '/entry';
  function leave(): void {
    // The Diary would bring an open draft straight back to the screen that failed.
    if (isEditor) return dispatch({ type: 'close' });
    if (router.canDismiss()) router.dismissAll();
    router.replace(onboarded ? '/' : '/onboarding');
  }
  return <Button look={look} label={t('profile.goToDiary')} onPress={leave} />;
}
