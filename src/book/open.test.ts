import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openShop } from '../../test/shop';
import { scratchFolder } from '../../test/storage';
import { keepDailyCopy, listCopies } from './backup/copies';
import { latestSoundCopy, recover, troubleOf } from './backup/recovery';
import { tallyBook } from './backup/tally';
import { MIGRATIONS } from './migrations';
import { openBook } from './open';

let shop, file;

/** A closed book of three clients, with copies from when it had one and two. */
beforeEach(async () => {
  file = join(scratchFolder(), 'book.db');
  shop = await openShop({ file });
  for (const date of [15, 16]) {
    await shop.client(`Client ${date}`);
    shop.system.resumeAt(`2027-01-${date}T09:00`);
    await keepDailyCopy(shop, shop.read);
  }
  await shop.client('Latest');
  await shop.book.close();
});

const open = (...added) =>
  openBook(shop, { region: shop.system.region(), shopName: 'New', barberName: 'Me' }, [
    ...MIGRATIONS,
    ...added,
  ]);
const trouble = (...added) => open(...added).then(() => 'none', troubleOf);
const clients = async () => (await (await open()).read(tallyBook)).clients;
const contentOf = (name) => readFileSync(shop.storage.pathOf(name), 'hex');
const setAside = async () =>
  (await shop.storage.list()).filter((name) => name.startsWith('damaged')).map(contentOf);

test.each([
  ['overwritten', () => writeFileSync(file, 'x'.repeat(5000))],
  ['cut short', () => writeFileSync(file, readFileSync(file).subarray(0, 6000))],
  ['zeroed inside', () => writeFileSync(file, readFileSync(file).fill(0, 4096))],
  ['emptied', () => writeFileSync(file, '')],
  ['lost', () => rmSync(file)],
])('a book that was %s is not recreated, and gives way to the latest copy', async (_, damage) => {
  damage();
  expect(await trouble()).toBe('damaged');
  const damaged = contentOf('book.db');
  expect(await trouble()).toBe('damaged');
  await recover(shop, await latestSoundCopy(shop));
  expect(await clients()).toBe(2);
  expect(await setAside()).toEqual([damaged]);
});

test('a damaged copy is passed over', async () => {
  const [latest, earlier] = await listCopies(shop);
  const path = shop.storage.pathOf(latest.name);
  writeFileSync(path, readFileSync(path).fill(7, 4096 * 5, 4096 * 8));
  expect(await latestSoundCopy(shop)).toEqual(earlier);
});

test('with no copy a new book can be started, and the damaged file is kept with its journal', async () => {
  for (const { name } of await listCopies(shop)) await shop.storage.remove(name);
  writeFileSync(file, 'aa', 'hex');
  writeFileSync(`${file}-journal`, 'bb', 'hex');
  await recover(shop, null);
  expect(await clients()).toBe(0);
  expect(await setAside()).toEqual(['aa', 'bb']);
});

const UPDATE = ['ALTER TABLE clients ADD birthday TEXT'];

test('an update first copies the book as it was, and an ordinary launch does not', async () => {
  const before = contentOf('book.db');
  for (const moment of ['2027-01-17T09:00', '2027-01-17T10:00']) {
    shop.system.resumeAt(moment);
    await (await open(UPDATE)).close();
  }
  const copies = (await listCopies(shop)).filter(({ reason }) => reason === 'update');
  expect(copies.map(({ name }) => contentOf(name))).toEqual([before]);
});

test('a failed update leaves the file as it was', async () => {
  const before = contentOf('book.db');
  expect(await trouble([...UPDATE, 'DELETE FROM clients', 'DROP TABLE absent'])).toBe('unknown');
  expect(contentOf('book.db')).toBe(before);
});

test('an update waits until there is room for its copy', async () => {
  const before = contentOf('book.db');
  shop.storage.copy = () => Promise.reject(new Error('No space left on device'));
  expect(await trouble(UPDATE)).toBe('noRoom');
  expect(contentOf('book.db')).toBe(before);
});

test('a book from a newer release is left untouched', async () => {
  await (await open(UPDATE)).close();
  const before = contentOf('book.db');
  expect(await trouble()).toBe('newer');
  expect(contentOf('book.db')).toBe(before);
});
