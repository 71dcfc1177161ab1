import type { TFunction } from 'i18next';
import { dayAndTime, type Formatter, isolate, type Wording } from '../format';
import type { Medication } from '../medication';
import { type Day, dayOf, type Moment } from '../time';
import { momentIn } from '../zone';
import { basalInsulins, insulinOf } from './insulins';
import type { Outlook } from './outlook';
import { isCheck, isDaily, isTimed, type Records, type Reminder, type Ring, sourceOf } from './reminder';

/** 4 January 1970. */
const A_SUNDAY: Day = 3;

export function shortWeekday(weekday: number, format: Formatter): string {
  return format.date(A_SUNDAY + weekday, 'weekday');
}

function describeDays(reminder: Reminder, t: TFunction, format: Formatter): string {
  if (isDaily(reminder)) return t('reminders.everyDay');
  return reminder.weekdays.map((day) => shortWeekday(day, format)).join(', ');
}

/** A reminder's insulin or text, as the user wrote it. */
function subjectName(reminder: Reminder | undefined, medications: Medication[]): string | undefined {
  const name = reminder?.type === 'note' ? reminder.text : insulinOf(reminder, medications)?.name;
  return name && isolate(name);
}

export function describeReminder(
  reminder: Reminder,
  medications: Medication[],
  t: TFunction,
  format: Formatter,
): { name: string; when: string; details: string } {
  const details = [describeDays(reminder, t, format)];
  if (reminder.context) details.push(format.contextName(reminder.context));
  if (reminder.type === 'basal')
    details.push(subjectName(reminder, medications) ?? t('reminders.alwaysRings'));
  return {
    name: reminder.type === 'note' ? isolate(reminder.text) : t(`reminders.kind.${reminder.type}`),
    when: isTimed(reminder)
      ? format.timeOfDay(reminder.minuteOfDay)
      : `+${t('reminders.minutes', { minutes: reminder.offsetMinutes })}`,
    details: details.join(' · '),
  };
}

/** Why a reminder is quiet, if it is, and when it rings next. */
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
  if (basalInsulins(medications).length === 0) return t('reminders.rule.firstInsulin');
  const name = subjectName(reminder, medications);
  return name ? t('reminders.rule.basal', { name }) : t('reminders.rule.chosenInsulin');
}

/** For the app's own banner, which may name insulins and texts: a title for each ring, and what they ask for. */
export function describeRings(
  rings: Ring[],
  records: Pick<Records, 'reminders' | 'medications'>,
  timeZone: string,
  today: Day,
  { t, format }: Wording,
): { titles: string[]; call: string } {
  // In the order of the editor's fields.
  const checks = rings.filter(({ prompt }) => isCheck(prompt));
  const basals = rings.filter(({ prompt }) => prompt.kind === 'basal');
  const notes = rings.filter(({ prompt }) => prompt.kind === 'note');
  const titles = [...checks, ...basals, ...notes].map(({ prompt, atMs }) => {
    const moment = momentIn(timeZone, atMs);
    const when = dayOf(moment) === today ? format.time(moment) : dayAndTime(format, moment, today);
    const name = subjectName(sourceOf(prompt, records), records.medications);
    return `${name ?? t(`reminders.kind.${prompt.kind}`)}, ${when}`;
  });
  const calls = [checks.at(-1), basals[0] ?? notes[0]].flatMap((ring) =>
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
