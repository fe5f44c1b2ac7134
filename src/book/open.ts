import type { Storage } from '../ports/storage';
import type { System } from '../ports/system';
import { createBook, type Book } from './book';
import { migrate } from './migrations';
import { createShopIfNew, type FirstRun } from './shop';
import { createTx, inTransaction } from './tx';

const PRAGMAS = [
  'foreign_keys = ON',
  'synchronous = FULL',
  // A deleted client's details must not linger in free pages or temporary files.
  'secure_delete = ON',
  'temp_store = MEMORY',
];

/** Opens the book, bringing it up to this release. A failure leaves the file as it was. */
export async function openBook(
  { storage, system }: { storage: Storage; system: System },
  firstRun: FirstRun,
): Promise<Book> {
  const db = await storage.open();
  try {
    const tx = createTx(db, system);
    for (const pragma of PRAGMAS) await tx.run(`PRAGMA ${pragma}`);
    await migrate(tx);
    await inTransaction(tx, () => createShopIfNew(tx, firstRun));
    return await createBook(db, system);
  } catch (error) {
    await db.close();
    throw error;
  }
}
