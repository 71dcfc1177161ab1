import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { GoToDiary } from './GoToDiary';

/** Stands in for a screen that threw. The error is neither shown nor logged: it could hold health data. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.crash.title')}>
      <Card role="alert">
        <Text>{t('profile.crash.text')}</Text>
      </Card>
      <Button label={t('common.tryAgain')} onPress={retry} />
      <GoToDiary look="outline" />
    </Screen>
  );
}
