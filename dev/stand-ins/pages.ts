// In a browser op-sqlite keeps its files in a pool that nothing else can open. SQLite's
// sqlite_dbpage table is the one way to move a database's bytes in and out of it.
import { openAsync, type DB } from '@op-engineering/op-sqlite';

// Every connection shares one worker, so short statements let the app's own in between.
const PAGES_AT_ONCE = 16;

async function withConnection<Output>(
  name: string,
  work: (db: DB) => Promise<Output>,
): Promise<Output> {
  const db = await openAsync({ name });
  try {
    // Lets the statements run on a database whose schema is damaged.
    await db.execute('PRAGMA writable_schema = ON');
    return await work(db);
  } finally {
    await db.closeAsync();
  }
}

const pragma = async (db: DB, name: string): Promise<number> =>
  Number((await db.execute(`PRAGMA ${name}`)).rows[0]?.[name]);

function batches(pageCount: number): number[][] {
  const pages = Array.from({ length: pageCount }, (_, index) => index + 1);
  return Array.from({ length: Math.ceil(pageCount / PAGES_AT_ONCE) }, () =>
    pages.splice(0, PAGES_AT_ONCE),
  );
}

export const readPages = (name: string): Promise<Blob> =>
  withConnection(name, async (db) => {
    const pieces: Blob[] = [];
    for (const pages of batches(await pragma(db, 'page_count'))) {
      const { rows } = await db.execute(
        `SELECT data FROM sqlite_dbpage WHERE pgno IN (${pages.join()}) ORDER BY pgno`,
      );
      pieces.push(new Blob(rows.map(({ data }) => data as BlobPart)));
    }
    return new Blob(pieces);
  });

export const writePages = (name: string, file: Blob): Promise<void> =>
  withConnection(name, async (db) => {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const size = await pragma(db, 'page_size');
    const count = bytes.length / size;
    const insert = 'INSERT INTO sqlite_dbpage (pgno, data) VALUES';
    await db.execute('BEGIN IMMEDIATE');
    for (const pages of batches(count)) {
      await db.execute(
        `${insert} ${pages.map((page) => `(${page}, ?)`).join()}`,
        pages.map((page) => bytes.slice((page - 1) * size, page * size)),
      );
    }
    // A null page cuts the file off there.
    await db.execute(`${insert} (${count + 1}, NULL)`);
    await db.execute('COMMIT');
  });

/** The pool cannot delete a file, so it is made an empty database again. */
export const erasePages = (name: string): Promise<void> =>
  withConnection(name, async (db) => {
    await db.execute('DELETE FROM sqlite_schema');
    await db.execute('PRAGMA user_version = 0');
    await db.execute('VACUUM');
  });
