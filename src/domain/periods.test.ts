import fc from 'fast-check';
import { day } from '../../test/system';
import { bucketsOf, dayWithin, matchingDay, periodAround, shifted, UNITS } from './periods';
import { DAY_MS, daysIn, isoDay } from './time';

const iso = ({ from, to }) => `${isoDay(from)}..${isoDay(to)}`;

/** Days share a name exactly when they share a period. */
function nameOf(own, unit, weekStart) {
  const date = new Date(own * DAY_MS);
  if (unit === 'week') return own - ((date.getUTCDay() + 6 - weekStart) % 7);
  if (unit === 'quarter') return `${date.getUTCFullYear()} ${Math.floor(date.getUTCMonth() / 3)}`;
  return date.toISOString().slice(0, { day: 10, month: 7, year: 4 }[unit]);
}

const anyPeriod = [
  fc.integer({ min: day('2023-01-01'), max: day('2033-01-01') }),
  fc.constantFrom(...UNITS),
  fc.constantFrom(0, 5, 6),
];

test('a period holds exactly the days of its calendar week, month, quarter or year', () =>
  fc.assert(
    fc.property(...anyPeriod, (own, unit, weekStart) => {
      const period = periodAround(own, unit, weekStart);
      expect(daysIn(period)).toEqual(
        daysIn({ from: own - 370, to: own + 370 }).filter(
          (other) => nameOf(other, unit, weekStart) === nameOf(own, unit, weekStart),
        ),
      );
      expect(shifted(period, -1)).toEqual(periodAround(period.from - 1, unit, weekStart));
      expect(shifted(period, 1)).toEqual(periodAround(period.to + 1, unit, weekStart));
    }),
  ));

test('buckets split a period into days, clipped weeks or months, with no gap or overlap', () =>
  fc.assert(
    fc.property(...anyPeriod, (own, unit, weekStart) => {
      const period = periodAround(own, unit, weekStart);
      const grain = { quarter: 'week', year: 'month' }[unit] ?? 'day';
      const namesIn = (range) => [
        ...new Set(daysIn(range).map((one) => nameOf(one, grain, weekStart))),
      ];
      const buckets = bucketsOf(period, weekStart);
      expect(buckets.flatMap(daysIn)).toEqual(daysIn(period));
      expect(buckets.map(namesIn)).toEqual(namesIn(period).map((name) => [name]));
    }),
  ));

test.each([
  ['week', '2027-01-14', '2027-01-07'],
  ['month', '2027-01-14', '2026-12-14'],
  ['month', '2027-03-31', '2027-02-28'],
  ['quarter', '2027-05-30', '2027-02-28'],
  ['year', '2028-02-29', '2027-02-28'],
  ['year', '2028-03-01', '2027-03-01'],
  ['year', '2029-03-01', '2028-03-01'],
])('a %s earlier, %s matches %s', (unit, own, match) => {
  expect(isoDay(matchingDay(periodAround(day(own), unit, 0), day(own), -1))).toBe(match);
});

test('a picked fortnight moves by a fortnight', () => {
  const fortnight = { unit: null, from: day('2027-01-04'), to: day('2027-01-17') };
  expect(iso(shifted(fortnight, 1))).toBe('2027-01-18..2027-01-31');
});

test('going from a past month to its week and back returns to that month', () =>
  fc.assert(
    fc.property(anyPeriod[0], anyPeriod[2], (own, weekStart) => {
      const month = periodAround(own, 'month', weekStart);
      const week = periodAround(dayWithin(month, 0), 'week', weekStart);
      expect(periodAround(dayWithin(week, 0), 'month', weekStart)).toEqual(month);
    }),
  ));
