// A copy's name says why and when it was made, so the list needs no database that could be damaged.
import { DAY_MS, dayOf, type Day, type Instant } from '../../domain/time';
import { wallAt } from '../../domain/zone';
import type { Tx } from '../tx';
import { SCRATCH, takeSnapshot, withScratch, type Phone, type Turn } from './scratch';

/** How many are kept of each kind: daily, before a restore, and before an update. */
const KEPT = { daily: 7, restore: 3, update: 2 };
/** No copy is kept longer, so a deleted client is gone from the phone by then. */
export const KEPT_DAYS = 30;

export interface Copy {
  name: string;
  reason: keyof typeof KEPT;
  madeAt: Instant;
}

/** A damaged book is kept with the copies, but is not one to go back to. */
type KeptFile = Copy | (Omit<Copy, 'reason'> & { reason: 'damaged' });

export const nameFor = (reason: KeptFile['reason'], madeAt: Instant): string =>
  `${reason}-${madeAt}.db`;

// A copy from the future was made under a wrong clock. It must not pass for the newest for ever.
const ageOf = ({ madeAt }: KeptFile, now: Instant): number => Math.abs(now - madeAt);

async function listKept({ storage, system }: Phone): Promise<KeptFile[]> {
  const now = system.now();
  return (await storage.list())
    .flatMap((name) => {
      const [, reason, madeAt] = /^(daily|restore|update|damaged)-(\d+)\.db/.exec(name) ?? [];
      return reason ? [{ name, reason, madeAt: Number(madeAt) } as KeptFile] : [];
    })
    .sort((a, b) => ageOf(a, now) - ageOf(b, now));
}

/** Newest first. */
export const listCopies = async (phone: Phone): Promise<Copy[]> =>
  (await listKept(phone)).filter((file) => file.reason !== 'damaged');

export const pruneCopies = (phone: Phone): Promise<void> =>
  withScratch(phone.storage, async () => {
    const room = { ...KEPT, damaged: Infinity };
    for (const file of await listKept(phone)) {
      const expired = ageOf(file, phone.system.now()) >= KEPT_DAYS * DAY_MS;
      if (--room[file.reason] < 0 || expired) await phone.storage.remove(file.name);
    }
  });

async function copyBook(phone: Phone, turn: Turn, reason: Copy['reason']): Promise<void> {
  await takeSnapshot(phone.storage, turn);
  await phone.storage.move(SCRATCH, nameFor(reason, phone.system.now()));
}

export const keepCopy = (phone: Phone, turn: Turn, reason: Copy['reason']): Promise<void> =>
  withScratch(phone.storage, () => copyBook(phone, turn, reason));

async function hasRecords(tx: Tx): Promise<boolean> {
  const found = await tx.all(
    'SELECT 1 FROM services UNION ALL SELECT 1 FROM clients UNION ALL SELECT 1 FROM appointments LIMIT 1',
  );
  return found.length > 0;
}

/** Makes today's copy, unless there is one or the book is still empty, and drops the old ones. */
export function keepDailyCopy(phone: Phone, turn: Turn): Promise<void> {
  const dayAt = (instant: Instant): Day => dayOf(wallAt(instant, phone.system.zone()));
  const isTodays = ({ reason, madeAt }: Copy): boolean =>
    reason === 'daily' && dayAt(madeAt) === dayAt(phone.system.now());
  return withScratch(phone.storage, async () => {
    if ((await listCopies(phone)).some(isTodays) || !(await turn(hasRecords))) return;
    await copyBook(phone, turn, 'daily');
  }).finally(() => pruneCopies(phone));
}
