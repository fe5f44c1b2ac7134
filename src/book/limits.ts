import { FREE_LIMITS, LIMITED, type Limited } from '../domain/plan';
import { Refusal } from '../domain/refusal';
import { hasPro } from './plan';
import type { Tx } from './tx';

export type Counts = Record<Limited, number>;

export const countLimited = (tx: Tx): Promise<Counts> =>
  tx.one(
    `SELECT (SELECT count(*) FROM clients WHERE deleted = 0) AS clients,
            (SELECT count(*) FROM services WHERE active) AS services,
            (SELECT count(*) FROM barbers WHERE active) AS barbers`,
  );

/** Refuses only growth past a limit, so a book left over the limit by a lapsed plan stays editable. */
export async function enforceLimits(tx: Tx, before: Counts): Promise<void> {
  const after = await countLimited(tx);
  const over = LIMITED.find((kind) => after[kind] > Math.max(before[kind], FREE_LIMITS[kind]));
  if (over && !(await hasPro(tx))) throw new Refusal(`${over}Limit`);
}

/** How many more records the plan allows. Infinite on the paid tier. */
export async function roomFor(tx: Tx, kind: Limited): Promise<number> {
  if (await hasPro(tx)) return Infinity;
  return Math.max(0, FREE_LIMITS[kind] - (await countLimited(tx))[kind]);
}
