import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../ui/Card';
import { useIsWide } from '../ui/layout';
import { Column, Header } from '../ui/Screen';
import { BackupSettings } from '../backup/BackupSettings';
import { CsvTransfer } from '../csv/CsvTransfer';
import { HealthSwitches } from './HealthSwitches';
import { Preferences } from './Preferences';
import { ProfileMenu } from './ProfileMenu';
import { UsageCard } from './UsageCard';

/** The settings, with the menu's rows among them unless the menu has a column of its own. */
export function ProfileHome(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <>
      <Header title={t(isWide ? 'profile.pages.settings' : 'common.tabs.profile')} />
      <Column>
        {!isWide && <ProfileMenu pages={['reminders', 'targets', 'medications']} />}
        <SectionLabel>{t('profile.sections.preferences')}</SectionLabel>
        <Preferences />
        <SectionLabel>{t('profile.sections.data')}</SectionLabel>
        <BackupSettings />
        <CsvTransfer />
        <HealthSwitches />
        <UsageCard />
        {!isWide && <SectionLabel>{t('profile.sections.app')}</SectionLabel>}
        {!isWide && <ProfileMenu pages={['sources', 'about']} />}
      </Column>
    </>
  );
}
