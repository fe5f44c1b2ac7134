// Temporary triggers log each row as it was before a change, so no command writes its own inverse.
import { LIST } from './rows';
import type { Tx } from './tx';

/** The tables that hold the shop's records, parents first. */
export const BOOK_TABLES = [
  'settings',
  'barbers',
  'services',
  'clients',
  'appointments',
  'lines',
  'exceptions',
  'templates',
  'outbox',
  'waitlist',
] as const;

interface Table {
  name: string;
  columns: string[];
  keys: string[];
  /** Lists such as the services follow it, so a row that is put back takes its old one. */
  hasRowid: boolean;
}

const EVENTS = ['INSERT', 'UPDATE', 'DELETE'] as const;

async function describeTables(tx: Tx): Promise<Table[]> {
  const rows = await tx.all<{ owner: string; name: string; pk: number; wr: number }>(
    `SELECT t.name AS owner, t.wr, f.name, f.pk FROM pragma_table_list t, pragma_table_info(t.name) f
     WHERE t.name IN ${LIST} ORDER BY f.cid`,
    [JSON.stringify(BOOK_TABLES)],
  );
  return BOOK_TABLES.map((name) => {
    const own = rows.filter(({ owner }) => owner === name);
    return {
      name,
      columns: own.map((column) => column.name),
      keys: own.filter(({ pk }) => pk > 0).map((column) => column.name),
      hasRowid: own.every(({ wr }) => wr === 0),
    };
  });
}

/** Starts logging. Primary keys never change, so a row is known by its key. */
export async function watchTables(tx: Tx): Promise<void> {
  await tx.run(
    `CREATE TEMP TABLE IF NOT EXISTS undoLog
     (seq INTEGER PRIMARY KEY AUTOINCREMENT, owner TEXT, key TEXT, was TEXT, place INTEGER)`,
  );
  const pack = (row: string, columns: string[]): string =>
    `json_array(${columns.map((column) => `${row}.${column}`).join()})`;
  for (const { name, columns, keys, hasRowid } of await describeTables(tx)) {
    for (const event of EVENTS) {
      const entry =
        event === 'INSERT'
          ? `${pack('new', keys)}, NULL, NULL`
          : `${pack('old', keys)}, ${pack('old', columns)}, ${hasRowid ? 'old.rowid' : 'NULL'}`;
      await tx.run(
        `CREATE TEMP TRIGGER undo_${name}_${event} AFTER ${event} ON main.${name}
         BEGIN INSERT INTO undoLog (owner, key, was, place) VALUES ('${name}', ${entry}); END`,
      );
    }
  }
}

export async function unwatchTables(tx: Tx): Promise<void> {
  for (const name of BOOK_TABLES) {
    for (const event of EVENTS) await tx.run(`DROP TRIGGER undo_${name}_${event}`);
  }
}

const unpack = (json: string, columns: string[]): string =>
  columns.map((_, index) => `${json} ->> ${index}`).join();

const EARLIEST =
  '(SELECT min(seq), key, was, place FROM undoLog WHERE owner = ? AND seq <= ? GROUP BY key)';

function putBack({ name, columns, keys, hasRowid }: Table): string {
  const rows = `${unpack('was', columns)} FROM ${EARLIEST} WHERE was IS NOT NULL`;
  // A row whose place has been taken goes in last, so that it cannot take another's.
  const source = hasRowid
    ? `(rowid, ${columns.join()})
       SELECT iif(place IN (SELECT rowid FROM ${name}), NULL, place), ${rows} ORDER BY 1 NULLS LAST`
    : `(${columns.join()}) SELECT ${rows}`;
  // Setting a key, even to itself, makes SQLite search all history for rows that refer to it.
  const changes = columns
    .filter((column) => !keys.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${name} ${source} ON CONFLICT DO UPDATE SET ${changes.join()}`;
}

/** Puts every logged row back as it was before its first logged change. */
export async function revertLogged(tx: Tx): Promise<void> {
  await tx.run('PRAGMA defer_foreign_keys = ON');
  const touched = await tx.all<{ owner: string; last: number }>(
    'SELECT owner, max(seq) AS last FROM undoLog GROUP BY owner',
  );
  const tables = (await describeTables(tx)).flatMap((table) =>
    touched.filter(({ owner }) => owner === table.name).map(({ last }) => ({ ...table, last })),
  );
  for (const table of tables) await tx.run(putBack(table), [table.name, table.last]);
  // New rows go last, so that their cascades cannot reach a row that was just put back.
  for (const { name, keys, last } of tables.reverse()) {
    await tx.run(
      `DELETE FROM ${name} WHERE (${keys.join()}) IN (SELECT ${unpack('key', keys)} FROM ${EARLIEST} WHERE was IS NULL)`,
      [name, last],
    );
  }
}

/** Drops the entries up to `previous` if newer ones exist, and returns the newest entry's number. */
export async function keepLatestChange(tx: Tx, previous: number): Promise<number> {
  const { last } = await tx.one<{ last: number | null }>('SELECT max(seq) AS last FROM undoLog');
  if (last === null || last <= previous) return previous;
  await tx.run('DELETE FROM undoLog WHERE seq <= ?', [previous]);
  return last;
}

export async function forgetChanges(tx: Tx): Promise<void> {
  await tx.run('DELETE FROM undoLog');
}
