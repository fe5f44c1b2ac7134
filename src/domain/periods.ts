import {
  daysIn,
  partsOf,
  startOfMonth,
  startOfWeek,
  type Day,
  type DayRange,
  type Weekday,
} from './time';

export const UNITS = ['week', 'month', 'quarter', 'year'] as const;

export type Unit = (typeof UNITS)[number];

export interface Period extends DayRange {
  /** Null is a run of days that the owner picked, such as a fortnight. */
  unit: Unit | null;
}

const MONTHS = { month: 1, quarter: 3, year: 12 };

export const includesDay = ({ from, to }: DayRange, day: Day): boolean => from <= day && day <= to;

export function periodAround(day: Day, unit: Unit, weekStart: Weekday): Period {
  if (unit === 'week') {
    const from = startOfWeek(day, weekStart);
    return { unit, from, to: from + 6 };
  }
  const from = startOfMonth(day, -((partsOf(day).month - 1) % MONTHS[unit]));
  return { unit, from, to: startOfMonth(from, MONTHS[unit]) - 1 };
}

/** Today if it is in the period, or else the fourth day, which is in the month that holds most of a week. */
export const dayWithin = (period: Period, today: Day): Day =>
  includesDay(period, today) ? today : Math.min(period.from + 3, period.to);

/** The same weekday or date so many periods on. The 31st matches the last day of a shorter month. */
export function matchingDay({ unit, from, to }: Period, day: Day, periodsOn: number): Day {
  if (unit === null || unit === 'week') return day + periodsOn * (to - from + 1);
  const month = startOfMonth(day, periodsOn * MONTHS[unit]);
  return Math.min(month + partsOf(day).date, startOfMonth(month, 1)) - 1;
}

export const shifted = (period: Period, periodsOn: number): Period => ({
  unit: period.unit,
  from: matchingDay(period, period.from, periodsOn),
  to: matchingDay(period, period.from, periodsOn + 1) - 1,
});

/** What the chart has a point for: a year's months, a quarter's weeks clipped to it, or else days. */
export function bucketsOf(period: Period, weekStart: Weekday): DayRange[] {
  if (period.unit !== 'year' && period.unit !== 'quarter')
    return daysIn(period).map((day) => ({ from: day, to: day }));
  const unit = period.unit === 'year' ? 'month' : 'week';
  const buckets: DayRange[] = [];
  for (let from = period.from; from <= period.to;) {
    const to = Math.min(periodAround(from, unit, weekStart).to, period.to);
    buckets.push({ from, to });
    from = to + 1;
  }
  return buckets;
}
