import * as v from 'valibot';
import { ownLength, totalDuration, totalPrice } from '../domain/lines';
import { STATUSES, type Appointment, type Line, type Status } from '../domain/model';
import { Refusal } from '../domain/refusal';
import { draftSchema, paymentSchema, valid, type Draft } from '../domain/schemas';
import { DAY, dayOf } from '../domain/time';
import { getBooking } from './bookings';
import { addClient } from './clients';
import { insert, LIST, update } from './rows';
import { readSettings } from './shop';
import type { Tx } from './tx';

type Drafted = Pick<
  Appointment,
  'clientId' | 'barberId' | 'start' | 'end' | 'notes' | 'totalPrice'
>;

/** Validates a draft, creates its client if new, and works out the totals. */
async function settle(
  tx: Tx,
  draft: Draft,
  saved?: Appointment,
): Promise<Drafted & { lines: Line[] }> {
  const { client, barberId, start, lines, lengthMin, notes } = valid(draftSchema, draft);
  const length = totalDuration(lines, lengthMin ?? 0) || (await readSettings(tx)).slotStepMin;
  if (length > DAY) throw new Refusal('overADay');
  // An archived barber or deleted client keeps their appointments, but takes no new ones.
  if (barberId !== saved?.barberId)
    await tx.one('SELECT 1 FROM barbers WHERE id = ? AND active', [barberId]);
  if (typeof client === 'string' && client !== saved?.clientId) {
    await tx.one('SELECT 1 FROM clients WHERE id = ? AND deleted = 0', [client]);
  }
  const clientId =
    client === null || typeof client === 'string' ? client : await addClient(tx, client);
  return {
    clientId,
    barberId,
    start,
    end: start + length,
    notes,
    totalPrice: totalPrice(lines),
    lines,
  };
}

const insertLines = (tx: Tx, appointmentId: string, lines: readonly Line[]): Promise<void> =>
  insert(
    tx,
    'lines',
    lines.map((line, position) => ({ appointmentId, position, ...line })),
  );

export type NewAppointment = Draft & {
  /** A form that picks the id up front can be submitted twice and still save once. */
  id?: string;
  seriesId?: string;
};

export async function bookAppointment(
  tx: Tx,
  { id = tx.newId(), seriesId, ...draft }: NewAppointment,
): Promise<string> {
  if ((await tx.all('SELECT 1 FROM appointments WHERE id = ?', [id])).length > 0) return id;
  const { lines, ...fields } = await settle(tx, draft);
  await insert(tx, 'appointments', [
    { id, ...fields, seriesId, status: 'booked', createdAt: tx.stamp, updatedAt: tx.stamp },
  ]);
  await insertLines(tx, id, lines);
  await endWait(tx, fields);
  return id;
}

/** A client booked on a day they were waiting for is no longer waiting. */
async function endWait(tx: Tx, { clientId, start }: Drafted): Promise<void> {
  if (clientId === null) return;
  await tx.run(
    'DELETE FROM waitlist WHERE clientId = ? AND ? IN (SELECT value FROM json_each(days))',
    [clientId, dayOf(start)],
  );
}

const RATE_IF_DONE = `iif(status = 'done', (SELECT commissionRate FROM barbers WHERE id = barberId), NULL)`;

export type Edit = Partial<Draft> & { id: string };

/** Changes the given fields. Lines that are not given keep their snapshots. */
export async function editAppointment(tx: Tx, { id, ...changes }: Edit): Promise<void> {
  const saved = await getBooking(tx, id);
  if (!saved) throw new Refusal('missing');
  const lengthMin = ownLength(saved);
  const { lines, ...fields } = await settle(
    tx,
    { ...saved, client: saved.clientId, lengthMin, ...changes },
    saved,
  );
  const samePlan = fields.start === saved.start && fields.clientId === saved.clientId;
  await update(tx, 'appointments', id, {
    ...fields,
    // A restored total may differ from its lines, and stands until they change.
    totalPrice: (changes.lines ? fields : saved).totalPrice,
    reminderSentAt: samePlan ? saved.reminderSentAt : null,
    updatedAt: tx.stamp,
  });
  if (changes.lines) {
    await tx.run('DELETE FROM lines WHERE appointmentId = ?', [id]);
    await insertLines(tx, id, lines);
  }
  if (fields.barberId !== saved.barberId) {
    await tx.run(`UPDATE appointments SET commissionRate = ${RATE_IF_DONE} WHERE id = ?`, [id]);
  }
  // A message queued for one client must never go to another.
  if (fields.clientId !== saved.clientId)
    await tx.run('DELETE FROM outbox WHERE appointmentId = ?', [id]);
  if (!samePlan && saved.status === 'booked') await endWait(tx, fields);
}

/** A new client named in several of the edits is created once. */
export async function editAppointments(tx: Tx, edits: readonly Edit[]): Promise<void> {
  let newClientId: string | undefined;
  for (const edit of edits) {
    const { client } = edit;
    const isNew = typeof client === 'object' && client !== null;
    await editAppointment(
      tx,
      isNew ? { ...edit, client: (newClientId ??= await addClient(tx, client)) } : edit,
    );
  }
}

/** Marking done snapshots the barber's commission rate. */
export async function setStatus(
  tx: Tx,
  { ids, status }: { ids: readonly string[]; status: Status },
): Promise<void> {
  const changed = await tx.all<{ id: string }>(
    `UPDATE appointments SET status = ?, updatedAt = ? WHERE status <> ? AND id IN ${LIST} RETURNING id`,
    [valid(v.picklist(STATUSES), status), tx.stamp, status, JSON.stringify(ids)],
  );
  await tx.run(`UPDATE appointments SET commissionRate = ${RATE_IF_DONE} WHERE id IN ${LIST}`, [
    JSON.stringify(changed.map(({ id }) => id)),
  ]);
}

export async function closeDay(
  tx: Tx,
  ids: Record<'done' | 'noshow', readonly string[]>,
): Promise<void> {
  await setStatus(tx, { ids: ids.done, status: 'done' });
  await setStatus(tx, { ids: ids.noshow, status: 'noshow' });
}

export const recordPayment = (
  tx: Tx,
  { id, ...payment }: Pick<Appointment, 'id' | 'paymentMethod' | 'tip'>,
): Promise<void> =>
  update(tx, 'appointments', id, { ...valid(paymentSchema, payment), updatedAt: tx.stamp });

export async function deleteAppointment(tx: Tx, id: string): Promise<void> {
  await tx.run('DELETE FROM appointments WHERE id = ?', [id]);
}
