import fc from 'fast-check';
import { openShop } from '../../test/shop';
import { day } from '../../test/system';
import { openTradingShop, sumOf, trading } from '../../test/trading';
import { bucketsOf } from '../domain/periods';
import { dayOf } from '../domain/time';
import { recordPayment } from './appointments';
import { editBarber } from './barbers';
import { readMetrics } from './metrics';
import { listEarned, readStatements } from './payday';

const TODAY = { from: day('2027-01-14'), to: day('2027-01-14') };

test('40% of 23.00 and 15.00 plus a 2.00 tip is 17.20, even after a raise', async () => {
  const shop = await openShop();
  const barberId = await shop.barber('Carlos', { commissionRate: 4000 });
  const [cut, beard] = [await shop.service('Cut', 30, 15), await shop.service('Beard', 20, 8)];
  const id = await shop.appointment('10:00', { barberId, lines: [cut, beard], status: 'done' });
  await shop.appointment('11:00', { barberId, lines: [cut], status: 'done' });
  await shop.run(recordPayment, { id, paymentMethod: 'cash', tip: 200 });
  await shop.run(editBarber, { id: barberId, commissionRate: 5000 });
  expect(await shop.read(readStatements, TODAY)).toMatchObject([
    { barber: { name: 'Carlos' }, count: 2, revenue: 3800, commission: 1520, tips: 200, due: 1720 },
  ]);
});

test.each([
  [5000, 10.01, 501],
  [3333, 10, 333],
  [1250, 0.03, 0],
  [9999, 99_999_999.99, 9_998_999_999],
])('a rate of %i on %d is rounded to %i hundredths', async (commissionRate, price, commission) => {
  const shop = await openShop();
  await shop.run(editBarber, { id: shop.me, commissionRate });
  await shop.appointment('10:00', {
    lines: [await shop.service('Cut', 30, price)],
    status: 'done',
  });
  expect(await shop.read(readStatements, TODAY)).toMatchObject([{ commission }]);
});

test('statements match a plain sum, add up to the Metrics revenue, and pay the same however they are split', () =>
  fc.assert(
    fc.asyncProperty(trading, async (trade) => {
      const { shop, scope, visits } = await openTradingShop(trade);
      const statements = await shop.read(readStatements, scope);
      expect(await shop.read(readMetrics, { ...scope, barberId: null })).toMatchObject({
        revenue: sumOf(statements, 'revenue'),
        count: sumOf(statements, 'count'),
      });

      for (const { barber, rates, ...figures } of statements) {
        const own = visits
          .filter(({ barberId, status }) => barberId === barber.id && status === 'done')
          .filter(({ start }) => scope.from <= dayOf(start) && dayOf(start) <= scope.to)
          .map((visit) => ({
            ...visit,
            commission: Math.round((visit.price * visit.rate) / 10_000),
          }));
        expect(figures).toEqual({
          count: own.length,
          revenue: sumOf(own, 'price'),
          commission: sumOf(own, 'commission'),
          tips: sumOf(own, 'tip'),
          due: sumOf(own, 'commission') + sumOf(own, 'tip'),
        });
        expect(sumOf(rates, 'revenue')).toBe(figures.revenue);
        const earned = await shop.read(listEarned, { ...scope, barberId: barber.id, limit: 100 });
        expect(sumOf(earned, 'commission') + sumOf(earned, 'tip')).toBe(figures.due);
      }

      const parts = await Promise.all(
        bucketsOf(scope, trade.weekStart).map((part) => shop.read(readStatements, part)),
      );
      expect(sumOf(parts.flat(), 'due')).toBe(sumOf(statements, 'due'));
      await shop.book.close();
    }),
    { numRuns: 40 },
  ));
