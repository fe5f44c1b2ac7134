import { readMetrics } from '../../src/book/metrics';
import { periodAround } from '../../src/domain/periods';
import { openShop } from '../shop';
import { day } from '../system';

test('fault: an hour from Friday 23:30 is Friday’s revenue in Metrics', async () => {
  const shop = await openShop({ now: '2027-01-17T12:00' });
  const lines = [await shop.service('Late cut', 60, 40)];
  await shop.appointment('2027-01-15T23:30', { lines, status: 'done' });
  const week = periodAround(day('2027-01-15'), 'week', 0);
  const { buckets } = await shop.read(readMetrics, { ...week, weekStart: 0, barberId: null });
  expect(buckets.map(({ revenue }) => revenue)).toEqual([0, 0, 0, 0, 4000, 0, 0]);
});
