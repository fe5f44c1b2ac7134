import { copyFileSync, mkdtempSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { BOOK_FILE } from '../src/ports/storage';
import { openSqlite } from './database';

const folders = [];

export function scratchFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'barber-')));
  return folders.at(-1);
}

/** Windows keeps a folder whose database is still open, which is no reason to fail a test. */
export const removeScratchFolders = () =>
  Promise.allSettled(folders.splice(0).map((folder) => rm(folder, { recursive: true })));

/**
 * A book in memory, or in `file` when it must outlive its connection. `db` is the book's latest
 * connection. Copies lie beside the file, or in a folder that is made for the first one.
 */
export function testStorage(file = ':memory:') {
  let folder = file === ':memory:' ? undefined : dirname(file);
  const pathOf = (name) => (name === BOOK_FILE ? file : join((folder ??= scratchFolder()), name));
  const storage = {
    db: undefined as ReturnType<typeof openSqlite>,
    pathOf,
    open: async () => (storage.db = openSqlite(file)),
    openCopy: async (name) => openSqlite(pathOf(name)),
    list: async () => (folder ? readdirSync(folder) : []),
    copy: async (from, to) =>
      pathOf(from) === ':memory:'
        ? writeFileSync(pathOf(to), storage.db.raw.serialize())
        : copyFileSync(pathOf(from), pathOf(to)),
    move: async (from, to) => renameSync(pathOf(from), pathOf(to)),
    remove: async (name) => rmSync(pathOf(name)),
  };
  return storage;
}
