import { createHash } from 'node:crypto';
import { bytesAsFile } from '@/scripts/bytesAsFile';
import { openMemorySqlite } from '@/scripts/memorySqlite';

/**
 * A phone's files in memory. `own` is the app's folder, and `folders` the ones that a user could pick.
 * `diary` gives the diary's bytes, and is null once that is deleted.
 */
export function fakeBackupFiles({ keepsFolders = false, diary = null, log = null } = {}) {
  const own = new Map();
  const folders = { picked: new Map(), other: new Map() };
  const stored = (name) => own.get(name) ?? fail(`No such file: ${name}`);
  function fail(message) {
    throw new Error(message);
  }

  const files = {
    own,
    folders,
    diary,
    space: Infinity,
    /** Changes the bytes on their way to a folder. */
    spoil: (bytes) => bytes,

    list: async () => [...own.keys()],
    read: async (name) => bytesAsFile(new Uint8Array(stored(name))),
    async write(name, fill) {
      const pieces = [];
      own.set(name, Buffer.alloc(0));
      try {
        return await fill(async (bytes) => {
          if ((files.space -= bytes.length) < 0) fail('ENOSPC (No space left on device)');
          pieces.push(Buffer.from(bytes));
        });
      } finally {
        own.set(name, Buffer.concat(pieces));
      }
    },
    async rename(name, newName) {
      if (own.has(newName)) fail(`${newName} already exists`);
      own.set(newName, stored(name));
      own.delete(name);
    },
    remove: async (name) => void own.delete(name),
    freeBytes: async () => files.space,
    sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,

    keepsFolders,
    hasFolder: async (folder) => folder in folders,
    async send(name, folder) {
      if (!folders[folder] || folders[folder].has(name)) fail('The destination is missing, or has that name');
      folders[folder].set(name, files.spoil(stored(name)));
      own.set(name, folders[folder].get(name));
      return `${folder}/${name}`;
    },
    removeSent: async (address) => void folders[address.split('/')[0]].delete(address.split('/')[1]),

    async copyDiary(name, logName) {
      own.set(name, Buffer.from(files.diary()));
      if (log) own.set(logName, Buffer.from(log));
    },
    deleteDiary: async () => void (files.diary = null),
    withScratch: async (work) => work(await openMemorySqlite()),
  };
  return files;
}
