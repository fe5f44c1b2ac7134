import { openShop } from '../../test/shop';
import { wall } from '../../test/system';
import { editAppointment, editAppointments, setStatus } from './appointments';
import { removeBarber } from './barbers';
import { getBooking } from './bookings';
import { findClashes } from './clashes';
import { editService, removeService } from './services';

let shop, cut, beard;
const get = (id) => shop.read(getBooking, id);

beforeEach(async () => {
  shop = await openShop();
  cut = await shop.service('Cut', 30, 15);
  beard = await shop.service('Beard', 20, 8);
});

test('no service means one slot step at no charge', async () => {
  expect(await get(await shop.appointment('10:00'))).toMatchObject({
    end: wall('10:30'),
    totalPrice: 0,
    client: null,
  });
});

test('adding a service recomputes both totals and keeps the old snapshot', async () => {
  const id = await shop.appointment('10:00', { lines: [cut] });
  await shop.run(editService, { id: cut.serviceId, name: 'Haircut', price: 9900, durationMin: 60 });
  await shop.run(editAppointment, { id, lines: [...(await get(id)).lines, beard] });
  expect(await get(id)).toMatchObject({
    end: wall('10:50'),
    totalPrice: 2300,
    lines: [cut, beard],
  });
});

test('a form submitted twice saves one appointment and one client', async () => {
  const draft = { id: 'same', client: { name: 'Ana' } };
  await Promise.all([shop.appointment('10:00', draft), shop.appointment('10:00', draft)]);
  expect(await shop.sql('SELECT count(*) AS n FROM appointments, clients')).toEqual([{ n: 1 }]);
});

test('an appointment lasts at most 24 hours', async () => {
  const long = await shop.service('Braids', 480, 100);
  expect((await get(await shop.appointment('10:00', { lines: [long, long, long] }))).end).toBe(
    wall('2027-01-15T10:00'),
  );
  await expect(shop.appointment('10:00', { lines: [long, long, long, cut] })).rejects.toMatchObject(
    { code: 'overADay' },
  );
});

test('a move clears the reminder, and a new note does not', async () => {
  const id = await shop.appointment('10:00');
  await shop.sql(`UPDATE appointments SET reminderSentAt = 'then'`);
  await shop.run(editAppointment, { id, notes: 'Bring a photo' });
  expect((await get(id)).reminderSentAt).toBe('then');
  await shop.run(editAppointment, { id, start: wall('11:00') });
  expect((await get(id)).reminderSentAt).toBeNull();
});

test('a bulk move compares final positions', async () => {
  const moving = [
    await get(await shop.appointment('10:00')),
    await get(await shop.appointment('10:30')),
  ];
  const staying = await shop.appointment('11:30');
  const shifted = (by) =>
    shop.read(
      findClashes,
      moving.map((one) => ({ ...one, start: one.start + by, end: one.end + by })),
    );
  expect(await shifted(30)).toEqual([]);
  expect((await shifted(75)).map(({ placement, taken }) => [placement.id, taken.id])).toEqual(
    moving.map(({ id }) => [id, staying]),
  );
});

test('a new client given to several appointments is created once', async () => {
  const ids = [await shop.appointment('10:00'), await shop.appointment('11:00')];
  await shop.run(
    editAppointments,
    ids.map((id) => ({ id, client: { name: 'Ana' } })),
  );
  expect(await shop.sql('SELECT DISTINCT clientId AS id FROM appointments')).toEqual(
    await shop.sql('SELECT id FROM clients'),
  );
  expect(await shop.sql('SELECT name FROM clients')).toEqual([{ name: 'Ana' }]);
});

test('every status can be changed back', async () => {
  const id = await shop.appointment('10:00');
  for (const status of ['done', 'cancelled', 'noshow', 'booked']) {
    await shop.run(setStatus, { ids: [id], status });
    expect((await get(id)).status).toBe(status);
  }
});

test('barbers and services in use are archived, unused ones go, and one barber stays', async () => {
  const nia = await shop.barber('Nia');
  await shop.appointment('10:00', { barberId: nia, lines: [cut] });
  expect(await shop.run(removeService, cut.serviceId)).toBe('archived');
  expect(await shop.run(removeService, beard.serviceId)).toBe('deleted');
  expect(await shop.run(removeBarber, nia)).toBe('archived');
  await expect(shop.run(removeBarber, shop.me)).rejects.toMatchObject({ code: 'lastBarber' });
  await expect(shop.appointment('12:00', { barberId: nia })).rejects.toMatchObject({
    code: 'missing',
  });
});

test('an edit that leaves the services alone keeps a total that differs from them', async () => {
  const id = await shop.appointment('10:00', { lines: [cut] });
  await shop.sql('UPDATE appointments SET totalPrice = 1200');
  await shop.run(editAppointment, { id, notes: 'Late' });
  expect((await get(id)).totalPrice).toBe(1200);
});
