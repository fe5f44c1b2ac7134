import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { inspect } from 'node:util';
import { seeded } from '../../dev/sample/random';
import { openBook } from '../../src/book/open';
import { Refusal } from '../../src/domain/refusal';
import { testStorage } from '../storage';
import { REGION } from '../system';
import { inputsFor } from './inputs';
import { assertSameRecords, tableReader } from './records';
import { Reference, Refused, ZONE } from './reference';
import type { Step } from './step';
import { STEPS } from './steps';
import { holdToLimits } from './steps/plan';

const OPENED_AT = Date.parse('2027-01-14T08:00+05:45');
const SLIPS = 0.04;
const WEIGHTS = { undo: 8, bookAppointment: 5, editAppointment: 3, addService: 5, saveWait: 3 };

/** Each seed favours some steps and neglects others, which is how a short run reaches a limit. */
function stepPicker(random) {
  const tickets = STEPS.flatMap((step) => {
    const favour = 40 * (WEIGHTS[step.name] ?? 1) * random.next() ** 3;
    return Array(step.kind === 'query' ? 2 : Math.ceil(favour)).fill(step);
  });
  return (): Step => random.pick(tickets);
}

const firstRun = { region: REGION, shopName: 'My barbershop', barberName: 'Me' };

/** The same seed gives the same ids, in any process. */
export async function openSeededShop(seed: number, storage = testStorage(), migrations?) {
  const system = { now: () => OPENED_AT, zone: () => ZONE, newId: seeded(seed).id };
  const book = await openBook({ storage, system }, firstRun, migrations);
  return { book, storage, system, tables: tableReader(storage.db.raw), undos: [], backups: [] };
}

function predict(ref: Reference, step: Step, input) {
  const before = ref.records;
  try {
    const answer = step.model(ref, input);
    if (step.kind === 'command' && ref.records !== before) {
      holdToLimits(ref, before);
      ref.undoable = ref.instant;
    }
    return { answer };
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    ref.records = before;
    return { refusal: error.message };
  }
}

const shown = (value) => inspect(value, { depth: 6, sorted: true, maxArrayLength: null });

/** Takes the step in the book and in the reference, which must agree. Gives the refusal, if any. */
async function take(shop, ref: Reference, step: Step, input, attempt) {
  const { answer, refusal } = await attempt(() => step.run(shop, input), shop, step).then(
    (answer) => ({ answer }),
    (error) => (error instanceof Refusal ? { refusal: error.code } : Promise.reject(error)),
  );
  const { device, ...records } = shop.tables();
  ref.newId = (table) =>
    records[table].find(({ id }) => !ref.find(table, id))?.id ?? `#${ref.records[table].length}`;
  const expected = predict(ref, step, input);
  assert.equal(refusal, expected.refusal);
  assertSameRecords(records, ref.records);
  if (expected.answer !== undefined) assert.equal(shown(answer), shown(expected.answer));
  const offered = shop.undos.at(-1)?.madeAt === ref.instant;
  assert.equal(offered, ref.undoable === ref.instant, 'Undo goes with a change to the records');
  return refusal;
}

/**
 * Plays random steps on a new book, and yields after each. It throws once the book and the reference
 * differ. `attempt` stands between a step and the book, so that it can make the step fail first.
 */
export async function* play(
  seed: number,
  length: number,
  { storage = testStorage(), attempt = (run) => run() } = {},
) {
  const shop = await openSeededShop(seed, storage);
  const ref = new Reference(shop.tables(), OPENED_AT);
  shop.system.now = () => ref.instant;
  // Small seeds all begin with small numbers.
  const random = seeded((seed * 1_000_000_007) % 2_147_483_647);
  const any = inputsFor(random, ref, SLIPS);
  const nextStep = stepPicker(random);
  try {
    for (let taken = 0; taken < length;) {
      const step = nextStep();
      // Each step has an instant of its own, by which a copy, a backup or an Undo is known.
      ref.past.set(++ref.instant, ref.records);
      const input = await step.draw(any, shop);
      if (input === undefined) continue;
      taken++;
      const refusal = await take(shop, ref, step, input, attempt).catch((cause) => {
        const given = inspect(input, { depth: 6, maxStringLength: 70 });
        const place = `Seed ${seed}, step ${taken}: ${step.name}(${given})`;
        throw new Error(`${place}\n${cause.message}`, { cause });
      });
      yield { step, refusal, shop };
    }
  } finally {
    await shop.book.close();
    rmSync(dirname(storage.pathOf('copies')), { recursive: true });
  }
}
