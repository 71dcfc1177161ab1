import { range } from 'd3-array';
import { amountCell, amountName, AMOUNTS } from '../charts/amounts';
import { dailyBarsChart } from '../charts/dailyBars';
import { timelineChart } from '../charts/timeline';
import { trendChart } from '../charts/trend';
import { BLANK, glucoseSpan } from '../charts/wording';
import { chartFigure, pageCanvas } from './figure';
import { markup, type Html, table } from './html';
import type { Report } from './report';

/** iOS does not repeat a table's head on each page, so a long table is cut into tables that fit. */
const TABLE_ROWS = 15;

function totalsTables(report: Report): Html[] {
  const { t, format, review } = report;
  const days = [...new Set([...review.days, ...review.totals].map(({ day }) => day))].sort((a, b) => a - b);
  const columns = [t('charts.day'), t('charts.count'), t('charts.median'), t('charts.trend.span')];
  const rows = days.map((day) => {
    const glucose = review.days.find((other) => other.day === day);
    const totals = review.totals.find((other) => other.day === day);
    return [
      format.date(day, 'weekdayDayMonth'),
      ...(glucose
        ? [
            format.count(glucose.count),
            format.glucose(glucose.median),
            glucoseSpan(format, glucose.min, glucose.max),
          ]
        : [BLANK, BLANK, BLANK]),
      ...AMOUNTS.map((amount) => amountCell(report, totals, amount)),
    ];
  });
  return range(0, rows.length, TABLE_ROWS).map((start) =>
    table(
      [...columns, ...AMOUNTS.map((amount) => amountName(report, amount))],
      rows.slice(start, start + TABLE_ROWS),
    ),
  );
}

export function dayByDay(report: Report): Html {
  const { t, review, medications } = report;
  const canvas = pageCanvas(report, 150);
  const charts = [
    timelineChart(review, medications, canvas),
    trendChart(review, canvas),
    dailyBarsChart(review, canvas),
  ];
  const [first, ...rest] = totalsTables(report);
  return markup`${charts.map(chartFigure)}
    <div class="totals">
      <div class="together">
        <h2>${t('report.dailyTotals')}</h2>
        ${first ?? markup`<p>${t('report.nothingLogged')}</p>`}
      </div>
      ${rest}
    </div>`;
}
