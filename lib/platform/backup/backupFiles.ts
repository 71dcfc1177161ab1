import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { excludeFromCloudBackup } from '../backupExclusion';
import { appendBytes, bytesOf } from '../files/bytes';
import type { BackupFiles } from './backupFiles.types';
import { common } from './common';

const ownFolder = (): Directory => new Directory(Paths.document, 'Backups');
const ownFile = (name: string): File => new File(ownFolder(), name);

function remove(file: File): void {
  if (file.exists) file.delete();
}

/** Rejects, before a byte is written, if the folder cannot be kept out of iCloud. */
async function freePlace(name: string): Promise<File> {
  const folder = ownFolder();
  folder.create({ idempotent: true });
  await excludeFromCloudBackup(decodeURIComponent(folder.uri.replace('file://', '')));
  remove(ownFile(name));
  return ownFile(name);
}

export const backupFiles: BackupFiles = {
  ...common,
  list: async () => (ownFolder().exists ? ownFolder().list() : []).map(({ name }) => name),
  read: async (name) => bytesOf(ownFile(name)),
  async write(name, fill) {
    const file = await freePlace(name);
    file.create();
    return fill(async (bytes) => appendBytes(file, bytes));
  },
  rename: async (name, newName) => ownFile(name).rename(newName),
  remove: async (name) => remove(ownFile(name)),
  freeBytes: async () => Paths.availableDiskSpace,

  async pickFolder() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (/cancelled/.test(String(error))) return null;
      throw error;
    }
  },
  // iOS keeps no bookmark of a picked folder.
  keepsFolders: Platform.OS === 'android',
  hasFolder: async (folder) => new Directory(folder).exists,
  async send(name, folder) {
    // Android's providers make up the new file's address, and only `move` reports it.
    const file = ownFile(name);
    await file.move(new Directory(folder));
    await file.copy(ownFile(name));
    // A network folder answers with a pipe, from which `copy` and file handles get nothing. `bytes` reads
    // through a stream, but into memory, so it is not used for every folder.
    if (ownFile(name).size === 0) appendBytes(ownFile(name), await file.bytes());
    return file.uri;
  },
  removeSent: async (address) => remove(new File(address)),

  async copyDiary(name, logName) {
    // Where expo-sqlite keeps its files on both phones.
    const folder = new Directory(Paths.document, 'SQLite');
    const log = new File(folder, 'diary.db-wal');
    if (log.exists) await log.copy(await freePlace(logName));
    await new File(folder, 'diary.db').copy(await freePlace(name));
  },
};
