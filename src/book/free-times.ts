import type { Slot } from '../domain/availability';
import { dayOf, type Day } from '../domain/time';
import { findFreeSlots, type SlotQuery } from './availability';
import type { Tx } from './tx';

export interface FreeTimes {
  slots: Slot[];
  /** With no slot in the range, the first later day that has one, up to a year on. */
  nextFreeDay: Day | null;
}

const LOOK_AHEAD_DAYS = 365;
const DAYS_AT_A_TIME = 14;

async function firstFreeDayAfter(tx: Tx, query: SlotQuery): Promise<Day | null> {
  for (let from = query.to + 1; from <= query.to + LOOK_AHEAD_DAYS; from += DAYS_AT_A_TIME) {
    const [slot] = await findFreeSlots(tx, { ...query, from, to: from + DAYS_AT_A_TIME - 1 });
    if (slot) return dayOf(slot.start);
  }
  return null;
}

export async function readFreeTimes(tx: Tx, query: SlotQuery): Promise<FreeTimes> {
  const slots = await findFreeSlots(tx, query);
  return { slots, nextFreeDay: slots.length > 0 ? null : await firstFreeDayAfter(tx, query) };
}
