import * as v from 'valibot';
import { usageEventSchema, type UsageBatch, type UsageEvent } from '../domain/usage';
import { readDeviceFact, saveDeviceFact } from './device-facts';
import { readSettings, updateSettings } from './shop';
import type { Tx } from './tx';

const key = 'usage';
const QUEUE_CAP = 500;

/** The events that wait to be sent. Null once the owner has opted out. */
export async function readUsageQueue(tx: Tx): Promise<UsageBatch | null> {
  return (await readSettings(tx)).analyticsOn ? readDeviceFact(tx, key) : null;
}

export async function queueUsage(tx: Tx, event: UsageEvent): Promise<void> {
  if (!(await readSettings(tx)).analyticsOn) return;
  const queue = (await readDeviceFact<UsageBatch>(tx, key)) ?? { deviceId: tx.newId(), events: [] };
  if (queue.events.length >= QUEUE_CAP) return;
  // Parsing drops any field outside the closed set, which types alone would let through.
  queue.events.push({ ...v.parse(usageEventSchema, event), id: tx.newId(), at: tx.stamp });
  await saveDeviceFact(tx, { key, value: queue });
}

export async function forgetSentUsage(tx: Tx, sent: UsageBatch): Promise<void> {
  const queue = await readUsageQueue(tx);
  if (!queue) return;
  const ids = new Set(sent.events.map(({ id }) => id));
  const events = queue.events.filter(({ id }) => !ids.has(id));
  await saveDeviceFact(tx, { key, value: { ...queue, events } });
}

/** The queue and the device id go too, so nothing links what came before to what comes after. */
export async function setAnalytics(tx: Tx, analyticsOn: boolean): Promise<void> {
  await updateSettings(tx, { analyticsOn });
  await saveDeviceFact(tx, { key, value: null });
}
