import { buildSync } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { seeded } from '../../dev/sample/random';
import { listCopies } from '../../src/book/backup/copies';
import { queryFile } from '../../src/book/backup/scratch';
import { updateSettings } from '../../src/book/shop';
import { scratchFolder, testStorage } from '../storage';
import { openSeededShop, play } from './sequence';

const { SURVIVAL_KILLS = 8 } = process.env;
const WRITER = '.cache/survival/writer.cjs';

const random = seeded(20_270_114);
const kills = Array.from({ length: Number(SURVIVAL_KILLS) }, (_, index) => ({
  seed: index + 1,
  // Skewed, so that some kills fall in the first launch.
  steps: Math.floor(100 * random.next() ** 2),
  delayMs: Math.floor(30 * random.next()),
}));

beforeAll(() => {
  buildSync({
    entryPoints: [join(__dirname, 'writer.ts')],
    outfile: WRITER,
    bundle: true,
    keepNames: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
});

/** Gives the number of steps that the writer acknowledged before it died. */
async function killWriter(file, { seed, steps, delayMs }) {
  const writer = spawn(process.execPath, [WRITER, file, seed], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  function kill() {
    // Every other kill waits for a write to be under way, which its journal shows.
    const waits = seed % 2 === 0 && writer.exitCode === null && !existsSync(`${file}-journal`);
    if (waits) setImmediate(kill);
    else writer.kill('SIGKILL');
  }
  let acknowledged = -1;
  let timer;
  writer.stdout.on('data', (dots) => {
    acknowledged += dots.length;
    if (acknowledged >= steps) timer ??= setTimeout(kill, delayMs);
  });
  expect(await once(writer, 'close')).toEqual([null, 'SIGKILL']);
  return acknowledged;
}

/** The same seed's book, played here, after that many steps and after the one that was under way. */
async function rightBooks(seed, acknowledged) {
  const books = [(await openSeededShop(seed)).tables()];
  for await (const { shop } of play(seed, acknowledged + 1)) books.push(shop.tables());
  return books.slice(-2);
}

test.each(kills)(
  'writer $seed, killed $delayMs ms after step $steps, leaves a sound book with every acknowledged write',
  async (kill) => {
    const folder = scratchFolder();
    const file = join(folder, 'book.db');
    const acknowledged = await killWriter(file, kill);

    const shop = await openSeededShop(kill.seed, testStorage(file));
    expect(await rightBooks(kill.seed, acknowledged)).toContainEqual(shop.tables());
    for (const { name } of [{ name: 'book.db' }, ...(await listCopies(shop))]) {
      const verdict = await queryFile(shop, name, (tx) => tx.all('PRAGMA integrity_check'));
      expect(verdict).toEqual([{ integrity_check: 'ok' }]);
    }
    await shop.book.write(updateSettings, { shopName: 'Open again' });
    await shop.book.close();
    rmSync(folder, { recursive: true });
  },
);
