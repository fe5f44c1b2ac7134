import fc from 'fast-check';
import { dumpBook } from '../../test/dump';
import { openShop } from '../../test/shop';
import { day, time, wall } from '../../test/system';
import { isoTime, isoWall, timeOf } from '../domain/time';
import { offersIn, partOfDayAt } from '../domain/waitlist';
import { editAppointment, setStatus } from './appointments';
import { findFreeSlots, outsideHours } from './availability';
import { removeBarber } from './barbers';
import { findClashes } from './clashes';
import { addClients, deleteClient } from './clients';
import { findOpenings, markOpeningsSeen, readWaitlist, saveWait } from './waitlist';

const TODAY = day('2027-01-14');

let shop, cut;

beforeEach(async () => {
  shop = await openShop();
  await shop.hours('10:00', '18:00');
  cut = await shop.service('Cut', 30, 20);
});

const want = (more = {}) => ({
  barberId: null,
  serviceIds: [cut.serviceId],
  days: [TODAY],
  partOfDay: 'any',
  ...more,
});

async function wait(name, more = {}) {
  const client = await shop.client(name);
  await shop.run(saveWait, { client, ...want(more) });
  return client;
}

/** Books the day solid, with one appointment between each pair of times. Gives their ids by start. */
async function fill(times, barberId = shop.me) {
  const ids = {};
  for (const [index, start] of times.slice(0, -1).entries()) {
    const lengthMin = time(times[index + 1]) - time(start);
    ids[start] = await shop.appointment(start, { barberId, lengthMin });
  }
  return ids;
}

const cancel = (id) => shop.book.write(setStatus, { ids: [id], status: 'cancelled' });
const waiting = async () => (await shop.read(readWaitlist)).map(({ client }) => client.name);

const news = async () =>
  (await shop.read(readWaitlist))
    .filter(({ isNews }) => isNews)
    .flatMap(({ client, offers }) =>
      offers.map(({ start }) => `${client.name} ${isoTime(timeOf(start))}`),
    );

const dismiss = async () =>
  shop.run(
    markOpeningsSeen,
    (await shop.read(readWaitlist)).map(({ id }) => id),
  );

describe('time that comes free', () => {
  test('fits those whose day, part of day and services it suits, first come first', async () => {
    const ids = await fill(['10:00', '11:00', '11:30', '18:00']);
    const colour = await shop.service('Colour', 60, 50);
    await wait('Zoe', { partOfDay: 'morning' });
    await wait('Afternoon', { partOfDay: 'afternoon' });
    await wait('Too long', { serviceIds: [colour.serviceId] });
    await wait('Tomorrow', { days: [TODAY + 1] });
    await wait('Ana');
    expect(await news()).toEqual([]);
    await cancel(ids['11:00']);
    expect(await news()).toEqual(['Zoe 11:00', 'Ana 11:00']);
  });

  test('counts when a move frees it, even between two slot steps', async () => {
    const ids = await fill(['10:00', '10:50', '11:20', '18:00']);
    await wait('Ana');
    await shop.run(editAppointment, { id: ids['10:50'], start: wall('2027-01-15T10:00') });
    expect(await news()).toEqual(['Ana 10:50']);
  });

  test('must be the wanted barber’s, unless that barber has left', async () => {
    const nia = await shop.barber('Nia');
    await fill(['10:00', '18:00'], nia);
    const ids = await fill(['10:00', '10:30', '18:00']);
    await wait('Ana', { barberId: nia });
    await cancel(ids['10:00']);
    expect(await news()).toEqual([]);
    await shop.run(removeBarber, nia);
    expect(await news()).toEqual(['Ana 10:00']);
  });

  test('is news only if it was not free when they joined, or when the notice was closed', async () => {
    const ids = await fill(['12:00', '15:00', '15:30', '16:00', '16:30', '18:00']);
    await wait('Ana');
    await shop.appointment('10:00', { lengthMin: 50 });
    expect(await news()).toEqual([]);
    await cancel(ids['15:00']);
    expect(await news()).toEqual(['Ana 15:00']);
    await dismiss();
    await cancel(ids['16:00']);
    expect(await news()).toEqual(['Ana 16:00']);
  });

  test('is news again if it was taken in between', async () => {
    await fill(['10:30', '18:00']);
    await wait('Ana');
    const id = await shop.appointment('10:00');
    expect(await shop.read(readWaitlist)).toMatchObject([{ outdated: true }]);
    await shop.run(markOpeningsSeen, []);
    expect(await shop.read(readWaitlist)).toMatchObject([{ outdated: false }]);
    await cancel(id);
    expect(await news()).toEqual(['Ana 10:00']);
  });

  test('can be waved away without losing the cancellation’s Undo', async () => {
    const ids = await fill(['10:00', '10:30', '18:00']);
    await wait('Ana');
    const { undo } = await cancel(ids['10:00']);
    await dismiss();
    await undo();
    expect(await shop.read(readWaitlist)).toMatchObject([{ offers: [] }]);
  });

  test('includes every free time of the booking form, and always saves with no warning', async () => {
    const minutes = (min, max) => fc.integer({ min, max });
    const booking = fc.record({ start: minutes(570, 1080), lengthMin: minutes(5, 120) });
    const timing = fc.constantFrom(
      {},
      { cleanupMin: 10 },
      { processingAfterMin: 10, processingMin: 15 },
    );
    const days = fc.tuple(fc.array(booking, { maxLength: 8 }), minutes(30, 70), timing);
    const property = fc.asyncProperty(days, async ([bookings, length, more]) => {
      shop = await openShop();
      const lines = [await shop.service('Colour', length, 50, more)];
      for (const { start, lengthMin } of bookings)
        await shop.appointment(isoTime(start), { lengthMin });
      const openings = await shop.read(findOpenings, want({ serviceIds: [lines[0].serviceId] }));
      const offers = offersIn(openings, 30);
      const placements = offers.map((offer) => ({ ...offer, lines, end: offer.start + length }));
      expect(await shop.read(findClashes, placements)).toEqual([]);
      expect(await shop.read(outsideHours, placements)).toEqual([]);
      const starts = (slots) => slots.map(({ start }) => isoWall(start));
      const free = await shop.read(findFreeSlots, { from: TODAY, to: TODAY, lines });
      expect(starts(offers)).toEqual(expect.arrayContaining(starts(free)));
    });
    await fc.assert(property, { numRuns: 60 });
  });
});

describe('an entry', () => {
  test('ends when the client is booked on a wanted day, and not on another', async () => {
    const client = await wait('Ana', { days: [TODAY + 1, TODAY + 2] });
    await shop.appointment('2027-02-01T10:00', { client });
    expect(await waiting()).toEqual(['Ana']);
    await shop.appointment('2027-01-16T10:00', { client });
    expect(await waiting()).toEqual([]);
  });

  test('ends when the wanted part of its last day is over, and is cleared by the next save', async () => {
    await wait('Morning', { partOfDay: 'morning' });
    await wait('Two mornings', { partOfDay: 'morning', days: [TODAY + 1, TODAY] });
    shop.system.resumeAt('11:59');
    expect(await waiting()).toEqual(['Morning', 'Two mornings']);
    shop.system.resumeAt('12:00');
    expect(await shop.read(readWaitlist)).toMatchObject([{ days: [TODAY + 1] }]);
    await wait('Ana');
    expect(await shop.sql('SELECT id FROM waitlist')).toHaveLength(2);
  });

  test('is wiped with its client', async () => {
    await shop.run(deleteClient, { id: await wait('Ana'), cancelFuture: false });
    expect(await shop.sql('SELECT * FROM waitlist')).toEqual([]);
  });

  test('keeps its place when changed', async () => {
    const client = await wait('Ana');
    await wait('Ben');
    const [{ id }] = await shop.read(readWaitlist);
    await shop.run(saveWait, { id, client, ...want({ partOfDay: 'evening' }) });
    expect(await shop.read(readWaitlist)).toMatchObject([{ id, partOfDay: 'evening' }, {}]);
  });

  test('is not doubled when the same client is added for the same days again', async () => {
    const client = await wait('Ana');
    await shop.run(saveWait, { client, ...want({ serviceIds: [] }) });
    expect(await shop.read(readWaitlist)).toMatchObject([{ serviceIds: [] }]);
  });

  test('can create its client, and Undo takes both back', async () => {
    const before = await shop.read(dumpBook);
    const { undo } = await shop.book.write(saveWait, { client: { name: 'Ana' }, ...want() });
    expect(await waiting()).toEqual(['Ana']);
    await undo();
    expect(await shop.read(dumpBook)).toEqual(before);
  });

  test.each([
    ['required', { days: [] }],
    ['badDate', { days: [TODAY - 1] }],
    ['invalid', { partOfDay: 'night' }],
    ['missing', { client: 'nobody' }],
    ['clientsLimit', {}],
  ])('is refused as %s, and nothing is saved', async (code, fault) => {
    await shop.run(addClients, Array(50).fill({ name: 'Someone' }));
    const before = await shop.read(dumpBook);
    const saving = shop.run(saveWait, { client: { name: 'Ana' }, ...want(fault) });
    await expect(saving).rejects.toMatchObject({ code });
    expect(await shop.read(dumpBook)).toEqual(before);
  });
});

test('the afternoon runs from 12:00 to 17:00', () => {
  expect(['11:59', '12:00', '16:59', '17:00'].map(time).map(partOfDayAt)).toEqual([
    'morning',
    'afternoon',
    'afternoon',
    'evening',
  ]);
});
