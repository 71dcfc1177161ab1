import { pairs, range, sum } from 'd3-array';
import { rectangle } from '../charts/drawing';
import { type KeyFigure, keyFigures } from '../charts/figures';
import { daysOf } from '../charts/period';
import type { Review } from '../charts/review';
import { SENSOR_GAP_MS } from '../charts/sensor';
import { type GlucoseRange, RANGE_LIMITS_MGDL } from '../glucose';
import { seriesFrom } from '../readings';
import { type Share, shareOf } from '../statistics';
import { DAY_MS, dayOf, minuteOfDay, MINUTE_MS, type Moment } from '../time';
import { type Block, paragraph, sideBySide, withSpaceBelow } from './blocks';
import { barCell } from './figure';
import type { Report } from './report';
import { type Cell, tableOf } from './table';

const TILE_PADDING = 11;
const TILE_WIDTH = 100;

/** Battelino et al., 2019. They are shares of time, so they are given only for a sensor's readings. */
const GOALS: Record<'adults' | 'older', Partial<Record<GlucoseRange | 'above' | 'below', string>>> = {
  adults: { veryHigh: '<5%', above: '<25%', inRange: '>70%', below: '<4%', veryLow: '<1%' },
  older: { veryHigh: '<10%', inRange: '>50%', below: '<1%' },
};

export const goalGroupOf = ({ settings }: Report): keyof typeof GOALS =>
  settings.targetSet === 'older' ? 'older' : 'adults';

/** How much of the period, as far as it has passed, lies between sensor readings with no gap. */
function sensorCoverage({ series, span }: Review, now: Moment): Share {
  const { atMs } = seriesFrom(series, 'sensor');
  const coveredMs = sum(pairs(atMs, (one, next) => (next - one <= SENSOR_GAP_MS ? next - one : 0)));
  const days = 'fromMs' in span ? null : daysOf(span);
  const restOfTodayMs = days?.at(-1) === dayOf(now) ? DAY_MS - minuteOfDay(now) * MINUTE_MS : 0;
  const periodMs = Math.max((days?.length ?? 1) * DAY_MS - restOfTodayMs, MINUTE_MS);
  // A flight west, or the end of summer time, makes a day longer than 24 hours.
  return shareOf(Math.min(coveredMs, periodMs), periodMs);
}

/** The key figures of one source, in rows of tiles. */
export function keyTiles(review: Review, report: Report, width: number): Block[] {
  const { t, format, madeAt } = report;
  const key = keyFigures(review, report);
  if (!key) return [paragraph(t('charts.notEnough'), width)];
  // Lows cover both sources, so a split period gives them once, beneath its two columns.
  const tiles: Omit<KeyFigure, 'name'>[] = Object.values(key.figures).filter(
    ({ name }) => name !== 'lows' || !review.other,
  );
  if (review.source === 'sensor') {
    const value = format.share(sensorCoverage(review, madeAt));
    tiles.push({ label: t('report.coverage'), value, remark: t('report.ofPeriod') });
  }
  const perRow = Math.min(tiles.length, Math.floor(width / TILE_WIDTH));
  const tileWidth = Math.floor(width / perRow);
  const room = tileWidth - TILE_PADDING;
  const columns = tiles.map(({ label, value, remark, dates, before, isFlagged }) => [
    paragraph(label, room),
    paragraph(value, room, 'figure'),
    ...(remark ? [paragraph(remark, room, isFlagged ? 'flag' : 'aside')] : []),
    ...[dates, before].flatMap((text) => (text ? paragraph(text, room, 'aside') : [])),
  ]);
  return range(0, tiles.length, perRow).map((start) =>
    withSpaceBelow(sideBySide(columns.slice(start, start + perRow), tileWidth, 'tiles'), 6),
  );
}

export function rangeTable(review: Review, report: Report, width: number): Block[] {
  const { t, format } = report;
  const ranges = keyFigures(review, report)?.ranges ?? [];
  if (ranges.length === 0) return [];
  const goals = review.source === 'sensor' ? GOALS[goalGroupOf(report)] : null;
  const columns: [string, number][] = [
    [t('report.range'), 100],
    [format.glucoseUnitName, 64],
    [t('report.shareOfReadings'), 90],
    [goals ? t('report.goal') : '', 44],
  ];
  const table = tableOf(width, [...columns, ['', width - sum(columns, ([, taken]) => taken)]]);
  const share = (of: Share): Cell => ({ text: format.share(of), isBold: true });

  function row(name: GlucoseRange): Block {
    const own = ranges.find((other) => other.range === name)!;
    const room = table.roomAt(4);
    const length = own.count === 0 ? 0 : Math.max(1, Math.round((room * own.count) / own.total));
    const bar = barCell(room, [{ path: rectangle(0, 2, length, 9), ink: name }]);
    return table.row([format.rangeName(name), own.limits, share(own), goals?.[name] ?? '', bar]);
  }

  /** The rows of two ranges, and their sum. Beside a sensor a meter gets that too, so that the tables line up. */
  function together(name: 'above' | 'below', both: GlucoseRange[], limit: number): Block[] {
    if (!goals && !review.other) return both.map(row);
    const [first, second] = ranges.filter((other) => both.includes(other.range));
    const total = shareOf(first!.count + second!.count, first!.total);
    const label = { text: t(`report.${name}`, { limit: format.glucose(limit) }), span: 2 };
    return [...both.map(row), table.row([label, share(total), goals?.[name] ?? '', ''], 'shaded')];
  }

  const above = together('above', ['veryHigh', 'high'], RANGE_LIMITS_MGDL.high);
  return [
    table.head,
    ...above,
    row('inRange'),
    ...together('below', ['low', 'veryLow'], RANGE_LIMITS_MGDL.low),
  ];
}
