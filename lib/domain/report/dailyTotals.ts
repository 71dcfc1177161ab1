import { group, index } from 'd3-array';
import { amountCell, amountName, loggedAmounts } from '../charts/amounts';
import { dailyBarsChart } from '../charts/dailyBars';
import { trendChart } from '../charts/trend';
import { BLANK, glucoseSpan } from '../charts/wording';
import { type Block, heading } from './blocks';
import { chartBlocks, pageCanvas } from './figure';
import type { Report } from './report';
import { tableOf } from './table';
import { dayWithPart } from './wording';

/** The trend and the daily bars, then a row for each day with anything logged. */
export function dailyTotals(report: Report): Block[] {
  const { t, format, review, width } = report;
  const glucoseByDay = index(review.days, ({ day }) => day);
  const totalsByDay = index(review.totals, ({ day }) => day);
  const lowsByDay = group(review.lows, ({ day }) => day);
  const days = [...new Set([...glucoseByDay.keys(), ...totalsByDay.keys()])].sort((a, b) => a - b);
  if (days.length === 0) return [];

  const amounts = loggedAmounts(review.totals);
  const table = tableOf(width, [
    [t('charts.day'), 160],
    [t('charts.count'), 66],
    [t('charts.median'), 66],
    [t('charts.trend.span'), 74],
    [t('charts.figure.lows.label'), 60],
    ...amounts.map((amount): [string, number] => [amountName(report, amount), 90]),
  ]);
  const rows = days.map((day) => {
    const [glucose, lows] = [glucoseByDay.get(day), lowsByDay.get(day)?.length];
    return table.row([
      dayWithPart(report, day, 'weekdayDayMonth'),
      glucose ? format.count(glucose.count) : BLANK,
      glucose ? format.glucose(glucose.median) : BLANK,
      glucose ? glucoseSpan(format, glucose.min, glucose.max) : BLANK,
      lows ? { text: format.count(lows), isBold: true, className: 'low' } : glucose ? '0' : BLANK,
      ...amounts.map((amount) => amountCell(report, totalsByDay.get(day), amount)),
    ]);
  });
  const canvas = pageCanvas(report, 130);
  const charts = [trendChart(review, canvas), dailyBarsChart(review, canvas)].flatMap(chartBlocks);
  return [...charts, heading(t('report.dailyTotals'), width), table.head, ...rows];
}
