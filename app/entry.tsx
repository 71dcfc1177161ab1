import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';

export default function EntryRoute(): ReactElement {
  return <Screen title={useTranslation().t('common.glucose')}>{null}</Screen>;
}
