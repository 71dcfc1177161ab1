export type SqlValue = string | number | null;

/** Bytes are bound as a blob. */
export type SqlParams = (SqlValue | Uint8Array)[];

/** One open SQLite connection. Values always travel as parameters, never inside the query's text. */
export interface SqlConnection {
  all<Row>(query: string, params?: SqlParams): Promise<Row[]>;
  /** Resolves to the number of rows changed. */
  run(query: string, params?: SqlParams): Promise<number>;
  /** Several statements, with no parameters. */
  exec(script: string): Promise<void>;
}
