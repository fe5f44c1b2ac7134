import { BOOK_TABLES } from '../src/book/undo';

/** Every row of the shop's records, by table, in the order of their keys. */
export async function dumpBook(tx) {
  const rows = {};
  for (const table of BOOK_TABLES)
    rows[table] = await tx.all(`SELECT * FROM ${table} ORDER BY 1, 2`);
  return rows;
}
