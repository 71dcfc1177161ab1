import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChangeSettings } from '@/lib/hooks/profile/settings';
import { useFormat, useSettings } from '@/lib/hooks/core/contexts';
import { useUsageCounters } from '@/lib/hooks/profile/counters';
import { Loaded } from '../ui/Loaded';
import { ToggleRow } from '../ui/Rows';
import { Caption } from '../ui/Text';
import { FactRow } from './FactRow';
import { RowCard } from './RowCard';

/** The analytics switch, over everything that it has counted. */
export function UsageCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const change = useChangeSettings();
  const counters = useUsageCounters();
  return (
    <RowCard>
      <ToggleRow
        label={t('profile.usage.title')}
        caption={t('profile.usage.help')}
        isOn={useSettings().analyticsOn}
        onChange={(analyticsOn) => change({ analyticsOn })}
      />
      <View testID="usage-counters" className="gap-1 px-3 py-2">
        <Loaded query={counters}>
          {(counted) =>
            counted.length === 0 ? (
              <Caption>{t('profile.usage.none')}</Caption>
            ) : (
              counted.map(({ name, count }) => (
                <FactRow key={name} label={t(`profile.usage.events.${name}`)} value={format.count(count)} />
              ))
            )
          }
        </Loaded>
      </View>
    </RowCard>
  );
}
