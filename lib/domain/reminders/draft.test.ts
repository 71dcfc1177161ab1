import { expect, test } from 'vitest';
import { BASAL, RAPID } from '@/tests/support/diary';
import { basalAt, checkAt, LEVEMIR, noteAt } from '@/tests/support/reminders';
import { blankDraft, draftOf, formProblem, reminderOf } from './draft';

const blank = (changes) => ({ ...blankDraft('new'), ...changes });

test.each([
  ['the default check', reminderOf(blank(), []), 'bedtime'],
  ['a basal reminder', basalAt('08:00', { context: 'fasting' }), 'bedtime'],
  ['a check whose context was chosen', checkAt('08:00', { context: 'afterMeal' }), 'afterMeal'],
])('%s, saved and then moved to 22:00, has the right context', (_, saved, context) => {
  expect(reminderOf(draftOf(saved), [BASAL])).toEqual(saved);
  expect(reminderOf({ ...draftOf(saved), minuteOfDay: 22 * 60 }, [BASAL]).context).toBe(context);
});

test.each([
  ['no basal insulin', [RAPID], null, null, null],
  ['one', [RAPID, BASAL, { ...LEVEMIR, archived: true }], null, BASAL.id, null],
  ['several', [BASAL, LEVEMIR], null, null, 'noInsulin'],
  ['several, and one chosen', [BASAL, LEVEMIR], LEVEMIR.id, LEVEMIR.id, null],
])('with %s, the basal form knows its insulin or asks for it', (_, medications, chosen, stored, problem) => {
  const reminder = reminderOf(blank({ type: 'basal', medicationId: chosen }), medications);
  expect([reminder.medicationId, formProblem(reminder, medications)]).toEqual([stored, problem]);
});

test.each([
  [' Metformin\n 500 ', 'Metformin 500', null],
  [' \n', '', 'noText'],
  ['💊'.repeat(80), '💊'.repeat(80), null],
  ['a'.repeat(81), 'a'.repeat(81), 'textTooLong'],
])('a note reminder’s text is one short line: %#', (typed, text, problem) => {
  const reminder = reminderOf(blank({ type: 'note', text: typed }), []);
  expect([reminder.text, formProblem(reminder, [])]).toEqual([text, problem]);
});

test('changing the type leaves nothing of the old one behind', () => {
  expect(reminderOf({ ...draftOf(noteAt('22:00', 'Ozempic', { id: 'r' })), type: 'basal' }, [BASAL])).toEqual(
    basalAt('22:00', { id: 'r' }),
  );
  expect(
    reminderOf({ ...draftOf(basalAt('22:00', { id: 'r' })), type: 'note', text: 'Ozempic' }, [BASAL]),
  ).toEqual(noteAt('22:00', 'Ozempic', { id: 'r' }));
});
