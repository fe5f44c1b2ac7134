import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { bookingsOn } from '../../src/book/bookings';
import { hasPro } from '../../src/book/plan';
import { dumpEveryTable } from '../any-book';
import { exportText, restoreText } from '../backup';
import { openSqlite } from '../database';
import { openShop } from '../shop';
import { scratchFolder } from '../storage';
import { day, wall } from '../system';

const releases = readdirSync(__dirname).filter((name) => /^\d/.test(name));
const schemaOf = (shop) => shop.sql('SELECT name, sql FROM sqlite_schema ORDER BY name');

test('this release is frozen', () => expect(releases).toContain(version));

describe.each(releases)('release %s', (release) => {
  const backup = readFileSync(join(__dirname, release, 'backup.json'), 'utf8');
  function thaw() {
    const file = join(scratchFolder(), 'book.db');
    copyFileSync(join(__dirname, release, 'book.db'), file);
    return file;
  }

  test('left a value in every column of every table', async () => {
    const tables = await dumpEveryTable({ all: openSqlite(thaw()).execute });
    const unfilled = Object.entries(tables).flatMap(([table, rows]) =>
      Object.keys(rows[0] ?? { '*': null })
        .filter((column) => rows.every((row) => row[column] === null))
        .map((column) => `${table}.${column}`),
    );
    expect(unfilled).toEqual([]);
  });

  test('has a database that opens whole, with the schema of a new one', async () => {
    const shop = await openShop({ file: thaw() });
    expect(await schemaOf(shop)).toEqual(await schemaOf(await openShop()));
    expect(await shop.sql('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(JSON.parse(await exportText(shop))).toMatchObject(JSON.parse(backup));
    expect(await shop.read(hasPro)).toBe(true);
  });

  test('has a backup that restores to the same book', async () => {
    const [opened, restored] = [await openShop({ file: thaw() }), await openShop()];
    await restoreText(restored, backup);
    expect(await restored.read(dumpEveryTable)).toEqual(await opened.read(dumpEveryTable));
    expect(await schemaOf(restored)).toEqual(await schemaOf(opened));
    const friday = day('2027-01-08');
    expect(await restored.read(bookingsOn, { from: friday, to: friday })).toMatchObject([
      {
        client: { name: 'José Muñoz' },
        end: wall('2027-01-09T01:00'),
        lines: [{ price: 1550 }, { price: 4000, processingMin: 30 }],
        totalPrice: 5550,
        tip: 250,
        commissionRate: 4250,
      },
    ]);
  });
});
