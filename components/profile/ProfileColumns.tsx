import { Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTextScale } from '@/lib/platform/textScale';
import { useIsWide } from '../ui/layout';
import { usePalette } from '../ui/palette';
import { Column, Header, Page } from '../ui/Screen';
import { ProfileMenu } from './ProfileMenu';

function SideMenu(): ReactElement {
  const { t } = useTranslation();
  const [, , selected = 'settings'] = usePathname().split('/');
  // Room for the longest name on one line, "Напоминания", between its icons.
  const minWidth = Math.min(140 + 130 * useTextScale(), 330);
  return (
    <View className="w-2/5 max-w-[380px]" style={{ minWidth }}>
      <Header title={t('common.tabs.profile')} />
      <Column>
        <ProfileMenu pages={['settings', 'reminders', 'targets', 'medications']} selected={selected} />
        <ProfileMenu pages={['sources', 'about']} selected={selected} />
      </Column>
    </View>
  );
}

/** The pages stay mounted while the menu comes and goes, so folding keeps the page and what was typed. */
export function ProfileColumns(): ReactElement {
  const isWide = useIsWide();
  const { page } = usePalette();
  return (
    <Page>
      <View className="flex-1 flex-row">
        {isWide && <SideMenu />}
        <View className="flex-1">
          <Stack
            screenOptions={{
              headerShown: false,
              animation: isWide ? 'none' : 'default',
              contentStyle: { backgroundColor: page },
            }}
          />
        </View>
      </View>
    </Page>
  );
}
