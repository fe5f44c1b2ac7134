import { troubleOf } from '../../src/book/backup/recovery';
import { testStorage } from '../storage';

const FAULT = new Error('disk I/O error');

/** Storage on which a job's statements fail in turn, on the book and on its copies alike. */
export function faultyStorage({ file = undefined, failed = new Set() } = {}) {
  const storage = testStorage(file);
  let fails = null;
  for (const method of ['open', 'openCopy']) {
    const open = storage[method];
    storage[method] = async (name) => {
      const db = await open(name);
      const execute = (sql, params) =>
        fails?.(sql) ? Promise.reject(FAULT) : db.execute(sql, params);
      return { ...db, execute };
    };
  }

  /** Each try fails at the first statement that has yet to fail there, in a job of that name. */
  async function failInTurn(name, job, check) {
    for (;;) {
      const known = failed.size;
      let place = 0;
      // SQLite ends the transaction on ROLLBACK even when the disk fails.
      fails = (sql) =>
        sql !== 'ROLLBACK' &&
        failed.size === known &&
        failed.add(`${name} ${place++} ${sql.slice(0, 60)}`).size > known;
      const running = job();
      const [{ reason }] = await Promise.allSettled([running]);
      fails = null;
      if (failed.size === known) return running;
      expect(reason).toBe(FAULT);
      await check();
    }
  }
  return { storage, failInTurn };
}

/**
 * Leaves the book that many pages to grow by, and gives the way back. A change also needs room in
 * the journal, which `max_page_count` leaves out, so here each changed row takes up a page.
 */
function fillDisk(raw, tables, spare) {
  const takePage = 'INSERT INTO ballast VALUES (zeroblob(4000));';
  const each = (sql) =>
    tables.flatMap((table) => ['INSERT', 'UPDATE', 'DELETE'].map((on) => sql(table, on))).join(';');
  raw.exec('CREATE TABLE ballast (page)');
  raw.exec(
    each(
      (table, on) => `CREATE TRIGGER ${table}${on} AFTER ${on} ON ${table} BEGIN ${takePage} END`,
    ),
  );
  do raw.exec(takePage);
  while (raw.pragma('freelist_count', { simple: true }) > 0);
  raw.pragma(`max_page_count = ${raw.pragma('page_count', { simple: true }) + spare}`);
  return () => {
    raw.exec('PRAGMA max_page_count = 1000000; DROP TABLE ballast');
    raw.exec(each((table, on) => `DROP TRIGGER ${table}${on}`));
  };
}

/** Tries the job on a full disk, then with more and more room until it fits. */
export async function starve({ storage, tables }, job, check) {
  for (let spare = 0; ; spare = spare * 2 + 1) {
    const makeRoom = fillDisk(storage.db.raw, Object.keys(tables()), spare);
    try {
      return await job().finally(makeRoom);
    } catch (error) {
      if (troubleOf(error) !== 'noRoom') throw error;
      check();
    }
  }
}
