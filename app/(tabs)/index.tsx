import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';

export default function DiaryRoute(): ReactElement {
  return <Screen title={useTranslation().t('common.tabs.index')}>{null}</Screen>;
}
