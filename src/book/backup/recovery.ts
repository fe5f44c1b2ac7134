import { BOOK_FILE } from '../../ports/storage';
import { NewerBook, versionOf } from '../migrations';
import type { Tx } from '../tx';
import { listCopies, nameFor, type Copy } from './copies';
import { filesOf, queryFile, SCRATCH, withScratch, type Phone } from './scratch';

export class DamagedBook extends Error {}

export type Trouble = 'newer' | 'inUse' | 'noRoom' | 'damaged' | 'unknown';

/** Judged by the words of SQLite and the phone, since a browser's errors carry no code. */
export function troubleOf(error: unknown): Trouble {
  const message = String(error);
  if (error instanceof NewerBook) return 'newer';
  if (
    error instanceof DamagedBook ||
    /malformed database|is malformed|not a database/.test(message)
  )
    return 'damaged';
  if (/disk is full|No space left|enough space|QuotaExceeded/.test(message)) return 'noRoom';
  return message.includes('database is locked') ? 'inUse' : 'unknown';
}

/** Throws unless the file is a whole book that this release can open. */
export async function checkSound(tx: Tx): Promise<void> {
  const { quick_check: verdict } = await tx.one<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (verdict !== 'ok' || (await versionOf(tx)) === 0) throw new DamagedBook();
}

export async function latestSoundCopy(phone: Phone): Promise<Copy | null> {
  for (const copy of await listCopies(phone)) {
    const [check] = await Promise.allSettled([queryFile(phone, copy.name, checkSound)]);
    if (check.status === 'fulfilled') return copy;
  }
  return null;
}

/** Sets the closed book aside and puts the copy in its place. With none, the next book is new. */
export const recover = ({ storage, system }: Phone, copy: Copy | null): Promise<void> =>
  withScratch(storage, async () => {
    if (copy) await storage.copy(copy.name, SCRATCH);
    const aside = nameFor('damaged', system.now());
    // The journal goes too, or SQLite would play it back into the copy.
    for (const name of await filesOf(storage, BOOK_FILE))
      await storage.move(name, name.replace(BOOK_FILE, aside));
    if (copy) await storage.move(SCRATCH, BOOK_FILE);
  });
