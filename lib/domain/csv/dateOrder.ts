import type { Day, DaySpan } from '../time';
import { DATE_ORDERS, type DateOrder, type DateReadings } from './dates';

/** The shortest month. */
const JUMP_DAYS = 28;

interface Signs {
  /** Dates that do not exist under this order, or lie ahead. */
  unreal: number;
  jumps: number;
  span: DaySpan | null;
}

/** What a file's dates, such as 01/02/2024, say about the order of day and month. */
export interface DateEvidence extends Record<DateOrder, Signs> {
  isDotted: boolean;
  /** Whether any date depends on the order. */
  matters: boolean;
}

export function dateWatcher(today: Day): { evidence: DateEvidence; see(date: DateReadings): void } {
  const signs = (): Signs => ({ unreal: 0, jumps: 0, span: null });
  const evidence = { dayFirst: signs(), monthFirst: signs(), isDotted: true, matters: false };
  const isReal = (day: Day | null): day is Day => day !== null && day <= today + 1;
  let last: DateReadings | undefined;
  let lastRealBothWays: DateReadings | undefined;

  function see(date: DateReadings): void {
    if (date === last) return;
    last = date;
    if (date.dayFirst !== date.monthFirst) {
      evidence.matters = true;
      evidence.isDotted &&= date.isDotted;
    }
    const isRealBothWays = isReal(date.dayFirst) && isReal(date.monthFirst);
    for (const order of DATE_ORDERS) {
      const [day, found] = [date[order], evidence[order]];
      if (!isReal(day)) {
        if (date.dayFirst !== date.monthFirst) found.unreal++;
        continue;
      }
      const { firstDay = day, lastDay = day } = found.span ?? {};
      found.span = { firstDay: Math.min(firstDay, day), lastDay: Math.max(lastDay, day) };
      // Jumps count only between dates that are real both ways, so that neither order is favoured.
      if (isRealBothWays && Math.abs(day - (lastRealBothWays?.[order] ?? day)) >= JUMP_DAYS) found.jumps++;
    }
    if (isRealBothWays) lastRealBothWays = date;
  }
  return { evidence, see };
}

function withFewer({ dayFirst, monthFirst }: DateEvidence, sign: 'unreal' | 'jumps'): DateOrder | null {
  if (dayFirst[sign] * 2 < monthFirst[sign]) return 'dayFirst';
  return monthFirst[sign] * 2 < dayFirst[sign] ? 'monthFirst' : null;
}

/** The user's `answer` stands unless its dates do not exist. Null where the user must be asked. */
export function dateOrderOf(evidence: DateEvidence, answer?: DateOrder): DateOrder | null {
  if (!evidence.matters) return 'dayFirst';
  const [byRealDates, byJumps] = [withFewer(evidence, 'unreal'), withFewer(evidence, 'jumps')];
  const areAtOdds = evidence.isDotted
    ? byRealDates === 'monthFirst' && byJumps !== 'dayFirst'
    : byRealDates && byJumps && byRealDates !== byJumps;
  if (areAtOdds || (answer && !byRealDates)) return answer ?? null;
  return evidence.isDotted ? 'dayFirst' : (byRealDates ?? byJumps);
}

/** Whether the user's answer would decide the order. */
export const canChooseOrder = (evidence: DateEvidence): boolean =>
  DATE_ORDERS.every((order) => dateOrderOf(evidence, order) === order);
