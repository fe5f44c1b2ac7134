import {
  followClock,
  planOf,
  verify,
  type BillingStatus,
  type Entitlement,
  type Plan,
} from '../domain/plan';
import { readDeviceFact, saveDeviceFact } from './device-facts';
import type { Tx } from './tx';

const key = 'entitlement';

async function readEntitlement(tx: Tx): Promise<Entitlement | null> {
  const stored = await readDeviceFact<Entitlement>(tx, key);
  return stored && followClock(stored, tx.instant);
}

export const readPlan = async (tx: Tx): Promise<Plan> => planOf(await readEntitlement(tx));

export const hasPro = async (tx: Tx): Promise<boolean> => (await readPlan(tx)).pro;

export async function saveBillingStatus(tx: Tx, status: BillingStatus): Promise<Plan> {
  const value = verify(await readEntitlement(tx), status, tx.instant);
  await saveDeviceFact(tx, { key, value });
  return planOf(value);
}

/** Remembers how far the clock has come, which is how setting it back is noticed. */
export async function noteClock(tx: Tx): Promise<void> {
  const value = await readEntitlement(tx);
  if (value?.pro) await saveDeviceFact(tx, { key, value });
}
