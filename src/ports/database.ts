export type SqlValue = string | number | null;

/** One SQLite connection. Each call runs one statement, with `?` or `?1` placeholders. */
export interface Database {
  execute(sql: string, params?: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}
