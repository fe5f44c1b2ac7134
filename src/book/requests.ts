import { nearestSlots, oncePerTime, type Slot } from '../domain/availability';
import { totalDuration } from '../domain/lines';
import type { Client, Timing } from '../domain/model';
import { dayOf, type WallTime } from '../domain/time';
import { findFreeSlots, outsideHours } from './availability';
import { findClashes, type Clash } from './clashes';
import { LIST } from './rows';
import { readShop } from './shop';
import type { Tx } from './tx';

/** A booking that has been asked for and not yet made. */
export interface Request {
  start: WallTime;
  lines: readonly Timing[];
  /** Null is any barber. */
  barberId: string | null;
  usualBarberId?: string;
}

export interface Verdict {
  state: 'free' | 'taken' | 'closed' | 'past';
  /** Whoever is free, the client's usual barber first. */
  barberId: string;
  clashes: Clash[];
  nearest: Slot[];
}

const OFFERED = 3;
const DAYS_SEARCHED = 21;
const BEST_FIRST = ['free', 'taken', 'closed'] as const;

/** The same day's times, or else those of the days around it. */
async function nearestTo(tx: Tx, { start, lines, barberId }: Request): Promise<Slot[]> {
  const day = dayOf(Math.max(start, tx.now));
  const sameDay = await findFreeSlots(tx, { from: day, to: day, lines, barberId });
  const slots =
    oncePerTime(sameDay).length >= OFFERED
      ? sameDay
      : await findFreeSlots(tx, { from: day - 1, to: day + DAYS_SEARCHED, lines, barberId });
  return nearestSlots(slots, start, OFFERED);
}

export async function judgeRequest(tx: Tx, request: Request): Promise<Verdict> {
  const { start, lines, usualBarberId } = request;
  const { barbers, settings } = await readShop(tx);
  const end = start + totalDuration(lines, settings.slotStepMin);
  const placements = barbers
    .filter(({ id, active }) => (request.barberId === null ? active : id === request.barberId))
    .map(({ id }) => ({ barberId: id, start, end, lines }));
  const allClashes = await findClashes(tx, placements);
  const closed = await outsideHours(tx, placements);

  const options = placements.map((placement) => {
    const clashes = allClashes.filter((clash) => clash.placement === placement);
    const state = clashes.length > 0 ? 'taken' : closed.includes(placement) ? 'closed' : 'free';
    const rank = BEST_FIRST.indexOf(state) * 2 + Number(placement.barberId !== usualBarberId);
    return { state, barberId: placement.barberId, clashes, rank } as const;
  });
  const { rank, ...best } = options.reduce((a, b) => (b.rank < a.rank ? b : a));
  const state = start < tx.now && best.state !== 'taken' ? 'past' : best.state;
  return { ...best, state, nearest: await nearestTo(tx, request) };
}

export type Candidate = Pick<Client, 'id' | 'name' | 'phone'> & { lastVisit: WallTime | null };

/** Those clients, the most recently seen first. */
export const byLastVisit = (tx: Tx, ids: readonly string[]): Promise<Candidate[]> =>
  tx.all(
    `SELECT id, name, phone,
       (SELECT max(start) FROM appointments WHERE clientId = c.id AND status = 'done') AS lastVisit
     FROM clients c WHERE id IN ${LIST} ORDER BY lastVisit DESC, folded`,
    [JSON.stringify(ids)],
  );
