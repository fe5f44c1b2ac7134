import { openShop } from '../../test/shop';
import { wall } from '../../test/system';
import { clientsWithPhone, deleteClient, searchClients } from './clients';
import { readProfile } from './habits';
import { likelyClients } from './history';

test.each([
  ['MUÑ', ['José Muñoz']],
  ['munoz jo', ['José Muñoz']],
  ['obrien', ['Ana O’Brien']],
  ['07400 123', ['Ana O’Brien']],
  ['(202) 555', ['José Muñoz']],
  ['oz', []],
  [`x' OR 1=1 --`, []],
  ['', ['Ana O’Brien', 'José Muñoz']],
])('a search for %j finds %j', async (text, names) => {
  const shop = await openShop();
  await shop.client('José Muñoz', { phone: '+12025550143' });
  await shop.client('Ana O’Brien', { phone: '+447400123456' });
  expect((await shop.read(searchClients, { text, limit: 9 })).map(({ name }) => name)).toEqual(
    names,
  );
});

test('deleting wipes the person, keeps the revenue and cancels only what is ahead', async () => {
  const shop = await openShop();
  const id = await shop.client('Ana', { phone: '+12025550143', notes: 'Allergic', rating: 'vip' });
  const lines = [await shop.service('Cut', 30, 15)];
  await shop.appointment('2027-01-07T10:00', { client: id, lines, status: 'done' });
  await shop.appointment('10:00', { client: id, lines });
  await shop.run(deleteClient, { id, cancelFuture: true });

  expect(JSON.stringify(await shop.sql('SELECT * FROM clients'))).not.toMatch(
    /Ana|5550143|Allergic|vip/i,
  );
  expect(await shop.read(readProfile, id)).toMatchObject({ deleted: true, spent: 1500 });
  expect(await shop.read(clientsWithPhone, '+12025550143')).toEqual([]);
  expect(await shop.sql('SELECT status FROM appointments ORDER BY start')).toEqual([
    { status: 'done' },
    { status: 'cancelled' },
  ]);
});

test('regulars of that weekday and hour are suggested first, and nobody who is already booked', async () => {
  const shop = await openShop();
  for (const [name, start] of [
    ['Ana', '2026-12-14T17:00'],
    ['Ben', '2026-12-17T10:30'],
    ['Caio', '2026-12-17T10:00'],
  ]) {
    const client = await shop.client(name);
    await shop.appointment(start, { client, status: 'done' });
    if (name === 'Caio') await shop.appointment('2027-01-20T10:00', { client });
  }
  expect(
    (await shop.read(likelyClients, { start: wall('10:00'), barberId: shop.me })).map(
      ({ name }) => name,
    ),
  ).toEqual(['Ben', 'Ana']);
});
