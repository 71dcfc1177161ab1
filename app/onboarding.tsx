import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';

export default function OnboardingRoute(): ReactElement {
  return <Screen title={useTranslation().t('common.appName')}>{null}</Screen>;
}
