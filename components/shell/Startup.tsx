import { SplashScreen } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCause } from '@/lib/domain/failure';
import { DiaryProvider } from '@/lib/hooks/core/DiaryProvider';
import { useStartup } from '@/lib/hooks/core/startup';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

void SplashScreen.preventAutoHideAsync();

/** Shows its children once the diary is open, and otherwise says why it is not. */
export function Startup({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const startup = useStartup();
  const isOpening = startup.phase === 'opening';
  useEffect(() => {
    if (!isOpening) void SplashScreen.hideAsync();
  }, [isOpening]);

  if (isOpening) return null;
  if (startup.phase === 'ready') return <DiaryProvider opened={startup.opened}>{children}</DiaryProvider>;
  const hasFailed = startup.phase === 'failed';
  return (
    <Screen title={t('common.appName')}>
      <Card role="alert" title={t(hasFailed ? 'common.startup.failed' : 'common.startup.waiting')}>
        <Text>
          {t(hasFailed ? `common.failure.${failureCause(startup.error)}` : 'common.startup.waitingHelp')}
        </Text>
      </Card>
    </Screen>
  );
}
