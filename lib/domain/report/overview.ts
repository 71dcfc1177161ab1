import { averageText, loggedAmounts, totalText } from '../charts/amounts';
import { contextAverages, meanWithArrow, targetName, withoutContextNote } from '../charts/contexts';
import { keyFigures, type RangeRow } from '../charts/figures';
import { isSeveralDays } from '../charts/period';
import { typicalDayChart } from '../charts/typicalDay';
import { BLANK } from '../charts/wording';
import { joinWords } from '../diary/words';
import { chartFigure, pageCanvas } from './figure';
import { markup, type Html, table } from './html';
import type { Report } from './report';

function rangeTable(ranges: RangeRow[], { t, format }: Report): Html {
  return table(
    [t('report.range'), format.glucoseUnitName, t('charts.count'), t('report.shareOfReadings')],
    [...ranges]
      .reverse()
      .map((row) => [
        format.rangeName(row.range),
        row.limits,
        format.count(row.count),
        markup`<b class="share">${format.share(row)}</b><i class="bar" style="width:${row.percent * 0.75}%"></i>`,
      ]),
  );
}

function keyNumbers(report: Report): Html {
  const { t, review } = report;
  const key = keyFigures(review, report);
  if (!key) return markup`<p><b>${t('charts.notEnough')}</b></p>`;
  const figures = Object.values(key.figures).map(
    ({ label, value, remark, before, isFlagged }) =>
      markup`<div>${label}<strong>${value}</strong>${isFlagged ? markup`<b>${remark}</b>` : remark}<small>${before}</small></div>`,
  );
  return markup`<div class="figures">${figures}</div>
    <div class="ranges">${rangeTable(key.ranges, report)}</div>
    <p class="aside">${joinWords([t('report.readingsNotTime'), !!key.figures.mean.before && t('charts.wasMeaning')], ' ')}</p>`;
}

function contexts(report: Report): Html | null {
  const { t, format, review, targets, settings } = report;
  const averages = contextAverages(review, targets, format.glucoseUnit);
  if (averages.length === 0) return null;
  const targetSet = joinWords(
    [
      t(`profile.targets.sets.${settings.targetSet}`),
      settings.targetSet === 'ru' && `A1c <${format.number(settings.individualA1c ?? 0, 1)}%`,
    ],
    ', ',
  );
  const columns = [
    t('report.context'),
    t('charts.figure.mean.label'),
    t('report.target'),
    t('report.withinTarget'),
    t('charts.count'),
  ];
  const rows = averages.map((average) => [
    format.contextName(average.context),
    markup`<b>${meanWithArrow(average, report)}</b>`,
    targetName(average, report),
    average.against ? format.share(average.against.within) : BLANK,
    format.count(average.count),
  ]);
  return markup`<h2>${t('charts.contexts.title')}</h2>
    ${table(columns, rows)}
    <p class="aside">${t('report.targetSet', { targetSet })} ${withoutContextNote(review, report)}</p>`;
}

function amounts(report: Report): Html | null {
  const { t, review } = report;
  const isAverage = isSeveralDays(review.span);
  const describe = isAverage ? averageText : totalText;
  const texts = loggedAmounts(review.totals).map((amount) => describe(report, review.totals, amount));
  if (texts.length === 0) return null;
  return markup`<h2>${t('report.amounts')}</h2>
    <p>${joinWords(texts)}</p>
    ${isAverage && markup`<p class="aside">${t('charts.daily.loggedDays')}</p>`}`;
}

/** Page one, which must be enough for a doctor who reads no further. */
export function overview(report: Report): Html {
  return markup`<h2>${report.t('report.keyNumbers')}</h2>
    ${keyNumbers(report)} ${chartFigure(typicalDayChart(report.review, pageCanvas(report, 210)))}
    ${contexts(report)} ${amounts(report)}`;
}
