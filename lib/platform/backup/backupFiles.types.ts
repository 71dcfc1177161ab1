import type { ByteSource } from '../../domain/csv/table';
import type { SqlConnection } from '../sqlConnection';

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** A `name` is that of a file in the app's own backup folder, which no cloud backup takes. */
export interface BackupFiles {
  list(): Promise<string[]>;
  read(name: string): Promise<ByteSource>;
  /** Replaces any file of that name with what `fill` writes. */
  write<Result>(name: string, fill: (write: WriteBytes) => Promise<Result>): Promise<Result>;
  /** In one step. The new name must be free. */
  rename(name: string, newName: string): Promise<void>;
  /** There need be no such file. */
  remove(name: string): Promise<void>;
  freeBytes(): Promise<number>;
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;

  /** Null if the user picks nothing. */
  pickFile(): Promise<ByteSource | null>;
  /** Resolves to the folder's address, or to null if the user picks none. */
  pickFolder(): Promise<string | null>;
  /** Whether a picked folder can still be written to after a restart. */
  keepsFolders: boolean;
  hasFolder(folder: string): Promise<boolean>;
  /** Puts the file in the folder, and leaves under `name` what reads back from there. Resolves to its address. */
  send(name: string, folder: string): Promise<string>;
  removeSent(address: string): Promise<void>;

  /** Copies the diary's file byte for byte, and its write-ahead log, if it has one, to `logName`. */
  copyDiary(name: string, logName: string): Promise<void>;
  /** Closes and deletes the diary's file. */
  deleteDiary(): Promise<void>;
  /** Lends `work` an empty database on disk. */
  withScratch<Result>(work: (sql: SqlConnection) => Promise<Result>): Promise<Result>;
}
