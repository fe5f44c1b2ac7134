import type { Booking, ClientSummary } from './model';
import type { WallTime } from './time';

export const MESSAGE_KINDS = ['reminder', 'moved', 'cancelled', 'late'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

/** It holds no text, which is written from the booking at the moment of sending. */
export interface Message {
  kind: MessageKind;
  booking: Booking & { client: ClientSummary };
}

/** Whether the message is true, still of use and has someone to go to. */
export function applies(
  message: { kind: MessageKind; booking: Booking },
  now: WallTime,
): message is Message {
  const { client, start, status, reminderSentAt } = message.booking;
  if (!client || client.deleted || start < now) return false;
  if (message.kind === 'cancelled') return status === 'cancelled';
  return status === 'booked' && (message.kind !== 'reminder' || reminderSentAt === null);
}

/** A message that also speaks for those other bookings. */
export interface Bundle extends Message {
  others: Booking[];
}

/** A client hears of all their moves, or all their cancellations, in one message. */
export function bundled(messages: readonly Message[]): Bundle[] {
  const bundles = new Map<string, Bundle>();
  for (const { kind, booking } of messages) {
    const key =
      kind === 'moved' || kind === 'cancelled' ? `${kind} ${booking.clientId}` : booking.id;
    const bundle = bundles.get(key);
    if (bundle) bundle.others.push(booking);
    else bundles.set(key, { kind, booking, others: [] });
  }
  return [...bundles.values()];
}
