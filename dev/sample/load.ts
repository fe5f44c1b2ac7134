import { insert } from '../../src/book/rows';
import { readSettings } from '../../src/book/shop';
import type { Tx } from '../../src/book/tx';
import { BOOK_TABLES } from '../../src/book/undo';
import { generateShop } from './generate';
import type { Size } from './sizes';

export type Rows = Partial<Record<(typeof BOOK_TABLES)[number] | 'device', object[]>>;

/** Facts about the device are kept unless the rows include that table. */
export async function replaceRows(tx: Tx, rows: Rows): Promise<void> {
  const tables = rows.device ? [...BOOK_TABLES, 'device' as const] : BOOK_TABLES;
  for (const table of [...tables].reverse()) await tx.run(`DELETE FROM ${table}`);
  for (const table of tables) await insert(tx, table, rows[table] ?? []);
}

export async function loadSample(tx: Tx, size: Size): Promise<void> {
  await replaceRows(tx, generateShop(size, tx.now, await readSettings(tx)));
}
