import { saveReminder } from '@/lib/actions/reminders/edit';
import { replanReminders } from '@/lib/actions/reminders/replan';
import { outlookOf } from '@/lib/domain/reminders/outlook';
import { planReminders } from '@/lib/domain/reminders/plan';
import { describeOutlook } from '@/lib/domain/reminders/wording';
import { dayOf, wallMsOf } from '@/lib/domain/time';
import { momentIn, momentNow, momentOfWallTime } from '@/lib/domain/zone';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { fakeScheduler } from '../fakes/scheduler';
import { addEntries, BASAL, openTestDiary, RAPID, valuesAt } from './diary';
import { testFormat } from './format';

const EVERY_DAY = { weekdays: [1, 2, 3, 4, 5, 6, 7], enabled: true };
const timed = (type, context) => (time, changes) => {
  const [hour, minute] = time.split(':').map(Number);
  const minuteOfDay = hour * 60 + minute;
  return { id: `${type} ${time}`, type, minuteOfDay, context, medicationId: null, ...EVERY_DAY, ...changes };
};

export const basalAt = (time, changes) =>
  timed('basal', 'bedtime')(time, { medicationId: BASAL.id, ...changes });
export const checkAt = timed('scheduled', 'fasting');
export function noteAt(time, text, changes) {
  const { minuteOfDay } = checkAt(time);
  return { id: `${text} ${time}`, type: 'note', minuteOfDay, text, ...EVERY_DAY, ...changes };
}
export function afterMeals(offsetMinutes, changes) {
  return {
    id: `meal ${offsetMinutes}`,
    type: 'postMeal',
    offsetMinutes,
    context: 'afterMeal',
    ...EVERY_DAY,
    ...changes,
  };
}

export const LEVEMIR = { ...BASAL, id: 'levemir', name: 'Levemir' };
export const BASAL_DOSE = { insulinUnits: 14, medicationId: BASAL.id };

/**
 * A diary and a fake scheduler, driven as the app drives them. Times are on the phone's clock in 2027, as
 * '01-06 22:00'; a bare '22:00' is today. It starts on Wednesday 6 January at 12:29.
 */
export async function phoneWith(reminders, { medications = [RAPID, BASAL], now, ...options } = {}) {
  const diary = await openTestDiary({ medications, now });
  const { clock } = diary;
  const scheduler = fakeScheduler(clock, options);
  const { t, format } = testFormat();
  const written = (atMs) =>
    new Date(wallMsOf(momentIn(clock.zone, atMs))).toISOString().slice(5, 16).replace('T', ' ');
  function momentAt(time) {
    const full = time.length > 5 ? time : `${written(clock.now).slice(0, 5)} ${time}`;
    return momentOfWallTime(clock.zone, Date.parse(`2027-${full.replace(' ', 'T')}Z`));
  }

  const phone = {
    diary,
    scheduler,
    momentAt,
    replan: (replanOptions) => replanReminders(diary, scheduler, t, replanOptions),
    open: () => phone.replan({ rearm: true }),
    /** Lets time pass with the app closed, and returns when something rang. */
    waitUntil(time) {
      clock.now = momentAt(time).atMs;
      return scheduler.deliverUntil(clock.now).map(({ atMs }) => written(atMs));
    },
    /** Runs an action and the replan that follows every write. */
    async act(action, ...args) {
      const result = await action(diary, ...args);
      await phone.replan();
      return result;
    },
    /** Logs at that time, waiting for it if it is still to come. Resolves to the entry's id. */
    async log(time, values, source) {
      const moment = momentAt(time);
      if (moment.atMs > clock.now && phone.waitUntil(time).length > 0)
        throw new Error(`It rang before ${time}`);
      return (await phone.act(addEntries, [valuesAt(moment.atMs, { ...moment, ...values })], source))[0];
    },
    /** Keeps a diary note, as `log` does an entry. */
    async note(time, note) {
      const [id, moment] = [diary.newId(), momentAt(time)];
      if (moment.atMs > clock.now && phone.waitUntil(time).length > 0)
        throw new Error(`It rang before ${time}`);
      await phone.act(({ db }) =>
        db.write(['entries'], (sql) => putDiaryNote(sql, id, { ...moment, note }, clock.now)),
      );
      return id;
    },
    /** What the reminder's row says. */
    async status(reminder) {
      const { situation } = await phone.replan();
      const outlook = outlookOf(reminder, planReminders(situation), situation);
      return describeOutlook(outlook, dayOf(momentNow(clock)), t, format);
    },
  };
  for (const reminder of reminders) {
    if (await saveReminder(diary, reminder)) throw new Error(`${reminder.id} was refused`);
  }
  await phone.replan();
  return phone;
}
