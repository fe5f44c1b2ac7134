import { likelyTwins, merged, type Identity, type Keyed, type Twins } from '../domain/merge';
import { Refusal } from '../domain/refusal';
import { clientSchema, valid } from '../domain/schemas';
import { getClient, withSearchKeys } from './clients';
import { update } from './rows';
import type { Tx } from './tx';

export async function findTwins(tx: Tx): Promise<Twins[]> {
  return likelyTwins(
    await tx.all<Keyed>(
      'SELECT id, name, phone, folded, phoneKey FROM clients WHERE deleted = 0 ORDER BY folded',
    ),
  );
}

/** Moves everything of the other record to this one, and removes the other. */
export async function mergeClients(
  tx: Tx,
  { id, otherId, ...identity }: Identity & { id: string; otherId: string },
): Promise<void> {
  const client = await getClient(tx, id);
  const other = await getClient(tx, otherId);
  if (!client || !other || client.deleted || other.deleted || id === otherId)
    throw new Refusal('missing');
  const { id: kept, ...fields } = merged(client, other, identity);
  await update(tx, 'clients', kept, withSearchKeys({ ...fields, ...valid(clientSchema, fields) }));
  // The schema says which tables name a client, so one added later is carried over too.
  const references = await tx.all<{ owner: string; field: string }>(
    `SELECT t.name AS owner, k."from" AS field FROM sqlite_schema t, pragma_foreign_key_list(t.name) k
     WHERE t.type = 'table' AND k."table" = 'clients'`,
  );
  for (const { owner, field } of references)
    await tx.run(`UPDATE ${owner} SET ${field} = ? WHERE ${field} = ?`, [id, otherId]);
  await tx.run('DELETE FROM clients WHERE id = ?', [otherId]);
}
