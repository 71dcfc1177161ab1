import { group, sort, sum } from 'd3-array';
import { type Amount, amountName, dailyAverageText, totalText } from '../charts/amounts';
import { isSeveralDays } from '../charts/period';
import { isolate } from '../format';
import { dayOf } from '../time';
import type { DayTotals } from '../totals';
import { type Block, heading, paragraph } from './blocks';
import type { Report } from './report';

/** "Fiasp (rapid): 16 units a day, over 5 days" for each insulin, the most used first, and then the carbs. */
export function amountsSection(report: Report): Block[] {
  const { t, review, entries, medications, width } = report;
  const { span } = review;
  const describe = (totals: DayTotals[], amount: Amount, name: string): string =>
    isSeveralDays(span)
      ? dailyAverageText(report, { span, totals }, amount, name)
      : totalText(report, totals, amount, name);
  const doses = group(entries, ({ medicationId }) => medicationId);
  const used = medications.filter(({ id }) => doses.has(id));
  const lines = sort(used, ({ id }) => -doses.get(id)!.length).map(({ id, name, kind }) => {
    const totals = Array.from(group(doses.get(id)!, dayOf), ([day, own]) => {
      const units = sum(own, ({ insulinUnits }) => insulinUnits);
      return { day, carbsGrams: null, rapidUnits: null, basalUnits: null, [`${kind}Units`]: units };
    });
    const words = { name: isolate(name), kind: amountName(report, kind).toLowerCase() };
    return describe(totals, kind, t('report.insulinName', words));
  });
  if (review.totals.some(({ carbsGrams }) => carbsGrams !== null))
    lines.push(describe(review.totals, 'carbs', `${t('common.carbs')}:`));
  if (lines.length === 0) return [];
  const note = isSeveralDays(span) ? [paragraph(t('charts.daily.loggedDays'), width, 'aside')] : [];
  return [heading(t('report.amounts'), width), ...lines.map((line) => paragraph(line, width)), ...note];
}
