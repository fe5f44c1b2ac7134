import type { SqlValue } from '../../ports/database';
import type { Tx } from '../tx';
import { BOOK_TABLES } from '../undo';

export type Table = (typeof BOOK_TABLES)[number];

export const PAGE_ROWS = 1000;

export async function countRows(tx: Tx): Promise<number> {
  const counts = BOOK_TABLES.map((table) => `(SELECT count(*) FROM ${table})`);
  return (await tx.one<{ total: number }>(`SELECT ${counts.join(' + ')} AS total`)).total;
}

/** Selects from a table a page of rows at a time, in the order in which they were added. */
export async function eachPage<Row>(
  tx: Tx,
  { table, select }: { table: Table; select: string },
  visit: (rows: Row[]) => Promise<void>,
): Promise<void> {
  // Lines have no rowid. Their pages end between appointments.
  const [key, beforeFirst] = table === 'lines' ? ['appointmentId', ''] : ['rowid', 0];
  for (let after: SqlValue = beforeFirst; ;) {
    const { last }: { last: SqlValue } = await tx.one(
      `SELECT max(key) AS last
       FROM (SELECT ${key} AS key FROM ${table} WHERE ${key} > ? ORDER BY 1 LIMIT ${PAGE_ROWS})`,
      [after],
    );
    if (last === null) return;
    await visit(
      await tx.all(
        `SELECT ${select} FROM ${table} WHERE ${key} > ? AND ${key} <= ? ORDER BY ${key}`,
        [after, last],
      ),
    );
    after = last;
  }
}
