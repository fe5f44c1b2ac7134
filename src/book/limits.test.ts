import { openShop } from '../../test/shop';
import { reactivateBarber, removeBarber } from './barbers';
import { addClients, deleteClient, editClient } from './clients';
import { countLimited, roomFor } from './limits';
import { reactivateService, removeService } from './services';

const people = (count) =>
  Array.from({ length: count }, (_, index) => ({ name: `Client ${index}` }));

test('the 51st client is refused, alone or with a booking, and nothing of it is kept', async () => {
  const shop = await openShop();
  await shop.run(addClients, people(49));
  expect(await shop.read(roomFor, 'clients')).toBe(1);
  const id = await shop.client('Fiftieth');

  await expect(shop.client('Ana')).rejects.toThrow('clientsLimit');
  await expect(shop.appointment('10:00', { client: { name: 'Ana' } })).rejects.toThrow(
    'clientsLimit',
  );
  expect(await shop.sql('SELECT * FROM appointments')).toEqual([]);

  await shop.appointment('10:00', { client: null });
  await shop.run(deleteClient, { id, cancelFuture: false });
  await shop.client('Ana');
  expect((await shop.read(countLimited)).clients).toBe(50);
});

test('"Me" counts as one of 3 barbers, and reactivating counts as adding', async () => {
  const shop = await openShop();
  const luis = await shop.barber('Luis');
  await shop.barber('Rui');
  await expect(shop.barber('Eva')).rejects.toThrow('barbersLimit');

  await shop.appointment('10:00', { barberId: luis });
  await shop.run(removeBarber, luis);
  await shop.barber('Eva');
  await expect(shop.run(reactivateBarber, luis)).rejects.toThrow('barbersLimit');
});

test('only active services count toward the 15', async () => {
  const shop = await openShop();
  const cut = await shop.service('Cut', 30, 15);
  await shop.appointment('10:00', { lines: [cut] });
  await shop.run(removeService, cut.serviceId);
  for (let index = 0; index < 15; index++) await shop.service(`Service ${index}`, 30, 15);

  await expect(shop.service('Beard', 20, 8)).rejects.toThrow('servicesLimit');
  await expect(shop.run(reactivateService, cut.serviceId)).rejects.toThrow('servicesLimit');
});

test('after a lapse every record can be edited, booked and brought back by Undo, but none added', async () => {
  const shop = await openShop();
  await shop.goPro();
  const [id] = await shop.run(addClients, people(60));
  expect(await shop.read(roomFor, 'clients')).toBe(Infinity);
  shop.system.resumeAt('2027-02-01T08:00');

  await shop.run(editClient, { id, name: 'Ana' });
  await shop.appointment('2027-02-02T10:00', { client: id });
  await (await shop.book.write(deleteClient, { id, cancelFuture: true })).undo();
  await expect(shop.client('Eva')).rejects.toThrow('clientsLimit');
  expect((await shop.read(countLimited)).clients).toBe(60);
  expect(await shop.read(roomFor, 'clients')).toBe(0);
});
