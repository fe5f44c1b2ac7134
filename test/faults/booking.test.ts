import { readAgenda } from '../../src/book/agenda';
import { editAppointment, setStatus } from '../../src/book/appointments';
import { getBooking } from '../../src/book/bookings';
import { findClashes } from '../../src/book/clashes';
import { readProfile } from '../../src/book/habits';
import { bookSeries } from '../../src/book/series';
import { parseMoney } from '../../src/domain/money';
import { takingsOf } from '../../src/domain/takings';
import { DAY, isoWall } from '../../src/domain/time';
import { createFormat } from '../../src/i18n/format';
import { openShop } from '../shop';
import { day, REGION, wall } from '../system';

test('fault: 27 March at 10:00 in Madrid, moved 7 days on, is still at 10:00', async () => {
  const shop = await openShop({ zone: 'Europe/Madrid' });
  const id = await shop.appointment('2027-03-27T10:00');
  await shop.run(editAppointment, { id, start: wall('2027-03-27T10:00') + 7 * DAY });
  expect(isoWall((await shop.read(getBooking, id)).start)).toBe('2027-04-03T10:00');
});

test('fault: a booking over midnight clashes with the next day and counts on its own', async () => {
  const shop = await openShop();
  const id = await shop.appointment('2027-01-15T23:30', {
    lines: [await shop.service('Cut', 60, 20)],
    status: 'done',
  });
  const early = {
    barberId: shop.me,
    start: wall('2027-01-16T00:15'),
    end: wall('2027-01-16T00:45'),
    lines: [],
  };
  expect((await shop.read(findClashes, [early])).map(({ taken }) => taken.id)).toEqual([id]);

  const on = (iso) => shop.read(readAgenda, { from: day(iso), to: day(iso), barberId: null });
  expect(takingsOf((await on('2027-01-15')).bookings).revenue).toBe(2000);
  expect(await on('2027-01-16')).toMatchObject({ bookings: [], overnight: [{ id }] });
});

test('fault: a break outside the opening hours is refused with the reason', async () => {
  await expect(
    (await openShop()).hours('10:00', '14:00', ['15:00', '16:00']),
  ).rejects.toMatchObject({ code: 'breakOutsideHours' });
});

test('fault: an appointment moved into its own time does not clash with itself', async () => {
  const shop = await openShop();
  const booking = await shop.read(getBooking, await shop.appointment('11:30', { lengthMin: 60 }));
  expect(
    await shop.read(findClashes, [{ ...booking, start: wall('11:45'), end: wall('12:45') }]),
  ).toEqual([]);
});

test('fault: cancelling the second of three repeats leaves the other two', async () => {
  const shop = await openShop();
  await shop.run(bookSeries, {
    client: { name: 'Ana' },
    barberId: shop.me,
    start: wall('10:00'),
    lines: [],
    repeat: { everyWeeks: 2, count: 3 },
  });
  const [, second] = await shop.sql('SELECT id FROM appointments ORDER BY start');
  await shop.run(setStatus, { ids: [second.id], status: 'cancelled' });
  const left = await shop.sql(
    `SELECT start FROM appointments WHERE status = 'booked' ORDER BY start`,
  );
  expect(left.map(({ start }) => isoWall(start))).toEqual(['2027-01-14T10:00', '2027-02-11T10:00']);
  expect(await shop.sql('SELECT name FROM clients')).toEqual([{ name: 'Ana' }]);
});

test('fault: a father and son with one phone keep two histories', async () => {
  const shop = await openShop();
  const [father, son] = [
    await shop.client('Luis', { phone: '+12025550143' }),
    await shop.client('Luisito', { phone: '+12025550143' }),
  ];
  await shop.appointment('2027-01-07T10:00', {
    client: father,
    lines: [await shop.service('Cut', 30, 15)],
    status: 'done',
  });
  expect(await shop.read(readProfile, father)).toMatchObject({ visits: 1, spent: 1500 });
  expect(await shop.read(readProfile, son)).toMatchObject({ visits: 0, spent: 0 });
});

test('fault: a typed price is shown in the shop’s own way', () => {
  expect(
    createFormat({ ...REGION, language: 'es', country: 'ES', currency: 'EUR' }).money(
      parseMoney('12,50'),
    ),
  ).toBe('12,50\u00a0€');
  expect(createFormat(REGION).money(parseMoney('60'))).toBe('£60.00');
});
