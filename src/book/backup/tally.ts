import { countLimited, type Counts } from '../limits';
import type { Tx } from '../tx';

/** What the owner would count in a book: no deleted clients, and nothing archived. */
export type BookTally = Counts & { appointments: number };

export const tallyBook = async (tx: Tx): Promise<BookTally> => ({
  ...(await tx.one<{ appointments: number }>('SELECT count(*) AS appointments FROM appointments')),
  ...(await countLimited(tx)),
});
