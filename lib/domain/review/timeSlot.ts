import { mean } from 'd3-array';
import { amountName, AMOUNTS, amountText } from '../charts/amounts';
import { glucoseSpan, partHours, partName, readingCount } from '../charts/wording';
import { DAY_PART_HOURS, DAY_PARTS, type DayPart, dayPartAtMinute } from '../dayParts';
import type { Context } from '../entry';
import type { Wording } from '../format';
import { isLow } from '../glucose';
import type { Low } from '../lows';
import type { Medication } from '../medication';
import { dayRuns, readingAt, type SourcedSeries } from '../readings';
import { type Day, DAY_MS, dayOf, HOUR_MS, instantsAround, MINUTE_MS, minuteOfDay } from '../time';
import { type AmountLine, momentsWithin, totalOf, withOffset } from './logged';
import { hourName, hourOf, lowCount } from './lows';
import { indexesBy, type PeriodRecords } from './records';
import type { TraceWindow } from './smallTrace';

/** A part of the day, or one hour of it. */
export type TimeSlot = { part: DayPart } | { hour: number };

/** Null for a route parameter that names no part of the day. */
export function partParam(param: unknown): DayPart | null {
  return DAY_PARTS.find((part) => part === param) ?? null;
}

export function slotParam({ part, hour }: Record<string, unknown>): TimeSlot {
  return /^(1?\d|2[0-3])$/.test(String(hour))
    ? { hour: Number(hour) }
    : { part: partParam(part) ?? 'morning' };
}

/** "Morning, 06–11", or "03:00–04:00". */
export function slotName(wording: Wording, slot: TimeSlot): string {
  if ('hour' in slot) return hourName(wording, slot.hour);
  return `${partName(wording, slot.part)}, ${partHours(wording, slot.part)}`;
}

function isInSlot(slot: TimeSlot, minute: number, context: Context | null): boolean {
  return 'hour' in slot
    ? Math.floor(minute / 60) === slot.hour
    : dayPartAtMinute(minute, context) === slot.part;
}

export interface SlotDay {
  day: Day;
  /** The day's readings in the slot, as indexes into the series. */
  indexes: number[];
}

/** The days with a reading in the slot, newest first. */
export function daysInSlot(series: SourcedSeries, slot: TimeSlot): SlotDay[] {
  return Array.from(dayRuns(series), ([day, runs]) => ({
    day,
    indexes: indexesBy(series, runs, (minute, context) => isInSlot(slot, minute, context)).get(true) ?? [],
  }))
    .filter(({ indexes }) => indexes.length > 0)
    .sort((a, b) => b.day - a.day);
}

/** A column of the series, such as its values, for these days' readings in the slot. */
export function valuesOf(column: number[], days: SlotDay[]): number[] {
  const values: number[] = [];
  for (const { indexes } of days) for (const index of indexes) values.push(column[index]!);
  return values;
}

/** The lows that start in the slot. */
export function lowsInSlot({ lows }: PeriodRecords, slot: TimeSlot): Low[] {
  return lows.filter(({ start, part }) =>
    'hour' in slot ? hourOf(start) === slot.hour : part === slot.part,
  );
}

/** The slot on that day, with two hours before it and one after. */
export function slotWindow(series: SourcedSeries, slot: TimeSlot, { day, indexes }: SlotDay): TraceWindow {
  const [first, last] = [readingAt(series, indexes[0]!), readingAt(series, indexes.at(-1)!)];
  const [fromHour, toHour] = 'hour' in slot ? [slot.hour, slot.hour + 1] : DAY_PART_HOURS[slot.part];
  const fromMs = day * DAY_MS + fromHour * HOUR_MS - first.offsetMin * MINUTE_MS;
  const toMs = day * DAY_MS + toHour * HOUR_MS - last.offsetMin * MINUTE_MS;
  return {
    from: { ...first, atMs: Math.min(fromMs - 2 * HOUR_MS, first.atMs) },
    to: { ...last, atMs: Math.max(toMs + HOUR_MS, last.atMs) },
    marked: { fromMs, toMs },
  };
}

export interface SlotDayWords {
  /** The mean, or the only reading. */
  mgdl: number;
  /** The only reading's context. A mean has none, and is not judged by a target. */
  context: Context | null;
  isMean: boolean;
  /** "60 readings, 84–212", or the time of the only one. */
  details: string;
  /** "2 lows", "low continued", or empty. */
  lows: string;
  /** The totals of what was logged in the slot. */
  amounts: AmountLine[];
}

export function slotDayWords(
  wording: Wording,
  records: PeriodRecords,
  slot: TimeSlot,
  slotDay: SlotDay,
  medications: Medication[],
  timeZone: string,
): SlotDayWords {
  const { t, format } = wording;
  const { series, entriesAround } = records;
  const { day } = slotDay;
  const values = valuesOf(series.mgdl, [slotDay]);
  const first = readingAt(series, slotDay.indexes[0]!);
  const entries = momentsWithin(entriesAround, instantsAround({ firstDay: day, lastDay: day })).filter(
    (entry) => dayOf(entry) === day && isInSlot(slot, minuteOfDay(entry), entry.context),
  );
  const lows = lowsInSlot(records, slot).filter((low) => low.day === day).length;
  return {
    lows: lows > 0 ? lowCount(wording, lows) : values.some(isLow) ? t('review.days.continued') : '',
    mgdl: mean(values)!,
    context: values.length === 1 ? series.context[slotDay.indexes[0]!]! : null,
    isMean: values.length > 1,
    details:
      values.length === 1
        ? withOffset(format.time(first), first, timeZone)
        : `${readingCount(wording, values.length)}, ${glucoseSpan(format, Math.min(...values), Math.max(...values))}`,
    amounts: AMOUNTS.flatMap((amount) => {
      const total = totalOf(entries, amount, medications);
      return total
        ? { amount, text: `${amountName(wording, amount)} ${amountText(wording, amount, total)}` }
        : [];
    }),
  };
}
