import { at, type DayRange } from '../domain/time';
import type { SqlValue } from '../ports/database';

/** The appointments that start on some days. */
export interface Scope extends DayRange {
  /** Null is every barber, archived ones included. */
  barberId: string | null;
}

/** A condition on appointments that takes `scopeParams` as its first three parameters. */
export const IN_SCOPE = 'start >= ?1 AND start < ?2 AND (?3 IS NULL OR barberId = ?3)';

export const DONE_IN_SCOPE = `${IN_SCOPE} AND status = 'done'`;

export const scopeParams = ({ from, to, barberId }: Scope): SqlValue[] => [
  at(from),
  at(to + 1),
  barberId,
];
