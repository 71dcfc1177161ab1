import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usualTargetSetIn } from '@/lib/domain/profile/region';
import { lacksA1c } from '@/lib/domain/targets';
import { useChangeSettings } from '@/lib/hooks/changeSettings';
import { useDevice } from '@/lib/hooks/device';
import { useTargetChooser } from '@/lib/hooks/profile/targets';
import { SectionLabel } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Preferences } from '../Preferences';
import { TargetPicker } from '../targets/TargetPicker';
import { Step } from './Step';

export function Setup(): ReactElement {
  const { t } = useTranslation();
  const change = useChangeSettings();
  const chooser = useTargetChooser(usualTargetSetIn(useDevice().regionCode));
  const [wasRefused, setWasRefused] = useState(false);
  const isBlocked = lacksA1c(chooser.choice);
  return (
    <Step
      action={t('profile.onboarding.start')}
      onAction={() => (isBlocked ? setWasRefused(true) : change({ ...chooser.choice, onboarded: true }))}
      problem={wasRefused && isBlocked ? t('profile.onboarding.a1cMissing') : undefined}
    >
      <View className="gap-0.5 px-1 pt-2">
        <Text heading={1} size="headline" bold maxScale={1.3}>
          {t('profile.onboarding.setUp')}
        </Text>
        <Text tone="muted">{t('profile.onboarding.setUpHelp')}</Text>
      </View>
      <Preferences isBrief />
      <SectionLabel>{t('profile.pages.targets')}</SectionLabel>
      <TargetPicker {...chooser} />
    </Step>
  );
}
