import fc from 'fast-check';
import { calendar, event, eventsIn, read } from '../../../test/import-files';
import { day } from '../../../test/system';
import { daysIn, isoDay, startOfWeek, weekdayOf } from '../time';

const MADRID = ';TZID=Europe/Madrid:';
const series = (start, rule, ...more) =>
  event(
    'UID:ana',
    `DTSTART${MADRID}${start}`,
    'DURATION:PT30M',
    `RRULE:${rule}`,
    'SUMMARY:Ana',
    ...more,
  );
const startsIn = async (content, options?) =>
  (await eventsIn(content, options)).map((found) => found.slice(0, 16));

test.each([
  ['Europe/Madrid', '2027-03-27T10:00', '2027-04-03T10:00', '2027-04-10T10:00'],
  ['America/Santiago', '2027-03-27T06:00', '2027-04-03T05:00', '2027-04-10T04:00'],
  ['Asia/Kathmandu', '2027-03-27T14:45', '2027-04-03T13:45', '2027-04-10T13:45'],
  ['Australia/Lord_Howe', '2027-03-27T20:00', '2027-04-03T19:00', '2027-04-10T18:30'],
  ['Pacific/Kiritimati', '2027-03-27T23:00', '2027-04-03T22:00', '2027-04-10T22:00'],
])('a weekly 10:00 in Madrid follows both clocks in %s', async (zone, ...starts) => {
  expect(
    await startsIn(calendar(series('20270327T100000', 'FREQ=WEEKLY;COUNT=3')), { zone }),
  ).toEqual(starts);
});

test('UTC, floating and Outlook times land on the shop’s clock', async () => {
  const zone = [
    'BEGIN:VTIMEZONE',
    'TZID:GMT Standard Time',
    'BEGIN:STANDARD',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:+0100',
    'TZOFFSETTO:+0000',
    'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10',
    'END:STANDARD',
    'BEGIN:DAYLIGHT',
    'DTSTART:16010101T010000',
    'TZOFFSETFROM:+0000',
    'TZOFFSETTO:+0100',
    'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3',
    'END:DAYLIGHT',
    'END:VTIMEZONE',
  ];
  const file = calendar(
    zone,
    event('DTSTART:20270701T223000Z', 'DTEND:20270701T231500Z', 'SUMMARY:UTC'),
    event('DTSTART:20270703T100000', 'DTEND:20270703T102000', 'SUMMARY:Floating'),
    event(
      'DTSTART;TZID="GMT Standard Time":20270704T100000',
      'DTEND:20270704T100000Z',
      'SUMMARY;LANGUAGE=en:Outlook',
    ),
  );
  expect(await eventsIn(file)).toEqual([
    '2027-07-02T00:30 2027-07-02T01:15 UTC',
    '2027-07-03T10:00 2027-07-03T10:20 Floating',
    '2027-07-04T11:00 2027-07-04T12:00 Outlook',
  ]);
});

test('a series loses its excluded and cancelled dates, and follows its moved ones', async () => {
  const change = (was, start, ...more) =>
    event(
      'UID:ana',
      `RECURRENCE-ID${MADRID}${was}`,
      `DTSTART${MADRID}${start}`,
      'DURATION:PT1H',
      'SUMMARY:Ana moved',
      ...more,
    );
  const file = calendar(
    change('20270129T100000', '20270130T120000'),
    change('20270108T100000', '20270116T090000'),
    change('20270212T100000', '20270102T090000'),
    change('20270205T100000', '20270205T100000', 'STATUS:CANCELLED'),
    series(
      '20190104T100000',
      'FREQ=WEEKLY;UNTIL=20270219T090000Z',
      'EXDATE:20200103T090000Z,20270122T090000Z',
    ),
  );
  expect(await eventsIn(file)).toEqual([
    '2027-01-15T10:00 2027-01-15T10:30 Ana',
    '2027-01-16T09:00 2027-01-16T10:00 Ana moved',
    '2027-01-30T12:00 2027-01-30T13:00 Ana moved',
    '2027-02-19T10:00 2027-02-19T10:30 Ana',
  ]);
});

test('a change to this and the following occurrences moves them all', async () => {
  const file = calendar(
    series('20270115T100000', 'FREQ=WEEKLY;COUNT=3'),
    event(
      'UID:ana',
      `RECURRENCE-ID;RANGE=THISANDFUTURE${MADRID}20270122T100000`,
      `DTSTART${MADRID}20270122T120000`,
    ),
  );
  expect(await startsIn(file)).toEqual([
    '2027-01-15T10:00',
    '2027-01-22T12:00',
    '2027-01-29T12:00',
  ]);
});

test.each([
  ['20270115', 'FREQ=DAILY;UNTIL=20270117T085959Z', [], '01-15 01-16'],
  ['20270115', 'FREQ=DAILY;UNTIL=20270117', ['EXDATE;VALUE=DATE:20270116'], '01-15 01-17'],
  ['20270101', 'FREQ=WEEKLY;COUNT=3', [`RDATE${MADRID}20270301T100000`], '01-15 03-01'],
  ['20270131', 'FREQ=MONTHLY;COUNT=3', [], '01-31 03-31 05-31'],
  ['20270129', 'FREQ=MONTHLY;BYDAY=-1FR;COUNT=2', [], '01-29 02-26'],
  ['20270119', 'FREQ=MONTHLY;BYDAY=TU;BYSETPOS=3;COUNT=2', [], '01-19 02-16'],
  ['20200601', 'FREQ=YEARLY', [], '06-01'],
  ['20240229', 'FREQ=YEARLY', [], ''],
])('from %s, %s', async (date, rule, more, dates) => {
  const starts = await startsIn(calendar(series(`${date}T100000`, rule, ...more)));
  expect(starts.map((start) => start.slice(5, 10)).join(' ')).toBe(dates);
});

test('a weekly series that began years ago agrees with counting day by day', async () => {
  const NAMES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
  const year = daysIn({ from: day('2027-01-14'), to: day('2028-01-13') });
  const began = fc.integer({ min: day('2015-01-01'), max: day('2027-03-01') });
  await fc.assert(
    fc.asyncProperty(
      began,
      fc.integer({ min: 1, max: 6 }),
      fc.nat(6),
      fc.constantFrom(0, 6),
      async (first, interval, extra, weekStart) => {
        const weekdays = [...new Set([weekdayOf(first), extra])];
        const rule = `FREQ=WEEKLY;WKST=${NAMES[weekStart]};INTERVAL=${interval};BYDAY=${weekdays.map((weekday) => NAMES[weekday])}`;
        const expected = year.filter(
          (own) =>
            own >= first &&
            weekdays.includes(weekdayOf(own)) &&
            (startOfWeek(own, weekStart) - startOfWeek(first, weekStart)) % (7 * interval) === 0,
        );
        expect(
          await startsIn(calendar(series(`${isoDay(first).replaceAll('-', '')}T100000`, rule))),
        ).toEqual(expected.map((own) => `${isoDay(own)}T10:00`));
      },
    ),
  );
});

test('only the coming year is read, with time off that is already under way', async () => {
  const at = (start) => event(`DTSTART:${start}`, `DTEND:${start}`, `SUMMARY:${start}`);
  const file = calendar(
    ['20270113T235900', '20270114T000000', '20280113T235900', '20280114T000000'].map(at),
    event('DTSTART;VALUE=DATE:20270101', 'DTEND;VALUE=DATE:20270120', 'SUMMARY:Away'),
    event('DTSTART;VALUE=DATE:20270501', 'SUMMARY:Holiday'),
  );
  expect(await eventsIn(file)).toEqual([
    '2027-01-01T00:00 2027-01-20T00:00 Away',
    '2027-01-14T00:00 2027-01-14T00:00 20270114T000000',
    '2027-05-01T00:00 2027-05-02T00:00 Holiday',
    '2028-01-13T23:59 2028-01-13T23:59 20280113T235900',
  ]);
});

test.each([
  ['an impossible date', event('DTSTART:20270230T100000')],
  ['an unknown zone', event('DTSTART;TZID=Atlantis:20270201T100000')],
  ['an end before the start', event('DTSTART:20270201T100000', 'DTEND:20270201T090000')],
  ['a repeat that no date fits', series('20270201T100000', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30')],
  ['a repeat every second', series('20270201T100000', 'FREQ=SECONDLY')],
])('an event with %s is reported, and the others are read', async (_, bad) => {
  expect(await startsIn(calendar(bad, event('DTSTART:20270202T100000')))).toEqual([
    '2027-02-02T10:00',
    'badEvent',
  ]);
});

test('a description loses its markup', async () => {
  const { events } = await read(
    calendar(event('DTSTART:20270202T100000', 'DESCRIPTION:<b>Fade</b> &amp\\; beard<br>1 < 2')),
  );
  expect(events[0].description).toBe('Fade & beard\n1 < 2');
});

test('a calendar with its end missing is refused', async () => {
  await expect(
    read(calendar(series('20270201T100000', 'FREQ=WEEKLY')).slice(0, -20)),
  ).rejects.toMatchObject({ code: 'cutShort' });
});
