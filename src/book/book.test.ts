import { dumpBook } from '../../test/dump';
import { openShop } from '../../test/shop';
import { deleteAppointment } from './appointments';
import { addClient, deleteClient, searchClients } from './clients';
import { saveDeviceFact } from './device-facts';

test('a command that fails half-way leaves nothing behind, and no read sees its first half', async () => {
  const { book } = await openShop();
  const failing = book.write(async (tx) => {
    await addClient(tx, { name: 'Ana' });
    await addClient(tx, { name: ' ' });
  });
  const meanwhile = book.read(searchClients, { text: '', limit: 9 });
  await expect(failing).rejects.toMatchObject({ code: 'required' });
  expect(await meanwhile).toEqual([]);
});

test('listeners hear of a change once, after it is saved, and not of a refused one', async () => {
  const shop = await openShop();
  const listener = jest.fn();
  shop.book.subscribe(listener);
  await shop.client('Ana');
  await shop.client('').catch(() => undefined);
  expect(listener.mock.calls).toEqual([[{ records: true }]]);
});

test('Undo brings back a deleted appointment with its lines, and a wiped client whole', async () => {
  const shop = await openShop();
  const client = await shop.client('Ana', {
    phone: '+12025550143',
    notes: '"Short"\n{on top}',
    rating: 'vip',
  });
  const id = await shop.appointment('10:00', {
    client,
    lines: [await shop.service('Cut', 30, 15)],
  });
  const before = await shop.read(dumpBook);
  for (const [command, input] of [
    [deleteAppointment, id],
    [deleteClient, { id: client, cancelFuture: true }],
  ]) {
    const { undo } = await shop.book.write(command, input);
    expect(await shop.read(dumpBook)).not.toEqual(before);
    await undo();
    expect(await shop.read(dumpBook)).toEqual(before);
  }
});

test('Undo ends with the next change to the records, but not with a fact about the phone', async () => {
  const shop = await openShop();
  const first = await shop.book.write(addClient, { name: 'Ana' });
  const second = await shop.book.write(addClient, { name: 'Ben' });
  await shop.run(saveDeviceFact, { key: 'seen', value: true });
  await expect(first.undo()).rejects.toMatchObject({ code: 'undoExpired' });
  await second.undo();
  await expect(second.undo()).rejects.toMatchObject({ code: 'undoExpired' });
  expect(await shop.sql('SELECT name FROM clients')).toEqual([{ name: 'Ana' }]);
});
