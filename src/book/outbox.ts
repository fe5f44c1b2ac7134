import { applies, type Message, type MessageKind } from '../domain/outbox';
import type { Day, Stamp } from '../domain/time';
import { bookingsOn, getBookings } from './bookings';
import { insert, LIST, update } from './rows';
import type { Tx } from './tx';

interface Entry {
  appointmentId: string;
  kind: MessageKind;
  queuedAt: Stamp;
}

const idsOf = (messages: readonly Message[]): string[] => messages.map(({ booking }) => booking.id);

/** The messages that still apply: the latest batch first, and each batch in order of time. */
export async function readOutbox(tx: Tx): Promise<Message[]> {
  const entries = await tx.all<Entry>(
    `SELECT * FROM outbox
     ORDER BY queuedAt DESC, (SELECT start FROM appointments WHERE id = appointmentId), rowid`,
  );
  const ids = entries.map(({ appointmentId }) => appointmentId);
  const bookings = new Map((await getBookings(tx, ids)).map((booking) => [booking.id, booking]));
  return entries
    .flatMap(({ appointmentId, kind, queuedAt }) => {
      const booking = bookings.get(appointmentId);
      if (!booking) return [];
      // Changed again since, it may be on another day, which "running late" would not say.
      return { booking, kind: kind === 'late' && booking.updatedAt > queuedAt ? 'moved' : kind };
    })
    .filter((message) => applies(message, tx.now));
}

export const queuedIds = async (tx: Tx): Promise<string[]> => idsOf(await readOutbox(tx));

/** Replaces what was queued for those appointments, and clears out whatever no longer applies. */
export async function queueMessages(
  tx: Tx,
  { kind, ids }: { kind: MessageKind; ids: readonly string[] },
): Promise<void> {
  await dropMessages(tx, ids);
  await tx.run(`DELETE FROM outbox WHERE appointmentId NOT IN ${LIST}`, [
    JSON.stringify(await queuedIds(tx)),
  ]);
  await insert(
    tx,
    'outbox',
    ids.map((appointmentId): Entry => ({ appointmentId, kind, queuedAt: tx.stamp })),
  );
}

/** A client who has yet to hear of a move gets that news, not a reminder of a time they never agreed. */
export async function queueReminders(tx: Tx, day: Day): Promise<void> {
  const news = new Set(idsOf((await readOutbox(tx)).filter(({ kind }) => kind !== 'reminder')));
  const ids = (await bookingsOn(tx, { from: day, to: day }))
    .filter((booking) => !news.has(booking.id) && applies({ kind: 'reminder', booking }, tx.now))
    .map(({ id }) => id);
  await queueMessages(tx, { kind: 'reminder', ids });
}

export async function dropMessages(tx: Tx, ids: readonly string[]): Promise<void> {
  await tx.run(`DELETE FROM outbox WHERE appointmentId IN ${LIST}`, [JSON.stringify(ids)]);
}

interface Sent {
  kind: MessageKind;
  id: string;
  /** The other appointments that the message spoke for. */
  otherIds?: readonly string[];
}

export async function markSent(tx: Tx, { kind, id, otherIds = [] }: Sent): Promise<void> {
  if (kind === 'reminder') await update(tx, 'appointments', id, { reminderSentAt: tx.stamp });
  await dropMessages(tx, [id, ...otherIds]);
}
