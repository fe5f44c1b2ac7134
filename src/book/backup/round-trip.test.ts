import fc from 'fast-check';
import { loadSample } from '../../../dev/sample/load';
import { SIZES } from '../../../dev/sample/sizes';
import { anyBook, dumpEveryTable, loadEveryTable } from '../../../test/any-book';
import { exportText, plainBackup, restoreText, unwatched } from '../../../test/backup';
import { openShop } from '../../../test/shop';
import { countLimited } from '../limits';
import { listCopies } from './copies';
import { exportBackup } from './export';
import { goBackTo } from './restore';

async function checkRoundTrips({ schemaChange = 'SELECT 1', ...parameters }) {
  const [source, target] = [await openShop(), await openShop({ zone: 'Pacific/Kiritimati' })];
  for (const shop of [source, target]) await shop.sql(schemaChange);
  const roundTrip = fc.asyncProperty(await source.read(anyBook), async (book) => {
    await source.book.replace(loadEveryTable, book);
    await target.settings({ analyticsOn: true, guideDone: false });
    await restoreText(target, await exportText(source));
    expect(await target.read(dumpEveryTable)).toEqual(await source.read(dumpEveryTable));
  });
  await fc.assert(roundTrip, parameters);
}

test('export then restore returns every column of every table', () =>
  checkRoundTrips({ numRuns: 150 }));

test.each([
  'ALTER TABLE clients ADD birthday TEXT',
  'ALTER TABLE lines ADD discount INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE settings ADD theme TEXT',
  'CREATE TABLE products (id TEXT PRIMARY KEY, stock INTEGER)',
])('the round trip fails when the backup knows nothing of: %s', (schemaChange) =>
  expect(checkRoundTrips({ schemaChange, endOnFailure: true })).rejects.toMatchObject({
    cause: { matcherResult: { name: 'toEqual' } },
  }),
);

test('going back to the copy from before a restore returns every column of every table', async () => {
  const shop = await openShop();
  const other = plainBackup();
  other.settings.guideDone = false;
  let minute = 0;
  const goesBack = fc.asyncProperty(await shop.read(anyBook), async (book) => {
    await shop.book.replace(loadEveryTable, book);
    const before = await shop.read(dumpEveryTable);
    shop.system.resumeAt(`09:${10 + minute++}`);
    await restoreText(shop, JSON.stringify(other));
    shop.system.resumeAt(`09:${10 + minute++}`);
    await goBackTo(shop, shop.book, (await listCopies(shop))[0], unwatched);
    expect(await shop.read(dumpEveryTable)).toEqual(before);
  });
  await fc.assert(goesBack, { numRuns: 20, endOnFailure: true });
});

test('a file with the required fields alone is exported again with the same values', async () => {
  const shop = await openShop();
  const { exportedAt, ...records } = plainBackup();
  await restoreText(shop, JSON.stringify(plainBackup()));
  expect(JSON.parse(await exportText(shop))).toMatchObject({
    ...records,
    exportedAt: '2027-01-14T08:00:00.000Z',
  });
});

describe('a busy shop', () => {
  let shop;
  beforeEach(async () => {
    shop = await openShop();
    await shop.book.replace(loadSample, SIZES.small);
  });

  test('is restored whole on the free tier, above its limits', async () => {
    const free = await openShop();
    await restoreText(free, await exportText(shop));
    expect(await free.read(countLimited)).toMatchObject({ clients: 500, barbers: 5 });
    expect(await free.read(dumpEveryTable)).toEqual(await shop.read(dumpEveryTable));
  });

  test('takes bookings during an export, which shows none of them', async () => {
    const before = await exportText(shop);
    const [{ id: barberId }] = await shop.sql('SELECT id FROM barbers');
    const pieces = [];
    let saved = 0;
    let savedBeforeTheEnd;
    function append(text) {
      pieces.push(text);
      savedBeforeTheEnd = saved;
      void shop.appointment('10:00', { barberId }).then(() => saved++);
    }
    await exportBackup(shop, shop.book, { append, onProgress: unwatched });
    expect(savedBeforeTheEnd).toBeGreaterThan(0);
    expect(pieces.join('')).toBe(before);
    expect(Math.max(...pieces.map((piece) => piece.length))).toBeLessThan(before.length / 2);
  });
});
