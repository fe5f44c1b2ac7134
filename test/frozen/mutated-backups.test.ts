import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { BadBackup } from '../../src/book/backup/fault';
import { LISTS } from '../../src/book/backup/format';
import { readSettings } from '../../src/book/shop';
import { createFormat } from '../../src/i18n/format';
import { dumpEveryTable } from '../any-book';
import { exportText, restoreText } from '../backup';
import { openShop } from '../shop';

const BYTES = readFileSync(join(__dirname, version, 'backup.json'));
const FILE = JSON.parse(BYTES.toString());

const pathsIn = (value) =>
  Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((rest) => [key, ...rest]),
  ]);
const at = (file, path) => path.reduce((value, key) => value?.[key], file);
const anyPath = fc.constantFrom(...pathsIn(FILE));

const anyValue = fc.oneof(
  anyPath.map((path) => at(FILE, path)),
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, true, false, 0, 1, -1, 0.001, 2 ** 31, 1e308, [], {}),
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud83d', '__proto__', 'x'.repeat(5000), '24:00'),
  fc.constantFrom('2027-02-30T10:00', '2999-12-31T23:59-12:00', '1000-01-01T00:00+14:00'),
);

const changedValues = fc
  .array(fc.tuple(anyPath, anyValue), { minLength: 1, maxLength: 2 })
  .map((changes) => {
    const file = JSON.parse(BYTES.toString());
    for (const [path, value] of changes) {
      const owner = at(file, path.slice(0, -1));
      if (owner && typeof owner === 'object') owner[path.at(-1)] = structuredClone(value);
    }
    return Buffer.from(JSON.stringify(file));
  });

/** An id changed wherever it occurs, so that the references to it still agree. */
const changedId = fc
  .tuple(fc.constantFrom(...pathsIn(FILE).filter((path) => path.at(-1) === 'id')), anyValue)
  .map(([path, value]) =>
    Buffer.from(BYTES.toString().replaceAll(`"${at(FILE, path)}"`, () => JSON.stringify(value))),
  );

const changedBytes = fc
  .tuple(fc.nat(BYTES.length), fc.nat(3), fc.uint8Array({ maxLength: 3 }))
  .map(([start, removed, added]) =>
    Buffer.concat([BYTES.subarray(0, start), added, BYTES.subarray(start + removed)]),
  );

test('a mutated backup is refused with a cause and no change, or restored whole', async () => {
  const shop = await openShop();
  const outcomes = { refused: 0, restored: 0 };

  async function restoreOrRefuse(bytes) {
    const before = await shop.read(dumpEveryTable);
    const [{ reason }] = await Promise.allSettled([restoreText(shop, bytes)]);
    const after = await shop.read(dumpEveryTable);
    outcomes[reason ? 'refused' : 'restored']++;
    if (reason) {
      expect(reason).toBeInstanceOf(BadBackup);
      return expect(after).toEqual(before);
    }
    const file = JSON.parse(bytes.toString());
    for (const [name, { table }] of Object.entries(LISTS))
      expect(after[table]).toHaveLength(file[name]?.length ?? 0);
    // Whatever was let in must be fit to show, and to back up in its turn.
    expect(createFormat(await shop.read(readSettings)).money(700)).toContain('7');
    await restoreText(shop, await exportText(shop));
    expect(await shop.read(dumpEveryTable)).toEqual(after);
  }

  await fc.assert(
    fc.asyncProperty(fc.oneof(changedValues, changedId, changedBytes), restoreOrRefuse),
    { numRuns: Number(process.env.MUTATIONS ?? 500) },
  );
  expect(Math.min(outcomes.refused, outcomes.restored)).toBeGreaterThan(20);
}, 900_000);
