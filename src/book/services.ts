import type { Service } from '../domain/model';
import { serviceSchema, valid, type ServiceInput } from '../domain/schemas';
import { insert, update, type Stored } from './rows';
import type { Tx } from './tx';

export async function listServices(tx: Tx): Promise<Service[]> {
  const rows = await tx.all<Stored<Service>>('SELECT * FROM services ORDER BY rowid');
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
}

export async function addService(tx: Tx, input: ServiceInput): Promise<string> {
  const id = tx.newId();
  await insert(tx, 'services', [{ id, ...valid(serviceSchema, input), active: true }]);
  return id;
}

export async function editService(
  tx: Tx,
  { id, ...changes }: Partial<ServiceInput> & { id: string },
): Promise<void> {
  const service = await tx.one<Stored<Service>>('SELECT * FROM services WHERE id = ?', [id]);
  await update(tx, 'services', id, valid(serviceSchema, { ...service, ...changes }));
}

/** Archives a service that is booked or waited for, and deletes one that is not. */
export async function removeService(tx: Tx, id: string): Promise<'archived' | 'deleted'> {
  const [used] = await tx.all(
    `SELECT 1 FROM lines WHERE serviceId = ?1
     UNION ALL SELECT 1 FROM waitlist, json_each(serviceIds) WHERE value = ?1 LIMIT 1`,
    [id],
  );
  if (used) await update(tx, 'services', id, { active: false });
  else await tx.run('DELETE FROM services WHERE id = ?', [id]);
  return used ? 'archived' : 'deleted';
}

export const reactivateService = (tx: Tx, id: string): Promise<void> =>
  update(tx, 'services', id, { active: true });
