import type { Client, ClientSummary } from '../domain/model';
import { phoneKey } from '../domain/phone-key';
import { Refusal } from '../domain/refusal';
import { clientSchema, valid, type ClientInput } from '../domain/schemas';
import { searchWords } from '../domain/search';
import { fold } from '../domain/text';
import { insert, update, type Stored } from './rows';
import type { Tx } from './tx';

/** Adds the two derived columns. Every write of a name or phone goes through this. */
export const withSearchKeys = <Fields extends Pick<Client, 'name' | 'phone'>>(
  fields: Fields,
): Fields & { folded: string; phoneKey: string | null } => ({
  ...fields,
  folded: fold(fields.name),
  phoneKey: fields.phone && phoneKey(fields.phone),
});

export async function addClients(tx: Tx, inputs: readonly ClientInput[]): Promise<string[]> {
  const rows = inputs.map((input) =>
    withSearchKeys({ id: tx.newId(), ...valid(clientSchema, input), createdAt: tx.stamp }),
  );
  await insert(tx, 'clients', rows);
  return rows.map(({ id }) => id);
}

export async function addClient(tx: Tx, input: ClientInput): Promise<string> {
  const [id] = await addClients(tx, [input]);
  return id as string;
}

export async function getClient(tx: Tx, id: string): Promise<Client | null> {
  const [row] = await tx.all<Stored<Client> & { folded: string; phoneKey: string }>(
    'SELECT * FROM clients WHERE id = ?',
    [id],
  );
  if (!row) return null;
  const { folded, phoneKey, ...client } = row;
  return { ...client, deleted: client.deleted === 1 };
}

export async function editClient(
  tx: Tx,
  { id, ...changes }: Partial<ClientInput> & { id: string },
): Promise<void> {
  const client = await getClient(tx, id);
  if (!client || client.deleted) throw new Refusal('missing');
  await update(tx, 'clients', id, withSearchKeys(valid(clientSchema, { ...client, ...changes })));
}

export const WIPED: Omit<Client, 'id' | 'createdAt'> = {
  name: '',
  phone: null,
  rating: 'none',
  notes: '',
  contactRef: null,
  deleted: true,
  lastMessagedAt: null,
  snoozedUntil: null,
};

/** Wipes who the client was. Their appointments and revenue stay. */
export async function deleteClient(
  tx: Tx,
  { id, cancelFuture }: { id: string; cancelFuture: boolean },
): Promise<void> {
  await update(tx, 'clients', id, withSearchKeys(WIPED));
  await tx.run('DELETE FROM waitlist WHERE clientId = ?', [id]);
  await tx.run(
    'DELETE FROM outbox WHERE appointmentId IN (SELECT id FROM appointments WHERE clientId = ?)',
    [id],
  );
  if (!cancelFuture) return;
  await tx.run(
    `UPDATE appointments SET status = 'cancelled', updatedAt = ?
     WHERE clientId = ? AND status = 'booked' AND start >= ?`,
    [tx.stamp, id, tx.now],
  );
}

async function listWhere(
  tx: Tx,
  conditions: string[],
  params: string[],
  limit: number,
): Promise<ClientSummary[]> {
  const rows = await tx.all<Omit<ClientSummary, 'deleted'>>(
    `SELECT id, name, phone, rating FROM clients
     WHERE ${['deleted = 0', ...conditions].join(' AND ')} ORDER BY folded LIMIT ?`,
    [...params, limit],
  );
  return rows.map((row) => ({ ...row, deleted: false }));
}

export function searchClients(
  tx: Tx,
  { text, limit }: { text: string; limit: number },
): Promise<ClientSummary[]> {
  const words = searchWords(text);
  return listWhere(
    tx,
    words.map(() => `(instr(' ' || folded, ?) OR instr(phone, ?))`),
    words.flatMap(({ inName, inPhone }) => [inName, inPhone]),
    limit,
  );
}

/** Everyone who has this E.164 number, however it is spelt. */
export const clientsWithPhone = (tx: Tx, phone: string): Promise<ClientSummary[]> =>
  listWhere(tx, ['phoneKey = ?'], [phoneKey(phone)], 20);
