import type { ByteSource } from '../../domain/csv/table';

export interface OutgoingFile {
  append(text: string): Promise<void>;
  /** Also resolves when the user closes the share sheet without choosing. */
  share(): Promise<void>;
}

export interface CsvFiles {
  /** Null if the user picks nothing. */
  pick(): Promise<ByteSource | null>;
  create(name: string): Promise<OutgoingFile>;
}
