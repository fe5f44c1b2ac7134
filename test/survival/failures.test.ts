import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS } from '../../src/book/migrations';
import { openSqlite } from '../database';
import { scratchFolder } from '../storage';
import { faultyStorage, starve } from './faults';
import { tableReader } from './records';
import { openSeededShop, play } from './sequence';
import { STEPS } from './steps';

const writesBut = (...others) =>
  STEPS.flatMap(({ kind, name }) => (kind === 'query' || others.includes(name) ? [] : name));

/**
 * Plays new books until each of those steps has failed and then gone through. A failure must change
 * nothing, and the reference goes on checking every later step, Undo included.
 */
async function spoilEach(names, spoilerFor) {
  const left = new Set(names);
  for (let seed = 1; left.size > 0 && seed <= 200; seed++) {
    const { storage, spoil } = spoilerFor(left);
    let spoilt;
    function attempt(run, shop, { kind, name }) {
      spoilt = false;
      if (kind === 'query') return run();
      const before = JSON.stringify(shop.tables());
      return spoil({ name, shop }, run, () => {
        spoilt = true;
        expect(JSON.stringify(shop.tables())).toBe(before);
        expect(shop.storage.db.raw.inTransaction).toBe(false);
      });
    }
    for await (const { step, refusal } of play(seed, 80, { storage, attempt }))
      if (spoilt && !refusal) left.delete(step.name);
  }
  expect([...left]).toEqual([]);
}

test('whichever statement of a step fails, it is reported, nothing changes and the book goes on', () => {
  const failed = new Set();
  return spoilEach(writesBut('moveClock'), () => {
    const { storage, failInTurn } = faultyStorage({ failed });
    return { storage, spoil: ({ name }, run, check) => failInTurn(name, run, check) };
  });
});

test('on a full disk a write says so, changes nothing, and works once there is room', () =>
  spoilEach(writesBut('moveClock', 'exportBackup', 'keepDailyCopy'), (left) => ({
    spoil: ({ name, shop }, run, check) => (left.has(name) ? starve(shop, run, check) : run()),
  })));

describe('whichever statement fails', () => {
  let file, storage, failInTurn;
  beforeEach(() => {
    file = join(scratchFolder(), 'book.db');
    ({ storage, failInTurn } = faultyStorage({ file }));
  });

  function content() {
    const { raw } = openSqlite(file);
    const found = { version: raw.pragma('user_version', { simple: true }), ...tableReader(raw)() };
    raw.close();
    return found;
  }

  async function launch(migrations = MIGRATIONS) {
    await (await openSeededShop(1, storage, migrations)).book.close();
    return content();
  }

  test('in the first launch, the next makes the same new shop', async () => {
    const whole = await launch();
    expect(whole).toMatchObject({ version: MIGRATIONS.length, barbers: [{ name: 'Me' }] });
    rmSync(file);
    await failInTurn('launch', launch, async () => {
      expect(await launch()).toEqual(whole);
      rmSync(file);
    });
  });

  test('in an update, each migration is wholly in or wholly out', async () => {
    const next = ['ALTER TABLE clients ADD nickname TEXT', 'UPDATE clients SET nickname = name'];
    const migrations = [...MIGRATIONS, next];
    function updateTo(version = migrations.length) {
      copyFileSync('test/frozen/1.0.0/book.db', file);
      return launch(migrations.slice(0, version));
    }
    const stages = [];
    for (const index of migrations.keys()) stages.push(await updateTo(index + 1));
    const check = () => expect(stages).toContainEqual(content());
    expect((await failInTurn('update', updateTo, check)).clients[0]).toHaveProperty('nickname');
  });
});
