import { glucoseSpan } from '../charts/wording';
import { type DiaryDay, lowestOfEachLow } from '../diary/day';
import { entryWords, joinWords, sensorWords } from '../diary/words';
import type { Entry } from '../entry';
import { isLow } from '../glucose';
import { type ReadingSeries, seriesWithin } from '../readings';
import { glucoseStatistics, rangeShares } from '../statistics';
import type { InstantSpan } from '../time';
import { markup, type Html, row } from './html';
import type { Report } from './report';

/** Whole days cut down to a period that starts and ends within them. */
export function daysWithin(days: DiaryDay[], span: InstantSpan): DiaryDay[] {
  return days.flatMap((day) => {
    const entries = day.entries.filter(({ atMs }) => atMs >= span.fromMs && atMs <= span.toMs);
    const series = day.sensor && seriesWithin(day.sensor, span);
    const sensor = series?.atMs.length ? series : null;
    return entries.length > 0 || sensor ? { ...day, entries, sensor } : [];
  });
}

function entryRow(entry: Entry, report: Report): Html {
  const { glucose, range, context, carbs, insulin } = entryWords(entry, report);
  const reading = joinWords([glucose, range]);
  const wasLow = entry.glucoseMgdl !== null && isLow(entry.glucoseMgdl);
  return row([
    report.format.time(entry),
    wasLow ? markup`<b>${reading}</b>` : reading,
    context,
    carbs,
    insulin,
    entry.note,
  ]);
}

function sensorRow(series: ReadingSeries, report: Report): Html {
  const { t, format } = report;
  const statistics = glucoseStatistics(series, format.glucoseUnit)!;
  const { count, span } = sensorWords(series, report);
  const summary = t('report.sensorDay', {
    mean: format.glucoseWithUnit(statistics.meanMgdl),
    span: glucoseSpan(format, statistics.minMgdl, statistics.maxMgdl),
    share: format.share(rangeShares(statistics).inRange),
  });
  const lows = lowestOfEachLow(series).map((low) =>
    t('report.lowAt', { glucose: format.glucose(low.mgdl), time: format.time(low) }),
  );
  const lowsText = lows.length > 0 && markup` · <b>${t('report.lows', { lows: lows.join('; ') })}</b>`;
  return markup`<tr><td colspan="6">${count}, ${span} · ${summary}${lowsText}</td></tr>`;
}

/** A table for each day. Every value carries its unit, so a page needs no column heads. */
export function logbook(report: Report): Html {
  const { t, format } = report;
  const days = report.logbook.map(
    ({ day, sensor, entries }) => markup`<table>
      <colgroup><col /><col /><col /><col /><col /><col /></colgroup>
      <tr><th colspan="6">${format.date(day, 'full')}</th></tr>
      ${sensor && sensorRow(sensor, report)}${entries.map((entry) => entryRow(entry, report))}
    </table>`,
  );
  return markup`<div class="logbook">
    <h2>${t('report.logbook')}</h2>
    ${days.length > 0 ? days : markup`<p>${t('report.nothingLogged')}</p>`}
  </div>`;
}
