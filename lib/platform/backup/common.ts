import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { csvFiles } from '../files/csvFiles';
import { deleteSqlite, openSqlite } from '../sqlite';
import type { BackupFiles } from './backupFiles.types';

/** What phones and browsers do alike. */
export const common: Pick<BackupFiles, 'sha256' | 'pickFile' | 'deleteDiary' | 'withScratch'> = {
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  pickFile: () => csvFiles.pick(),
  deleteDiary: () => deleteSqlite('diary.db'),
  async withScratch(work) {
    // There is one only if the app was stopped while it used it.
    await deleteSqlite('scratch.db').catch(() => {});
    const sql = await openSqlite('scratch.db');
    try {
      return await work(sql);
    } finally {
      await deleteSqlite('scratch.db');
    }
  },
};
