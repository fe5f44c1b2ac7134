// Columns are named as the model's fields, so a record maps to a row with no list to keep in step.
// Table and column names always come from code; only values come from users, and they are bound.
import type { SqlValue } from '../ports/database';
import type { Tx } from './tx';

/** A record as SQLite returns it: booleans as 0 or 1, and lists and objects as JSON. */
export type Stored<Model> = { [Key in keyof Model]: StoredValue<Model[Key]> };

type StoredValue<Value> = Value extends boolean ? number : Value extends object ? string : Value;

function encode(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'string' || typeof value === 'number') return value;
  return value === null || value === undefined ? null : JSON.stringify(value);
}

const ROWS_PER_INSERT = 500;

/** Inserts records that all have the first one's fields. */
export async function insert(tx: Tx, table: string, records: readonly object[]): Promise<void> {
  const columns = Object.keys(records[0] ?? {});
  const marks = `(${columns.map(() => '?').join()})`;
  for (let offset = 0; offset < records.length; offset += ROWS_PER_INSERT) {
    const page = records.slice(offset, offset + ROWS_PER_INSERT) as Record<string, unknown>[];
    const values: SqlValue[] = [];
    for (const record of page) for (const column of columns) values.push(encode(record[column]));
    await tx.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${page.map(() => marks).join()}`,
      values,
    );
  }
}

export async function update(tx: Tx, table: string, id: SqlValue, fields: object): Promise<void> {
  const assignments = Object.keys(fields).map((column) => `${column} = ?`);
  await tx.one(`UPDATE ${table} SET ${assignments.join()} WHERE id = ? RETURNING id`, [
    ...Object.values(fields).map(encode),
    id,
  ]);
}

/** Follows `IN`, and takes a whole list as one JSON parameter. */
export const LIST = '(SELECT value FROM json_each(?))';
