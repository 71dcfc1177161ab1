import { mean } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { readingCount } from '@/lib/domain/charts/wording';
import { type Mealtime, MEALTIMES } from '@/lib/domain/dayParts';
import { joinWords } from '@/lib/domain/diary/words';
import { dayAndTime, isolate } from '@/lib/domain/format';
import { spokenGlucose, withOffset } from '@/lib/domain/review/logged';
import type { PeriodRecords } from '@/lib/domain/review/records';
import {
  missesText,
  type ReadingEntry,
  readingsOfRow,
  type TargetRow,
} from '@/lib/domain/review/targetReadings';
import { useWording } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { usePeriodRecords, useTimeZone } from '@/lib/hooks/review/records';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Segments } from '../ui/Segments';
import { Caption, Text } from '../ui/Text';
import { PeriodPage, sliceClass, SummaryAndList, useColumns } from './ReviewPage';
import { Status } from './RowHead';

function ReadingRow({ entry, className }: { entry: ReadingEntry; className: string }): ReactElement {
  const { format } = useWording();
  const openEditor = useOpenEditor();
  const { glucoseMgdl, context, carbsGrams, note } = entry;
  const when = withOffset(dayAndTime(format, entry, useToday()), entry, useTimeZone());
  const details = joinWords([carbsGrams !== null && format.carbsWithUnit(carbsGrams), isolate(note)]);
  return (
    <Pressable
      role="button"
      testID="reading"
      aria-label={joinWords([when, spokenGlucose(format, glucoseMgdl, context), details], '. ')}
      onPress={() => openEditor({ entryId: entry.id })}
      className={`${className} justify-center`}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Caption className="max-w-full">{when}</Caption>
        <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1">
          <Status mgdl={glucoseMgdl} context={context} />
          <Text size="lead" bold figures tone={format.range(glucoseMgdl)}>
            {format.glucose(glucoseMgdl)}
          </Text>
        </View>
      </View>
      {details !== '' && <Text>{details}</Text>}
    </Pressable>
  );
}

function Readings({ records, start }: { records: PeriodRecords; start: TargetRow }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const columns = useColumns();
  const { context } = start;
  const [mealtime, setMealtime] = useState(start.mealtime);
  const readings = readingsOfRow(records, { context, mealtime });
  const figures = joinWords([
    readingCount(wording, readings.length),
    readings.length > 1 &&
      t('review.days.mean', { glucose: format.glucoseWithUnit(mean(readings, (one) => one.glucoseMgdl)!) }),
  ]);
  const misses = missesText(wording, readings, context);

  const summary = (
    <>
      {(context === 'beforeMeal' || context === 'afterMeal') && (
        <Segments<Mealtime | null>
          size="small"
          label={t('review.meals.meal')}
          options={[
            { value: null, label: t('review.lows.all') },
            ...MEALTIMES.map((value) => ({ value, label: t(`charts.meal.${value}`) })),
          ]}
          value={mealtime}
          onChange={setMealtime}
        />
      )}
      <Card testID="reading-figures" title={format.yourTarget(context) ?? undefined}>
        <View>
          {misses !== '' && <Text>{misses}</Text>}
          <Caption>{readings.length > 0 ? figures : t('review.readings.none')}</Caption>
        </View>
      </Card>
    </>
  );
  return (
    <SummaryAndList
      columns={columns}
      summary={summary}
      filter={mealtime}
      firstRows={8}
      items={readings}
      keyOf={({ id }) => id}
      row={(item, index) => <ReadingRow entry={item} className={sliceClass(index, readings.length)} />}
    />
  );
}

/** The readings behind a row of Your targets, with their notes. */
export function ReadingsScreen({ start }: { start: TargetRow }): ReactElement {
  const { format } = useWording();
  return (
    <PeriodPage title={format.contextName(start.context)} query={usePeriodRecords()}>
      {(records) => <Readings records={records} start={start} />}
    </PeriodPage>
  );
}
