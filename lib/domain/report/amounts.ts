import { group, sort } from 'd3-array';
import { type Amount, amountName, AMOUNTS, dailyAverageText, totalText } from '../charts/amounts';
import { isSeveralDays } from '../charts/period';
import type { Entry } from '../entry';
import { isolate } from '../format';
import { totalOf } from '../review/logged';
import { dayOf } from '../time';
import type { DayTotals } from '../totals';
import { type Block, heading, paragraph } from './blocks';
import type { Report } from './report';

function totalsOf(entries: Entry[], { medications }: Report): DayTotals[] {
  return Array.from(group(entries, dayOf), ([day, own]) => {
    const [carbsGrams = null, rapidUnits = null, basalUnits = null] = AMOUNTS.map((amount) =>
      totalOf(own, amount, medications),
    );
    return { day, carbsGrams, rapidUnits, basalUnits };
  });
}

/** "Fiasp (rapid): 16 units a day, over 5 days" for each insulin, the most used first, and then the carbs. */
function amountLines(report: Report): string[] {
  const { t, review, entries, medications } = report;
  const { span } = review;
  const describe = (totals: DayTotals[], amount: Amount, name: string): string =>
    isSeveralDays(span)
      ? dailyAverageText(report, { span, totals }, amount, name)
      : totalText(report, totals, amount, name);
  const doses = group(entries, ({ medicationId }) => medicationId);
  const used = medications.filter(({ id }) => doses.has(id));
  const insulins = sort(used, ({ id }) => -doses.get(id)!.length).map(({ id, name, kind }) => {
    const label = t('report.insulinName', {
      name: isolate(name),
      kind: amountName(report, kind).toLowerCase(),
    });
    return describe(totalsOf(doses.get(id)!, report), kind, label);
  });
  const hasCarbs = review.totals.some(({ carbsGrams }) => carbsGrams !== null);
  return hasCarbs ? [...insulins, describe(review.totals, 'carbs', `${t('common.carbs')}:`)] : insulins;
}

export function amountsSection(report: Report, width: number): Block[] {
  const { t, review } = report;
  const lines = amountLines(report).map((line) => paragraph(line, width));
  if (lines.length === 0) return [];
  const note = isSeveralDays(review.span) ? [paragraph(t('charts.daily.loggedDays'), width, 'aside')] : [];
  return [heading(t('report.amounts'), width), ...lines, ...note];
}
