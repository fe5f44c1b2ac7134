import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openSqlite } from './database';

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'barber-'));

/** A book in memory, or in `file` when it must outlive its connection. `db` is the latest connection. */
export function testStorage(file = ':memory:') {
  const storage = {
    db: undefined as ReturnType<typeof openSqlite>,
    open: async () => (storage.db = openSqlite(file)),
  };
  return storage;
}
