import type { Candidate } from './people';

export const OUTCOMES = ['new', 'duplicate', 'overLimit', 'unusable'] as const;

export type Outcome = (typeof OUTCOMES)[number];
export type Tally = Record<Outcome, number>;

export function tally(outcomes: readonly Outcome[]): Tally {
  const counts: Tally = { new: 0, duplicate: 0, overLimit: 0, unusable: 0 };
  for (const outcome of outcomes) counts[outcome]++;
  return counts;
}

type Keys = Pick<Candidate, 'folded' | 'phoneKey'>;

export interface KnownClients {
  known: Keys[];
  /** How many more the plan allows. */
  room: number;
}

const SAME_CLIENT = {
  /** A client list names each member of a family that shares a phone. */
  file: ({ folded, phoneKey }: Keys) => `${phoneKey} ${folded}`,
  /** An address book holds one person under whatever names their accounts gave them. */
  contacts: ({ folded, phoneKey }: Keys) => phoneKey ?? folded,
};

export type Source = keyof typeof SAME_CLIENT;

/** What importing would do with each candidate, in order. */
export function outcomesOf(
  candidates: readonly Candidate[],
  source: Source,
  { known, room }: KnownClients,
): Outcome[] {
  const keyOf = SAME_CLIENT[source];
  const seen = new Set(known.map(keyOf));
  let added = 0;
  return candidates.map((candidate) => {
    if (candidate.fault) return 'unusable';
    const key = keyOf(candidate);
    if (seen.has(key)) return 'duplicate';
    seen.add(key);
    return added++ < room ? 'new' : 'overLimit';
  });
}
