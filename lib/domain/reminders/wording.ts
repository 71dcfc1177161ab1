import type { TFunction } from 'i18next';
import { dayAndTime, type Formatter } from '../format';
import type { Medication } from '../medication';
import { type Day, dayOf } from '../time';
import type { Outlook } from './outlook';
import { insulinOf } from './quiet';
import { isDaily, isTimed, type Reminder } from './reminder';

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
    details.push(insulinOf(reminder.medicationId, medications)?.name ?? t('reminders.alwaysRings'));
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
  const { next, isSnoozed, logged, ringsAnyway } = outlook;
  const lines: string[] = [];
  if (logged)
    lines.push(
      t(ringsAnyway ? 'reminders.ringsAnyway' : 'reminders.loggedAt', { time: format.time(logged) }),
    );
  if (!next) lines.push(t('reminders.waitsForMeal'));
  else if (isSnoozed) lines.push(t('reminders.snoozedUntil', { time: format.time(next) }));
  else if (dayOf(next) === today + 1) lines.push(t('reminders.nextTomorrow', { time: format.time(next) }));
  else if (dayOf(next) === today) lines.push(t('reminders.nextToday', { time: format.time(next) }));
  else lines.push(t('reminders.next', { when: dayAndTime(format, next, today) }));
  return lines;
}

export function describeQuietRule(reminder: Reminder, medications: Medication[], t: TFunction): string {
  if (reminder.type !== 'basal') return t(`reminders.rule.${reminder.type}`);
  const insulin = insulinOf(reminder.medicationId, medications);
  return insulin ? t('reminders.rule.basal', { name: insulin.name }) : t('reminders.rule.noInsulin');
}
