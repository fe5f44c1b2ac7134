import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportText, unwatched } from '../../../test/backup';
import { openShop } from '../../../test/shop';
import { scratchFolder } from '../../../test/storage';
import { deleteClient } from '../clients';
import { keepCopy, keepDailyCopy, listCopies } from './copies';
import { goBackTo, readCopy } from './restore';
import { tallyBook } from './tally';

let shop;
beforeEach(async () => (shop = await openShop({ file: join(scratchFolder(), 'book.db') })));

function openAppAt(moment) {
  shop.system.resumeAt(moment);
  return keepDailyCopy(shop, shop.read);
}

const listed = async () =>
  (await listCopies(shop)).map(({ madeAt }) => new Date(madeAt).toISOString().slice(0, 16));

async function filesHolding(text) {
  const names = await shop.storage.list();
  return names.filter((name) => readFileSync(shop.storage.pathOf(name)).includes(text));
}

test('an empty book is not copied, and a used one once a day', async () => {
  await openAppAt('08:00');
  await shop.client('Ana');
  await Promise.all([openAppAt('09:00'), openAppAt('09:00')]);
  await openAppAt('23:59');
  await openAppAt('2027-01-15T00:00');
  expect(await listed()).toEqual(['2027-01-15T00:00', '2027-01-14T09:00']);
});

test('the last seven daily copies are kept', async () => {
  await shop.client('Ana');
  for (let date = 10; date < 20; date++) await openAppAt(`2027-01-${date}T09:00`);
  expect(await listed()).toEqual([19, 18, 17, 16, 15, 14, 13].map((n) => `2027-01-${n}T09:00`));
});

test('a deleted client leaves the book at once, and every file within 30 days', async () => {
  const id = await shop.client('Zebedee');
  await openAppAt('09:00');
  await keepCopy(shop, shop.read, 'restore');
  await exportText(shop);
  await shop.run(deleteClient, { id, cancelFuture: false });
  expect(await filesHolding('Zebedee')).toEqual([
    expect.stringMatching(/^daily/),
    expect.stringMatching(/^restore/),
  ]);
  await openAppAt('2027-02-13T09:00');
  expect(await filesHolding('Zebedee')).toEqual([]);
});

test('a copy made while the clock was years ahead does not stay for years', async () => {
  await shop.client('Ana');
  await openAppAt('2031-01-14T09:00');
  await openAppAt('2027-01-14T09:00');
  expect(await listed()).toEqual(['2027-01-14T09:00']);
});

test('a copy that fails half way leaves no file, and old ones still expire', async () => {
  await shop.client('Ana');
  await openAppAt('09:00');
  shop.storage.copy = async (_, to) => {
    writeFileSync(shop.storage.pathOf(to), 'half');
    throw new Error('No space left on device');
  };
  await expect(openAppAt('2027-03-01T09:00')).rejects.toThrow('No space');
  expect(await shop.storage.list()).toEqual(['book.db']);
});

test.each([1, 3])(
  '%i saves during a copy do not wait for it, and do not tear it',
  async (saves) => {
    await shop.client('Ana');
    const { copy } = shop.storage;
    let left = saves;
    shop.storage.copy = async (from, to) => {
      if (left-- <= 0) return copy(from, to);
      await shop.appointment('10:00');
      writeFileSync(shop.storage.pathOf(to), 'torn');
    };
    await openAppAt('09:00');
    const [made] = await listCopies(shop);
    expect(await readCopy(shop, made, tallyBook)).toMatchObject({ appointments: saves });
  },
);

test('the oldest copy can be gone back to, though the new safety copy then pushes it out', async () => {
  for (const hour of [10, 11, 12]) {
    shop.system.resumeAt(`${hour}:00`);
    await shop.client(`Client ${hour}`);
    await keepCopy(shop, shop.read, 'restore');
  }
  shop.system.resumeAt('13:00');
  await goBackTo(shop, shop.book, (await listCopies(shop))[2], unwatched);
  expect(await shop.sql('SELECT name FROM clients')).toEqual([{ name: 'Client 10' }]);
  expect(await listed()).toEqual([13, 12, 11].map((hour) => `2027-01-14T${hour}:00`));
});

test.each(['', 'not a database'])(
  'going back to a copy holding %j changes nothing',
  async (junk) => {
    await shop.client('Ana');
    await openAppAt('09:00');
    const [copy] = await listCopies(shop);
    writeFileSync(shop.storage.pathOf(copy.name), junk);
    await expect(goBackTo(shop, shop.book, copy, unwatched)).rejects.toThrow();
    expect(await shop.sql('SELECT name FROM clients')).toEqual([{ name: 'Ana' }]);
  },
);
