import fc from 'fast-check';
import { openShop } from '../../test/shop';
import { testVendors } from '../../test/vendors';
import { followClock, planOf, verify } from '../domain/plan';
import { DAY_MS } from '../domain/time';
import { noteClock, readPlan, saveBillingStatus } from './plan';

async function openWithStore() {
  const shop = await openShop();
  const { billing, backend } = testVendors(shop.system);
  return {
    shop,
    billing,
    backend,
    ask: async (request) => shop.run(saveBillingStatus, await billing[request]()),
    /** Opens the app at that time with no network, and gives the plan. */
    async planAt(iso) {
      shop.system.resumeAt(iso);
      await shop.run(noteClock);
      return shop.read(readPlan);
    },
  };
}

const FREE = { pro: false, standing: 'free' };
const PAID = { pro: true, standing: 'paid' };
const ENDED = { pro: false, standing: 'trialEnded' };
const UNVERIFIED = { pro: false, standing: 'unverified' };
const trial = (daysLeft) => ({ pro: true, standing: 'trial', daysLeft });

test('the trial lasts 7 days to the minute, however lately it was verified, and comes once', async () => {
  const { ask, planAt } = await openWithStore();
  expect(await ask('getStatus')).toEqual(FREE);
  expect(await ask('startTrial')).toEqual(trial(7));
  await planAt('2027-01-21T07:59');
  expect(await ask('getStatus')).toEqual(trial(1));
  expect(await planAt('2027-01-21T08:00')).toEqual(ENDED);
  expect(await ask('startTrial')).toEqual(ENDED);
  expect(await ask('restore')).toEqual(ENDED);
});

test('a subscription is honoured for 7 days offline, and comes back with the next check', async () => {
  const { billing, ask, planAt } = await openWithStore();
  await billing.change({ paid: 1, onThisPhone: 1 });
  await ask('getStatus');
  expect(await planAt('2027-01-21T07:59')).toEqual(PAID);
  expect(await planAt('2027-01-21T08:00')).toEqual(UNVERIFIED);
  expect(await ask('getStatus')).toEqual(PAID);
});

test('a purchase from another phone counts once it is restored, even after a used trial', async () => {
  const { billing, ask, planAt } = await openWithStore();
  await ask('startTrial');
  await planAt('2027-03-01T08:00');
  await billing.change({ paid: 1, onThisPhone: 0 });
  expect((await ask('getStatus')).pro).toBe(false);
  expect(await ask('restore')).toEqual(PAID);
});

test('a refused trial leaves the free tier, and the trial unspent', async () => {
  const { backend, ask } = await openWithStore();
  await backend.setCondition('refusing');
  expect(await ask('startTrial')).toEqual(FREE);
  await backend.setCondition('online');
  expect(await ask('startTrial')).toEqual(trial(7));
});

test('setting the clock back adds nothing to a trial, though billing still calls it live', async () => {
  const { ask, planAt } = await openWithStore();
  await ask('startTrial');
  expect(await planAt('2027-01-19T08:00')).toEqual(trial(2));
  expect(await planAt('2026-06-01T08:00')).toEqual(trial(2));
  expect(await ask('getStatus')).toEqual(trial(2));
  expect(await planAt('2026-06-03T08:00')).toEqual(ENDED);
  expect(await planAt('2026-01-01T08:00')).toEqual(ENDED);
  expect(await ask('restore')).toEqual(ENDED);
});

test('however the clock jumps, a trial or a cached subscription ends after 7 days forward', () => {
  const jumps = fc.array(fc.integer({ min: -30 * DAY_MS, max: 5 * DAY_MS }), { size: 'medium' });
  fc.assert(
    fc.property(jumps, fc.constantFrom(7 * DAY_MS, null), (steps, trialEnds) => {
      let entitlement = verify(null, { pro: true, trialEnds }, 0);
      let forward = 0;
      for (const step of steps) {
        entitlement = followClock(entitlement, entitlement.seenAt + step);
        forward += Math.max(0, step);
        expect(planOf(entitlement).pro).toBe(forward < 7 * DAY_MS);
      }
    }),
  );
});

test('an answer from billing leaves the last Undo on offer', async () => {
  const { shop, ask, planAt } = await openWithStore();
  const { undo } = await shop.book.write((tx) => tx.run("UPDATE barbers SET name = 'Luis'"));
  await ask('startTrial');
  await planAt('2027-01-14T08:01');
  await undo();
  expect(await shop.sql('SELECT name FROM barbers')).toEqual([{ name: 'Me' }]);
  expect(await shop.read(readPlan)).toEqual(trial(7));
});
