import { bytesOfBlob, download } from '../files/blobs';
import { browserFolder, namesIn, pooledFile } from '../sqlitePool';
import type { BackupFiles } from './backupFiles.types';
import { common } from './common';

const ownFolder = (): Promise<FileSystemDirectoryHandle> => browserFolder('backups');

async function ownFile(name: string, create = false): Promise<FileSystemFileHandle> {
  return (await ownFolder()).getFileHandle(name, { create });
}

export const backupFiles: BackupFiles = {
  ...common,
  list: async () => namesIn(await ownFolder()),
  read: async (name) => bytesOfBlob(await (await ownFile(name)).getFile()),
  async write(name, fill) {
    const stream = await (await ownFile(name, true)).createWritable();
    try {
      const result = await fill((bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>));
      await stream.close();
      return result;
    } catch (error) {
      await stream.abort();
      throw error;
    }
  },
  async rename(name, newName) {
    // Every browser with these files has `move`, which TypeScript has yet to describe.
    await ((await ownFile(name)) as FileSystemFileHandle & { move(to: string): Promise<void> }).move(newName);
  },
  async remove(name) {
    const folder = await ownFolder();
    if ((await namesIn(folder)).includes(name)) await folder.removeEntry(name);
  },
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  // A browser has one place to send a file to, and cannot read or delete it there.
  pickFolder: async () => 'downloads',
  keepsFolders: false,
  hasFolder: async () => true,
  async send(name) {
    // From memory, since the file itself is deleted before the download may have ended.
    const bytes = await (await (await ownFile(name)).getFile()).arrayBuffer();
    download(name, new Blob([bytes], { type: 'application/octet-stream' }));
    return name;
  },
  removeSent: async () => {},

  // A browser's SQLite keeps no write-ahead log.
  async copyDiary(name) {
    const diary = await pooledFile('diary.db');
    await diary.stream().pipeTo(await (await ownFile(name, true)).createWritable());
  },
};
