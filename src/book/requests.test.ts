import { openShop } from '../../test/shop';
import { wall } from '../../test/system';
import { isoWall } from '../domain/time';
import { judgeRequest } from './requests';

async function morningShop() {
  const shop = await openShop();
  await shop.hours('09:00', '12:00');
  await shop.settings({ slotStepMin: 30 });
  const lines = [await shop.service('Cut', 60, 15)];
  await shop.appointment('10:00', { lines });
  async function judge(start, more = {}) {
    const verdict = await shop.read(judgeRequest, {
      start: wall(start),
      lines,
      barberId: null,
      ...more,
    });
    return { ...verdict, nearest: verdict.nearest.map((slot) => isoWall(slot.start).slice(8)) };
  }
  return { shop, judge };
}

test('a time is free, taken, outside the hours or past', async () => {
  const { judge } = await morningShop();
  expect((await judge('09:00')).state).toBe('free');
  expect(await judge('09:10')).toMatchObject({
    state: 'taken',
    clashes: [{ taken: { start: wall('10:00') } }],
  });
  expect((await judge('11:30')).state).toBe('closed');
  expect((await judge('2027-01-13T09:00')).state).toBe('past');
});

test('the nearest times spill into the next day when this one has too few', async () => {
  const { judge } = await morningShop();
  expect((await judge('10:00')).nearest).toEqual(['14T09:00', '14T11:00', '15T09:00']);
});

test('the usual barber is preferred while free, and a named one is never swapped', async () => {
  const { shop, judge } = await morningShop();
  const leo = await shop.barber('Leo');
  expect(await judge('09:00', { usualBarberId: leo })).toMatchObject({
    state: 'free',
    barberId: leo,
  });
  expect(await judge('10:00', { usualBarberId: shop.me })).toMatchObject({
    state: 'free',
    barberId: leo,
  });
  expect(await judge('10:00', { barberId: shop.me })).toMatchObject({
    state: 'taken',
    barberId: shop.me,
  });
});
