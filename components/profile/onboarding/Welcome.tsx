import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usualUnitsIn } from '@/lib/domain/profile/region';
import { useChangeSettings } from '@/lib/hooks/profile/settings';
import { useDevice } from '@/lib/hooks/core/device';
import { Text } from '../../ui/Text';
import { AppMark } from '../AppMark';
import { Disclaimers } from '../Disclaimers';
import { Step } from './Step';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const { regionCode } = useDevice();
  const change = useChangeSettings();
  return (
    <Step
      action={t('profile.onboarding.accept')}
      onAction={() => change({ disclaimerAccepted: true, ...usualUnitsIn(regionCode) })}
    >
      <View className="items-center gap-1 px-2 pt-4 pb-1">
        <AppMark />
        <Text heading={1} size="headline" bold maxScale={1.3} className="pt-1 text-center">
          {t('common.appName')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('profile.onboarding.tagline')}
        </Text>
      </View>
      <Disclaimers />
    </Step>
  );
}
