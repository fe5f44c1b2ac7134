// Copying, exporting and going back each work on a scratch file, so the book stays free for taps.
import { BOOK_FILE, type Storage } from '../../ports/storage';
import type { System } from '../../ports/system';
import { createTx, type Tx } from '../tx';

export interface Phone {
  storage: Storage;
  system: System;
}

/** Runs a query on the book while no write is under way. */
export type Turn = <Output>(query: (tx: Tx) => Promise<Output>) => Promise<Output>;

export const SCRATCH = 'scratch.db';

const queues = new WeakMap<Storage, Promise<unknown>>();

/** A database, and the journal that an interrupted write leaves beside it. */
export const filesOf = async (storage: Storage, database: string): Promise<string[]> =>
  (await storage.list()).filter((name) => name.startsWith(database));

/** Jobs take turns at the scratch file, which is deleted after each. */
export function withScratch<Output>(storage: Storage, job: () => Promise<Output>): Promise<Output> {
  async function clear(): Promise<void> {
    for (const name of await filesOf(storage, SCRATCH)) await storage.remove(name);
  }
  const earlier = queues.get(storage) ?? Promise.resolve();
  const done = earlier.then(clear, clear).then(job).finally(clear);
  queues.set(storage, done);
  return done;
}

const countChanges = async (tx: Tx): Promise<number> =>
  (await tx.one<{ changes: number }>('SELECT total_changes() AS changes')).changes;

const TRIES_IN_THE_BACKGROUND = 3;

/** Puts the book as it stands at one moment in the scratch file. */
export async function takeSnapshot(storage: Storage, turn: Turn): Promise<void> {
  const copy = (): Promise<void> => storage.copy(BOOK_FILE, SCRATCH);
  // A save during the copy may tear it, and the copy is then made again.
  for (let tries = 0; tries < TRIES_IN_THE_BACKGROUND; tries++) {
    const before = await turn(countChanges);
    await copy();
    if ((await turn(countChanges)) === before) return;
  }
  await turn(copy);
}

export async function queryFile<Output>(
  { storage, system }: Phone,
  name: string,
  query: (tx: Tx) => Promise<Output>,
): Promise<Output> {
  const db = await storage.openCopy(name);
  try {
    return await query(createTx(db, system));
  } finally {
    await db.close();
  }
}

/** For a long read, which sees the book at one moment and holds up no booking. */
export const querySnapshot = <Output>(
  phone: Phone,
  turn: Turn,
  query: (tx: Tx) => Promise<Output>,
): Promise<Output> =>
  withScratch(phone.storage, async () => {
    await takeSnapshot(phone.storage, turn);
    return queryFile(phone, SCRATCH, query);
  });
