import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { usualTargetSetIn } from '@/lib/domain/profile/region';
import { lacksA1c, type TargetChoice } from '@/lib/domain/targets';
import { useChangeSettings } from '@/lib/hooks/profile/settings';
import { useSettings } from '@/lib/hooks/core/contexts';
import { useDevice } from '@/lib/hooks/core/device';
import { useTargetChooser } from '@/lib/hooks/profile/targets';
import { CopiesButton, RestoreBackupButton } from '../../backup/RestoreButtons';
import { Card, SectionLabel } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Preferences } from '../Preferences';
import { TargetPicker } from '../targets/TargetPicker';
import { Step } from './Step';

export function Setup(): ReactElement {
  const { t } = useTranslation();
  const change = useChangeSettings();
  const { regionCode } = useDevice();
  const { targetsChosen } = useSettings();
  const chooser = useTargetChooser(targetsChosen ? undefined : usualTargetSetIn(regionCode));
  const [wasRefused, setWasRefused] = useState(false);
  const column = useRef<ScrollView>(null);

  async function choose(picked: Partial<TargetChoice>): Promise<void> {
    await chooser.choose(picked);
    if (!targetsChosen && !lacksA1c({ ...chooser.choice, ...picked })) await change({ targetsChosen: true });
  }

  function start(): void {
    if (!lacksA1c(chooser.choice)) return void change({ ...chooser.choice, onboarded: true });
    setWasRefused(true);
    // The A1c question is at the end of the page. Scroll there once its error has been laid out.
    requestAnimationFrame(() => column.current?.scrollToEnd({ animated: false }));
  }

  return (
    <Step ref={column} action={t('profile.onboarding.start')} onAction={start}>
      <View className="gap-0.5 px-1 pt-2">
        <Text heading={1} size="headline" bold maxScale={1.3}>
          {t('profile.onboarding.setUp')}
        </Text>
        <Text tone="muted">{t('profile.onboarding.setUpHelp')}</Text>
      </View>
      <Card title={t('backup.setUp')}>
        <RestoreBackupButton />
        <CopiesButton onlyIfAny />
      </Card>
      <Preferences />
      <SectionLabel>{t('profile.pages.targets')}</SectionLabel>
      <TargetPicker
        choice={chooser.choice}
        choose={choose}
        a1cProblem={wasRefused ? t('profile.onboarding.a1cMissing') : undefined}
      />
    </Step>
  );
}
