import type { Settings } from '../../domain/model';
import { counting, type OnProgress } from '../../domain/progress';
import type { Book } from '../book';
import { migrate } from '../migrations';
import { insert } from '../rows';
import { readSettings, updateSettings } from '../shop';
import type { Tx } from '../tx';
import { BOOK_TABLES } from '../undo';
import { keepCopy, pruneCopies, type Copy } from './copies';
import { countRows, eachPage, PAGE_ROWS, type Table } from './pages';
import type { Backup } from './read';
import { checkSound } from './recovery';
import { queryFile, SCRATCH, withScratch, type Phone } from './scratch';

/** A backup or a copy, as the records that are to replace the book's. */
interface Source {
  settings: Partial<Settings>;
  rowCount: number;
  pour(table: Table, into: (rows: object[]) => Promise<void>): Promise<void>;
  onProgress: OnProgress;
}

/** Building an index once writes far fewer pages than keeping it up through every row. */
async function withoutIndexes(tx: Tx, work: () => Promise<void>): Promise<void> {
  const indexes = await tx.all<{ name: string; sql: string }>(
    `SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL`,
  );
  for (const { name } of indexes) await tx.run(`DROP INDEX ${name}`);
  await work();
  for (const { sql } of indexes) await tx.run(sql);
}

async function replaceRecords(tx: Tx, source: Source): Promise<void> {
  const advance = counting(source.onProgress, source.rowCount);
  const tables = BOOK_TABLES.filter((table) => table !== 'settings');
  await withoutIndexes(tx, async () => {
    for (const table of [...tables].reverse()) await tx.run(`DELETE FROM ${table}`);
    for (const table of tables) {
      await source.pour(table, async (rows) => {
        await insert(tx, table, rows);
        advance(rows.length);
      });
    }
  });
  // An opt-out stays, and so does a skipped guide.
  const { analyticsOn, guideDone } = await readSettings(tx);
  await updateSettings(tx, {
    ...source.settings,
    ...(!analyticsOn && { analyticsOn }),
    ...(guideDone && { guideDone }),
  });
}

async function withSafetyCopy(phone: Phone, book: Book, job: () => Promise<void>): Promise<void> {
  await keepCopy(phone, book.read, 'restore');
  await job();
  // Only now, since the job may need the oldest copy. A failure here must not look like the job's.
  await pruneCopies(phone).catch(() => undefined);
}

export function restoreBackup(
  phone: Phone,
  book: Book,
  { settings, rows }: Backup,
  onProgress: OnProgress,
): Promise<void> {
  return withSafetyCopy(phone, book, () =>
    book.replace(replaceRecords, {
      settings,
      onProgress,
      rowCount: Object.values(rows).reduce((sum, own) => sum + own.length, 0),
      async pour(table, into) {
        const own = rows[table] ?? [];
        for (let at = 0; at < own.length; at += PAGE_ROWS)
          await into(own.slice(at, at + PAGE_ROWS));
      },
    }),
  );
}

/** A copy from before an update needs migrating first, which must not change the copy itself. */
export const readCopy = <Output>(
  phone: Phone,
  copy: Copy,
  query: (old: Tx) => Promise<Output>,
): Promise<Output> =>
  withScratch(phone.storage, async () => {
    await phone.storage.copy(copy.name, SCRATCH);
    return queryFile(phone, SCRATCH, async (old) => {
      await checkSound(old);
      await migrate(old);
      return query(old);
    });
  });

export const goBackTo = (
  phone: Phone,
  book: Book,
  copy: Copy,
  onProgress: OnProgress,
): Promise<void> =>
  withSafetyCopy(phone, book, () =>
    readCopy(phone, copy, async (old) =>
      book.replace(replaceRecords, {
        settings: await readSettings(old),
        onProgress,
        rowCount: await countRows(old),
        pour: (table, into) => eachPage(old, { table, select: '*' }, into),
      }),
    ),
  );
