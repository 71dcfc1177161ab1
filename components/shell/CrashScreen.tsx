import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { exportDiary } from '@/lib/hooks/csv/export';
import { JobOutcome } from '../backup/LongJob';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { GoToDiary } from './GoToDiary';

/** The error is not shown: it could contain health data. */
function Crash({ onRetry, children }: { onRetry(): void; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.crash.title')}>
      <Card role="alert">
        <Text>{t('profile.crash.text')}</Text>
      </Card>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      {children}
      <Button look="outline" label={t('csv.export')} onPress={exportDiary} />
      <JobOutcome job="export" />
    </Screen>
  );
}

/** Shown in place of a screen that threw. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Crash onRetry={retry}>
      <GoToDiary look="outline" />
    </Crash>
  );
}

/** Catches errors outside any screen. The navigators are gone by then, so it offers no way to the Diary. */
export function RootErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary fallbackRender={({ resetErrorBoundary }) => <Crash onRetry={resetErrorBoundary} />}>
      {children}
    </ErrorBoundary>
  );
}
