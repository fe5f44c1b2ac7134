import type { Exception } from '../domain/model';
import { exceptionSchema, valid, type ExceptionInput } from '../domain/schemas';
import { at, dayOf, type DayRange } from '../domain/time';
import { insert, update } from './rows';
import type { Tx } from './tx';

export const exceptionsOn = (tx: Tx, { from, to }: DayRange): Promise<Exception[]> =>
  tx.all('SELECT * FROM exceptions WHERE end > ? AND start < ?', [at(from), at(to + 1)]);

export const comingExceptions = (tx: Tx): Promise<Exception[]> =>
  tx.all('SELECT * FROM exceptions WHERE end > ? ORDER BY start', [at(dayOf(tx.now))]);

/** Adds time off or an opening, or changes the one with that id. */
export async function saveException(
  tx: Tx,
  { id, ...input }: ExceptionInput & { id?: string },
): Promise<void> {
  const fields = valid(exceptionSchema, input);
  await (id === undefined
    ? insert(tx, 'exceptions', [{ id: tx.newId(), ...fields }])
    : update(tx, 'exceptions', id, fields));
}

export async function removeException(tx: Tx, id: string): Promise<void> {
  await tx.run('DELETE FROM exceptions WHERE id = ?', [id]);
}
