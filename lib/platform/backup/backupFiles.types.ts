import type { ByteSource } from '../../domain/csv/table';
import type { SqlConnection } from '../sqlConnection';

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** A `name` is that of a file in the app's own backup folder, which no cloud backup takes. */
export interface BackupFiles {
  list(): Promise<string[]>;
  read(name: string): Promise<ByteSource>;
  /** Replaces any file of that name with what `fill` writes. */
  write<Result>(name: string, fill: (write: WriteBytes) => Promise<Result>): Promise<Result>;
  /** Atomic. No file may have the new name. */
  rename(name: string, newName: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  freeBytes(): Promise<number>;
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;

  /** Resolves to the folder's address, or to null if the user picks none. */
  pickFolder(): Promise<string | null>;
  /** Whether a picked folder can still be written to after a restart. */
  keepsFolders: boolean;
  hasFolder(folder: string): Promise<boolean>;
  /** Moves the file to the folder, then reads it back from there into `name`. Resolves to its address in the folder. */
  send(name: string, folder: string): Promise<string>;
  removeSent(address: string): Promise<void>;

  /** Copies the diary's file byte for byte, and its write-ahead log, if it has one, to `logName`. */
  copyDiary(name: string, logName: string): Promise<void>;
  /** Closes and deletes the diary's file. */
  deleteDiary(): Promise<void>;
  /** Runs `work` on a temporary database, then deletes it. */
  withScratch<Result>(work: (sql: SqlConnection) => Promise<Result>): Promise<Result>;
}
