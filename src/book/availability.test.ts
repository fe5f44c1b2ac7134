import fc from 'fast-check';
import { openShop } from '../../test/shop';
import { day, wall } from '../../test/system';
import { nearestSlots } from '../domain/availability';
import { at, DAY, isoWall } from '../domain/time';
import { findFreeSlots, outsideHours } from './availability';
import { findClashes } from './clashes';
import { saveException } from './exceptions';
import { readFreeTimes } from './free-times';

const DAYS = 3;

// Each has a clock change on its middle day. The skipped times are written out, not computed.
const PLACES = [
  { zone: 'Europe/Madrid', from: '2027-03-27', skip: ['2027-03-28T02:00', '2027-03-28T03:00'] },
  { zone: 'America/Santiago', from: '2027-09-04', skip: ['2027-09-05T00:00', '2027-09-05T01:00'] },
  {
    zone: 'Australia/Lord_Howe',
    from: '2027-10-02',
    skip: ['2027-10-03T02:00', '2027-10-03T02:30'],
  },
  { zone: 'Europe/Madrid', from: '2027-10-30', skip: [] },
];

// Mostly round, so that ends touch, and sometimes any minute.
const minutes = (min, max) =>
  fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .integer({ min: Math.ceil(min / 15), max: Math.floor(max / 15) })
        .map((n) => n * 15),
    },
    { weight: 1, arbitrary: fc.integer({ min, max }) },
  );
const orNone = (arbitrary) => fc.oneof(fc.constant(0), arbitrary);

const dayHours = fc
  .uniqueArray(fc.oneof(minutes(0, DAY), fc.constantFrom(0, DAY)), { minLength: 1, maxLength: 6 })
  .map((marks) => {
    const [open, ...inner] = marks.sort((a, b) => a - b).slice(marks.length % 2);
    const close = inner.pop();
    const breaks = inner.flatMap((start, index) =>
      index % 2 ? [] : { start, end: inner[index + 1] },
    );
    return close ? { open, close, breaks } : null;
  });
const week = fc.array(dayHours, { minLength: 7, maxLength: 7 });

// Processing may outlast its line, as when a service is shortened for one appointment.
const lines = fc.array(
  fc.record({
    durationMin: minutes(5, 120),
    processingAfterMin: minutes(1, 45),
    processingMin: orNone(minutes(1, 60)),
    cleanupMin: orNone(minutes(1, 120)),
  }),
  { maxLength: 2 },
);

const scene = fc.noBias(
  fc.record({
    place: fc.constantFrom(...PLACES),
    week,
    ownWeek: fc.option(week),
    step: fc.constantFrom(5, 10, 15, 30),
    nowAfter: minutes(-60, DAY - 1),
    wanted: lines,
    exceptions: fc.array(
      fc.record({
        barber: fc.constantFrom(null, 0, 1),
        kind: fc.constantFrom('off', 'open'),
        after: minutes(-DAY, DAYS * DAY),
        length: fc.oneof(minutes(1, 240), minutes(1, 2 * DAY)),
      }),
      { maxLength: 4 },
    ),
    bookings: fc.array(
      fc.record({
        barber: fc.constantFrom(0, 1),
        status: fc.constantFrom(undefined, 'done', 'noshow', 'cancelled'),
        after: minutes(-240, DAYS * DAY + 120),
        lines,
      }),
      { maxLength: 24, size: 'max' },
    ),
  }),
);

/** For each minute from an appointment's start, whether it needs the barber. */
function tape(timings, step) {
  const chair = timings.flatMap(({ durationMin, processingAfterMin: after, processingMin }) =>
    Array.from(
      { length: durationMin },
      (_, minute) => minute < after || minute >= after + processingMin,
    ),
  );
  if (timings.length === 0) chair.push(...Array(step).fill(true));
  const cleaning = timings.flatMap(({ cleanupMin }) => Array(cleanupMin).fill(true));
  return { length: chair.length, needed: [...chair, ...cleaning] };
}

/** One barber's slots, in minutes after the first midnight, found by asking about every minute. */
function reference({ place, step, nowAfter, wanted, exceptions, bookings, ...weeks }, barber) {
  const origin = at(day(place.from));
  const [skipFrom, skipUntil] = place.skip.map((iso) => wall(iso) - origin);
  const under = (kind, minute) =>
    exceptions.some(
      (one) =>
        one.kind === kind &&
        (one.barber ?? barber) === barber &&
        one.after <= minute &&
        minute < one.after + one.length,
    );
  const onShift = Array.from({ length: DAYS * DAY }, (_, minute) => {
    // Every scene starts on a Saturday.
    const hours = ((barber === 1 && weeks.ownWeek) || weeks.week)[
      (5 + Math.floor(minute / DAY)) % 7
    ];
    const within = ({ start, end }) => start <= minute % DAY && minute % DAY < end;
    const usual =
      hours && within({ start: hours.open, end: hours.close }) && !hours.breaks.some(within);
    return usual || under('open', minute);
  });
  const open = onShift.map(
    (on, minute) => on && !under('off', minute) && !(skipFrom <= minute && minute < skipUntil),
  );
  const busy = new Set(
    bookings
      .filter((one) => one.barber === barber && one.status !== 'cancelled')
      .flatMap((one) =>
        tape(one.lines, step).needed.flatMap((needed, minute) =>
          needed ? one.after + minute : [],
        ),
      ),
  );

  const { length, needed } = tape(wanted, step);
  const starts = [];
  for (let start = 0, opening = 0; start < DAYS * DAY; start++) {
    if (start % DAY === 0 || !onShift[start - 1]) opening = start;
    if (start < nowAfter || (start - opening) % step > 0 || (start % DAY) + length > DAY) continue;
    const fits = (need, minute) =>
      (minute >= length || open[start + minute]) && !(need && busy.has(start + minute));
    if (needed.every(fits)) starts.push(start);
  }
  return starts;
}

async function stage({ place, week, ownWeek, step, nowAfter, wanted, exceptions, bookings }) {
  const from = day(place.from);
  const shop = await openShop({ zone: place.zone, now: isoWall(at(from, nowAfter)) });
  await shop.settings({ week, slotStepMin: step });
  const barbers = [shop.me, await shop.barber('Luis', { week: ownWeek })];
  const service = await shop.service('Cut', 30, 15);
  for (const { barber, kind, after, length } of exceptions) {
    const start = at(from, after);
    await shop.run(saveException, {
      barberId: barbers[barber] ?? null,
      kind,
      start,
      end: start + length,
    });
  }
  for (const { barber, status, after, lines } of bookings) {
    await shop.appointment(isoWall(at(from, after)), {
      barberId: barbers[barber],
      status,
      lines: lines.map((timing) => ({ ...service, ...timing })),
    });
  }
  const slots = await shop.read(findFreeSlots, { from, to: from + DAYS - 1, lines: wanted });
  return { shop, barbers, slots, origin: at(from) };
}

test('free slots are exactly those that a minute-by-minute reference finds', () =>
  fc.assert(
    fc.asyncProperty(scene, async (drawn) => {
      const { shop, barbers, slots, origin } = await stage(drawn);
      await shop.book.close();
      barbers.forEach((id, barber) => {
        const own = slots.filter(({ barberId }) => barberId === id);
        expect(own.map(({ start }) => start - origin)).toEqual(reference(drawn, barber));
      });
    }),
    { numRuns: 150 },
  ));

test('an offered slot always saves with no clash and inside the hours', () =>
  fc.assert(
    fc.asyncProperty(scene, async (drawn) => {
      const { shop, slots } = await stage(drawn);
      const { length } = tape(drawn.wanted, drawn.step);
      const placements = slots.map((slot) => ({
        ...slot,
        end: slot.start + length,
        lines: drawn.wanted,
      }));
      expect(await shop.read(findClashes, placements)).toEqual([]);
      expect(await shop.read(outsideHours, placements)).toEqual([]);
      await shop.book.close();
    }),
    { numRuns: 30 },
  ));

const TODAY = { from: day('2027-01-14'), to: day('2027-01-14') };
const timesOf = (slots) => slots.map(({ start }) => isoWall(start).slice(11));

test('clean-up that adds up to more than a day still meets no booking', async () => {
  const shop = await openShop();
  await shop.hours('22:00', '24:00');
  const lines = Array(14).fill(await shop.service('Rinse', 5, 1, { cleanupMin: 120 }));
  await shop.appointment('2027-01-16T01:00');
  expect(await shop.read(findFreeSlots, { ...TODAY, lines })).toEqual([]);
});

test('a slot is snug when it leaves no gap too short to sell', async () => {
  const shop = await openShop();
  await shop.hours('09:00', '10:30');
  await shop.settings({ slotStepMin: 15 });
  await shop.service('Cut', 30, 15);
  const slots = await shop.read(findFreeSlots, TODAY);
  expect(timesOf(slots.filter(({ snug }) => snug))).toEqual(['09:00', '09:30', '10:00']);
  expect(timesOf(nearestSlots(slots, wall('09:50'), 2))).toEqual(['09:45', '10:00']);
});

test('with nothing free, the next free day is found beyond weeks of time off', async () => {
  const shop = await openShop();
  await shop.run(saveException, {
    barberId: null,
    kind: 'off',
    start: wall('00:00'),
    end: wall('2027-03-06T14:00'),
  });
  expect(await shop.read(readFreeTimes, TODAY)).toEqual({
    slots: [],
    nextFreeDay: day('2027-03-08'),
  });
  await shop.settings({ week: Array(7).fill(null) });
  expect(await shop.read(readFreeTimes, TODAY)).toEqual({ slots: [], nextFreeDay: null });
});
