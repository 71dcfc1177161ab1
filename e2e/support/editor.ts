import { expect } from '@playwright/test';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { ENTRY_COLUMNS } from '@/lib/storage/entries';
import { button, field } from './app';
import { readDiaryFile } from './diaryFile';

export const medication = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}`) });

export const when = (page) => page.getByRole('button', { name: /^When/ });

export async function pressKeys(page, keys) {
  for (const key of keys) await button(page, { '.': 'Decimal point', '+': 'Plus' }[key] ?? key).tap();
}

export async function saveAndClose(page, label = 'Save') {
  await button(page, label).tap();
  await expect(field(page, 'Glucose')).toBeHidden();
}

/** Leaves the app and reads its file. Oldest first. */
export async function storedEntries(page) {
  const sql = await openMemorySqlite(await readDiaryFile(page));
  return sql.all(`SELECT ${ENTRY_COLUMNS} FROM entries WHERE deleted_at IS NULL ORDER BY seq`);
}
