import { keepDailyCopy } from '@/lib/actions/backup/copies';
import { repairDiary } from '@/lib/actions/backup/repair';
import { finishRestore } from '@/lib/actions/backup/restore';
import { previewImport } from '@/lib/actions/csv/compareFile';
import { undoImport } from '@/lib/actions/csv/undoImport';
import { deleteEntry } from '@/lib/actions/deleteEntry';
import { saveEntries } from '@/lib/actions/saveEntries';
import { describeImport } from '@/lib/domain/csv/report';
import { failureCause } from '@/lib/domain/failure';
import { ENTRY_COLUMNS } from '@/lib/storage/entries';
import { fakeBackupFiles } from '@/tests/fakes/backupFiles';
import { backupOf, restoreBytes } from '@/tests/support/backup';
import { exportText, importText, libreViewOf, readText } from '@/tests/support/csv';
import { addEntries, BASAL, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { openSyncedDiary } from '@/tests/support/health';

const at = (time) => `2027-01-05T${time}+01:00`;
const dose = (time, insulinUnits) => valuesAt(at(time), { insulinUnits, medicationId: RAPID.id });
const entriesOf = ({ sql }) =>
  sql.all(`SELECT ${ENTRY_COLUMNS} FROM entries WHERE deleted_at IS NULL ORDER BY seq`);

const fileWith = (strip) =>
  libreViewOf(
    [
      ['08:03', 'rapid', 2],
      ['08:08', 'rapid', 2],
      ['12:00', 'strip', strip],
      ['12:00', 'carbs', 45],
      ['12:00', 'note', 'Пицца'],
      ['13:00', 'rapid', 40],
      ['15:00', 'historic', 48],
      ['15:05', 'scan', 50],
      ['15:15', 'historic', 69],
      ['22:00', 'basal', 14],
    ].map(([time, ...rest]) => [`05.01.2027 ${time}`, ...rest]),
  );

async function openPhone(name, medications) {
  let lastId = 0;
  return { ...(await openTestDiary({ medications })), newId: () => `${name}-${++lastId}` };
}

async function edit(phone, fits, changes) {
  const entry = (await entriesOf(phone)).find(fits);
  phone.clock.now += 1000;
  await saveEntries(phone, [{ ...entry, ...changes }], entry);
}

/** Logged by hand, imported, corrected and deleted from. */
async function usedPhone() {
  const phone = await openPhone('old', [RAPID, BASAL]);
  await addEntries(phone, [dose('07:59:00', 2), dose('08:04:00', 2), dose('13:00:12', 40)]);
  const first = await backupOf(phone);
  await importText(phone, fileWith(142));
  await edit(phone, ({ insulinUnits }) => insulinUnits === 40, { insulinUnits: 4, note: 'Typo' });
  await deleteEntry(phone, (await entriesOf(phone)).find(({ glucoseMgdl }) => glucoseMgdl === 48).id);
  return { phone, first };
}

export const scenarios = {
  async 'a file is previewed, corrected, imported again in another zone and undone'() {
    const [phone, { t, format }] = [await openPhone('new', []), testFormat()];
    const preview = await previewImport(phone, await readText(phone, fileWith(1420)));
    const reports = [await importText(phone, fileWith(1420))];
    phone.clock.zone = 'Europe/London';
    reports.push(await importText(phone, fileWith(142)));
    const imported = await exportText(phone);
    await undoImport(phone);
    return [
      preview,
      reports.map((report) => describeImport(t, format, report)),
      imported,
      await exportText(phone),
    ];
  },

  async 'backups are restored over a file, and over each other'() {
    const [{ phone: old, first }, phone] = [await usedPhone(), await openPhone('new', [])];
    await importText(phone, fileWith(142));
    const reports = [await restoreBytes(phone, first)];
    await edit(phone, ({ insulinUnits }) => insulinUnits === 40, dose('12:30:00', 40));
    reports.push(
      await restoreBytes(phone, await backupOf(old)),
      await restoreBytes(old, await backupOf(phone)),
    );
    return [reports, await exportText(phone), await exportText(old)];
  },

  async 'a diary with a bad header is repaired with its latest copy'() {
    const [{ phone }, files] = [await usedPhone(), fakeBackupFiles()];
    await keepDailyCopy(phone, files);
    const file = phone.sql.bytes().slice().fill(0, 0, 100);
    files.diary = () => file;
    const saved = await repairDiary({ ...phone, files, unknownInsulin: 'Unknown' }, 'latestCopy');
    const next = await openTestDiary();
    await finishRestore(next.db, files);
    return [saved, await exportText(next), failureCause(new Error('database disk image is malformed'))];
  },

  async 'two apps’ readings come from the health store once'() {
    const { diary, store, sync } = await openSyncedDiary();
    await importText(diary, fileWith(142));
    for (const [time, mgdl] of [
      ['15:00:20', 49],
      ['15:15:20', 71],
      ['15:15:23', 72],
      ['15:30:20', 0],
    ])
      store.sensorWrites(at(time), mgdl);
    return [await sync(), await sync(), await exportText(diary)];
  },
};
