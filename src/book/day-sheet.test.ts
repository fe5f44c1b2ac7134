import { openShop } from '../../test/shop';
import { day, wall } from '../../test/system';
import { readDaySheet } from './day-sheet';
import { saveException } from './exceptions';

const TODAY = day('2027-01-14');

let shop;

beforeEach(async () => {
  shop = await openShop();
});

const sheet = (days = 1) =>
  shop.read(readDaySheet, { from: TODAY, to: TODAY + days - 1, barberId: shop.me });

test('a sheet holds one barber’s work in order, without cancellations or no-shows', async () => {
  const lines = [await shop.service('Cut', 30, 20)];
  await shop.appointment('11:00', { lines });
  await shop.appointment('09:00', { lines, status: 'done' });
  await shop.appointment('12:00', { status: 'cancelled' });
  await shop.appointment('13:00', { status: 'noshow' });
  await shop.appointment('14:00', { barberId: await shop.barber('Nia') });
  await shop.appointment('2027-01-15T10:00');
  expect(await sheet()).toMatchObject([
    { jobs: [{ start: wall('09:00') }, { start: wall('11:00'), end: wall('11:30') }] },
  ]);
});

test('a sheet holds no phone, note, rating or price', async () => {
  const client = await shop.client('Ana', {
    phone: '+447700900123',
    notes: 'Owes money',
    rating: 'problematic',
  });
  const lines = [await shop.service('Cut', 30, 20)];
  await shop.appointment('10:00', { client, lines, notes: 'Getting divorced' });
  expect((await sheet())[0].jobs).toEqual([
    {
      start: wall('10:00'),
      end: wall('10:30'),
      client: { name: 'Ana', deleted: false },
      lines: [{ name: 'Cut' }],
    },
  ]);
});

test.each([
  ['Ana 07700 900123', 'Ana …'],
  ['+1 (415) 555-0100', '…'],
  ['Joe (07700900123) plumber', 'Joe … plumber'],
  ['Tom 2', 'Tom 2'],
  ['Leo 2015', 'Leo 2015'],
])('a client saved as %s is sent as %s', async (name, sent) => {
  await shop.appointment('10:00', { client: await shop.client(name) });
  expect((await sheet())[0].jobs[0].client.name).toBe(sent);
});

test('a week shows days off and time off, without the reason', async () => {
  await shop.run(saveException, {
    barberId: shop.me,
    kind: 'off',
    start: wall('15:00'),
    end: wall('2027-01-16T00:00'),
    note: 'Hospital',
  });
  const week = await sheet(7);
  expect(week.map(({ working }) => working)).toEqual([true, false, true, false, true, true, true]);
  expect(week.flatMap(({ away }) => away)).toEqual([{ start: wall('15:00'), end: wall('19:00') }]);
});
