import fc from 'fast-check';
import { ticksUpTo, trace, xOf } from './plot';

test.each([
  [0, [0, 1]],
  [23, [0, 10, 20, 30]],
  [150, [0, 50, 100, 150]],
  [300, [0, 100, 200, 300]],
  [12_922, [0, 5000, 10_000, 15_000]],
])('a peak of %d has the axis %j', (peak, axis) => {
  expect(ticksUpTo(peak * 100).map((tick) => tick / 100)).toEqual(axis);
});

test('the axis starts at zero and ends at the first whole step that holds the peak', () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e13 }), (peak) => {
      const ticks = ticksUpTo(peak);
      expect(ticks[0]).toBe(0);
      expect(ticks.length).toBeLessThanOrEqual(5);
      expect(ticks.filter((tick) => tick >= peak)).toEqual([ticks.at(-1)]);
    }),
  ));

test('after the graph’s smoothing, the line still reaches the highest and lowest amounts and no further', () =>
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.constant(0), fc.nat(100_000)), {
        minLength: 7,
        maxLength: 31,
        size: 'max',
      }),
      fc.integer({ min: 180, max: 900 }),
      (values, width) => {
        const marks = values.map((value, index) => ({
          x: xOf(index, values.length, width),
          value,
        }));
        const heights = trace(marks);
        expect(marks.map(({ x }) => heights[x])).toEqual(values);

        const smoothed = heights
          .filter((_, x) => x % 2 === 0)
          .map((own, at, read) =>
            at === 0 || at === read.length - 1 ? own : (read[at - 1] + 4 * own + read[at + 1]) / 6,
          );
        expect(Math.max(...smoothed)).toBe(Math.max(...values));
        expect(Math.min(...smoothed)).toBe(Math.min(...values));
      },
    ),
  ));
