import fc from 'fast-check';
import { openShop } from '../../test/shop';
import { day, wall } from '../../test/system';
import { openTradingShop, sumOf, trading } from '../../test/trading';
import { bucketsOf, matchingDay, periodAround, shifted } from '../domain/periods';
import { isUnmarked } from '../domain/takings';
import { dayOf, daysIn, weekdayOf } from '../domain/time';
import { readAttendance } from './attendance';
import { saveException } from './exceptions';
import { readMetrics } from './metrics';
import { readRankings } from './rankings';
import { editService } from './services';
import { listUnmarked, markAllDone } from './unmarked';

const JANUARY = { ...periodAround(day('2027-01-14'), 'month', 0), barberId: null };

async function expectRevenue({ shop, scope, today, within }) {
  const revenue = (range) => sumOf(within(range, 'done'), 'price');
  const before = shifted(scope, -1);
  const sameDays = { from: before.from, to: matchingDay(scope, today, -1) };
  const isDrawn = ({ from }) => from <= today || within({ from, to: scope.to }, 'done').length > 0;

  const metrics = await shop.read(readMetrics, scope);
  expect(metrics).toMatchObject({
    revenue: revenue(scope),
    count: within(scope, 'done').length,
    previous: { ...before, revenue: revenue(before) },
    soFar:
      today < scope.from || today > scope.to
        ? null
        : {
            revenue: revenue({ from: scope.from, to: today }),
            previous: { ...sameDays, revenue: revenue(sameDays) },
          },
    buckets: bucketsOf(scope, scope.weekStart).map((bucket) => ({
      ...bucket,
      revenue: isDrawn(bucket) ? revenue(bucket) : null,
    })),
  });
  expect(sumOf(metrics.buckets, 'revenue')).toBe(metrics.revenue);
}

async function expectRankings({ shop, scope, clients, menu, within }) {
  const done = within(scope, 'done');
  const ranked = (id, name, sales) => ({
    id,
    name,
    count: sales.length,
    revenue: sumOf(sales, 'price'),
  });
  const byCount = (a, b) => b.count - a.count;
  const byRevenue = (a, b) => b.revenue - a.revenue;
  const topFive = (all, first, second) =>
    all
      .filter(({ count }) => count > 0)
      .sort((a, b) => first(a, b) || second(a, b))
      .slice(0, 5);

  const lines = done.flatMap((visit) => visit.lines);
  const services = menu.map((own) =>
    ranked(
      own.serviceId,
      own.name,
      lines.filter((line) => line === own),
    ),
  );
  const spenders = [...'ABCDEFG'].map((name, index) =>
    ranked(
      clients[index],
      name,
      done.filter(({ client }) => client === clients[index]),
    ),
  );

  const rankings = await shop.read(readRankings, scope);
  expect(rankings.services).toEqual(topFive(services, byCount, byRevenue));
  // Clients level on both revenue and visits may take the last place in any order.
  expect(spenders).toEqual(expect.arrayContaining(rankings.clients));
  expect(rankings.clients).toMatchObject(
    topFive(spenders, byRevenue, byCount).map(({ count, revenue }) => ({ count, revenue })),
  );
}

async function expectAttendance({ shop, scope, visits, barbers, founded, today, within }) {
  const seen = [...new Set(within(scope, 'done').map(({ client }) => client))].filter(Boolean);
  const returning = seen.filter((id) =>
    visits.some(
      ({ client, status, start }) =>
        client === id && status === 'done' && dayOf(start) < scope.from,
    ),
  );
  const elapsed = { from: scope.from, to: Math.min(scope.to, today) };
  const chairs = barbers
    .slice(0, 2)
    .filter((id) => id === (scope.barberId ?? id))
    .map((id) => {
      const own = within(elapsed).filter(({ barberId }) => barberId === id);
      const since = Math.min(...[founded, ...own.map(({ start }) => start)].map(dayOf));
      const days = daysIn(elapsed)
        .filter((one) => one >= since)
        .map((one) => ({ minutes: [600, 600, 600, 600, 600, 300, 0][weekdayOf(one)] }));
      return {
        open: sumOf(days, 'minutes'),
        booked: sumOf(
          own.filter(({ status }) => status !== 'cancelled'),
          'minutes',
        ),
      };
    });

  expect(await shop.read(readAttendance, { ...scope, today })).toEqual({
    noShows: within(scope, 'noshow').length,
    newClients: seen.length - returning.length,
    returningClients: returning.length,
    bookedMin: sumOf(chairs, 'booked'),
    openMin: sumOf(chairs, 'open'),
  });
}

async function expectUnmarked({ shop, scope, now, within }) {
  const unmarked = within(scope).filter(({ status, start, minutes }) =>
    isUnmarked({ status, end: start + minutes }, now),
  );
  const ids = (records) => records.map(({ id }) => id).sort();
  const before = await shop.read(readMetrics, scope);
  expect(before.unmarked).toBe(unmarked.length);
  expect(ids(await shop.read(listUnmarked, { ...scope, limit: 100 }))).toEqual(ids(unmarked));

  await shop.run(markAllDone, scope);
  expect(await shop.read(readMetrics, scope)).toMatchObject({
    unmarked: 0,
    revenue: before.revenue + sumOf(unmarked, 'price'),
    previous: before.previous,
  });
}

test('every figure matches a plain sum in memory', () =>
  fc.assert(
    fc.asyncProperty(trading, async (trade) => {
      const world = await openTradingShop(trade);
      /** The visits that start on some days, for the barber in view. */
      const within = ({ from, to }, status?) =>
        world.visits
          .filter(({ start }) => from <= dayOf(start) && dayOf(start) <= to)
          .filter((visit) => visit.barberId === (world.scope.barberId ?? visit.barberId))
          .filter((visit) => visit.status === (status ?? visit.status));
      for (const check of [expectRevenue, expectRankings, expectAttendance, expectUnmarked])
        await check({ ...world, today: dayOf(world.now), within });
      await world.shop.book.close();
    }),
  ));

test('clients level on revenue are ranked by visits', async () => {
  const shop = await openShop();
  const [cut, beard] = [await shop.service('Cut', 30, 20), await shop.service('Beard', 15, 10)];
  const [ana, zoe] = [await shop.client('Ana'), await shop.client('Zoe')];
  await shop.appointment('2027-01-04T10:00', { client: ana, lines: [cut], status: 'done' });
  await shop.appointment('2027-01-05T10:00', { client: zoe, lines: [beard], status: 'done' });
  await shop.appointment('2027-01-06T10:00', { client: zoe, lines: [beard], status: 'done' });
  expect((await shop.read(readRankings, JANUARY)).clients).toMatchObject([
    { name: 'Zoe' },
    { name: 'Ana' },
  ]);
});

test('a service that is renamed and repriced stays one entry, at the prices charged', async () => {
  const shop = await openShop();
  const cut = await shop.service('Cut', 30, 20);
  const classic = { ...cut, name: 'Classic', price: 2500 };
  await shop.appointment('2027-01-04T10:00', { lines: [cut], status: 'done' });
  await shop.run(editService, { ...classic, id: cut.serviceId });
  await shop.appointment('2027-01-05T10:00', { lines: [classic], status: 'done' });
  expect((await shop.read(readRankings, JANUARY)).services).toMatchObject([
    { name: 'Classic', count: 2, revenue: 4500 },
  ]);
});

test('breaks and time off are not open hours', async () => {
  const shop = await openShop();
  await shop.hours('09:00', '18:00', ['13:00', '14:00']);
  await shop.run(saveException, {
    barberId: null,
    kind: 'off',
    start: wall('16:00'),
    end: wall('20:00'),
    note: '',
  });
  await shop.appointment('10:00', { lengthMin: 90 });
  expect(await shop.read(readAttendance, { ...JANUARY, today: day('2027-01-14') })).toMatchObject({
    bookedMin: 90,
    openMin: 6 * 60,
  });
});
