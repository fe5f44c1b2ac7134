import type { Week } from '../domain/hours';
import type { Barber } from '../domain/model';
import { Refusal } from '../domain/refusal';
import { barberSchema, valid, type BarberInput } from '../domain/schemas';
import { insert, update, type Stored } from './rows';
import type { Tx } from './tx';

const decode = (row: Stored<Barber>): Barber => ({
  ...row,
  active: row.active === 1,
  week: row.week === null ? null : (JSON.parse(row.week) as Week),
});

export async function listBarbers(tx: Tx): Promise<Barber[]> {
  return (await tx.all<Stored<Barber>>('SELECT * FROM barbers ORDER BY createdAt, rowid')).map(
    decode,
  );
}

export async function addBarber(tx: Tx, input: BarberInput): Promise<string> {
  const id = tx.newId();
  await insert(tx, 'barbers', [
    { id, ...valid(barberSchema, input), active: true, createdAt: tx.stamp },
  ]);
  return id;
}

export async function editBarber(
  tx: Tx,
  { id, ...changes }: Partial<BarberInput> & { id: string },
): Promise<void> {
  const barber = decode(await tx.one('SELECT * FROM barbers WHERE id = ?', [id]));
  await update(tx, 'barbers', id, valid(barberSchema, { ...barber, ...changes }));
}

/** Archives a barber who has appointments, and deletes one who has none. */
export async function removeBarber(tx: Tx, id: string): Promise<'archived' | 'deleted'> {
  const others = await tx.all('SELECT 1 FROM barbers WHERE active AND id <> ?', [id]);
  if (others.length === 0) throw new Refusal('lastBarber');
  const [used] = await tx.all('SELECT 1 FROM appointments WHERE barberId = ? LIMIT 1', [id]);
  if (used) await update(tx, 'barbers', id, { active: false });
  else await tx.run('DELETE FROM barbers WHERE id = ?', [id]);
  return used ? 'archived' : 'deleted';
}

export const reactivateBarber = (tx: Tx, id: string): Promise<void> =>
  update(tx, 'barbers', id, { active: true });
