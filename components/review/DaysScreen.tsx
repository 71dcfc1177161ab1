import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Canvas } from '@/lib/domain/charts/drawing';
import { withSource } from '@/lib/domain/charts/review';
import { joinWords } from '@/lib/domain/diary/words';
import { spokenGlucose } from '@/lib/domain/review/logged';
import type { PeriodRecords, ReviewedRecords } from '@/lib/domain/review/records';
import { smallTrace } from '@/lib/domain/review/smallTrace';
import {
  daysInSlot,
  lowsInSlot,
  type SlotDay,
  slotDayWords,
  slotName,
  slotWindow,
  type TimeSlot,
  valuesOf,
} from '@/lib/domain/review/timeSlot';
import { readingCount } from '@/lib/domain/charts/wording';
import { valueStatistics } from '@/lib/domain/statistics';
import { useChosenSource } from '@/lib/hooks/charts/period';
import { useMedications } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { showLows, showTimeline } from '@/lib/hooks/review/navigation';
import { usePeriodRecords, useTimeZone } from '@/lib/hooks/review/records';
import { useCanvas } from '../charts/canvas';
import { Picture } from '../charts/Picture';
import { SourceSwitch } from '../charts/SourceSwitch';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Caption } from '../ui/Text';
import { GlucoseFigures } from './GlucoseFigures';
import { PartPicker } from './PartPicker';
import { CARD_INSETS, PeriodPage, ROW_CARD, SummaryAndList, useColumns } from './ReviewPage';
import { AmountLines, RowHead } from './RowHead';
import { Stepper } from './Stepper';

interface RowProps {
  slotDay: SlotDay;
  slot: TimeSlot;
  records: PeriodRecords;
  canvas: Canvas;
}

function DayRow({ slotDay, slot, records, canvas }: RowProps): ReactElement {
  const { t, format } = canvas;
  const medications = useMedications();
  const date = format.dayName(slotDay.day, useToday());
  const { mgdl, context, isMean, details, lows, amounts } = slotDayWords(
    canvas,
    records,
    slot,
    slotDay,
    medications,
    useTimeZone(),
  );
  const spoken = spokenGlucose(format, mgdl, context);
  const glucose = isMean ? t('review.days.mean', { glucose: spoken }) : spoken;
  return (
    <Pressable
      role="button"
      testID="slot-day"
      aria-label={joinWords([date, glucose, details, lows, ...amounts.map(({ text }) => text)], '. ')}
      accessibilityHint={t('review.opensTimeline')}
      onPress={() => showTimeline(slotDay.day)}
      className={ROW_CARD}
    >
      <RowHead title={date} details={joinWords([details, lows])} mgdl={mgdl} context={context} />
      <Picture
        drawing={smallTrace(records, slotWindow(records.series, slot, slotDay), medications, canvas)}
      />
      <AmountLines lines={amounts} />
    </Pressable>
  );
}

function Days({ records, start }: { records: ReviewedRecords; start: TimeSlot }): ReactElement {
  const columns = useColumns();
  const canvas = useCanvas(columns.listWidth - CARD_INSETS);
  const { t, format } = canvas;
  const [slot, setSlot] = useState(start);
  const { series, source, other } = withSource(records.review, useChosenSource());
  const days = useMemo(() => daysInSlot(series, slot), [series, slot]);
  const lows = lowsInSlot(records, slot);
  const weights = series.weight && valuesOf(series.weight, days);
  const statistics = valueStatistics(valuesOf(series.mgdl, days), format.glucoseUnit, weights);

  const summary = (
    <>
      {'part' in slot ? (
        <PartPicker part={slot.part} onChoose={(part) => setSlot({ part })} />
      ) : (
        <Stepper
          name={slotName(canvas, slot)}
          labels={[t('review.days.earlier'), t('review.days.later')]}
          onStep={(direction) => setSlot({ hour: (slot.hour + direction + 24) % 24 })}
        />
      )}
      {other && <SourceSwitch source={source} />}
      <Card testID="slot-figures" title={'part' in slot ? slotName(canvas, slot) : undefined}>
        {statistics && <GlucoseFigures statistics={statistics} lowCount={lows.length} />}
        <Caption>
          {statistics
            ? t('review.days.summary', {
                readings: readingCount(canvas, statistics.count),
                days: t('review.days.count', { count: days.length }),
              })
            : t('review.days.none')}
        </Caption>
        {other && lows.length > 0 && <Caption>{t('review.lows.bothSources')}</Caption>}
        {'part' in slot && lows.length > 0 && (
          <Button
            look="quiet"
            label={t('review.days.showLows')}
            className="-my-1"
            onPress={() => showLows(slot.part)}
          />
        )}
      </Card>
    </>
  );
  return (
    <SummaryAndList
      columns={columns}
      summary={summary}
      filter={[slot, source]}
      firstRows={3}
      items={days}
      keyOf={({ day }) => String(day)}
      row={(item) => <DayRow slotDay={item} slot={slot} records={{ ...records, series }} canvas={canvas} />}
    />
  );
}

/** The days behind a part of the day, or an hour of the typical day. */
export function DaysScreen({ start }: { start: TimeSlot }): ReactElement {
  const { t } = useTranslation();
  return (
    <PeriodPage title={t('review.days.title')} query={usePeriodRecords()}>
      {(records) => <Days records={records} start={start} />}
    </PeriodPage>
  );
}
