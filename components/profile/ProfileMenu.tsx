import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMedications, useSettings } from '@/lib/hooks/core/contexts';
import { LinkRow } from '../ui/Rows';
import { RowCard } from './RowCard';

const ICONS = {
  settings: 'options-outline',
  reminders: 'notifications-outline',
  targets: 'locate-outline',
  medications: 'medkit-outline',
  sources: 'library-outline',
  about: 'information-circle-outline',
} as const;
export type ProfilePage = keyof typeof ICONS;

interface Props {
  pages: ProfilePage[];
  /** The page that is open beside the menu. */
  selected?: string;
}

export function ProfileMenu({ pages, selected }: Props): ReactElement {
  const { t } = useTranslation();
  const { targetSet } = useSettings();
  const inUse = useMedications().filter(({ archived }) => !archived);
  const captions: Partial<Record<ProfilePage, string>> = {
    targets: t(`profile.targets.sets.${targetSet}`),
    medications: inUse.map(({ name }) => name).join(', '),
  };

  // One page replaces another, so after folding, Back always leads to the menu.
  function open(page: ProfilePage): void {
    if (page === selected) return;
    if (page === 'settings') router.dismissTo('/profile');
    else if (selected && selected !== 'settings') router.replace(`/profile/${page}`);
    else router.navigate(`/profile/${page}`);
  }

  return (
    <RowCard>
      {pages.map((page) => (
        <LinkRow
          key={page}
          icon={ICONS[page]}
          label={t(`profile.pages.${page}`)}
          caption={captions[page]}
          selected={page === selected}
          onPress={() => open(page)}
        />
      ))}
    </RowCard>
  );
}
