import Sqlite from 'better-sqlite3';
import type { Database } from '../src/ports/database';

// op-sqlite binds a number as an integer only while it fits 32 bits; better-sqlite3 always binds a float.
const asOnAPhone = (value) =>
  typeof value === 'number' && (value | 0) === value ? BigInt(value) : value;

/** Real SQLite behind the app's port. `raw` is there for tests to look and meddle directly. */
export function openSqlite(file = ':memory:'): Database & { raw: Sqlite.Database } {
  const raw = new Sqlite(file);
  return {
    raw,
    async execute(sql, params = []) {
      try {
        const statement = raw.prepare(sql);
        const values = params.map(asOnAPhone);
        // better-sqlite3 treats ?1 as a named parameter.
        const bound = /\?\d/.test(sql)
          ? Object.fromEntries(values.map((value, index) => [index + 1, value]))
          : values;
        if (statement.reader) return statement.all(bound);
        statement.run(bound);
        return [];
      } catch (error) {
        // The addon is loaded once, so its error class belongs to whichever test file ran first.
        throw new Error(error.message, { cause: error });
      }
    },
    close: async () => void raw.close(),
  };
}
