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
