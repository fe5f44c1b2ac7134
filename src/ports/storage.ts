import type { Database } from './database';

export const BOOK_FILE = 'book.db';

/** The private folder that holds the book and its copies. Writing to a name replaces that file. */
export interface Storage {
  /** Connects to `BOOK_FILE`, which SQLite creates if it is not there. */
  open(): Promise<Database>;
  /** Connects to another file. Changes to it need not outlive the connection. */
  openCopy(name: string): Promise<Database>;
  list(): Promise<string[]>;
  /** Byte for byte, without using the book's connection. */
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  remove(name: string): Promise<void>;
}
