import fc from 'fast-check';
import { dumpBook } from '../../../test/dump';
import {
  calendar,
  calendarImport,
  candidatesIn,
  card,
  event,
  read,
} from '../../../test/import-files';
import { openShop } from '../../../test/shop';
import { FileFault } from '../../domain/import/limits';
import { importClients } from './clients';
import { importEvents } from './events';

const FILES = {
  CSV: 'Clients\nFirst Name;Last Name;Mobile;Notes;Blocked\nJosé;Muñoz;612345678;"Low fade;\nno ""gel""";No\nAna;;+44 7400 123456;;Yes\n',
  vCard:
    card(
      'VERSION:2.1',
      'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=4A=6F=C3=',
      '=A3=6F',
      'TEL;CELL:612345678',
    ) +
    card(
      'VERSION:3.0',
      'N:Gil;Ana;;;',
      'item1.TEL;TYPE="voice,home":912345678',
      'NOTE:a\\,b\\n',
      ' c',
    ),
  calendar: calendar(
    [
      'BEGIN:VTIMEZONE',
      'TZID:Shop',
      'BEGIN:STANDARD',
      'DTSTART:20201025T030000',
      'TZOFFSETFROM:+0200',
      'TZOFFSETTO:+0100',
      'RRULE:FREQ=YEARLY;INTERVAL=1;BYMONTH=10;BYDAY=-1SU',
      'END:STANDARD',
      'END:VTIMEZONE',
    ],
    event(
      'UID:1',
      'DTSTART;TZID=Shop:20270115T100000',
      'DURATION:PT45M',
      'RRULE:FREQ=WEEKLY;INTERVAL=7;BYDAY=FR',
      'EXDATE:20270305T090000Z',
      'SUMMARY:José cut',
    ),
    event(
      'UID:1',
      'RECURRENCE-ID:20270423T090000Z',
      'DTSTART;TZID=Europe/Madrid:20270424T100000',
      'DTEND:20270424T090000Z',
      'SUMMARY:Ana',
    ),
    event(
      'UID:2',
      'DTSTART;VALUE=DATE:20270802',
      'RRULE:FREQ=MONTHLY;BYDAY=1MO;COUNT=2',
      'SUMMARY:Away',
    ),
  ),
};

const PIECES = [
  '',
  '"',
  ';',
  ',',
  ':',
  '=',
  '\n',
  '\r',
  ' ',
  '\\',
  '\0',
  '\xff',
  '\xc3',
  '0',
  '-',
  '99999999',
  'END:',
  'BEGIN:',
  ';BYMONTH=2;BYMONTHDAY=31',
  ';FREQ=SECONDLY',
];

const edits = fc.array(
  fc.record({
    at: fc.noBias(fc.nat()),
    cut: fc.nat(6),
    piece: fc.constantFrom(...PIECES),
    times: fc.constantFrom(1, 1, 1, 3000),
  }),
  { minLength: 1, maxLength: 4 },
);

function mutate(file, changes) {
  const edited = changes.reduce((text, { at, cut, piece, times }) => {
    const from = at % text.length;
    return text.slice(0, from) + piece.repeat(times) + text.slice(from + cut);
  }, Buffer.from(file).toString('latin1'));
  return Buffer.from(edited, 'latin1');
}

test.each(Object.entries(FILES))(
  'a mutated %s file is refused with a reason or imported whole, and undone whole',
  async (_, file) => {
    const shop = await openShop();
    await shop.service('Cut', 30, 15);
    const before = await shop.read(dumpBook);
    let imported = 0;

    await fc.assert(
      fc.asyncProperty(edits, async (changes) => {
        const bytes = mutate(file, changes);
        const contents = await read(bytes).catch(
          (error) => void expect(error).toBeInstanceOf(FileFault),
        );
        if (!contents) return;
        const { value, undo } = await (contents.people
          ? shop.book.write(importClients, {
              candidates: await candidatesIn(bytes),
              source: 'file',
            })
          : shop.book.write(
              importEvents,
              await calendarImport(shop, bytes, { timeOff: ['Away'] }),
            ));

        const { clients, appointments, exceptions } = await shop.read(dumpBook);
        expect(contents.people ? clients.length : appointments.length + exceptions.length).toBe(
          value.new,
        );
        expect(clients.map(({ name }) => name).join()).not.toMatch(/\ufffd|Ã©|\0/);
        await undo?.();
        expect(await shop.read(dumpBook)).toEqual(before);
        imported += Math.sign(value.new);
      }),
      { numRuns: 200 },
    );
    expect(imported).toBeGreaterThan(50);
  },
);
