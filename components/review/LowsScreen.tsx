import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Canvas } from '@/lib/domain/charts/drawing';
import type { DayPart } from '@/lib/domain/dayParts';
import { joinWords } from '@/lib/domain/diary/words';
import { RANGE_LIMITS_MGDL } from '@/lib/domain/glucose';
import type { Low } from '@/lib/domain/lows';
import {
  LEAD_UP,
  leadUpText,
  lowsByHourChart,
  lowTimes,
  lowWindow,
  veryLowCount,
} from '@/lib/domain/review/lows';
import type { PeriodRecords } from '@/lib/domain/review/records';
import { smallTrace } from '@/lib/domain/review/smallTrace';
import { useMedications } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { showTimeline } from '@/lib/hooks/review/navigation';
import { useTimeZone } from '@/lib/hooks/review/records';
import { useCanvas } from '../charts/canvas';
import { Explanation } from '../charts/Explanation';
import { Picture } from '../charts/Picture';
import { TouchChart } from '../charts/TouchChart';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { PartPicker } from './PartPicker';
import { CARD_INSETS, NothingToShow, PeriodPage, ROW_CARD, SummaryAndList, useColumns } from './ReviewPage';
import { AmountLines, RowHead } from './RowHead';

const BARS_HEIGHT = 60;

function LowRow({
  low,
  records,
  canvas,
}: {
  low: Low;
  records: PeriodRecords;
  canvas: Canvas;
}): ReactElement {
  const { t, format } = canvas;
  const medications = useMedications();
  const { mgdl } = low.lowest;
  const date = format.dayName(low.day, useToday());
  const times = lowTimes(canvas, low, useTimeZone());
  const range = format.rangeName(format.range(mgdl));
  const leadUp = LEAD_UP.map((amount) => ({
    amount,
    text: leadUpText(canvas, low, amount, records.entriesAround, medications),
  }));
  const lowest = t('review.lows.lowest', { glucose: format.glucoseWithUnit(mgdl) });
  return (
    <Pressable
      role="button"
      testID="low"
      aria-label={joinWords(
        [`${date}, ${times}, ${lowest}, ${range}`, ...leadUp.map(({ text }) => text)],
        '. ',
      )}
      accessibilityHint={t('review.opensTimeline')}
      onPress={() => showTimeline(low.day)}
      className={ROW_CARD}
    >
      <RowHead title={date} details={times} mgdl={mgdl} caption={range} />
      <Picture drawing={smallTrace(records, lowWindow(low), medications, canvas)} />
      <AmountLines lines={leadUp} />
    </Pressable>
  );
}

interface SummaryProps {
  all: Low[];
  shown: Low[];
  part: DayPart | null;
  canvas: Canvas;
}

function LowsByHour({ all, shown, part, canvas }: SummaryProps): ReactElement {
  const { t, format } = canvas;
  const [isExplaining, setIsExplaining] = useState(false);
  const count = format.count(shown.length);
  const words = joinWords(
    [t('review.lows.noun', { count: shown.length }), veryLowCount(canvas, shown)],
    ', ',
  );
  return (
    <Card>
      <View className="-my-1 -mr-2 flex-row items-center">
        <View
          testID="low-count"
          accessible
          role="group"
          aria-live="polite"
          aria-label={`${count} ${words}`}
          className="flex-1 flex-row flex-wrap items-baseline gap-x-1"
        >
          <Text size="headline" bold tone={shown.length > 0 ? 'low' : 'ink'}>
            {count}
          </Text>
          <Text size="small" tone="muted" className="max-w-full">
            {words}
          </Text>
        </View>
        <IconButton
          icon="information-circle-outline"
          label={t('review.lows.about')}
          onPress={() => setIsExplaining(true)}
        />
      </View>
      {isExplaining && <Explanation name="lows" onClose={() => setIsExplaining(false)} />}
      <View className="-mt-2">
        <TouchChart chart={lowsByHourChart(all, { ...canvas, plotHeight: BARS_HEIGHT }, part)} />
      </View>
    </Card>
  );
}

interface ListProps {
  records: PeriodRecords;
  part: DayPart | null;
  onChange(part: DayPart | null): void;
}

function Lows({ records, part, onChange }: ListProps): ReactElement {
  const columns = useColumns();
  const summaryCanvas = useCanvas(columns.summaryWidth - CARD_INSETS);
  const canvas = useCanvas(columns.listWidth - CARD_INSETS);
  const { t, format } = canvas;
  const shown = records.lows.filter((low) => part === null || low.part === part).reverse();
  const limit = format.glucoseWithUnit(RANGE_LIMITS_MGDL.low);

  if (records.lows.length === 0) {
    const title = t(records.series.mgdl.length > 0 ? 'review.lows.none' : 'review.lows.noReadings');
    return (
      <NothingToShow
        title={title}
        help={t(records.continuedLows.length > 0 ? 'review.lows.onlyContinued' : 'review.lows.noneHelp', {
          limit,
        })}
      />
    );
  }
  const summary = (
    <>
      <LowsByHour all={records.lows} shown={shown} part={part} canvas={summaryCanvas} />
      <PartPicker part={part} onChoose={onChange} onClear={() => onChange(null)} />
      {shown.length === 0 && (
        <Text tone="muted" className="px-1">
          {t('review.lows.noneInPart')}
        </Text>
      )}
    </>
  );
  return (
    <SummaryAndList
      columns={columns}
      summary={summary}
      filter={part}
      firstRows={3}
      items={shown}
      keyOf={({ start }, index) => `${start.atMs} ${shown.length - index}`}
      row={(item) => <LowRow low={item} records={records} canvas={canvas} />}
    />
  );
}

export function LowsScreen({ startPart }: { startPart: DayPart | null }): ReactElement {
  const { t } = useTranslation();
  const [part, setPart] = useState(startPart);
  return (
    <PeriodPage title={t('review.lows.title')}>
      {(records) => <Lows records={records} part={part} onChange={setPart} />}
    </PeriodPage>
  );
}
