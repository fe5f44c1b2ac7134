import type { Money } from '../domain/money';
import { bucketsOf, includesDay, matchingDay, shifted, type Period } from '../domain/periods';
import { DAY, dayOf, type DayRange, type Weekday } from '../domain/time';
import type { Scope } from './scope';
import type { Tx } from './tx';
import { countUnmarked } from './unmarked';

interface Sum {
  count: number;
  revenue: Money;
}

export interface Bucket extends DayRange {
  /** Null for one that is still ahead. */
  revenue: Money | null;
}

export interface Comparison {
  revenue: Money;
  previous: Period & Sum;
}

/** Compared with the whole period before. */
export interface Metrics extends Sum, Comparison {
  scope: Scope & Period;
  /** While the period runs: its days up to today, compared with the same days of the one before. */
  soFar: Comparison | null;
  buckets: Bucket[];
  unmarked: number;
}

type Summed<Ranges> = { [Index in keyof Ranges]: Ranges[Index] & Sum };

/** Each range is its own walk along the index, which spares the sort that grouping would need. */
async function sumEach<const Ranges extends readonly DayRange[]>(
  tx: Tx,
  ranges: Ranges,
  barberId: string | null,
): Promise<Summed<Ranges>> {
  const rows = await tx.all<{ sum: string }>(
    `SELECT (SELECT json_set(value, '$.count', count(*), '$.revenue', coalesce(sum(totalPrice), 0))
       FROM appointments
       WHERE start >= (value ->> 'from') * ${DAY} AND start < (value ->> 'to' + 1) * ${DAY}
         AND status = 'done' AND (?2 IS NULL OR barberId = ?2)) AS sum
     FROM json_each(?1) ORDER BY key`,
    [JSON.stringify(ranges), barberId],
  );
  return rows.map(({ sum }) => JSON.parse(sum)) as Summed<Ranges>;
}

async function compareSoFar(tx: Tx, scope: Scope & Period): Promise<Comparison> {
  const upToToday = (periodsOn: number): Period => ({
    unit: null,
    from: matchingDay(scope, scope.from, periodsOn),
    to: matchingDay(scope, dayOf(tx.now), periodsOn),
  });
  const [{ revenue }, previous] = await sumEach(tx, [upToToday(0), upToToday(-1)], scope.barberId);
  return { revenue, previous };
}

/** Only done appointments count, each on the day it starts. */
export async function readMetrics(
  tx: Tx,
  { weekStart, ...scope }: Scope & Period & { weekStart: Weekday },
): Promise<Metrics> {
  const today = dayOf(tx.now);
  const [[previous, ...buckets], soFar, unmarked] = await Promise.all([
    sumEach(tx, [shifted(scope, -1), ...bucketsOf(scope, weekStart)], scope.barberId),
    includesDay(scope, today) ? compareSoFar(tx, scope) : null,
    countUnmarked(tx, scope),
  ]);
  // An appointment can be marked done ahead of its day, and the chart must still add up to the total.
  const lastDrawn = Math.max(today, ...buckets.map(({ from, count }) => (count ? from : today)));
  return {
    scope,
    count: buckets.reduce((sum, { count }) => sum + count, 0),
    revenue: buckets.reduce((sum, { revenue }) => sum + revenue, 0),
    previous,
    soFar,
    buckets: buckets.map(({ from, to, revenue }) => ({
      from,
      to,
      revenue: from <= lastDrawn ? revenue : null,
    })),
    unmarked,
  };
}
