import { readdirSync, readFileSync } from 'node:fs';
import { play } from './sequence';
import { STEPS } from './steps';

const { SURVIVAL_STEPS = 5000, SURVIVAL_SEED = 1 } = process.env;
// Short enough that reading the whole book after each step stays cheap.
const STEPS_PER_BOOK = 200;
const REFUSALS = ['clientsLimit', 'servicesLimit', 'barbersLimit', 'lastBarber', 'undoExpired'];
const A_DAY_MS = 86_400_000;

test(
  `the book agrees with the reference after each of ${SURVIVAL_STEPS} random steps`,
  async () => {
    const books = SURVIVAL_STEPS / STEPS_PER_BOOK;
    const unseen = new Set([...STEPS.map(({ name }) => name), ...REFUSALS]);
    // A short run goes on until each step has gone through and each of those refusals has come up.
    for (let book = 0; book < books || (unseen.size > 0 && book < 200); book++) {
      for await (const { step, refusal } of play(Number(SURVIVAL_SEED) + book, STEPS_PER_BOOK))
        unseen.delete(refusal ?? step.name);
    }
    expect([...unseen]).toEqual([]);
  },
  A_DAY_MS,
);

/** These take a `tx` too, but run only as parts of a step. */
const PARTS = `insert update inTransaction migrate versionOf createShopIfNew enforceLimits
  watchTables unwatchTables revertLogged keepLatestChange forgetChanges countRows eachPage checkSound
  selectBookings placementsDuring exceptionsOn readOpenHours listBarbers listServices`.split(/\s+/);

test('every command and query in src/book has a step in test/survival/steps', () => {
  const takesTx = /^export (?:async function|function|const) (\w+)[^(;]*\(\s*tx\b/gm;
  const exported = readdirSync('src/book', { recursive: true })
    .filter((file) => file.endsWith('.ts'))
    .flatMap((file) => [...readFileSync(`src/book/${file}`, 'utf8').matchAll(takesTx)])
    .map(([, name]) => name);
  const covered = STEPS.filter(({ kind }) => kind !== 'event').map(({ name }) => name);
  expect([...covered, ...PARTS].sort()).toEqual(exported.sort());
});
