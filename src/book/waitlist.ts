import type { Availability } from '../domain/availability';
import type { Gap } from '../domain/gaps';
import { linesFor } from '../domain/lines';
import type { ClientSummary } from '../domain/model';
import { Refusal } from '../domain/refusal';
import { valid, type ClientInput } from '../domain/schemas';
import { merge, type Span } from '../domain/spans';
import type { Day } from '../domain/time';
import {
  daysLeft,
  matchOf,
  openingsFor,
  stillOpen,
  wantSchema,
  type Match,
  type Want,
} from '../domain/waitlist';
import { readAvailability } from './availability';
import { addClient } from './clients';
import { readDeviceFact, saveDeviceFact } from './device-facts';
import { insert, LIST, update, type Stored } from './rows';
import { readSettings, readShop } from './shop';
import type { Tx } from './tx';

interface Wait extends Want {
  id: string;
  client: ClientSummary;
}

export type Waiting = Wait & Match;

/** Those still waiting, first come first. Someone whose barber has left now waits for any. */
async function currentWaits(tx: Tx): Promise<Wait[]> {
  const rows = await tx.all<Stored<Wait>>(
    `SELECT w.id, serviceIds, days, partOfDay,
       (SELECT id FROM barbers WHERE id = barberId AND active) AS barberId,
       json_object('id', c.id, 'name', name, 'phone', phone, 'rating', rating,
         'deleted', json('false')) AS client
     FROM waitlist w CROSS JOIN clients c ON c.id = clientId
     WHERE deleted = 0 ORDER BY w.createdAt, w.rowid`,
  );
  return rows
    .map((row) => ({
      ...row,
      client: JSON.parse(row.client) as ClientSummary,
      serviceIds: JSON.parse(row.serviceIds) as string[],
      days: daysLeft({ ...row, days: JSON.parse(row.days) as Day[] }, tx.now),
    }))
    .filter(({ days }) => days.length > 0);
}

/** Reads each wanted day once, however many want it. */
async function withOpenings<Own extends Want>(
  tx: Tx,
  wants: readonly Own[],
): Promise<(Own & { openings: Gap[] })[]> {
  const { settings, services } = await readShop(tx);
  const runs = merge(
    wants.flatMap(({ days }) => days.map((day) => ({ start: day, end: day + 1 }))),
  );
  const availability: Availability[] = [];
  for (const { start, end } of runs)
    availability.push(...(await readAvailability(tx, { from: start, to: end - 1 })));
  return wants.map((want) => ({
    ...want,
    openings: openingsFor(availability, {
      ...want,
      lines: linesFor(want.serviceIds, services),
      stepMin: settings.slotStepMin,
      now: tx.now,
    }),
  }));
}

export const findOpenings = async (tx: Tx, want: Want): Promise<Gap[]> =>
  (await withOpenings(tx, [want])).flatMap(({ openings }) => openings);

// A fact about this phone, so that closing the notice leaves a cancellation's Undo on offer.
const SEEN = 'waitlistSeen';

/** Each entry with its openings, and those that the owner already knows of. */
async function survey(tx: Tx): Promise<(Wait & { openings: Gap[]; seen: Span[] })[]> {
  const waits = await currentWaits(tx);
  if (waits.length === 0) return [];
  const seen = await readDeviceFact<Record<string, Span[]>>(tx, SEEN);
  return (await withOpenings(tx, waits)).map((wait) => ({ ...wait, seen: seen?.[wait.id] ?? [] }));
}

export async function readWaitlist(tx: Tx): Promise<Waiting[]> {
  const waits = await survey(tx);
  if (waits.length === 0) return [];
  const { slotStepMin } = await readSettings(tx);
  return waits.map(({ openings, seen, ...wait }) => ({
    ...wait,
    ...matchOf(openings, seen, slotStepMin),
  }));
}

/** Other entries forget what has since been taken, so that it is news if it comes free again. */
export async function markOpeningsSeen(tx: Tx, ids: readonly string[]): Promise<void> {
  const entries = (await survey(tx)).map(({ id, openings, seen }) => [
    id,
    ids.includes(id) ? merge(openings) : stillOpen(seen, openings),
  ]);
  await saveDeviceFact(tx, { key: SEEN, value: Object.fromEntries(entries) });
}

interface WaitInput extends Want {
  /** Set to change an entry, which keeps its place. */
  id?: string;
  /** A known client's id, or a client to create. */
  client: string | ClientInput;
}

/** What is free already is no news later. Entries that have run out are cleared on the way. */
export async function saveWait(tx: Tx, { id, client, ...input }: WaitInput): Promise<void> {
  const want = valid(wantSchema, input);
  if (daysLeft(want, tx.now).length === 0) throw new Refusal('badDate');
  const clientId = typeof client === 'string' ? client : await addClient(tx, client);
  // Asking again for the same days and part of day changes that entry instead of doubling it.
  const { twinId } = await tx.one<{ twinId: string | null }>(
    `SELECT (SELECT id FROM waitlist WHERE clientId = c.id AND days = ? AND partOfDay = ?) AS twinId
     FROM clients c WHERE id = ? AND deleted = 0`,
    [JSON.stringify(want.days), want.partOfDay, clientId],
  );
  const savedId = id ?? twinId;
  const entryId = savedId ?? tx.newId();
  await (savedId === null
    ? insert(tx, 'waitlist', [{ id: entryId, clientId, ...want, createdAt: tx.stamp }])
    : update(tx, 'waitlist', savedId, want));
  const current = (await currentWaits(tx)).map((wait) => wait.id);
  await tx.run(`DELETE FROM waitlist WHERE id NOT IN ${LIST}`, [JSON.stringify(current)]);
  await markOpeningsSeen(tx, [entryId]);
}

export async function removeWait(tx: Tx, id: string): Promise<void> {
  await tx.run('DELETE FROM waitlist WHERE id = ?', [id]);
}
