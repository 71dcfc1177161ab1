import { readFileSync } from 'node:fs';
import { exportCsv } from '@/lib/actions/csv/exportCsv';
import { importCsv } from '@/lib/actions/csv/importCsv';
import { CSV_COLUMNS } from '@/lib/domain/csv/columns';
import { bytesAsFile } from '@/scripts/bytesAsFile';
import { publicDataPath } from './publicData';

export const CSV_HEADER = CSV_COLUMNS.join();

export const csvOf = (...rows) => `${CSV_HEADER}\n${rows.join('\n')}\n`;

/** Imports text or bytes with the app's own importer, and resolves to its report. */
export const importText = (diary, content) => importCsv(diary, bytesAsFile(Buffer.from(content)));

/** The diary's clock must not stand before the file's last row. */
export const importPublicDiary = (diary, name) => importText(diary, readFileSync(publicDataPath(name)));

export async function exportText(diary) {
  let text = '';
  const file = { append: async (piece) => void (text += piece), share: async () => {} };
  await exportCsv(diary, { create: async () => file });
  return text;
}
