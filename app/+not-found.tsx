import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoToDiary } from '@/components/shell/GoToDiary';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.notFound.title')}>
      <Card>
        <Text>{t('profile.notFound.text')}</Text>
      </Card>
      <GoToDiary />
    </Screen>
  );
}
