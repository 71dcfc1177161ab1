import { expect, test } from 'vitest';
import { deleteEntry, purgeEntries, restoreEntry } from '@/lib/actions/deleteEntry';
import { saveEntries } from '@/lib/actions/saveEntries';
import { DAY_MS, MINUTE_MS } from '@/lib/domain/time';
import { newestDoses } from '@/lib/storage/doses';
import { dailyTotals, loggedEntries } from '@/lib/storage/logged';
import { newestReadings, readingSeries } from '@/lib/storage/readings';
import { exportText, importText } from './support/csv';
import { BASAL, NOW, openTestDiary, RAPID } from './support/diary';
import { seededRandom } from './support/random';

const ACTIONS = process.env.EXHAUSTIVE ? 10_000 : 2000;
const random = seededRandom(8);
const maybe = (value) => (random() < 0.5 ? value : null);
const dateOf = ({ atMs, offsetMin }) => Math.floor((atMs + offsetMin * MINUTE_MS) / DAY_MS);
const sum = (values) => (values.length > 0 ? values.reduce((a, b) => a + b) : null);

function randomValues() {
  const medicationId = maybe(random.pick([RAPID.id, BASAL.id]));
  const carbsGrams = maybe(random.between(0, 500));
  const glucoseMgdl = random.between(20, 600);
  return {
    // Whole hours over a month, so that many entries tie in time.
    atMs: Date.parse(NOW) - random.between(0, 720) * 60 * MINUTE_MS,
    offsetMin: random.pick([-600, 0, 60, 345, 780]),
    glucoseMgdl: medicationId === null && carbsGrams === null ? glucoseMgdl : maybe(glucoseMgdl),
    context: maybe(random.pick(['fasting', 'night'])),
    carbsGrams,
    insulinUnits: medicationId && random.between(1, 200) / 2,
    medicationId,
    note: random.pick(['', "'); DROP TABLE entries; --", '=1+1', 'Ёжик 🍕\n#tag', '100%_"']),
  };
}

async function expectAgreement({ sql }, model) {
  const live = model
    .filter(({ isDeleted }) => !isDeleted)
    .map(({ id, values }) => ({ id, ...values }))
    .sort((a, b) => a.atMs - b.atMs);
  const firstDay = dateOf(randomValues());
  const span = { firstDay, lastDay: firstDay + 2 };
  const inSpan = live.filter((entry) => dateOf(entry) >= span.firstDay && dateOf(entry) <= span.lastDay);
  const mgdlOf = (entries) => entries.flatMap(({ glucoseMgdl }) => glucoseMgdl ?? []);
  const totals = [0, 1, 2].map((later) => {
    const entries = inSpan.filter((entry) => dateOf(entry) === firstDay + later);
    const unitsOf = ({ id }) =>
      sum(entries.filter((entry) => entry.medicationId === id).map((entry) => entry.insulinUnits));
    const carbsGrams = sum(entries.flatMap((entry) => entry.carbsGrams ?? []));
    return { day: firstDay + later, carbsGrams, rapidUnits: unitsOf(RAPID), basalUnits: unitsOf(BASAL) };
  });

  expect(await loggedEntries(sql, span)).toMatchObject(inSpan);
  expect((await readingSeries(sql, span)).mgdl).toEqual(mgdlOf(inSpan));
  expect(mgdlOf(await newestReadings(sql, 2))).toEqual(mgdlOf(live).slice(-2).reverse());
  expect((await newestDoses(sql))[0]?.entryId).toBe(live.findLast(({ medicationId }) => medicationId)?.id);
  expect(await dailyTotals(sql, span)).toEqual(
    totals.filter((day) => (day.carbsGrams ?? day.rapidUnits ?? day.basalUnits) !== null),
  );
}

test(`${ACTIONS} random actions agree with a plain list`, async () => {
  let lastId = 0;
  const newId = () => String(++lastId);
  let diary = { ...(await openTestDiary({ medications: [RAPID, BASAL] })), newId };
  let model = [];
  const purgeModel = (id) => (model = model.filter((row) => !row.isDeleted || (id && row.id !== id)));

  async function add() {
    const values = randomValues();
    await saveEntries(diary, [values], null);
    model.push({ id: String(lastId), values, isDeleted: false });
  }
  async function edit(row) {
    Object.assign(row, { values: randomValues(), isDeleted: false });
    await saveEntries(diary, [row.values], { id: row.id });
  }
  const remove = (row) => deleteEntry(diary, Object.assign(row, { isDeleted: true }).id);
  const undo = (row) => restoreEntry(diary, Object.assign(row, { isDeleted: false }).id);
  const purge = ({ id }) => purgeEntries(diary, id).then(() => purgeModel(id));
  async function restart() {
    diary = { ...(await openTestDiary({ file: diary.sql.bytes() })), newId };
    await purgeEntries(diary).then(() => purgeModel(null));
  }
  const importOwnExport = async () =>
    expect((await importText(diary, await exportText(diary))).imported).toBe(0);

  for (let step = 1; step <= ACTIONS; step++) {
    const rare = random() < 0.003;
    const action = random.pick(
      rare ? [restart, importOwnExport] : [add, add, edit, remove, remove, undo, purge],
    );
    await (model.length === 0 ? add() : action(random.pick(model.slice(-40))));
    if (step % 50 === 0) await expectAgreement(diary, model);
  }
  expect(await diary.sql.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});
