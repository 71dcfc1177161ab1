import { SplashScreen } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { FailureCause } from '@/lib/domain/failure';
import { useBackupUpkeep } from '@/lib/hooks/backup/upkeep';
import { DiaryProvider } from '@/lib/hooks/core/DiaryProvider';
import { type OpenedDiary, tryOpeningAgain, useStartup } from '@/lib/hooks/core/startup';
import { exportDiary } from '@/lib/hooks/csv/export';
import { JobOutcome } from '../backup/LongJob';
import { Choice, RepairChoices } from '../backup/RepairChoices';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { QuestionHost } from '../ui/QuestionHost';
import { Screen } from '../ui/Screen';
import { SheetHost } from '../ui/Sheet';
import { Text } from '../ui/Text';

void SplashScreen.preventAutoHideAsync();

function BackupUpkeep({ opened }: { opened: OpenedDiary }): null {
  useBackupUpkeep(opened);
  return null;
}

function Unopened({ cause, hasFile }: { cause: FailureCause; hasFile: boolean }): ReactElement {
  const { t } = useTranslation();
  // Only damage needs a repair: a full disk or a newer file does not.
  const needsRepair = hasFile && (cause === 'damaged' || cause === 'unknown');
  return (
    <SheetHost>
      <Screen title={t('common.appName')}>
        <Card title={t('common.startup.failed')}>
          <Text role="alert">{t(`common.failure.${cause}`)}</Text>
          <Button look="outline" label={t('common.tryAgain')} onPress={tryOpeningAgain} />
        </Card>
        {needsRepair && (
          <Card title={t('backup.damage.repair')}>
            <RepairChoices />
            <Choice label={t('csv.export')} help={t('backup.repair.exportHelp')} onPress={exportDiary} />
            <JobOutcome job="export" />
          </Card>
        )}
      </Screen>
      <QuestionHost />
    </SheetHost>
  );
}

/** Shows its children once the diary is open, and otherwise says why it is not. */
export function Startup({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const startup = useStartup();
  const { phase } = startup;
  const isOpening = phase === 'opening';
  useEffect(() => {
    if (!isOpening) void SplashScreen.hideAsync();
  }, [isOpening]);

  if (isOpening) return null;
  if (phase === 'failed') return <Unopened cause={startup.cause} hasFile={startup.diary !== null} />;
  if (phase === 'ready') {
    return (
      <DiaryProvider opened={startup.opened}>
        {children}
        <BackupUpkeep opened={startup.opened} />
      </DiaryProvider>
    );
  }
  const isWaiting = phase === 'waitingForOtherTab';
  return (
    <Screen title={t('common.appName')}>
      <Card
        role={isWaiting ? 'alert' : 'status'}
        title={t(isWaiting ? 'common.startup.waiting' : `backup.startup.${phase}`)}
      >
        <Text>{t(isWaiting ? 'common.startup.waitingHelp' : 'backup.startup.help')}</Text>
        <JobOutcome job="repair" />
      </Card>
    </Screen>
  );
}
