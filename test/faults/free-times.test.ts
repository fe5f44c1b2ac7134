import { findFreeSlots } from '../../src/book/availability';
import { findClashes } from '../../src/book/clashes';
import { saveException } from '../../src/book/exceptions';
import { createFormat } from '../../src/i18n/format';
import { freeTimesText } from '../../src/i18n/free-times';
import { openShop } from '../shop';
import { day, REGION, wall } from '../system';

async function freeTimes(shop, from = '2027-01-14', to = from) {
  const range = { from: day(from), to: day(to) };
  return freeTimesText(await shop.read(findFreeSlots, range), range, createFormat(REGION));
}

async function openHourly(open, close, phone = {}) {
  const shop = await openShop(phone);
  await shop.hours(open, close);
  await shop.service('Cut', 60, 15);
  // Settings offer no step this long.
  await shop.sql('UPDATE settings SET slotStepMin = 60');
  return shop;
}

const exception = (shop, kind, start, end) =>
  shop.run(saveException, { barberId: shop.me, kind, start: wall(start), end: wall(end) });

test('fault: the day the clocks go forward in Madrid keeps its opening hours', async () => {
  const shop = await openHourly('09:00', '11:00', { zone: 'Europe/Madrid' });
  expect(await freeTimes(shop, '2027-03-28')).toBe('Sun 28: 09:00, 10:00');
});

test('fault: the skipped hour is never offered, and the repeated one only once', async () => {
  const shop = await openHourly('01:00', '04:00', { zone: 'Europe/Madrid' });
  expect(await freeTimes(shop, '2027-03-28')).toBe('Sun 28: 01:00, 03:00');
  expect(await freeTimes(shop, '2027-10-31')).toBe('Sun 31: 01:00, 02:00, 03:00');
});

test('fault: a shop that closes at midnight offers its last hour', async () => {
  expect(await freeTimes(await openHourly('22:00', '24:00'))).toBe('Thu 14: 22:00, 23:00');
});

test('fault: time off over several days covers the middle one and ends on the hour given', async () => {
  const shop = await openHourly('11:00', '15:00');
  await exception(shop, 'off', '2027-08-02T14:00', '2027-08-04T12:00');
  expect(await freeTimes(shop, '2027-08-02', '2027-08-04')).toBe(
    'Mon 2: 11:00, 12:00, 13:00\nWed 4: 12:00, 13:00, 14:00',
  );
});

test('fault: opening on one Sunday leaves the others closed', async () => {
  const shop = await openShop();
  await exception(shop, 'open', '2027-12-19T10:00', '2027-12-19T11:00');
  expect(await freeTimes(shop, '2027-12-19')).toBe('Sun 19: 10:00, 10:30');
  expect(await freeTimes(shop, '2027-12-12')).toBe('');
});

test('fault: a slot that would run into a booking is not offered', async () => {
  const shop = await openShop();
  await shop.hours('12:00', '14:00');
  await shop.appointment('12:50', { lines: [await shop.service('Cut', 30, 15)] });
  expect(await freeTimes(shop)).toBe('Thu 14: 12:00, 13:30');
});

test('fault: the first slot after clean-up is offered, and saves with no warning', async () => {
  const shop = await openShop();
  await shop.hours('09:00', '10:15');
  await shop.settings({ slotStepMin: 15 });
  const lines = [await shop.service('Trim', 15, 10, { cleanupMin: 30 })];
  await shop.appointment('09:00', { lines });
  expect(await freeTimes(shop)).toBe('Thu 14: 09:45, 10:00');
  const placement = { barberId: shop.me, start: wall('09:45'), end: wall('10:00'), lines };
  expect(await shop.read(findClashes, [placement])).toEqual([]);
});
