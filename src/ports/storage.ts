import type { Database } from './database';

/** Where the book lives. */
export interface Storage {
  open(): Promise<Database>;
}
