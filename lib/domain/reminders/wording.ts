import type { TFunction } from 'i18next';
import { dayAndTime, type Formatter, isolate, type Wording } from '../format';
import type { Medication } from '../medication';
import { type Day, dayOf, type Moment } from '../time';
import { momentIn } from '../zone';
import { type Handover, insulinOf } from './insulins';
import type { Outlook } from './outlook';
import { isDaily, isTimed, type Reminder, type Ring } from './reminder';

/** 4 January 1970. */
const A_SUNDAY: Day = 3;

export function shortWeekday(weekday: number, format: Formatter): string {
  return format.date(A_SUNDAY + weekday, 'weekday');
}

function describeDays(reminder: Reminder, t: TFunction, format: Formatter): string {
  if (isDaily(reminder)) return t('reminders.everyDay');
  return reminder.weekdays.map((day) => shortWeekday(day, format)).join(', ');
}

export function describeReminder(
  reminder: Reminder,
  medications: Medication[],
  t: TFunction,
  format: Formatter,
): { name: string; when: string; details: string } {
  const details = [describeDays(reminder, t, format), format.contextName(reminder.context)];
  if (reminder.type === 'basal') {
    const insulin = insulinOf(reminder, medications);
    details.push(insulin ? isolate(insulin.name) : t('reminders.alwaysRings'));
  }
  return {
    name: t(`reminders.kind.${reminder.type}`),
    when: isTimed(reminder)
      ? format.timeOfDay(reminder.minuteOfDay)
      : `+${t('reminders.minutes', { minutes: reminder.offsetMinutes })}`,
    details: details.join(' · '),
  };
}

/** Why it is quiet, if it is, and when it rings next. */
export function describeOutlook(outlook: Outlook, today: Day, t: TFunction, format: Formatter): string[] {
  const { next, resumesOn, isSnoozed, logged, ringsAnyway } = outlook;
  const lines: string[] = [];
  if (logged)
    lines.push(
      t(ringsAnyway ? 'reminders.ringsAnyway' : 'reminders.loggedAt', { time: format.time(logged) }),
    );
  if (!next && resumesOn)
    lines.push(t('reminders.notToday', { day: format.date(resumesOn, 'weekdayDayMonth') }));
  else if (!next) lines.push(t('reminders.waitsForMeal'));
  else if (isSnoozed) lines.push(t('reminders.snoozedUntil', { time: format.time(next) }));
  else if (dayOf(next) === today + 1) lines.push(t('reminders.nextTomorrow', { time: format.time(next) }));
  else if (dayOf(next) === today) lines.push(t('reminders.nextToday', { time: format.time(next) }));
  else lines.push(t('reminders.next', { when: dayAndTime(format, next, today) }));
  return lines;
}

export function describeQuietRule(reminder: Reminder, medications: Medication[], t: TFunction): string {
  if (reminder.type !== 'basal') return t(`reminders.rule.${reminder.type}`);
  const insulin = insulinOf(reminder, medications);
  return insulin ? t('reminders.rule.basal', { name: isolate(insulin.name) }) : t('reminders.rule.noInsulin');
}

/** A line for each ring, with its time, and what they ask for. */
export function describeRings(
  rings: Ring[],
  timeZone: string,
  today: Day,
  { t, format }: Wording,
): { titles: string[]; call: string } {
  // Checks come first, as glucose does in the entry that answers them.
  const checks = rings.filter(({ prompt }) => prompt.kind !== 'basal');
  const basals = rings.filter(({ prompt }) => prompt.kind === 'basal');
  const titles = [...checks, ...basals].map(({ prompt, atMs }) => {
    const moment = momentIn(timeZone, atMs);
    const when = dayOf(moment) === today ? format.time(moment) : dayAndTime(format, moment, today);
    return `${t(`reminders.kind.${prompt.kind}`)}, ${when}`;
  });
  const calls = [checks.at(-1), basals[0]].flatMap((ring) =>
    ring ? t(`reminders.call.${ring.prompt.kind}`) : [],
  );
  return { titles, call: calls.join(' ') };
}

export function describeSnooze(
  until: Moment | null,
  logged: Moment | undefined,
  { t, format }: Wording,
): string {
  if (until) return t('reminders.snoozedUntil', { time: format.time(until) });
  return logged ? t('reminders.alreadyLogged', { time: format.time(logged) }) : t('reminders.noLongerSet');
}

/** Null if none of the insulin's reminders is on. */
export function describeHandover(
  { ringing, outcome, other }: Handover,
  { t, format }: Wording,
): string | null {
  if (ringing.length === 0) return null;
  return t(`reminders.handover.${outcome}.${ringing.length === 1 ? 'single' : 'several'}`, {
    times: ringing.map(({ minuteOfDay }) => format.timeOfDay(minuteOfDay)).join(', '),
    name: other && isolate(other.name),
  });
}
