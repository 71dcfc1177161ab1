export type SqlValue = string | number | null;

/** One open SQLite connection. Values always travel as parameters, never inside the query's text. */
export interface SqlConnection {
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
  /** Resolves to the number of rows changed. */
  run(query: string, params?: SqlValue[]): Promise<number>;
  /** Several statements, with no parameters. */
  exec(script: string): Promise<void>;
}
