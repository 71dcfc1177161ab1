import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cancelJob, type Job, type Outcome, useIsBusy, useLongJob } from '@/lib/hooks/longJobs';
import { announce } from '@/lib/platform/screenReader';
import { Button } from '../ui/Button';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';

/** Disabled while a long job runs. */
export function JobButton({ disabled, ...props }: ComponentProps<typeof Button>): ReactElement {
  return <Button {...props} disabled={useIsBusy() || disabled} />;
}

export function JobProgress(): ReactElement {
  const { t } = useTranslation();
  const { job, percent, isCancelled } = useLongJob();
  const label = t(isCancelled ? 'csv.cancelling' : `backup.running.${job!}`);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? 0}
      className="gap-1"
    >
      <Text size="small" bold figures>{`${label}… ${percent}%`}</Text>
      <View className="h-1 overflow-hidden rounded-full bg-divider">
        <View className="h-1 rounded-full bg-accent" style={{ width: `${percent ?? 0}%` }} />
      </View>
    </View>
  );
}

function Report({ summary, details = [] }: Outcome): ReactElement {
  useEffect(() => announce(summary), [summary]);
  return (
    <View role="status" testID="csv-report" className="gap-1 rounded-sm bg-well p-2">
      <Text bold>{summary}</Text>
      {details.map((line) => (
        <Text key={line} size="small">
          {line}
        </Text>
      ))}
    </View>
  );
}

/** The progress of the running job or the outcome of the last one, if it is among those given. */
export function JobOutcome({ job: wanted }: { job: Job | Job[] }): ReactElement | null {
  const { t } = useTranslation();
  const { job, percent, isCancelled, outcome } = useLongJob();
  if (![wanted].flat().includes(job!)) return null;
  if (outcome) return outcome.isFailure ? <Problem text={outcome.summary} /> : <Report {...outcome} />;
  if (percent === null) return null;
  const canCancel = (job === 'read' || job === 'import') && !isCancelled;
  return (
    <>
      <JobProgress />
      {canCancel && <Button look="outline" label={t('csv.cancel')} onPress={cancelJob} />}
    </>
  );
}
