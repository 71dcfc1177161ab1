import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { historyChart } from '@/lib/domain/diary/historyChart';
import { type ContextHistory, HISTORY_DAYS } from '@/lib/domain/diary/summary';
import { historyWords } from '@/lib/domain/diary/words';
import { readingAt, type ReadingSeries } from '@/lib/domain/readings';
import { DAY_MS, dayOf } from '@/lib/domain/time';
import { showChartsSince } from '@/lib/hooks/charts/period';
import { useNow } from '@/lib/hooks/core/now';
import { showTimeline } from '@/lib/hooks/review/navigation';
import { usePalette } from '../ui/palette';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';
import { useRowTools } from './RowsArea';
import { CARD_INSETS, SmallTrace } from './SmallTrace';

const LAYOUT = 'flex-row flex-wrap justify-between gap-x-2 gap-y-0.5 active:opacity-60';
const DOT = 10;

interface SparklineProps {
  series: ReadingSeries;
  /** Set when the hero shows a target, which the 70–180 band could be mistaken for. */
  namesBand: boolean;
}

/** The last 24 hours. A tap opens the timeline of the last reading's day. */
export function Sparkline({ series, namesBand }: SparklineProps): ReactElement {
  const { t, format, width, isLargeText, isTight } = useRowTools();
  const nowMs = useNow(({ atMs }) => atMs);
  const count = series.mgdl.length;
  if (count === 0) {
    return <Caption>{t('diary.sparkline.empty')}</Caption>;
  }
  const spoken = t('diary.sparkline.spoken', {
    count,
    lowest: format.glucose(Math.min(...series.mgdl)),
    highest: format.glucoseWithUnit(Math.max(...series.mgdl)),
  });
  const band = namesBand && t('diary.sparkline.band', { limits: format.inRangeLimits });
  const captions =
    isLargeText || (isTight && band) ? [band] : [t('diary.sparkline.start'), band, t('diary.sparkline.end')];
  const last = readingAt(series, count - 1);
  // A reading may be a few minutes ahead of the clock.
  const span = { fromMs: nowMs - DAY_MS, toMs: Math.max(nowMs, last.atMs) };
  return (
    <Pressable
      role="button"
      testID="sparkline"
      aria-label={`${spoken}. ${t('diary.timeline')}`}
      onPress={() => showTimeline(dayOf(last))}
      className={LAYOUT}
    >
      <SmallTrace series={series} span={span} width={width - CARD_INSETS} height={isLargeText ? 44 : 56} />
      {captions.map(
        (caption) =>
          caption && (
            <Text key={caption} size="small" tone="muted" maxScale={1.5}>
              {caption}
            </Text>
          ),
      )}
    </Pressable>
  );
}

/** Two weeks of one context over its target. A tap opens those weeks in Charts. */
export function History({ history }: { history: ContextHistory }): ReactElement {
  const tools = useRowTools();
  const { format, today, isLargeText } = tools;
  const palette = usePalette();
  const nowMs = useNow(({ atMs }) => atMs);
  const [width, height] = [tools.width - CARD_INSETS, isLargeText ? 48 : 66];
  const box = { left: DOT, top: DOT / 2, width: width - 2 * DOT, height: height - DOT };
  const { band, marks, misses } = historyChart(history, nowMs, box, format);
  const { title, week, mean, was, spoken } = historyWords(history, today, tools);
  return (
    <Pressable
      role="button"
      testID="history"
      aria-label={spoken}
      onPress={() => showChartsSince(today - HISTORY_DAYS + 1)}
      className={LAYOUT}
    >
      <Svg aria-hidden width={width} height={height}>
        <Rect
          x={0.5}
          y={band.top}
          width={width - 1}
          height={band.height}
          rx={4}
          fill={palette.tint.inRange}
          stroke={palette.edge}
          strokeDasharray="2 4"
        />
        <Path d={misses} stroke={palette.ink} strokeWidth={DOT} strokeLinecap="round" />
        <Path d={misses} stroke={palette.card} strokeWidth={DOT - 3.5} strokeLinecap="round" />
        {marks.map(({ range, path }) => (
          <Path key={range} d={path} stroke={palette.mark[range]} strokeWidth={DOT} strokeLinecap="round" />
        ))}
      </Svg>
      <Caption maxScale={1.5}>{title}</Caption>
      {mean !== '' && (
        <Caption maxScale={1.5}>
          {`${week} `}
          <Text size="small" bold maxScale={1.5}>
            {mean}
          </Text>
          {was && `, ${was}`}
        </Caption>
      )}
    </Pressable>
  );
}
