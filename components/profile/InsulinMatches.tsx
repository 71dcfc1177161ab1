import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KnownInsulin } from '@/lib/domain/profile/medicationNames';
import { useInsulinsLike } from '@/lib/hooks/profile/medications';
import { Chip } from '../ui/Chip';

interface Props {
  typed: string;
  onPick(insulin: KnownInsulin): void;
}

/** Known insulins like the typed name, each with its kind. None is taken until it is tapped. */
export function InsulinMatches({ typed, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const matches = useInsulinsLike(typed);
  if (matches.length === 0) return null;
  return (
    <View role="group" aria-label={t('profile.medications.matches')} className="flex-row flex-wrap gap-1">
      {matches.map((insulin) => (
        <Chip
          key={insulin.name}
          icon="search"
          label={`${insulin.name} · ${t(insulin.kind ? `common.kind.${insulin.kind}` : 'profile.medications.premixed')}`}
          onPress={() => onPick(insulin)}
        />
      ))}
    </View>
  );
}
