import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { deleteSqlite, openSqlite } from '../sqlite';
import type { BackupFiles } from './backupFiles.types';

/** A repair has two temporary databases open at once. */
let scratchesOpen = 0;

/** What phones and browsers do alike. */
export const common: Pick<BackupFiles, 'sha256' | 'deleteDiary' | 'withScratch'> = {
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  deleteDiary: () => deleteSqlite('diary.db'),
  async withScratch(work) {
    const name = scratchesOpen === 0 ? 'scratch.db' : 'scratch-2.db';
    // The file exists only if the app was stopped while using it.
    await deleteSqlite(name).catch(() => {});
    const sql = await openSqlite(name);
    scratchesOpen++;
    try {
      return await work(sql);
    } finally {
      scratchesOpen--;
      await deleteSqlite(name);
    }
  },
};
