import { readFile } from 'node:fs/promises';
import { PAGE_BYTES } from '@/lib/domain/backup/sqliteFile';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { button } from './app';

export async function downloaded(page, label) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

const backupFile = (buffer) => ({ name: 'my.diarybackup', mimeType: 'application/octet-stream', buffer });

export async function pickerOf(page, label) {
  return (await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]))[0];
}

export async function restoreFile(page, bytes, label = 'Restore a backup') {
  await (await pickerOf(page, label)).setFiles(backupFile(bytes));
}

/** The names in the app's own backup folder. */
export function ownFiles(page) {
  return page.evaluate(async () => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('backups', { create: true });
    return (await Array.fromAsync(folder.keys())).sort();
  });
}

export async function ownFileBytes(page, name) {
  const base64 = await page.evaluate(async (wanted) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('backups');
    return (await (await (await folder.getFileHandle(wanted)).getFile()).bytes()).toBase64();
  }, name);
  return new Uint8Array(Buffer.from(base64, 'base64'));
}

const zeroed = (file, page) => Buffer.from(file).fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES);

export async function withRootZeroed(file, table) {
  const sql = await openMemorySqlite(Buffer.from(file));
  return zeroed(
    file,
    (await sql.all('SELECT rootpage FROM sqlite_schema WHERE name = ?', [table]))[0].rootpage,
  );
}

/** The diary without the page that holds its oldest entries, and how many those were. */
export function withOldEntriesZeroed(file) {
  const bytes = Buffer.from(file);
  for (let start = PAGE_BYTES; ; start += PAGE_BYTES) {
    const page = bytes.subarray(start, start + PAGE_BYTES);
    if (page[0] === 13 && page.includes('manual') && !page.includes('CREATE ')) {
      return { file: zeroed(file, start / PAGE_BYTES + 1), lost: page.readUInt16BE(3) };
    }
  }
}
