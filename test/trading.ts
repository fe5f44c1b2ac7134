import fc from 'fast-check';
import { recordPayment } from '../src/book/appointments';
import { editBarber, removeBarber } from '../src/book/barbers';
import { deleteClient } from '../src/book/clients';
import { periodAround, UNITS } from '../src/domain/periods';
import { at, isoWall } from '../src/domain/time';
import { openShop } from './shop';
import { day } from './system';

const upTo = (max) => fc.integer({ min: 0, max });

/** A day near the start or end of the period or of the one before, or anywhere between. */
const somewhere = fc.record({
  share: fc.oneof(
    fc.constantFrom(-1, 0, 1),
    upTo(200).map((n) => n / 100 - 1),
  ),
  nudge: fc.integer({ min: -2, max: 2 }),
  time: fc.oneof(fc.constantFrom(0, 1410, 1439), upTo(1439)),
});

const visit = fc.record({
  when: somewhere,
  barber: upTo(2),
  client: fc.option(upTo(7)),
  services: fc.array(upTo(6), { maxLength: 3 }),
  status: fc.constantFrom('done', 'done', 'done', 'done', 'booked', 'cancelled', 'noshow'),
  rate: fc.option(fc.oneof(fc.constantFrom(5000, 3333), upTo(10_000))),
  tip: upTo(999),
});

/** A shop's trade around one period, which is often at a year's end or a leap day. */
export const trading = fc.record({
  around: fc.oneof(
    fc.constantFrom(
      ...['2027-01-01', '2027-12-31', '2028-02-29', '2028-03-31', '2029-03-01'].map(day),
    ),
    fc.integer({ min: day('2027-01-01'), max: day('2029-12-31') }),
  ),
  unit: fc.constantFrom(...UNITS),
  weekStart: fc.constantFrom(0, 6),
  now: somewhere,
  founded: somewhere,
  filter: fc.option(upTo(2), { freq: 2 }),
  prices: fc.array(fc.oneof(fc.constant(1000), upTo(9999)), { minLength: 7, maxLength: 7 }),
  visits: fc.array(visit, { maxLength: 50, size: 'max' }),
});

/** Books the trade through the app's commands. The last barber ends archived, and the last client deleted. */
export async function openTradingShop({ around, unit, weekStart, prices, ...trade }) {
  const period = periodAround(around, unit, weekStart);
  const wallOf = ({ share, nudge, time }) =>
    at(period.from + Math.round(share * (period.to - period.from + 1)) + nudge, time);
  const [founded, now] = [trade.founded, trade.now].map(wallOf);

  const shop = await openShop({ now: isoWall(founded), zone: 'UTC', region: { weekStart } });
  const barbers = [shop.me, await shop.barber('Bea'), await shop.barber('Gone')];
  const clients = await Promise.all([...'ABCDEFGH'].map((name) => shop.client(name)));
  const menu = await Promise.all(
    prices.map((price, index) => shop.service(`Service ${index}`, 15 + 10 * index, price / 100)),
  );

  const visits = [];
  for (const { when, barber, client, services, status, rate, tip } of trade.visits) {
    const own = {
      barberId: barbers[barber],
      client: clients[client] ?? null,
      lines: services.map((index) => menu[index]),
      lengthMin: 30,
      status,
    };
    const start = wallOf(when);
    await shop.run(editBarber, { id: own.barberId, commissionRate: rate });
    const id = await shop.appointment(isoWall(start), own);
    await shop.run(recordPayment, { id, paymentMethod: 'cash', tip });
    const minutes = sumOf(own.lines, 'durationMin') || own.lengthMin;
    visits.push({ ...own, id, start, minutes, price: sumOf(own.lines, 'price'), rate, tip });
  }
  await shop.run(removeBarber, barbers[2]);
  await shop.run(deleteClient, { id: clients[7], cancelFuture: false });
  shop.system.resumeAt(isoWall(now));

  const scope = { ...period, weekStart, barberId: barbers[trade.filter] ?? null };
  return { shop, scope, visits, barbers, clients, menu, founded, now };
}

export const sumOf = (records, field) => records.reduce((sum, record) => sum + record[field], 0);
