import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportCsv } from '@/lib/hooks/csv';
import { CsvOutcome } from '../profile/CsvOutcome';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { GoToDiary } from './GoToDiary';

/** Stands in for a screen that threw. The error is neither shown nor logged: it could hold health data. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const exportCsv = useExportCsv();
  return (
    <Screen title={t('profile.crash.title')}>
      <Card role="alert">
        <Text>{t('profile.crash.text')}</Text>
      </Card>
      <Button label={t('common.tryAgain')} onPress={retry} />
      <GoToDiary look="outline" />
      <Button look="outline" label={t('csv.export')} onPress={exportCsv} />
      <CsvOutcome />
    </Screen>
  );
}
