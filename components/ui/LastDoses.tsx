import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ageWords } from '@/lib/domain/diary/words';
import { isolate } from '@/lib/domain/format';
import { useWording } from '@/lib/hooks/core/contexts';
import { useNow } from '@/lib/hooks/core/now';
import { useLastDoses } from '@/lib/hooks/diary/lastDoses';
import { Problem } from './Problem';
import { Text } from './Text';

/** Answers "Did I already take it?" with the last rapid and basal dose and their age, a row for each. */
export function LastDoses(): ReactElement | null {
  const { t, format } = useWording();
  const nowMs = useNow(({ atMs }) => atMs);
  const { data: doses = [], isError } = useLastDoses();
  const title = t('diary.lastLogged');
  // Silence would read as "nothing taken".
  if (isError) return <Problem text={`${title}: ${t('common.notLoaded')}`} />;
  if (doses.length === 0) return null;

  const rows = doses.map((dose) => [
    `${isolate(dose.name)} ${format.dose(dose.units)}`,
    ageWords(dose, nowMs, format),
  ]);
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${rows.map((row) => row.join(', ')).join('; ')}`}
      testID="last-doses"
      className="flex-row flex-wrap gap-x-2"
    >
      <Text size="small" tone="muted">
        {title}
      </Text>
      <View className="max-w-full grow">
        {rows.map(([dose, age], index) => (
          <View key={index} className="flex-row flex-wrap justify-between gap-x-2">
            <Text size="small" className="shrink">
              {dose}
            </Text>
            <Text size="small" tone="muted" figures className="grow text-right">
              {age}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
