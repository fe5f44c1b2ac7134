import { day, wall } from '../../test/system';
import { repeatStarts } from './repeats';
import { isoWall } from './time';

const starts = (repeat) => repeatStarts(wall('10:00'), repeat, day('2027-01-14'));

test('a repeat until a date includes that date, and keeps its hour across a clock change', () => {
  expect(starts({ everyWeeks: 6, until: day('2027-04-08') }).map(isoWall)).toEqual([
    '2027-01-14T10:00',
    '2027-02-25T10:00',
    '2027-04-08T10:00',
  ]);
});

test('a repeat reaches two years ahead and no further', () => {
  expect(isoWall(starts({ everyWeeks: 1, count: 105 }).at(-1))).toBe('2029-01-11T10:00');
  expect(starts({ everyWeeks: 1, count: 106 })).toBe('repeatTooFar');
  expect(starts({ everyWeeks: 1, count: 1e12 })).toBe('repeatTooFar');
});

test.each([
  [{ everyWeeks: 0, count: 3 }, 'invalid'],
  [{ everyWeeks: 1.5, count: 3 }, 'invalid'],
  [{ everyWeeks: 2, count: 0 }, 'invalid'],
  [{ everyWeeks: 2, until: day('2027-01-13') }, 'endsBeforeStart'],
])('%j is refused', (repeat, code) => {
  expect(starts(repeat)).toBe(code);
});
