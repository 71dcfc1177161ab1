import { afterEach, expect, test } from 'vitest';
import { keepDailyCopy } from '@/lib/actions/backup/copies';
import { repairDiary } from '@/lib/actions/backup/repair';
import { finishRestore } from '@/lib/actions/backup/restore';
import { undoImport } from '@/lib/actions/csv/undoImport';
import { deleteEntry, purgeEntries, restoreEntry } from '@/lib/actions/deleteEntry';
import { importReadings } from '@/lib/actions/health/importReadings';
import { saveEntries } from '@/lib/actions/saveEntries';
import { changeSettings } from '@/lib/actions/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/time';
import { ENTRY_COLUMNS } from '@/lib/storage/entries';
import { allMedications, putMedication } from '@/lib/storage/medications';
import { fakeBackupFiles } from './fakes/backupFiles';
import { fakeHealthStore } from './fakes/healthStore';
import { backupOf, restoreBytes } from './support/backup';
import { exportText, importText, libreViewOf } from './support/csv';
import { BASAL, NOW, openTestDiary, RAPID, valuesAt } from './support/diary';
import { closeDatabases } from '@/tests/support/phoneBinding';
import { seededRandom } from './support/random';

// Each hour has one meal or basal dose, and one sensor reading. The same facts reach two phones by hand, from
// LibreView, from the health store, in exports and in backups. A plain list says what each phone should show.

const SEQUENCES = Number(process.env.SEQUENCES ?? (process.env.EXHAUSTIVE ? 400 : 15));
const [STEPS, HOURS] = [16, 4];
/** The hours run across midnight. */
const START_MS = Date.parse('2027-01-04T22:00:00+01:00');
const [MEAL_MS, SENSOR_MS] = [20 * MINUTE_MS, 50 * MINUTE_MS];
const FIELDS = { meter: 'glucoseMgdl', carbs: 'carbsGrams', dose: 'insulinUnits' };

afterEach(closeDatabases);

function whatHappened(random) {
  return Array.from({ length: HOURS }, (_, hour) => {
    const kind = random.pick(['rapid', 'rapid', 'basal']);
    const values = { meter: random.pick([52, 66, 140]), carbs: 45, dose: random.pick([4, 6]) };
    const some = (names) => names.filter(() => random() < 0.7);
    const parts = kind === 'basal' ? ['dose'] : Object.keys(FIELDS);
    return {
      hour,
      kind,
      ...values,
      sensor: random.pick([48, 67, 110]),
      byHand: [...new Set([...some(parts), random.pick(parts)])],
      inFile: some(parts),
      lateMs: random.pick([0, MINUTE_MS, 4 * MINUTE_MS]),
    };
  });
}

const wallTime = (atMs) =>
  new Date(atMs + HOUR_MS).toISOString().replace(/^(\d+)-(\d+)-(\d+)T(.{5}).*/, '$3.$2.$1 $4');

function libreViewFile(facts) {
  const records = facts.flatMap((fact) => {
    const hourMs = START_MS + fact.hour * HOUR_MS;
    const kinds = { meter: 'strip', carbs: 'carbs', dose: fact.kind };
    const timeOf = (part) => wallTime(hourMs + MEAL_MS + (part === 'meter' ? 0 : fact.lateMs));
    return [
      ...fact.inFile.map((part) => [timeOf(part), kinds[part], fact[part]]),
      [wallTime(hourMs + SENSOR_MS), 'historic', fact.sensor],
    ];
  });
  return libreViewOf(records);
}

const rowsOf = ({ sql }) =>
  sql.all(`SELECT ${ENTRY_COLUMNS} FROM entries WHERE deleted_at IS NULL ORDER BY at_ms`);

/** As `[key, amount]`, where a key such as "2 dose" names one fact. */
function factsIn(row) {
  const hour = Math.floor((row.atMs - START_MS) / HOUR_MS);
  const isSensor = (row.atMs - START_MS) % HOUR_MS >= SENSOR_MS;
  return Object.entries(FIELDS).flatMap(([part, field]) =>
    row[field] === null ? [] : [[`${hour} ${isSensor ? 'sensor' : part}`, row[field]]],
  );
}

const hourOf = (key) => key.split(' ')[0];
const shownOn = async (phone) => (await rowsOf(phone)).flatMap(factsIn);

async function runSequence(seed, steps) {
  const random = seededRandom(seed);
  const facts = whatHappened(random);
  const store = fakeHealthStore();
  await store.requestAccess('read');
  for (const { hour, sensor } of facts)
    store.sensorWrites(START_MS + hour * HOUR_MS + SENSOR_MS + 20_000, sensor + 1);

  const clock = { now: Date.parse(NOW), nowMs: () => clock.now, timeZone: () => 'Europe/Berlin' };
  let [lastId, lastUnits] = [0, 10];
  const openDiary = async () => ({ ...(await openTestDiary()), clock, newId: () => `id-${++lastId}` });
  /**
   * `known` is the plain list. A fact in it is `live`, with the amounts that it may have, or `deleted`, or `either`
   * where both outcomes are right. The diary's choice then counts from there on.
   */
  const openPhone = async (name) => ({
    ...(await openDiary()),
    name,
    known: new Map(),
    files: fakeBackupFiles(),
  });
  const phones = [await openPhone('A'), await openPhone('B')];
  for (const phone of phones) await changeSettings(phone, { onboarded: true });
  const backups = [];
  const logged = new Set();

  function learn(phone, entries, origin) {
    const added = entries.filter(([key]) => !phone.known.has(key));
    for (const [key, amount] of added) phone.known.set(key, { state: 'live', amounts: [amount], ...origin });
    for (const [key, amount] of entries)
      if (phone.known.get(key).state === 'either') phone.known.get(key).amounts.push(amount);
    return added.map(([key]) => key);
  }
  function mark(phone, row, changes) {
    for (const [key] of factsIn(row)) phone.known.set(key, { ...phone.known.get(key), ...changes });
  }
  async function runImport(phone, text, entries) {
    const before = await phone.sql.all('SELECT id FROM imports');
    await importText(phone, text);
    const added = learn(phone, entries);
    const after = await phone.sql.all('SELECT id FROM imports');
    if (before[0]?.id !== after[0]?.id) phone.lastImport = { added, restored: new Set() };
  }
  async function edit(phone, changesOf) {
    const row = random.pick(await rowsOf(phone));
    const changes = row && changesOf(row);
    if (!changes) return;
    await saveEntries(phone, [{ ...row, ...changes }], row);
    mark(phone, row, { isTouched: true, isEdited: true });
    if (changes.atMs) mark(phone, row, { isMoved: true });
    const key = factsIn(row).at(-1)[0];
    if (changes.insulinUnits)
      Object.assign(phone.known.get(key), { amounts: [changes.insulinUnits], isCorrected: true });
  }

  const actions = {
    async log(phone) {
      const fact = random.pick(facts);
      const entries = fact.byHand.map((part) => [`${fact.hour} ${part}`, fact[part]]);
      if (logged.has(fact) || entries.some(([key]) => phone.known.has(key))) return;
      logged.add(fact);
      const insulin = fact.kind === 'rapid' ? RAPID : BASAL;
      const own = (await allMedications(phone.sql)).find(({ name }) => name === insulin.name);
      const medicationId = own?.id ?? `${phone.name}-${insulin.id}`;
      if (!own) await putMedication(phone.sql, { ...insulin, id: medicationId });
      const values = Object.fromEntries(fact.byHand.map((part) => [FIELDS[part], fact[part]]));
      const atMs = START_MS + fact.hour * HOUR_MS + MEAL_MS + 12_345;
      await saveEntries(
        phone,
        [valuesAt(atMs, { ...values, ...(values.insulinUnits && { medicationId }) })],
        null,
      );
      learn(phone, entries, { isTouched: true });
    },
    correct: (phone) => edit(phone, (row) => row.insulinUnits && { insulinUnits: (lastUnits += 0.5) }),
    move: (phone) =>
      edit(phone, ({ atMs }) => {
        const intoHour = (atMs - START_MS) % HOUR_MS;
        return intoHour >= MEAL_MS && intoHour < SENSOR_MS && { atMs: atMs - 15 * MINUTE_MS };
      }),
    note: (phone) => edit(phone, () => ({ note: random.pick(['Shaky', 'After a run']) })),
    async delete(phone) {
      const row = random.pick(await rowsOf(phone));
      if (!row) return;
      await deleteEntry(phone, row.id);
      if (random() < 0.3) return restoreEntry(phone, row.id);
      if (random() < 0.8) await purgeEntries(phone);
      mark(phone, row, { state: 'deleted' });
    },
    importLibreView(phone) {
      const first = random.between(0, 1);
      const some = facts.slice(first, random.between(first + 2, HOURS));
      const entries = some.flatMap((fact) =>
        [...fact.inFile, 'sensor'].map((part) => [`${fact.hour} ${part}`, fact[part]]),
      );
      return runImport(phone, libreViewFile(some), entries);
    },
    async importExport(phone) {
      const from = random.pick(phones);
      // A CSV file has no ids and no history, so a corrected value in it cannot be told from a new one.
      const isChanged = [...from.known.values()].some(({ isCorrected, isMoved }) => isCorrected || isMoved);
      const entries = await shownOn(from);
      if (entries.length > 0 && (from === phone || !isChanged))
        await runImport(phone, await exportText(from), entries);
    },
    async undoImport(phone) {
      if (!phone.lastImport) return;
      await undoImport(phone);
      for (const key of phone.lastImport.added) {
        const fact = phone.known.get(key);
        if (fact.state !== 'live' || phone.lastImport.restored.has(hourOf(key)))
          phone.known.set(key, { ...fact, state: 'either' });
        else if (!fact.isEdited) phone.known.delete(key);
      }
      phone.lastImport = null;
    },
    async importHealth(phone) {
      await importReadings(phone, store);
      learn(
        phone,
        facts.map(({ hour, sensor }) => [`${hour} sensor`, sensor]),
      );
    },
    async backUp(phone) {
      backups.push({ bytes: await backupOf(phone), known: structuredClone(phone.known) });
    },
    async restore(phone) {
      if (random() < 0.5) await actions.backUp(phones.find((other) => other !== phone));
      const backup = random.pick(backups);
      if (!backup) return;
      await restoreBytes(phone, backup.bytes);
      for (const [key, theirs] of structuredClone(backup.known)) {
        const ours = phone.known.get(key);
        // Undo import leaves an entry that a restore has merged since, with any value that the import gave it.
        phone.lastImport?.restored.add(hourOf(key));
        const changes = {
          isCorrected: ours?.isCorrected || theirs.isCorrected,
          isMoved: ours?.isMoved || theirs.isMoved,
        };
        if (!ours) phone.known.set(key, theirs);
        else if (theirs.state !== 'live') {
          // An import's copy of what the backup's diary had deleted is removed, unless it is that very entry.
          if (ours.state === 'live' && !ours.isTouched) ours.state = 'either';
        } else if (ours.state !== 'live') phone.known.set(key, { ...theirs, ...changes, wasDeleted: true });
        else {
          const isEither = ours.isCorrected === theirs.isCorrected || ours.wasDeleted || theirs.wasDeleted;
          const amounts = isEither
            ? [...ours.amounts, ...theirs.amounts]
            : (ours.isCorrected ? ours : theirs).amounts;
          Object.assign(ours, changes, { amounts, isTouched: ours.isTouched || theirs.isTouched });
        }
      }
    },
    async dailyCopy(phone) {
      clock.now += DAY_MS;
      await keepDailyCopy(phone, phone.files);
    },
    async repair(phone) {
      const file = Buffer.from(phone.sql.bytes());
      phone.files.diary = () => file;
      await repairDiary({ ...phone, unknownInsulin: 'Unknown insulin' }, 'latestCopy');
      Object.assign(phone, await openDiary(), { lastImport: null });
      await finishRestore(phone.db, phone.files);
    },
  };

  async function check(phone) {
    const shown = await shownOn(phone);
    const keys = shown.map(([key]) => key);
    expect(keys, 'nothing is doubled').toEqual([...new Set(keys)]);
    for (const [key, amount] of shown) {
      const fact = phone.known.get(key);
      expect(fact?.state ?? 'unknown', `${key} is shown`).toMatch(/live|either/);
      // The health store has each sensor reading 1 mg/dL higher.
      const isRight = fact.amounts.some((one) => Math.abs(one - amount) <= Number(key.endsWith('sensor')));
      expect(isRight, `${key} is ${amount}, and not ${fact.amounts}`).toBe(true);
      Object.assign(fact, { state: 'live', amounts: [amount] });
    }
    const live = [...phone.known].filter(([, { state }]) => state === 'live').map(([key]) => key);
    expect(keys.sort(), 'nothing is lost').toEqual(live.sort());
  }

  const names = [...Object.keys(actions), 'log', 'log', 'correct', 'importLibreView', 'restore', 'restore'];
  for (let step = 0; step < STEPS; step++) {
    const [phone, name] = [random.pick(phones), random.pick(names)];
    clock.now += MINUTE_MS;
    steps.push(`${phone.name} ${name}`);
    await actions[name](phone);
    await check(phone);
  }

  const backup = await backupOf(phones[0]);
  const routes = [
    (diary) => restoreBytes(diary, backup),
    (diary) => importText(diary, libreViewFile(facts)),
    (diary) => importReadings(diary, store),
  ];
  const outcomes = [];
  for (const order of [
    [0, 1, 2],
    random.pick([
      [1, 0, 2],
      [2, 1, 0],
      [1, 2, 0],
      [2, 0, 1],
    ]),
  ]) {
    steps.push(`a new phone, in the order ${order}`);
    const diary = await openDiary();
    for (const place of order) await routes[place](diary);
    outcomes.push(
      (await shownOn(diary))
        .map(([key, amount]) => (key.endsWith('sensor') ? key : `${key} ${amount}`))
        .sort(),
    );
  }
  expect(outcomes[1], 'the order changes nothing').toEqual(outcomes[0]);
}

test.each(Array.from({ length: SEQUENCES }, (_, index) => index + 1))(
  'two phones agree with what really happened, in sequence %i',
  async (seed) => {
    const steps = [];
    await runSequence(seed, steps).catch((error) => {
      error.message += `\nAfter: ${steps.join(', ')}`;
      throw error;
    });
  },
);
