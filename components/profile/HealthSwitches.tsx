import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HealthAccess } from '@/lib/domain/health';
import { useSettings } from '@/lib/hooks/core/contexts';
import { useHealthAvailability, useHealthProblems, useSwitchHealth } from '@/lib/hooks/health/health';
import { healthStore } from '@/lib/platform/health/healthStore';
import type { HealthAvailability } from '@/lib/platform/health/healthStore.types';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Problem } from '../ui/Problem';
import { Divider, ToggleRow } from '../ui/Rows';

interface Props {
  access: HealthAccess;
  isOn: boolean;
  availability: HealthAvailability | null;
}

// The message beside the button says where to go if the page will not open.
const openSettings = (): void => void healthStore?.openSettings().catch(() => {});

function HealthSwitch({ access, isOn, availability }: Props): ReactElement {
  const { t } = useTranslation();
  const problem = useHealthProblems((problems) => problems[access]);
  const switchHealth = useSwitchHealth();
  const name = healthStore?.name;
  const obstacle = availability === 'ready' ? null : availability;

  return (
    <>
      <ToggleRow
        label={t(`health.${access}`, { store: t(`health.store.${name ?? 'none'}`) })}
        caption={
          name && !obstacle ? t(`health.caption.${name}.${access}`) : t(`health.${obstacle ?? 'absent'}`)
        }
        isOn={isOn}
        disabled={!isOn && availability !== 'ready'}
        onChange={(wanted) => switchHealth(access, wanted)}
      />
      {problem && (
        <View className="gap-1 px-3 pb-2">
          <Problem text={problem === 'denied' ? t('health.denied') : t(`health.failed.${access}`)} />
          {problem === 'denied' && (
            <Button
              look="quiet"
              label={t('health.openSettings')}
              onPress={openSettings}
              className="self-start"
            />
          )}
        </View>
      )}
    </>
  );
}

export function HealthSwitches(): ReactElement {
  const { healthWrite, healthRead } = useSettings();
  const availability = useHealthAvailability();
  return (
    <Card flush>
      <HealthSwitch access="write" isOn={healthWrite} availability={availability} />
      <Divider />
      <HealthSwitch access="read" isOn={healthRead} availability={availability} />
    </Card>
  );
}
