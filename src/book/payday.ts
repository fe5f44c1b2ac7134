import type { Appointment, Barber, Rate } from '../domain/model';
import type { Money } from '../domain/money';
import type { DayRange } from '../domain/time';
import { listBarbers } from './barbers';
import { DONE_IN_SCOPE, scopeParams, type Scope } from './scope';
import type { Tx } from './tx';

// Each appointment is rounded by itself, half a cent up, so statements add up however they are split.
const COMMISSION = '(totalPrice * coalesce(commissionRate, 0) + 5000) / 10000';

interface Earnings {
  count: number;
  revenue: Money;
  commission: Money;
  tips: Money;
}

export interface Statement extends Earnings {
  barber: Barber;
  /** Commission plus tips. */
  due: Money;
  /** The revenue at each rate that was in force. */
  rates: { rate: Rate | null; revenue: Money }[];
}

/** One statement for each barber, archived or not, with a done appointment on those days. */
export async function readStatements(tx: Tx, { from, to }: DayRange): Promise<Statement[]> {
  const rows = await tx.all<Earnings & { barberId: string; rate: Rate | null }>(
    `SELECT barberId, commissionRate AS rate, count(*) AS count, sum(totalPrice) AS revenue,
       sum(${COMMISSION}) AS commission, sum(tip) AS tips
     FROM appointments WHERE ${DONE_IN_SCOPE} GROUP BY barberId, rate ORDER BY barberId, rate`,
    scopeParams({ from, to, barberId: null }),
  );
  return (await listBarbers(tx))
    .map((barber) => {
      const own = rows.filter(({ barberId }) => barberId === barber.id);
      const total = (figure: keyof Earnings): number =>
        own.reduce((sum, row) => sum + row[figure], 0);
      return {
        barber,
        count: total('count'),
        revenue: total('revenue'),
        commission: total('commission'),
        tips: total('tips'),
        due: total('commission') + total('tips'),
        rates: own.map(({ rate, revenue }) => ({ rate, revenue })),
      };
    })
    .filter(({ count }) => count > 0);
}

export interface Earned extends Pick<
  Appointment,
  'id' | 'start' | 'totalPrice' | 'commissionRate' | 'tip'
> {
  commission: Money;
}

/** The appointments behind a statement, oldest first. */
export const listEarned = (tx: Tx, page: Scope & { limit: number }): Promise<Earned[]> =>
  tx.all(
    `SELECT id, start, totalPrice, commissionRate, tip, ${COMMISSION} AS commission
     FROM appointments WHERE ${DONE_IN_SCOPE} ORDER BY start LIMIT ?4`,
    [...scopeParams(page), page.limit],
  );
