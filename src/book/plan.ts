import { isPro, type Entitlement } from '../domain/plan';
import { readDeviceFact } from './device-facts';
import type { Tx } from './tx';

export async function hasPro(tx: Tx): Promise<boolean> {
  return isPro(await readDeviceFact<Entitlement>(tx, 'entitlement'), tx.instant);
}
