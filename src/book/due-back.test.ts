import fc from 'fast-check';
import { loadSample } from '../../dev/sample/load';
import { SIZES } from '../../dev/sample/sizes';
import { openShop } from '../../test/shop';
import { day, wall } from '../../test/system';
import { latenessOf } from '../domain/due-back';
import { dayOf, isoDay, isoWall } from '../domain/time';
import { setStatus } from './appointments';
import { outsideHours } from './availability';
import { removeBarber } from './barbers';
import { findClashes } from './clashes';
import { deleteClient } from './clients';
import { countDueBack, listDueBack, markMessaged, readInvitation, snoozeClient } from './due-back';
import { saveException } from './exceptions';
import { clientHabits } from './habits';
import { saveWait } from './waitlist';

const TODAY = day('2027-01-14');

let shop, cut;

beforeEach(async () => {
  shop = await openShop();
  cut = await shop.service('Cut', 30, 20);
});

async function regular(name, daysAgo, { rating = 'none', ...visit } = {}) {
  const client = await shop.client(name, { rating });
  for (const ago of daysAgo) {
    const start = `${isoDay(TODAY - ago)}T10:00`;
    await shop.appointment(start, { client, lines: [cut], status: 'done', ...visit });
  }
  return client;
}

const names = async (today = TODAY) =>
  (await shop.read(listDueBack, today)).map(({ client }) => client.name);

describe('who is due back', () => {
  test('a client is overdue from the day after their median gap, which one long break does not move', async () => {
    await regular('Ana', [21, 42, 63, 200]);
    expect(await names()).toEqual([]);
    expect(await shop.read(listDueBack, TODAY + 1)).toMatchObject([
      { rhythmDays: 21, daysLate: 1, lastDay: TODAY - 21, spent: 8000, drifted: false },
    ]);
  });

  test('a rhythm takes done visits on three different days', async () => {
    await regular('Twice', [40, 60]);
    await regular('Twice in a day', [40, 40, 60]);
    const client = await regular('Missed one', [40, 60]);
    await shop.appointment('2026-10-01T10:00', { client, status: 'noshow' });
    expect(await names()).toEqual([]);
  });

  test('a booking takes them off the list, and cancelling it puts them back', async () => {
    const client = await regular('Ana', [30, 51, 72]);
    const id = await shop.appointment('2027-06-01T10:00', { client });
    expect(await names()).toEqual([]);
    await shop.run(setStatus, { ids: [id], status: 'cancelled' });
    expect(await names()).toEqual(['Ana']);
  });

  test('a visit that was never marked done counts as the last one', async () => {
    const client = await regular('Ana', [30, 51, 72]);
    await shop.appointment('2027-01-07T10:00', { client });
    expect(await names()).toEqual([]);
    expect(await names(TODAY + 15)).toEqual(['Ana']);
  });

  test('the most valuable come first, those who drifted away last, and those gone over a year not at all', async () => {
    const colour = await shop.service('Colour', 60, 90);
    await regular('Cut', [28, 49, 70]);
    await regular('Drifted', [200, 221, 242, 263], { lines: [colour] });
    await regular('Colour', [28, 49, 70], { lines: [colour] });
    await regular('Left', [730, 751, 772, 793], { lines: [colour] });
    expect(await names()).toEqual(['Colour', 'Cut', 'Drifted']);
  });

  test('someone who comes twice a year has not drifted when a week late', () => {
    expect(latenessOf([0, 180, 360], 360, 547)).toMatchObject({ daysLate: 7, drifted: false });
  });

  test('the count reaches an old client behind many newer ones who are not due', async () => {
    await regular('Ana', [30, 51, 72]);
    for (let other = 0; other < 45; other++) await regular('Came once', [5]);
    expect(await shop.read(countDueBack, { today: TODAY, upTo: 1 })).toBe(1);
    expect(await shop.read(countDueBack, { today: TODAY, upTo: 2 })).toBe(1);
  });

  test('problematic and deleted clients are never suggested', async () => {
    await regular('Rude', [30, 51, 72], { rating: 'problematic' });
    await shop.run(deleteClient, { id: await regular('Gone', [30, 51, 72]), cancelFuture: false });
    expect(await names()).toEqual([]);
  });

  test('a snooze lasts until its day, and can be undone', async () => {
    const id = await regular('Ana', [30, 51, 72]);
    const { undo } = await shop.book.write(snoozeClient, { id, until: TODAY + 14 });
    expect(await names(TODAY + 13)).toEqual([]);
    expect(await names(TODAY + 14)).toEqual(['Ana']);
    await undo();
    expect(await names()).toEqual(['Ana']);
  });

  test('someone just messaged is left alone for two weeks', async () => {
    await shop.run(markMessaged, await regular('Ana', [30, 51, 72]));
    shop.system.resumeAt('2027-01-28T07:59');
    expect(await names(TODAY + 14)).toEqual([]);
    shop.system.resumeAt('2027-01-28T08:01');
    expect(await names(TODAY + 14)).toEqual(['Ana']);
  });

  test('someone on the waitlist has already asked', async () => {
    const client = await regular('Ana', [30, 51, 72]);
    await shop.run(saveWait, {
      client,
      barberId: null,
      serviceIds: [],
      days: [TODAY],
      partOfDay: 'any',
    });
    expect(await names()).toEqual([]);
    expect(await names(TODAY + 1)).toEqual(['Ana']);
  });
});

describe('the times offered', () => {
  const offered = async (client) =>
    (await shop.read(readInvitation, client)).slots.map(({ start }) => isoWall(start));

  test('are on three days, near the usual weekday and hour, from tomorrow', async () => {
    const thursdays = await regular('Ana', [28, 49, 70]);
    expect(await offered(thursdays)).toEqual([
      '2027-01-15T10:00',
      '2027-01-16T10:00',
      '2027-01-21T10:00',
    ]);
  });

  test('are with the usual barber, and long enough for the usual services', async () => {
    const barberId = await shop.barber('Nia');
    const lines = [cut, await shop.service('Beard', 30, 10)];
    const client = await regular('Ana', [28, 49, 70], { barberId, lines });
    await shop.appointment('2027-01-21T10:30', { barberId, lines: [cut] });
    expect(await shop.read(readInvitation, client)).toMatchObject({ barberId, lines });
    expect(await offered(client)).toContain('2027-01-21T09:30');
  });

  test('are with anyone once the usual barber has left', async () => {
    const barberId = await shop.barber('Nia');
    const client = await regular('Ana', [28, 49, 70], { barberId });
    await shop.run(removeBarber, barberId);
    const { slots, ...invitation } = await shop.read(readInvitation, client);
    expect(invitation.barberId).toBeNull();
    expect(slots.map((slot) => slot.barberId)).toEqual([shop.me, shop.me, shop.me]);
  });

  test('share a day when only one is open, and are none when none is', async () => {
    const client = await regular('Ana', [28, 49, 70]);
    const away = { barberId: null, kind: 'off', end: wall('2027-03-01T00:00') };
    await shop.run(saveException, { ...away, start: wall('2027-01-16T00:00') });
    expect(await offered(client)).toEqual([
      '2027-01-15T09:30',
      '2027-01-15T10:00',
      '2027-01-15T10:30',
    ]);
    await shop.run(saveException, { ...away, start: wall('2027-01-15T00:00') });
    expect(await offered(client)).toEqual([]);
  });
});

describe('on the sample shop', () => {
  beforeEach(() => shop.book.replace(loadSample, SIZES.sample));

  test('the list and its count agree with each client’s own profile', async () => {
    const expected = [];
    const unbooked = await shop.sql(`SELECT id FROM clients c WHERE rating <> 'problematic'
      AND NOT EXISTS (SELECT 1 FROM appointments WHERE clientId = c.id AND status = 'booked')`);
    for (const { id } of unbooked) {
      const { rhythmDays, lastVisit } = await shop.read(clientHabits, id);
      if (rhythmDays !== null && TODAY - dayOf(lastVisit) > rhythmDays) expected.push(id);
    }
    const listed = await shop.read(listDueBack, TODAY);
    expect(expected.length).toBeGreaterThan(64);
    expect(listed.map(({ client }) => client.id).sort()).toEqual(expected.sort());
    expect(await shop.read(countDueBack, { today: TODAY, upTo: 9999 })).toBe(expected.length);
    expect(await shop.read(countDueBack, { today: TODAY, upTo: 21 })).toBe(21);
  });

  test('every time offered saves with no warning', async () => {
    const due = await shop.read(listDueBack, TODAY);
    const property = fc.asyncProperty(fc.constantFrom(...due), async ({ client }) => {
      const { lines, slots } = await shop.read(readInvitation, client.id);
      const length = lines.reduce((sum, line) => sum + line.durationMin, 0);
      const placements = slots.map((slot) => ({ ...slot, lines, end: slot.start + length }));
      expect(placements).toHaveLength(3);
      expect(await shop.read(findClashes, placements)).toEqual([]);
      expect(await shop.read(outsideHours, placements)).toEqual([]);
    });
    await fc.assert(property, { numRuns: 40 });
  });
});
