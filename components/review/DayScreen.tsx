import { type ReactElement, useState } from 'react';
import { type DayRecords, listedItems, timelineCells } from '@/lib/domain/charts/timeline';
import { BLANK } from '@/lib/domain/charts/wording';
import { joinWords } from '@/lib/domain/diary/words';
import type { DiaryNote } from '@/lib/domain/diaryNote';
import type { Entry } from '@/lib/domain/entry';
import { lowTimes } from '@/lib/domain/review/lows';
import { valueStatistics } from '@/lib/domain/statistics';
import type { Day } from '@/lib/domain/time';
import { useMedications, useWording } from '@/lib/hooks/core/contexts';
import { showDiaryDay } from '@/lib/hooks/diary/navigation';
import { useTodaySpan } from '@/lib/hooks/diary/pages';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { useDayRecords, useTimeZone } from '@/lib/hooks/review/records';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { GlucoseFigures } from './GlucoseFigures';
import { CARD_INSETS, ReviewPage, sliceClass, SummaryAndList, useColumns } from './ReviewPage';
import { Stepper } from './Stepper';
import { TimelineCard } from './Timeline';

function ItemRow({ item, className }: { item: Entry | DiaryNote; className: string }): ReactElement {
  const wording = useWording();
  const openEditor = useOpenEditor();
  const [time, glucose, logged] = timelineCells(item, useMedications(), wording, useTimeZone());
  const isEntry = 'glucoseMgdl' in item;
  return (
    <Pressable
      role="button"
      testID="timeline-entry"
      aria-label={joinWords(
        [time, glucose, logged].filter((cell) => cell !== BLANK),
        ', ',
      )}
      onPress={() => openEditor(isEntry ? { entryId: item.id } : { noteId: item.id })}
      className={`${className} justify-center`}
    >
      <Text size="small" tone="muted" figures>
        {time}
        {isEntry && item.glucoseMgdl !== null && (
          <Text bold tone={wording.format.range(item.glucoseMgdl)}>{`  ${glucose}`}</Text>
        )}
      </Text>
      {logged !== BLANK && <Text>{logged}</Text>}
    </Pressable>
  );
}

function DayFigures({ records }: { records: DayRecords }): ReactElement | null {
  const wording = useWording();
  const { t, format } = wording;
  const timeZone = useTimeZone();
  const { series, lows, continuedLows } = records;
  const statistics = valueStatistics(series.mgdl, format.glucoseUnit);
  return (
    statistics && (
      <Card testID="day-figures">
        <GlucoseFigures statistics={statistics} lowCount={lows.length} />
        {[...continuedLows, ...lows].map((low, index) => (
          <Text key={index} size="small" tone={format.range(low.lowest.mgdl)}>
            {t(index < continuedLows.length ? 'review.timeline.continued' : 'review.timeline.low', {
              times: lowTimes(wording, low, timeZone),
              glucose: format.glucoseWithUnit(low.lowest.mgdl),
            })}
          </Text>
        ))}
      </Card>
    )
  );
}

function DayBody({ records, day }: { records: DayRecords; day: Day }): ReactElement {
  const { t, format } = useWording();
  const columns = useColumns(0.58);
  const openEditor = useOpenEditor();
  const items = listedItems(records);
  const summary =
    records.entries.length + records.notes.length === 0 ? (
      <Card title={t('review.timeline.empty')}>
        <Button label={t('review.timeline.add')} onPress={() => openEditor({ day })} />
      </Card>
    ) : (
      <>
        <TimelineCard
          records={records}
          width={columns.summaryWidth - CARD_INSETS}
          title={`${t('common.glucose')}, ${format.glucoseUnitName}`}
        />
        <DayFigures records={records} />
        <Button
          look="quiet"
          label={t('review.timeline.inDiary')}
          className="-my-1"
          onPress={() => showDiaryDay(day)}
        />
      </>
    );
  return (
    <SummaryAndList
      columns={columns}
      summary={summary}
      filter={day}
      firstRows={columns.isWide ? 10 : 3}
      items={items}
      keyOf={({ id }) => id}
      row={(item, index) => <ItemRow item={item} className={sliceClass(index, items.length)} />}
    />
  );
}

/** One day's timeline. It leaves the period of Charts as it is. */
export function DayScreen({ startDay }: { startDay: Day | null }): ReactElement {
  const { t, format } = useWording();
  const todaySpan = useTodaySpan();
  const today = todaySpan.lastDay;
  const [day, setDay] = useState(startDay ?? today);
  const bar = (
    <Stepper
      name={format.date(day, 'full')}
      labels={[t('review.timeline.earlier'), t('review.timeline.later')]}
      isLast={day >= today}
      onStep={(direction) => setDay(day + direction)}
    />
  );
  return (
    <ReviewPage
      title={t('review.timeline.title')}
      bar={bar}
      query={useDayRecords(day === today ? todaySpan : { firstDay: day, lastDay: day })}
    >
      {(records) => <DayBody records={records} day={day} />}
    </ReviewPage>
  );
}
