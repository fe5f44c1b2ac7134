import { Directory, File, Paths } from 'expo-file-system';
import { keepOutOfICloud } from '../../modules/local-only';
import type { Database } from '../ports/database';
import { BOOK_FILE, type Storage } from '../ports/storage';
import { openDatabase } from './database';

const folder = (): Directory => new Directory(Paths.document, 'book');
const file = (name: string): File => new File(folder(), name);

// op-sqlite takes a plain path, and would keep a URI's percent escapes as part of the name.
const connect = (name: string): Promise<Database> =>
  openDatabase({ name, location: decodeURIComponent(folder().uri.replace('file://', '')) });

export const storage: Storage = {
  async open() {
    folder().create({ idempotent: true });
    keepOutOfICloud(folder().uri);
    return connect(BOOK_FILE);
  },
  openCopy: connect,
  list: async () =>
    folder()
      .list()
      .map(({ name }) => name),
  copy: async (from, to) => file(from).copy(file(to), { overwrite: true }),
  move: async (from, to) => file(from).move(file(to), { overwrite: true }),
  remove: async (name) => file(name).delete(),
};
