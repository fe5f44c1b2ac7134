import { findFreeSlots } from '../../src/book/availability';
import { keepDailyCopy, listCopies } from '../../src/book/backup/copies';
import { readMetrics } from '../../src/book/metrics';
import { readNights } from '../../src/book/nights';
import { bookSeries } from '../../src/book/series';
import { periodAround, UNITS } from '../../src/domain/periods';
import { instantAt, skippedSpans, wallAt } from '../../src/domain/zone';
import { exportText, restoreText } from '../backup';
import { calendar, event, read } from '../import-files';
import { openShop } from '../shop';

// A moment in UTC, and how many minutes the zone's clocks are ahead before and after it.
const CHANGES = [
  ['Europe/Madrid', 'skips 02:00', '2027-03-28T01:00', 60, 120],
  ['Europe/Madrid', 'repeats 02:00', '2027-10-31T01:00', 120, 60],
  ['America/Santiago', 'skips midnight', '2027-09-05T04:00', -240, -180],
  ['America/Santiago', 'repeats 23:00', '2027-04-04T03:00', -180, -240],
  ['Australia/Lord_Howe', 'skips half an hour', '2027-10-02T15:30', 630, 660],
  ['Australia/Lord_Howe', 'repeats half an hour', '2027-04-03T15:00', 660, 630],
  ['Asia/Kathmandu', 'starts a year', '2027-12-31T18:15', 345, 345],
  ['Asia/Kathmandu', 'skips a quarter of an hour', '1985-12-31T18:30', 330, 345],
  ['Pacific/Kiritimati', 'starts a year', '2027-12-31T10:00', 840, 840],
  ['Pacific/Kiritimati', 'skips a day', '1994-12-31T10:00', -600, 840],
];

const DAY = 1440;
const WEEK = 7 * DAY;
const ms = (minute) => minute * 60_000;
const iso = (minute) => new Date(ms(minute)).toISOString().slice(0, 16);
const ics = (minute) => `${iso(minute).replace(/[-:]/g, '')}00`;
const every = (step, from, until) =>
  Array.from({ length: Math.ceil((until - from) / step) }, (_, index) => from + index * step);

describe.each(CHANGES)('as %s %s', (zone, _, utc, before, after) => {
  const change = Date.parse(`${utc}Z`) / ms(1);
  const clockAt = (minute) => minute + (minute < change ? before : after);
  const dayAt = (minute) => Math.floor(clockAt(minute) / DAY);
  const isSkipped = (wall) => wall >= change + before && wall < change + after;
  /** The first moment that the clock shows it. A skipped time comes as late as the jump is long. */
  const momentOf = (wall) => wall - (wall < change + Math.max(before, after) ? before : after);
  const eve = dayAt(change - 1) - 1;

  async function shopAt(minute) {
    const shop = await openShop({ zone });
    shop.system.now = () => ms(minute);
    return shop;
  }

  test('moments and wall times convert both ways', () => {
    const minutes = [change - 1, ...every(15, change - 2 * DAY, change + 2 * DAY)];
    expect(minutes.map((minute) => wallAt(ms(minute) + 59_999, zone))).toEqual(
      minutes.map(clockAt),
    );
    expect(minutes.map((wall) => instantAt(wall, zone))).toEqual(minutes.map(momentOf).map(ms));
  });

  test('every range of days that holds the jump knows of it', () => {
    const jump = before < after ? [{ start: change + before, end: change + after }] : [];
    const day = Math.floor((change + before) / DAY);
    for (const from of every(1, day - 30, day + 1))
      for (const to of [day, day + 20]) expect(skippedSpans({ from, to }, zone)).toEqual(jump);
  });

  test('each coming time that the clock will show is offered once', async () => {
    const shop = await shopAt(change - DAY);
    await shop.hours('00:00', '24:00');
    await shop.settings({ slotStepMin: 15 });
    const slots = await shop.read(findFreeSlots, { from: eve, to: eve + 3 });
    expect(slots.map(({ start }) => start)).toEqual(
      every(15, clockAt(change - DAY), (eve + 4) * DAY).filter((wall) => !isSkipped(wall)),
    );
  });

  test('a weekly 10:00 stays 10:00, also when restored in another zone', async () => {
    const shop = await shopAt(change - 2 * WEEK);
    const start = (eve - 7) * DAY + 600;
    const repeat = { everyWeeks: 1, until: eve + 14 };
    await shop.run(bookSeries, { client: null, barberId: shop.me, lines: [], start, repeat });
    const abroad = await openShop({ zone: 'America/Los_Angeles' });
    await restoreText(abroad, await exportText(shop));
    const { appointments } = JSON.parse(await exportText(abroad));
    expect(appointments.map((own) => own.start)).toEqual(
      every(WEEK, start, start + 4 * WEEK).map(iso),
    );
  });

  test('the alert rings once a night at its time, whatever that is', async () => {
    const shop = await shopAt(momentOf((eve - 2) * DAY + 720));
    for (const alertTime of [0, 105, 135, 1200, 1410]) {
      await shop.settings({ alertTime });
      const first = eve - (alertTime > 720 ? 2 : 1);
      const { nights } = await shop.read(readNights);
      expect(nights.map(({ at, day }) => [at, day])).toEqual(
        every(1, first, first + 7).map((day) => [ms(momentOf(day * DAY + alertTime)), day + 1]),
      );
    }
  });

  test('today turns at the shop’s midnight, and each day gets one copy', async () => {
    const shop = await shopAt(change);
    await shop.client('Ana');
    const midnights = every(DAY, eve * DAY, (eve + 4) * DAY).map(momentOf);
    const minutes = [change, ...midnights].flatMap((own) => [own - 1, own]).sort((a, b) => a - b);
    const days = new Set();
    for (const minute of minutes) {
      shop.system.now = () => ms(minute);
      expect(await shop.read(async ({ now }) => now)).toBe(clockAt(minute));
      await keepDailyCopy(shop, shop.read);
      expect(await listCopies(shop)).toHaveLength(days.add(dayAt(minute)).size);
    }
  });

  test.each(UNITS)(
    'a %s’s revenue runs from midnight to midnight, so far to tonight',
    async (unit) => {
      const shop = await shopAt(change);
      const today = dayAt(change);
      const period = periodAround(today, unit, 0);
      const [first, next] = [period.from * DAY, (period.to + 1) * DAY];
      for (const [index, start] of [first - 1, first, next - 1, next].entries()) {
        const lines = [await shop.service('Cut', 30, 10 ** index / 100)];
        await shop.appointment(iso(start), { lines, status: 'done' });
      }
      expect(
        await shop.read(readMetrics, { ...period, barberId: null, weekStart: 0 }),
      ).toMatchObject({
        previous: { revenue: 1 },
        soFar: { revenue: period.to === today ? 110 : 10 },
        revenue: 110,
      });
    },
  );

  test('a calendar’s repeats keep their own clock, and land on the shop’s', async () => {
    const walls = every(WEEK, (eve - 7) * DAY + 600, (eve + 15) * DAY);
    async function imported(start, shopZone) {
      const file = calendar(event('UID:1', start, 'RRULE:FREQ=WEEKLY;COUNT=4', 'SUMMARY:Ana'));
      const from = iso(change - 2 * WEEK).slice(0, 10);
      return (await read(file, { from, zone: shopZone })).events.map((own) => own.start);
    }
    const local = `DTSTART;TZID=${zone}:${ics(walls[0])}`;
    expect(await imported(local, zone)).toEqual(walls);
    expect(await imported(local, 'UTC')).toEqual(walls.map(momentOf));
    expect(await imported(`DTSTART:${ics(walls[0])}Z`, zone)).toEqual(walls.map(clockAt));
  });
});
