import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';

export default function ProfileRoute(): ReactElement {
  return <Screen title={useTranslation().t('common.tabs.profile')}>{null}</Screen>;
}
