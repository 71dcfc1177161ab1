import { range, sum } from 'd3-array';
import { type KeyFigure, keyFigures } from '../charts/figures';
import { rectangle } from '../charts/drawing';
import type { Review } from '../charts/review';
import { type GlucoseRange, RANGE_LIMITS_MGDL } from '../glucose';
import { type Share, shareOf } from '../statistics';
import { type Block, type Cell, paragraph, sideBySide, tableOf, withSpaceBelow } from './blocks';
import { svg } from './figure';
import type { Report } from './report';
import { type GoalName, sensorCoverage, sensorGoals } from './sensorGoals';

const TILE_PADDING = 11;
const TILE_WIDTH = 100;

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
    const value = format.share(sensorCoverage(review.series, review.span, madeAt));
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
  const { t, format, settings } = report;
  const ranges = keyFigures(review, report)?.ranges ?? [];
  if (ranges.length === 0) return [];
  const goals = review.source === 'sensor' ? sensorGoals(settings.targetSet) : null;
  const columns: [string, number][] = [
    [t('report.range'), 100],
    [format.glucoseUnitName, 64],
    [t('report.shareOfReadings'), 90],
    [goals ? t('report.goal') : '', 44],
  ];
  const table = tableOf(width, [...columns, ['', width - sum(columns, ([, taken]) => taken)]]);
  const goal = (name: GoalName): string => goals?.[name] ?? '';
  const share = (of: Share): Cell => ({ text: format.share(of), isBold: true });

  function row(name: GlucoseRange): Block {
    const own = ranges.find((other) => other.range === name)!;
    const room = table.roomAt(4);
    const length = own.count === 0 ? 0 : Math.max(1, Math.round((room * own.count) / own.total));
    const shapes = [{ path: rectangle(0, 2, length, 9), ink: name }];
    const bar = svg({ width: room, height: 12, fontSize: 0, shapes, labels: [] });
    return table.row([format.rangeName(name), own.limits, share(own), goal(name), { text: '', html: bar }]);
  }

  function together(name: 'above' | 'below', both: GlucoseRange[], limit: number): Block[] {
    // A meter has no goals, but beside a sensor it gets the same rows, so that the two tables line up.
    if (!goals && !review.other) return [];
    const [first, second] = ranges.filter((other) => both.includes(other.range));
    const total = shareOf(first!.count + second!.count, first!.total);
    const label = { text: t(`report.${name}`, { limit: format.glucose(limit) }), span: 2 };
    return [table.row([label, share(total), goal(name), ''], 'shaded')];
  }

  return [
    table.head,
    row('veryHigh'),
    row('high'),
    ...together('above', ['veryHigh', 'high'], RANGE_LIMITS_MGDL.high),
    row('inRange'),
    row('low'),
    row('veryLow'),
    ...together('below', ['low', 'veryLow'], RANGE_LIMITS_MGDL.low),
  ];
}
