import { DAY_MS, type Instant } from './time';

export const FREE_LIMITS = { clients: 50, services: 15, barbers: 3 } as const;

export type Limited = keyof typeof FREE_LIMITS;

/** The last answer from billing, kept for use offline. */
export interface Entitlement {
  pro: boolean;
  trialEnds: Instant | null;
  verifiedAt: Instant;
}

const OFFLINE_GRACE_MS = 7 * DAY_MS;

export function isPro(entitlement: Entitlement | null, now: Instant): boolean {
  if (!entitlement?.pro) return false;
  return now < (entitlement.trialEnds ?? entitlement.verifiedAt + OFFLINE_GRACE_MS);
}
