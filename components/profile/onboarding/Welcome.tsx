import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usualUnitsIn } from '@/lib/domain/profile/region';
import { useChangeSettings } from '@/lib/hooks/changeSettings';
import { useDevice } from '@/lib/hooks/device';
import { Box } from '../../ui/elements';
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
      <Box className="items-center gap-1 px-2 pt-4 pb-1">
        <AppMark />
        <Text heading={1} size="headline" bold maxScale={1.3} className="pt-1 text-center">
          {t('common.appName')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('profile.onboarding.tagline')}
        </Text>
      </Box>
      <Disclaimers />
    </Step>
  );
}
