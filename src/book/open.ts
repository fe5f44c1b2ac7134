import { keepCopy, pruneCopies } from './backup/copies';
import { DamagedBook, latestSoundCopy } from './backup/recovery';
import type { Phone } from './backup/scratch';
import { createBook, type Book } from './book';
import { migrate, MIGRATIONS, versionOf } from './migrations';
import { createShopIfNew, type FirstRun } from './shop';
import { createTx, inTransaction } from './tx';

// The journal stays in its default mode, where the file alone is the whole book between writes.
// Copies rely on that.
const PRAGMAS = [
  'foreign_keys = ON',
  'synchronous = FULL',
  // On iOS a plain sync stops at the drive's cache, so a dying battery could tear a write.
  'fullfsync = ON',
  // A deleted client's details must not linger in free pages or temporary files.
  'secure_delete = ON',
  'temp_store = MEMORY',
  // 16 MB. A phone's default of 2 would not hold one index of a large book during a restore.
  'cache_size = -16000',
];

/** Opens the book, bringing it up to this release. A failure leaves the file as it was. */
export async function openBook(
  phone: Phone,
  firstRun: FirstRun,
  migrations = MIGRATIONS,
): Promise<Book> {
  const db = await phone.storage.open();
  try {
    const tx = createTx(db, phone.system);
    for (const pragma of PRAGMAS) await tx.run(`PRAGMA ${pragma}`);
    const version = await versionOf(tx, migrations);
    // SQLite takes a lost or emptied file for a new one. A copy shows that there was a book.
    if (version === 0 && (await latestSoundCopy(phone))) throw new DamagedBook();
    if (version > 0 && version < migrations.length) {
      await keepCopy(phone, (query) => query(tx), 'update');
      await pruneCopies(phone);
    }
    await migrate(tx, migrations);
    await inTransaction(tx, () => createShopIfNew(tx, firstRun));
    return await createBook(db, phone.system);
  } catch (error) {
    await db.close();
    throw error;
  }
}
