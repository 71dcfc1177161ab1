import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canCancel, cancelImport, useCsvStatus } from '@/lib/hooks/csv/status';
import { announce } from '@/lib/platform/screenReader';
import { Button } from '../ui/Button';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';

export function Progress({ label, percent }: { label: string; percent: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1"
    >
      <Text size="small" bold figures>{`${label}… ${percent}%`}</Text>
      <View className="h-1 overflow-hidden rounded-full bg-divider">
        <View className="h-1 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

function Report({ summary, details }: { summary: string; details: string[] }): ReactElement {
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

/** How the import or export under way is going, or how the last one went. */
export function CsvOutcome(): ReactElement | null {
  const { t } = useTranslation();
  const status = useCsvStatus();
  if ('percent' in status) {
    return (
      <>
        <Progress label={t(`csv.${status.phase}`)} percent={status.percent} />
        {canCancel(status) && <Button look="outline" label={t('csv.cancel')} onPress={cancelImport} />}
      </>
    );
  }
  if (status.phase === 'failed') return <Problem text={status.message} />;
  return status.phase === 'done' ? <Report summary={status.summary} details={status.details} /> : null;
}
