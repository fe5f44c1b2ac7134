import { readCalendar, type CalendarEvent, type CalendarOptions } from './calendar';
import { decode } from './decode';
import { FileFault, MAX_FILE_MB } from './limits';
import type { Person } from './people';
import { readTable, type Table } from './table';
import { peopleIn } from './table-people';
import { readCards } from './vcard';

export type Contents = { people: Person[]; table?: Table } | { events: CalendarEvent[] };

// Markup, JSON and PDF, and the runs of NULs in a picture or in UTF-16 that lacks its mark.
const NOT_A_TABLE = /^(?:[<{]|\[\s*[{["\]]|%PDF)|\0[^\0\n]{1,3}\0/;

/** Judges a file by its content, since chats and drives rename files. Throws a `FileFault`. */
export async function readFile(
  file: { size: number; bytes(): Promise<Uint8Array> },
  calendar: CalendarOptions,
): Promise<Contents> {
  if (file.size > MAX_FILE_MB * 1e6) throw new FileFault('tooLarge');
  const text = decode(await file.bytes()).replace(/\r\r?\n|\r/g, '\n');
  const start = text.trimStart().slice(0, 1000);
  if (start === '') throw new FileFault('empty');
  // Zip and Excel's older container.
  if (start.startsWith('PK\x03\x04') || start.startsWith('ÐÏ\x11à')) throw new FileFault('archive');
  if (/^BEGIN:VCALENDAR/im.test(start)) return { events: await readCalendar(text, calendar) };
  if (/^BEGIN:VCARD/im.test(start)) return { people: readCards(text.trimStart()) };
  if (start.includes('"agenda-backup"')) throw new FileFault('backup');
  if (NOT_A_TABLE.test(start)) throw new FileFault('unknownKind');
  const table = readTable(text.trimEnd());
  return { people: peopleIn(table), table };
}
