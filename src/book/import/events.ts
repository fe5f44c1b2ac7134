import { ID_PREFIX, isUsable } from '../../domain/import/calendar';
import {
  planEvents,
  type CalendarImport,
  type KnownEvents,
  type PlannedAppointment,
} from '../../domain/import/event-plan';
import { tally, type Tally } from '../../domain/import/outcomes';
import { mapPaced, unpaced, type Pace } from '../../domain/progress';
import { MAX_LENGTH } from '../../domain/schemas';
import { clipped, fold } from '../../domain/text';
import { at, dayOf } from '../../domain/time';
import { bookAppointment } from '../appointments';
import { bookingsDuring } from '../bookings';
import { addClient } from '../clients';
import { roomFor } from '../limits';
import { insert } from '../rows';
import { readShop } from '../shop';
import type { Tx } from '../tx';

const LONGEST_YEAR = 366;

export async function knownEvents(tx: Tx): Promise<KnownEvents> {
  const today = dayOf(tx.now);
  const rows = await tx.all<{ id: string }>(
    `SELECT id FROM (SELECT id FROM appointments UNION ALL SELECT id FROM exceptions) WHERE id GLOB '${ID_PREFIX}*'`,
  );
  return {
    ...(await readShop(tx)),
    imported: rows.map(({ id }) => id),
    coming: await bookingsDuring(tx, { start: at(today), end: at(today + LONGEST_YEAR) }),
    room: await roomFor(tx, 'clients'),
  };
}

export async function importEvents(
  tx: Tx,
  { pace = unpaced, ...input }: CalendarImport & { pace?: Pace },
): Promise<Tally> {
  const planned = planEvents(input, await knownEvents(tx));
  const added = new Map<string, string>();

  async function idOf({ id, name }: NonNullable<PlannedAppointment['client']>): Promise<string> {
    if (id !== undefined) return id;
    const own = added.get(fold(name)) ?? (await addClient(tx, { name }));
    added.set(fold(name), own);
    return own;
  }

  await mapPaced(planned, pace, async ({ event, outcome, appointment }) => {
    if (outcome !== 'new' || !isUsable(event)) return;
    const { id, start, end, title } = event;
    if (appointment) {
      const client = appointment.client && (await idOf(appointment.client));
      await bookAppointment(tx, { ...appointment, id, client, lengthMin: appointment.end - start });
    } else {
      const note = clipped(title, MAX_LENGTH.note);
      await insert(tx, 'exceptions', [
        { id, barberId: input.barberId, kind: 'off', start, end, note },
      ]);
    }
  });
  return tally(planned.map(({ outcome }) => outcome));
}
