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
      // Only between dates that both orders have, or the order with fewer real dates would jump less.
      if (isRealBothWays && Math.abs(day - (lastRealBothWays?.[order] ?? day)) >= JUMP_DAYS) found.jumps++;
    }
    if (isRealBothWays) lastRealBothWays = date;
  }
  return { evidence, see };
}

/** Null where the user must be asked. */
export function dateOrderOf({ dayFirst, monthFirst, isDotted, matters }: DateEvidence): DateOrder | null {
  if (!matters) return 'dayFirst';
  function clearlyFewer(sign: 'unreal' | 'jumps'): DateOrder | null {
    if (dayFirst[sign] * 2 < monthFirst[sign]) return 'dayFirst';
    return monthFirst[sign] * 2 < dayFirst[sign] ? 'monthFirst' : null;
  }
  const [byRealDates, byJumps] = [clearlyFewer('unreal'), clearlyFewer('jumps')];
  if (isDotted) return byRealDates === 'monthFirst' && byJumps !== 'dayFirst' ? null : 'dayFirst';
  return byRealDates && byJumps && byRealDates !== byJumps ? null : (byRealDates ?? byJumps);
}
