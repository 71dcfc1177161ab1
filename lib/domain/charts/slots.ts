import { range } from 'd3-array';
import type { Formatter } from '../format';
import { textWidth } from '../textWidth';
import type { Day, DaySpan } from '../time';
import type { Canvas } from './drawing';
import { dayCount } from './period';
import { across, type Box, type Scale } from './plot';

/** A longer period is drawn by week. */
const MAX_DAILY_SLOTS = 90;

/** How Trend and the daily bars divide a period along their width. */
export interface Slots {
  span: DaySpan;
  /** Days in a slot: 1 or 7. Weeks are counted back from the last day, so only the first can be short. */
  days: number;
  width: number;
  /** The middle of the slot that holds a day. */
  x: Scale;
}

export function isByWeek(span: DaySpan): boolean {
  return dayCount(span) > MAX_DAILY_SLOTS;
}

/** `lastDay` is later than the period's own if an entry is dated tomorrow. */
export function slotsOf(box: Box, period: DaySpan, lastDay: Day): Slots {
  const span = { firstDay: period.firstDay, lastDay };
  const days = isByWeek(period) ? 7 : 1;
  const count = Math.ceil(dayCount(span) / days);
  const fromEnd = across(box, count - 0.5, -0.5);
  return { span, days, width: box.width / count, x: (day) => fromEnd(Math.floor((lastDay - day) / days)) };
}

export interface Slot<Item> extends DaySpan {
  x: number;
  items: Item[];
}

/** Oldest first, leaving out the slots that hold nothing. */
export function bySlot<Item extends { day: Day }>({ span, days, x }: Slots, items: Item[]): Slot<Item>[] {
  const slots = new Map<Day, Slot<Item>>();
  for (const item of items) {
    const lastDay = item.day + ((span.lastDay - item.day) % days);
    const firstDay = Math.max(lastDay - days + 1, span.firstDay);
    const slot = slots.get(lastDay) ?? { firstDay, lastDay, x: x(lastDay), items: [] };
    slots.set(lastDay, slot);
    slot.items.push(item);
  }
  return [...slots.values()].sort((a, b) => a.lastDay - b.lastDay);
}

/** "Tue 5 Jan", or "30 Dec – 5 Jan". */
export function slotName(format: Formatter, { firstDay, lastDay }: DaySpan): string {
  if (firstDay === lastDay) return format.date(lastDay, 'weekdayDayMonth');
  return `${format.date(firstDay, 'dayMonth')} – ${format.date(lastDay, 'dayMonth')}`;
}

/** Every weekday of a week if they fit, or else dates at even steps back from the last day. */
export function slotTicks({ format, fontSize }: Canvas, slots: Slots): { x: number; text: string }[] {
  const { span, days, width, x } = slots;
  const every = (step: number, style: 'weekday' | 'dayMonth'): { x: number; text: string }[] =>
    range(span.lastDay, span.firstDay - 1, -step * days).map((day) => ({
      x: x(day),
      text: format.date(day, style),
    }));
  if (dayCount(span) <= 7 && width >= fontSize * 2.7) return every(1, 'weekday');
  // The last label is pushed inwards by up to half its width.
  const labelWidth = textWidth(`0${format.date(span.lastDay, 'dayMonth')}`, fontSize) * 1.5;
  return every(Math.ceil(labelWidth / width), 'dayMonth');
}
