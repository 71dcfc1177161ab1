import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../ui/layout';
import { Column, Header } from '../ui/Screen';
import type { ProfilePage } from './ProfileMenu';

/** One page of the Profile. It has a back button only while the menu is out of sight. */
export function ProfileDetail({ page, children }: { page: ProfilePage; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const onBack = useIsWide() ? undefined : () => router.dismissTo('/profile');
  return (
    <>
      <Header title={t(`profile.pages.${page}`)} onBack={onBack} />
      <Column>{children}</Column>
    </>
  );
}
