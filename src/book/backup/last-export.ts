import { DAY_MS, type Instant } from '../../domain/time';
import { readDeviceFact, saveDeviceFact } from '../device-facts';
import { hasPro } from '../plan';
import type { Tx } from '../tx';

const NUDGE_AFTER_MS = 30 * DAY_MS;

interface ExportLog {
  exportedAt: Instant | null;
  /** The last export or, failing that, the day this phone's book was first opened. */
  since: Instant;
  nudgedAt: Instant | null;
}

const key = 'exports';

const save = (tx: Tx, value: ExportLog): Promise<void> => saveDeviceFact(tx, { key, value });

export const noteExport = (tx: Tx): Promise<void> =>
  save(tx, { exportedAt: tx.instant, since: tx.instant, nudgedAt: null });

export interface ExportStatus {
  allowed: boolean;
  exportedAt: Instant | null;
  overdue: boolean;
}

/** Export belongs to the paid tier, except in a build that cannot sell it. */
export async function readExportStatus(tx: Tx, forSale: boolean): Promise<ExportStatus> {
  const log = await readDeviceFact<ExportLog>(tx, key);
  const allowed = !forSale || (await hasPro(tx));
  const overdue = allowed && log !== null && tx.instant - log.since >= NUDGE_AFTER_MS;
  return { allowed, overdue, exportedAt: log?.exportedAt ?? null };
}

/** True when it is time to suggest an export, and then not again for as long. */
export async function takeNudge(tx: Tx, forSale: boolean): Promise<boolean> {
  const log = await readDeviceFact<ExportLog>(tx, key);
  if (!log) await save(tx, { exportedAt: null, since: tx.instant, nudgedAt: null });
  if (!log || !(await readExportStatus(tx, forSale)).overdue) return false;
  if (log.nudgedAt !== null && tx.instant - log.nudgedAt < NUDGE_AFTER_MS) return false;
  await save(tx, { ...log, nudgedAt: tx.instant });
  return true;
}
