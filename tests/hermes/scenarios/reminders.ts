import { removeMedication, saveMedication } from '@/lib/actions/profile/medications';
import { saveReminder } from '@/lib/actions/reminders/edit';
import { snoozeRing, startEating, startRecheck } from '@/lib/actions/reminders/followUps';
import { nameProblem } from '@/lib/domain/profile/medicationForm';
import { MedicationNames } from '@/lib/domain/profile/medicationNames';
import { isNotInsulin } from '@/lib/domain/profile/notInsulin';
import { blankDraft, draftOf, formProblem, reminderOf } from '@/lib/domain/reminders/draft';
import { usualCheck } from '@/lib/domain/reminders/firstReminder';
import { awaitsRecheck, recheckStatus } from '@/lib/domain/reminders/followUps';
import { latestMealChecks } from '@/lib/domain/reminders/outlook';
import { ringsSince } from '@/lib/domain/reminders/plan';
import { REMINDER_TYPES } from '@/lib/domain/reminders/reminder';
import { answerOf, awaitsPostMealReading, isLeftUnanswered, ringsBeside } from '@/lib/domain/reminders/rings';
import {
  describeQuietRule,
  describeReminder,
  describeRings,
  describeSnooze,
} from '@/lib/domain/reminders/wording';
import { dayOf, HOUR_MS } from '@/lib/domain/time';
import { momentNow } from '@/lib/domain/zone';
import { recentHandReadings } from '@/lib/storage/reminderRecords';
import { allReminders } from '@/lib/storage/reminders';
import { BASAL, RAPID } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import {
  afterMeals,
  BASAL_DOSE,
  basalAt,
  checkAt,
  LEVEMIR,
  noteAt,
  phoneWith,
} from '@/tests/support/reminders';

const MEDICATIONS = [RAPID, BASAL, LEVEMIR];
const REMINDERS = [
  checkAt('07:30', { weekdays: [3, 4, 6] }),
  basalAt('22:00'),
  basalAt('22:05', { medicationId: null }),
  noteAt('22:00', 'Метформин 500'),
  noteAt('20:00', 'метформин 500'),
  afterMeals(90),
];
const wordings = () => ['en', 'ru'].map((language) => testFormat({ language }));

/** Everything that the banner, the editor and the Reminders screen would ask about this moment. */
async function lookAt(phone, time) {
  const rung = phone.waitUntil(time);
  const { situation } = await phone.replan();
  const { nowMs, timeZone } = situation;
  const rings = await phone.scheduler.shown();
  const today = dayOf(momentNow(phone.diary.clock));
  const statuses = [];
  for (const reminder of REMINDERS) statuses.push(await phone.status(reminder));
  return {
    rung,
    statuses,
    requests: phone.scheduler.requests(),
    missed: ringsSince(nowMs - HOUR_MS, situation),
    banners: wordings().map((wording) => describeRings(rings, situation, timeZone, today, wording)),
    request: answerOf(rings.slice(-1), situation, ringsBeside(rings.slice(-1), rings, situation)),
    unanswered: rings.map((ring) => isLeftUnanswered(ring, situation)),
    due: [
      awaitsRecheck(nowMs, situation),
      awaitsPostMealReading(nowMs, situation),
      latestMealChecks(situation),
    ],
    recheck: recheckStatus(situation.followUps[0], await recentHandReadings(phone.diary.sql, nowMs), nowMs),
  };
}

export const scenarios = {
  async 'a day of meals, a low, doses, tablets and snoozes'() {
    const phone = await phoneWith(REMINDERS, { medications: MEDICATIONS });
    await phone.log('12:30', { glucoseMgdl: 110, context: 'beforeMeal' });
    await phone.act(startEating);
    const seen = [await lookAt(phone, '12:40'), await lookAt(phone, '14:01')];
    const snoozed = await phone.act(snoozeRing, (await phone.scheduler.shown())[0]);
    seen.push(await lookAt(phone, '14:20'));
    const id = await phone.log('16:00', { glucoseMgdl: 60, context: 'beforeMeal' });
    await phone.act(startRecheck, { id, ...phone.momentAt('16:00') });
    await phone.log('16:05', { carbsGrams: 15 });
    seen.push(await lookAt(phone, '16:16'));
    await phone.note('19:50', 'МЕТФОРМИН 500');
    await phone.log('19:55', { ...BASAL_DOSE, note: 'Метформин 500' });
    seen.push(await lookAt(phone, '19:56'), await lookAt(phone, '22:10'));
    return [seen, describeSnooze(snoozed.until, snoozed.logged, testFormat())];
  },

  async 'the form, and a change of insulin'() {
    const phone = await phoneWith(REMINDERS, { medications: MEDICATIONS });
    const drafts = [
      ...REMINDERS.map(draftOf),
      ...REMINDER_TYPES.map((type) => ({ ...blankDraft(type), type })),
    ];
    const forms = drafts.map((draft) => {
      const reminder = reminderOf(draft, MEDICATIONS);
      const words = wordings().map(({ t, format }) => [
        describeReminder(reminder, MEDICATIONS, t, format),
        describeQuietRule(reminder, MEDICATIONS, t),
      ]);
      return [reminder, formProblem(reminder, MEDICATIONS), words];
    });
    const refusal = await phone.act(saveReminder, noteAt('22:00', 'МЕТФОРМИН 500'));
    const { id } = await phone.act(saveMedication, { name: ' Лантус\n', kind: 'basal', rxcui: null });
    await phone.act(removeMedication, BASAL.id, { moveTo: id });
    return [forms, refusal, await allReminders(phone.diary.sql)];
  },

  async 'the first reminder'() {
    const phone = await phoneWith([]);
    for (const time of ['01-04 07:25', '01-05 07:40', '01-06 07:31'])
      await phone.log(time, { glucoseMgdl: 110, context: 'fasting' });
    return usualCheck(await recentHandReadings(phone.diary.sql, phone.diary.clock.now));
  },

  'names of insulins and other drugs': () =>
    Promise.all(
      ['hum', 'Новорапид', 'Tresiba', 'Оземпик 0,5', 'metformin500', ''].map(async (name) => [
        await MedicationNames.search(name),
        isNotInsulin(name),
        nameProblem({ name, kind: 'basal', rxcui: null }, MEDICATIONS),
      ]),
    ),
};
