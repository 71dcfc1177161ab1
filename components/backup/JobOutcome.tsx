import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type BackupJob, useBackupStatus } from '@/lib/hooks/backup/status';
import { Progress } from '../csv/CsvOutcome';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';

/** How the job is going, or how it ended. */
export function JobOutcome({ job }: { job: BackupJob }): ReactElement | null {
  const { t } = useTranslation();
  const percent = useBackupStatus(({ running }) => (running?.job === job ? running.percent : null));
  const outcome = useBackupStatus((status) => (status.outcome?.job === job ? status.outcome : null));
  if (percent !== null) return <Progress label={t(`backup.running.${job}`)} percent={percent} />;
  if (!outcome) return null;
  return outcome.isFailure ? <Problem text={outcome.text} /> : <Text role="status">{outcome.text}</Text>;
}

/** Whether a job is at work. One that waits for a picker or an answer is not. */
export function useIsJobRunning(): boolean {
  return useBackupStatus(({ running }) => running !== null && running.percent !== null);
}
