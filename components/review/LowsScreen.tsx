import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Canvas } from '@/lib/domain/charts/drawing';
import { lowsAWeek } from '@/lib/domain/charts/figures';
import type { Review } from '@/lib/domain/charts/review';
import type { DayPart } from '@/lib/domain/dayParts';
import { joinWords } from '@/lib/domain/diary/words';
import { RANGE_LIMITS_MGDL } from '@/lib/domain/glucose';
import type { Low } from '@/lib/domain/lows';
import {
  durationsText,
  lastedMs,
  LOW_ORDERS,
  type LowOrder,
  lowsByHourChart,
  sortedLows,
  veryLowCount,
} from '@/lib/domain/review/lows';
import type { LowRecords } from '@/lib/domain/review/records';
import { repeatKey, repeatsOf } from '@/lib/domain/review/repeats';
import { useLowRecords } from '@/lib/hooks/review/records';
import { useCanvas } from '../charts/canvas';
import { Explanation } from '../charts/Explanation';
import { TouchChart } from '../charts/TouchChart';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Segments } from '../ui/Segments';
import { Caption, Text } from '../ui/Text';
import { LowRow } from './LowRow';
import { PartPicker } from './PartPicker';
import { RepeatsCard } from './RepeatsCard';
import { CARD_INSETS, NothingToShow, PeriodPage, SummaryAndList, useColumns } from './ReviewPage';

const BARS_HEIGHT = 60;

interface SummaryProps {
  review: Review;
  shown: Low[];
  part: DayPart | null;
  canvas: Canvas;
}

function LowsByHour({ review, shown, part, canvas }: SummaryProps): ReactElement {
  const { t, format } = canvas;
  const [isExplaining, setIsExplaining] = useState(false);
  const count = format.count(shown.length);
  const words = joinWords(
    [t('review.lows.noun', { count: shown.length }), veryLowCount(canvas, shown)],
    ', ',
  );
  const rate = part === null ? lowsAWeek(review, canvas) : null;
  const details = joinWords(
    [rate && rate.text, durationsText(canvas, shown), review.other && t('review.lows.bothSources')],
    '\n',
  );
  return (
    <Card>
      <View className="-mt-1 -mr-2">
        <View className="flex-row items-center">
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
            <Caption className="max-w-full">{words}</Caption>
          </View>
          <IconButton
            icon="information-circle-outline"
            label={t('review.lows.about')}
            onPress={() => setIsExplaining(true)}
          />
        </View>
        {details !== '' && (
          <Text testID="low-details" size="small" tone="muted" className="pr-2">
            {details}
          </Text>
        )}
      </View>
      {isExplaining && <Explanation name="lows" onClose={() => setIsExplaining(false)} />}
      <View className="-mt-2">
        <TouchChart chart={lowsByHourChart(review.lows, { ...canvas, plotHeight: BARS_HEIGHT }, part)} />
      </View>
      {rate?.wasNote && <Caption className="-mt-1">{rate.wasNote}</Caption>}
    </Card>
  );
}

interface Filters {
  part: DayPart | null;
  order: LowOrder;
}

interface ListProps extends Filters {
  records: LowRecords;
  /** The key of a line of What repeats. Only that line's lows are then listed. */
  repeat: string | null;
  onChange(change: Partial<Filters>): void;
}

function Lows({ records, repeat, part, order, onChange }: ListProps): ReactElement {
  const columns = useColumns();
  const summaryCanvas = useCanvas(columns.summaryWidth - CARD_INSETS);
  const canvas = useCanvas(columns.listWidth - CARD_INSETS);
  const { t, format } = canvas;
  const repeats = repeatsOf(records, records.loggedAround);
  const opened = repeats.find((line) => repeatKey(line) === repeat);
  const lows = opened?.lows ?? records.lows.filter((low) => part === null || low.part === part);
  const hasDurations = lows.some((low) => lastedMs(low) > 0);
  const orders = LOW_ORDERS.filter((name) => name !== 'longest' || hasDurations || order === name);
  const shown = sortedLows(lows, order);

  if (repeat !== null && !opened)
    return <NothingToShow title={t('review.repeats.gone')} help={t('review.repeats.goneHelp')} />;
  if (records.lows.length === 0) {
    const help = records.continuedLows.length > 0 ? 'review.lows.onlyContinued' : 'review.lows.noneHelp';
    return (
      <NothingToShow
        title={t(records.series.mgdl.length > 0 ? 'review.lows.none' : 'review.lows.noReadings')}
        help={t(help, { limit: format.glucoseWithUnit(RANGE_LIMITS_MGDL.low) })}
      />
    );
  }
  const summary = (
    <>
      {opened ? (
        <RepeatsCard repeats={[opened]} hasLinks={false} />
      ) : (
        <>
          <LowsByHour review={records.review} shown={shown} part={part} canvas={summaryCanvas} />
          {repeats.length > 0 && <RepeatsCard repeats={repeats} hasLinks />}
        </>
      )}
      <View className="gap-1">
        {!opened && (
          <PartPicker
            part={part}
            onChoose={(chosen) => onChange({ part: chosen })}
            onClear={() => onChange({ part: null })}
          />
        )}
        {shown.length > 1 && (
          <Segments
            size="small"
            label={t('review.lows.order.label')}
            options={orders.map((value) => ({ value, label: t(`review.lows.order.${value}`) }))}
            value={order}
            onChange={(chosen) => onChange({ order: chosen })}
          />
        )}
      </View>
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
      filter={[part, order]}
      firstRows={columns.isWide || opened ? 3 : repeats.length > 0 ? 1 : 2}
      items={shown}
      keyOf={({ start }) => String(start.atMs)}
      row={(item) => <LowRow low={item} records={records} canvas={canvas} />}
    />
  );
}

interface Props {
  startPart: DayPart | null;
  repeat: string | null;
}

export function LowsScreen({ startPart, repeat }: Props): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<Filters>({ part: startPart, order: 'newest' });
  return (
    <PeriodPage title={t('review.lows.title')} query={useLowRecords()}>
      {(records) => (
        <Lows
          {...filters}
          records={records}
          repeat={repeat}
          onChange={(change) => setFilters({ ...filters, ...change })}
        />
      )}
    </PeriodPage>
  );
}
