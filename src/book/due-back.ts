import type { Slot } from '../domain/availability';
import { latenessOf, slotsNearHabit, type Lateness } from '../domain/due-back';
import { linesFor } from '../domain/lines';
import type { ClientSummary, Line } from '../domain/model';
import type { Money } from '../domain/money';
import { DAY, DAY_MS, dayOf, stampOf, type Day } from '../domain/time';
import { findFreeSlots } from './availability';
import { clientHabits } from './habits';
import { update } from './rows';
import { readShop } from './shop';
import type { Tx } from './tx';

export interface DueClient extends Lateness {
  client: ClientSummary;
  lastDay: Day;
  /** In the last year. */
  spent: Money;
}

const QUIET_DAYS = 14;
const IN_LAST_YEAR = `start >= (?1 - 365) * ${DAY}`;

// A booking counts as the last day too, which leaves out anyone who is coming or was never marked done.
const CANDIDATES = `
  SELECT rowid AS place, id, name, phone, rating,
    (SELECT max(start) / ${DAY} FROM appointments
      WHERE clientId = c.id AND status IN ('done', 'booked') AND ${IN_LAST_YEAR}) AS lastDay,
    (SELECT total(totalPrice) FROM appointments
      WHERE clientId = c.id AND status = 'done' AND ${IN_LAST_YEAR}) AS spent,
    (SELECT json_group_array(start / ${DAY}) FROM appointments
      WHERE clientId = c.id AND status = 'done') AS days
  FROM clients c
  WHERE rowid < ?3 AND deleted = 0 AND rating <> 'problematic' AND lastDay < ?1
    AND coalesce(snoozedUntil, 0) <= ?1 AND coalesce(lastMessagedAt, '') < ?2
    AND c.id NOT IN (SELECT clientId FROM waitlist w, json_each(w.days) WHERE value >= ?1)
  ORDER BY rowid DESC LIMIT ?4`;

type Candidate = Omit<ClientSummary, 'deleted'> &
  Pick<DueClient, 'lastDay' | 'spent'> & { place: number; days: string };

const CLIENTS_PER_FIND = 20;
const EVERYONE = 1_000_000;

/** Goes through the clients, newest first and in growing pages, until `enough` are found overdue. */
async function findOverdue(tx: Tx, today: Day, enough: number): Promise<DueClient[]> {
  const quietSince = stampOf(tx.instant - QUIET_DAYS * DAY_MS);
  const found: DueClient[] = [];
  let before = Number.MAX_SAFE_INTEGER;
  for (let size = enough * CLIENTS_PER_FIND; found.length < enough; size *= 2) {
    const page = await tx.all<Candidate>(CANDIDATES, [today, quietSince, before, size]);
    for (const { place, days, lastDay, spent, id, name, phone, rating } of page) {
      const lateness = latenessOf(JSON.parse(days) as Day[], lastDay, today);
      const client = { id, name, phone, rating, deleted: false };
      if (lateness) found.push({ ...lateness, client, lastDay, spent });
      before = place;
    }
    if (page.length < size) break;
  }
  return found;
}

/** Overdue clients with nothing booked: the most valuable first, and those who drifted away last. */
export async function listDueBack(tx: Tx, today: Day): Promise<DueClient[]> {
  return (await findOverdue(tx, today, EVERYONE)).sort(
    (a, b) => Number(a.drifted) - Number(b.drifted) || b.spent - a.spent || a.daysLate - b.daysLate,
  );
}

/** Stops counting at `upTo`, so that it costs the same however old the book is. */
export async function countDueBack(
  tx: Tx,
  { today, upTo }: { today: Day; upTo: number },
): Promise<number> {
  return Math.min(upTo, (await findOverdue(tx, today, upTo)).length);
}

export interface Invitation {
  lines: Line[];
  /** Null when their usual barber has left. */
  barberId: string | null;
  slots: Slot[];
}

const DAYS_AHEAD = 28;

/** What to offer a client, from tomorrow on, since a message may not be read for hours. */
export async function readInvitation(tx: Tx, clientId: string): Promise<Invitation> {
  const { usual } = await clientHabits(tx, clientId);
  if (!usual) return { lines: [], barberId: null, slots: [] };
  const { services, barbers } = await readShop(tx);
  const lines = linesFor(usual.serviceIds, services);
  const barberId = barbers.find(({ id, active }) => active && id === usual.barberId)?.id ?? null;
  const today = dayOf(tx.now);
  const free = await findFreeSlots(tx, {
    from: today + 1,
    to: today + DAYS_AHEAD,
    barberId,
    lines,
  });
  return { lines, barberId, slots: slotsNearHabit(free, usual) };
}

export const snoozeClient = (tx: Tx, { id, until }: { id: string; until: Day }): Promise<void> =>
  update(tx, 'clients', id, { snoozedUntil: until });

export const markMessaged = (tx: Tx, id: string): Promise<void> =>
  update(tx, 'clients', id, { lastMessagedAt: tx.stamp });
