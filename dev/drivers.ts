import type { SqlValue } from '../src/ports/database';
import { opened } from './ports';
import { loadSampleShop, rewriteBook } from './rewrite-book';
import { replaceRows, type Rows } from './sample/load';
import { useOutside } from './stand-ins/outside';

/** Lets the browser tests and the benchmark set a book up, and see what left the app. */
export function exposeToDrivers(): void {
  const dev = {
    loadSampleShop,
    loadRows: (rows: Rows) => rewriteBook(replaceRows, rows),
    sql: async (sql: string, params?: SqlValue[]) => (await opened.db)?.execute(sql, params),
    outside: () => useOutside.getState().events.map(({ onPress, ...event }) => event),
  };
  Object.assign(globalThis, { dev });
}
