import { DAY_MS, type Instant } from './time';

export const FREE_LIMITS = { clients: 50, services: 15, barbers: 3 } as const;

export type Limited = keyof typeof FREE_LIMITS;

export const LIMITED = Object.keys(FREE_LIMITS) as Limited[];

export interface BillingStatus {
  pro: boolean;
  /** When the one trial ends, or ended. Null before it starts, and while a subscription is paid. */
  trialEnds: Instant | null;
}

/** The last answer from billing, kept for use offline. */
export interface Entitlement extends BillingStatus {
  verifiedAt: Instant;
  /** The phone's clock at the last look. */
  seenAt: Instant;
}

export type Plan =
  | { pro: true; standing: 'paid' }
  | { pro: true; standing: 'trial'; daysLeft: number }
  | { pro: false; standing: 'free' | 'trialEnded' | 'unverified' };

const OFFLINE_GRACE_MS = 7 * DAY_MS;

/** A clock that was set back takes both deadlines back with it, so the time left never grows. */
export function followClock(entitlement: Entitlement, now: Instant): Entitlement {
  const { pro, trialEnds, verifiedAt, seenAt } = entitlement;
  const setBack = Math.max(0, seenAt - now);
  return {
    pro,
    trialEnds: trialEnds === null ? null : trialEnds - setBack,
    verifiedAt: verifiedAt - setBack,
    seenAt: now,
  };
}

/** Takes in billing's answer. There is one trial, so a known end never moves later. */
export function verify(
  known: Entitlement | null,
  { pro, trialEnds }: BillingStatus,
  now: Instant,
): Entitlement {
  return {
    pro,
    trialEnds: trialEnds === null ? null : Math.min(trialEnds, known?.trialEnds ?? Infinity),
    verifiedAt: now,
    seenAt: now,
  };
}

/** The plan as it stood when the entitlement last saw the clock. */
export function planOf(entitlement: Entitlement | null): Plan {
  if (!entitlement) return { pro: false, standing: 'free' };
  const { pro, trialEnds, verifiedAt, seenAt } = entitlement;
  if (trialEnds !== null) {
    return pro && seenAt < trialEnds
      ? { pro, standing: 'trial', daysLeft: Math.ceil((trialEnds - seenAt) / DAY_MS) }
      : { pro: false, standing: 'trialEnded' };
  }
  if (!pro) return { pro, standing: 'free' };
  return seenAt < verifiedAt + OFFLINE_GRACE_MS
    ? { pro, standing: 'paid' }
    : { pro: false, standing: 'unverified' };
}
