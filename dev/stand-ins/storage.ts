import { openDatabase } from '../../src/device/database';
import { BOOK_FILE, type Storage } from '../../src/ports/storage';
import { erasePages, readPages, writePages } from './pages';

// Long enough for a page that is being reloaded to let go.
const LOCK_WAIT_MS = 2000;
let locked = false;

/** op-sqlite never recovers from meeting another tab's files, so a second tab is stopped first. */
const lockOutOtherTabs = (): Promise<true> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(BOOK_FILE, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => reject(new Error('database is locked')));
  });

const folder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('copies', { create: true });

async function read(name: string): Promise<Blob> {
  if (name === BOOK_FILE) return readPages(name);
  return (await (await folder()).getFileHandle(name)).getFile();
}

async function write(name: string, bytes: Blob): Promise<void> {
  if (name === BOOK_FILE) return writePages(name, bytes);
  const file = await (await folder()).getFileHandle(name, { create: true });
  await bytes.stream().pipeTo(await file.createWritable());
}

/** The book is op-sqlite's own. Its pool has few slots, so copies are plain files beside it. */
export const storage: Storage = {
  async open() {
    locked ||= await lockOutOtherTabs();
    return openDatabase({ name: BOOK_FILE });
  },

  async openCopy(name) {
    // Connections share this database, and it is freed when the last one closes.
    const inMemory = `file:/${name}?vfs=memdb`;
    const bytes = await read(name);
    const db = await openDatabase({ name: inMemory });
    await writePages(inMemory, bytes);
    return db;
  },

  list: async () => [BOOK_FILE, ...(await Array.fromAsync((await folder()).keys()))],

  copy: async (from, to) => write(to, await read(from)),

  async move(from, to) {
    if ([from, to].includes(BOOK_FILE))
      return storage.copy(from, to).then(() => storage.remove(from));
    const file: unknown = await (await folder()).getFileHandle(from);
    await (file as { move(name: string): Promise<void> }).move(to);
  },

  remove: async (name) =>
    name === BOOK_FILE ? erasePages(name) : (await folder()).removeEntry(name),
};
