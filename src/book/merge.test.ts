import { dumpBook } from '../../test/dump';
import { openShop } from '../../test/shop';
import { getClient } from './clients';
import { findTwins, mergeClients } from './merge';
import { insert } from './rows';

test('a merge keeps every appointment, wait, note, name and phone, and can be undone', async () => {
  const shop = await openShop();
  const id = await shop.client('Pepe', { phone: '+34612345678', notes: 'Low fade' });
  const otherId = await shop.client('José Gil', {
    phone: '+34699111222',
    notes: 'No gel',
    rating: 'vip',
  });
  await shop.appointment('10:00', { client: id });
  await shop.appointment('11:00', { client: otherId, status: 'done' });
  await shop.run((tx) =>
    insert(tx, 'waitlist', [
      {
        id: 'wait',
        clientId: otherId,
        serviceIds: [],
        days: [21000],
        partOfDay: 'any',
        createdAt: tx.stamp,
      },
    ]),
  );
  const before = await shop.read(dumpBook);

  const { undo } = await shop.book.write(mergeClients, {
    id,
    otherId,
    name: 'José Gil',
    phone: '+34699111222',
  });
  const { clients, appointments, waitlist } = await shop.read(dumpBook);
  expect(clients).toMatchObject([
    {
      id,
      name: 'José Gil',
      folded: 'jose gil',
      phoneKey: '+34699111222',
      rating: 'vip',
      notes: 'Low fade\nNo gel\nPepe\n+34612345678',
    },
  ]);
  expect([...appointments, ...waitlist].map(({ clientId }) => clientId)).toEqual([id, id, id]);

  await undo();
  expect(await shop.read(dumpBook)).toEqual(before);
});

test('what both records say is kept once', async () => {
  const shop = await openShop();
  const id = await shop.client('Jose', { phone: '+525512345678', notes: 'Low fade' });
  const otherId = await shop.client('José Gil', { phone: '+5215512345678', notes: 'Low fade' });
  await shop.run(mergeClients, { id, otherId, name: 'José Gil', phone: '+525512345678' });
  expect((await shop.read(getClient, id)).notes).toBe('Low fade');
});

test('a merge is refused rather than cut notes short or remove the only record', async () => {
  const shop = await openShop();
  const id = await shop.client('Ana', { notes: 'a'.repeat(1500) });
  const otherId = await shop.client('Ana', { notes: 'b'.repeat(1500) });
  const identity = { id, name: 'Ana', phone: null };
  await expect(shop.run(mergeClients, { ...identity, otherId })).rejects.toThrow('tooLong');
  await expect(shop.run(mergeClients, { ...identity, otherId: id })).rejects.toThrow('missing');
  expect(await shop.sql('SELECT id FROM clients')).toHaveLength(2);
});

test('likely duplicates share a phone and a like name, or a whole name, and are not a family', async () => {
  const shop = await openShop();
  for (const name of ['José Gil', 'Jose', 'José Gil Jr', 'Marta Gil'])
    await shop.client(name, { phone: '+34612345678' });
  for (const name of ['Ana Ruiz', 'Ruiz, Ana', 'Ana Soto']) await shop.client(name);
  expect(
    (await shop.read(findTwins)).map(({ pair, shared }) => [
      shared,
      ...pair.map(({ name }) => name),
    ]),
  ).toEqual([
    ['samePhone', 'Jose', 'José Gil'],
    ['sameName', 'Ana Ruiz', 'Ruiz, Ana'],
  ]);
});
