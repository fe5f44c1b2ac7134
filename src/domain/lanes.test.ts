import fc from 'fast-check';
import { inLanes } from './lanes';
import { overlaps } from './spans';

const spans = fc
  .array(fc.tuple(fc.nat(300), fc.integer({ min: 1, max: 90 })))
  .map((pairs) =>
    pairs
      .map(([start, length]) => ({ start, end: start + length }))
      .sort((a, b) => a.start - b.start),
  );

test('overlapping items share a width and never a lane, and a lone one takes the full width', () => {
  fc.assert(
    fc.property(spans, (items) => {
      const laned = inLanes(items);
      expect(laned.map(({ item }) => item)).toEqual(items);
      for (const one of laned) {
        const beside = laned.filter((other) => other !== one && overlaps(one.item, other.item));
        expect(
          beside.filter(({ lane, lanes }) => lane === one.lane || lanes !== one.lanes),
        ).toEqual([]);
        expect(one.lanes === 1).toBe(beside.length === 0);
      }
    }),
  );
});
