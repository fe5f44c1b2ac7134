import { dumpBook } from '../../../test/dump';
import { calendar, calendarImport, event } from '../../../test/import-files';
import { openShop } from '../../../test/shop';
import { day, wall } from '../../../test/system';
import { planEvents } from '../../domain/import/event-plan';
import { isoTime, timeOf } from '../../domain/time';
import { editAppointment } from '../appointments';
import { bookingsOn } from '../bookings';
import { addClients } from '../clients';
import { importEvents, knownEvents } from './events';

const at = (start, end, title, ...more) =>
  event(
    `UID:${title}`,
    `DTSTART:20270115T${start}00`,
    `DTEND:20270115T${end}00`,
    `SUMMARY:${title}`,
    ...more,
  );

async function openBarbers() {
  const shop = await openShop();
  await shop.service('Cut', 30, 15);
  await shop.service('Beard', 15, 8);
  return { ...shop, pedro: await shop.client('Pedro Gil') };
}

const agenda = async (shop) =>
  (await shop.read(bookingsOn, { from: day('2027-01-15'), to: day('2027-01-15') })).map(
    ({ start, end, client, lines, notes }) => [
      isoTime(timeOf(start)),
      end - start,
      client?.name,
      lines.map(({ name, durationMin }) => `${name} ${durationMin}`).join(),
      notes,
    ],
  );

test('titles give the client and services, events keep their length, and other words become notes', async () => {
  const shop = await openBarbers();
  const file = calendar(
    at('0900', '1000', 'Pedro cut and beard'),
    at(
      '1000',
      '1020',
      'Carlos Ruiz - cut (owes money)',
      'DESCRIPTION:Side door',
      'RRULE:FREQ=WEEKLY;COUNT=2',
    ),
    at('1100', '1100', 'carlos ruiz beard'),
    at('1200', '1202', 'Pedro cut'),
    at('1300', '1330', 'Pedro cut, pays Friday'),
  );
  expect(await shop.run(importEvents, await calendarImport(shop, file))).toMatchObject({ new: 6 });
  expect(await agenda(shop)).toEqual([
    ['09:00', 60, 'Pedro Gil', 'Cut 40,Beard 20', ''],
    ['10:00', 20, 'Carlos Ruiz', 'Cut 20', 'owes money\nSide door'],
    ['11:00', 15, 'Carlos Ruiz', 'Beard 15', ''],
    ['12:00', 2, 'Pedro Gil', '', 'Pedro cut'],
    ['13:00', 30, 'Pedro Gil', 'Cut 30', 'Pedro cut, pays Friday'],
  ]);
  expect(await shop.sql('SELECT id FROM clients')).toHaveLength(2);
});

test('nothing is added twice, even once moved, nor where it was already typed in', async () => {
  const shop = await openBarbers();
  await shop.appointment('2027-01-15T09:00', { client: shop.pedro });
  const file = calendar(at('0900', '0930', 'Pedro cut'), at('1000', '1030', 'Carlos cut'));
  const first = await calendarImport(shop, file);
  expect(await shop.run(importEvents, first)).toMatchObject({ new: 1, duplicate: 1 });
  await shop.run(editAppointment, { id: first.events[1].id, start: wall('2027-01-16T12:00') });
  const before = await shop.read(dumpBook);
  expect(await shop.run(importEvents, await calendarImport(shop, file))).toMatchObject({
    new: 0,
    duplicate: 2,
  });
  expect(await shop.read(dumpBook)).toEqual(before);
});

test('a doubtful client, a full plan and a clash are pointed out, and lose no appointment', async () => {
  const shop = await openBarbers();
  await shop.run(addClients, Array(49).fill({ name: 'Ana Soto' }));
  const input = await calendarImport(
    shop,
    calendar(
      at('0900', '0930', 'Ana cut'),
      at('1000', '1030', 'Carlos cut'),
      at('1015', '1045', 'Pedro cut'),
    ),
  );
  expect(planEvents(input, await shop.read(knownEvents)).map(({ remark }) => remark)).toEqual([
    'whichClient',
    'noRoom',
    'clash',
  ]);
  await shop.run(importEvents, input);
  expect(await agenda(shop)).toEqual([
    ['09:00', 30, undefined, 'Cut 30', 'Ana cut'],
    ['10:00', 30, undefined, 'Cut 30', 'Carlos cut'],
    ['10:15', 30, 'Pedro Gil', 'Cut 30', ''],
  ]);
});

test('only the chosen all-day events become time off, once', async () => {
  const shop = await openBarbers();
  const file = calendar(
    event('DTSTART;VALUE=DATE:20270802', 'DTEND;VALUE=DATE:20270805', 'SUMMARY:Beach'),
    event('DTSTART;VALUE=DATE:20270301', 'SUMMARY:Birthday'),
  );
  const input = await calendarImport(shop, file, { timeOff: ['Beach'] });
  await shop.run(importEvents, input);
  await shop.run(importEvents, input);
  expect(await shop.sql('SELECT kind, start, end, note FROM exceptions')).toEqual([
    { kind: 'off', start: wall('2027-08-02T00:00'), end: wall('2027-08-05T00:00'), note: 'Beach' },
  ]);
});
