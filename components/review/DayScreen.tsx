import { type ReactElement, useState } from 'react';
import { type DayRecords, listedItems, timelineCells } from '@/lib/domain/charts/timeline';
import { BLANK } from '@/lib/domain/charts/wording';
import { joinWords } from '@/lib/domain/diary/words';
import { type EntryOrNote, isDiaryNote } from '@/lib/domain/diaryNote';
import { lowTimes } from '@/lib/domain/review/lows';
import { valueStatistics } from '@/lib/domain/statistics';
import { type Day, DAY_MS, dayOf, type Moment } from '@/lib/domain/time';
import { useMedications, useWording } from '@/lib/hooks/core/contexts';
import { showDiaryDay } from '@/lib/hooks/diary/navigation';
import { useTodaySpan } from '@/lib/hooks/diary/pages';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { useDayRecords, useTimeZone } from '@/lib/hooks/review/records';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';
import { GlucoseFigures } from './GlucoseFigures';
import { CARD_INSETS, ReviewPage, sliceClass, SummaryAndList, useColumns } from './ReviewPage';
import { Status } from './RowHead';
import { Stepper } from './Stepper';
import { TimelineCard } from './Timeline';

interface RowProps {
  item: EntryOrNote;
  /** For a timeline over two days. */
  hasWeekday: boolean;
  className: string;
}

function ItemRow({ item, hasWeekday, className }: RowProps): ReactElement {
  const wording = useWording();
  const { format } = wording;
  const openEditor = useOpenEditor();
  const [time, , logged] = timelineCells(item, useMedications(), wording, useTimeZone());
  const when = joinWords([hasWeekday && format.date(dayOf(item), 'weekday'), time], ' ');
  const { glucoseMgdl: mgdl = null, context = null } = isDiaryNote(item) ? {} : item;
  const glucose = mgdl !== null && `${format.glucose(mgdl)} ${format.spokenStatus(mgdl, context)}`;
  return (
    <Pressable
      role="button"
      testID="timeline-entry"
      aria-label={joinWords([when, glucose, logged !== BLANK && logged], ', ')}
      onPress={() => openEditor(isDiaryNote(item) ? { noteId: item.id } : { entryId: item.id })}
      className={`${className} justify-center`}
    >
      <Caption figures>
        {when}
        {mgdl !== null && (
          <>
            <Text bold tone={format.range(mgdl)}>{`  ${format.glucose(mgdl)} `}</Text>
            <Status mgdl={mgdl} context={context} />
          </>
        )}
      </Caption>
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
      filter={records.span}
      firstRows={columns.isWide ? 10 : 3}
      items={items}
      keyOf={({ id }) => id}
      row={(item, index) => (
        <ItemRow
          item={item}
          hasWeekday={'fromMs' in records.span}
          className={sliceClass(index, items.length)}
        />
      )}
    />
  );
}

interface Props {
  startDay: Day | null;
  /** Opens on the 24 hours from this moment of the day before, so that a night's low follows its evening. */
  overnightFrom: Moment | null;
}

/** One day's timeline. It leaves the period of Charts as it is. */
export function DayScreen({ startDay, overnightFrom }: Props): ReactElement {
  const { t, format } = useWording();
  const todaySpan = useTodaySpan();
  const today = todaySpan.lastDay;
  const [{ day, from }, setShown] = useState({ day: startDay ?? today, from: overnightFrom });
  const wholeDay = day === today ? todaySpan : { firstDay: day, lastDay: day };
  const dateAndTime = (date: Day): string =>
    `${format.date(date, 'weekdayDayMonth').replaceAll(' ', '\u00a0')}, ${format.time(from!)}`;
  const name = from ? `${dateAndTime(day - 1)}\u00a0–\n${dateAndTime(day)}` : format.date(day, 'full');
  const bar = (
    <Stepper
      name={name}
      labels={[t('review.timeline.earlier'), t('review.timeline.later')]}
      isLast={!from && day >= today}
      // From a night, the arrows lead to the two days that it lies in.
      onStep={(direction) => setShown({ day: from && direction > 0 ? day : day + direction, from: null })}
    />
  );
  return (
    <ReviewPage
      title={t('review.timeline.title')}
      bar={bar}
      query={useDayRecords(from ? { fromMs: from.atMs, toMs: from.atMs + DAY_MS } : wholeDay)}
    >
      {(records) => <DayBody records={records} day={day} />}
    </ReviewPage>
  );
}
