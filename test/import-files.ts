import { readPhrasebook } from '../src/book/phrasebook';
import { isUsable } from '../src/domain/import/calendar';
import { candidateOf } from '../src/domain/import/people';
import { readFile } from '../src/domain/import/read-file';
import { readTitles } from '../src/domain/import/titles';
import { isoWall } from '../src/domain/time';
import { day } from './system';

export const read = (content, { from = '2027-01-14', zone = 'Europe/Madrid' } = {}) => {
  const bytes = Buffer.from(content);
  return readFile({ size: bytes.length, bytes: async () => bytes }, { from: day(from), zone });
};

export const candidatesIn = async (content, country = 'ES') =>
  (await read(content)).people.map((person) => candidateOf(person, country));

/** Each record as `[name, phone, notes]`, or its fault. */
export const clientsIn = async (content, country?) =>
  (await candidatesIn(content, country)).map(
    ({ client, fault }) => fault ?? [client.name, client.phone, client.notes],
  );

/** Each event as `start end title`, or its fault. */
export const eventsIn = async (content, options?) =>
  (await read(content, options)).events.map((event) =>
    isUsable(event) ? `${isoWall(event.start)} ${isoWall(event.end)} ${event.title}` : event.fault,
  );

/** What the preview hands to `importEvents`. */
export async function calendarImport(shop, content, choices = {}) {
  const { events } = await read(content);
  const titles = await readTitles(events, await shop.read(readPhrasebook));
  return { events, titles, barberId: shop.me, addNames: true, timeOff: [], ...choices };
}

const block = (name, lines) => [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');

export const card = (...lines) => `${block('VCARD', lines)}\r\n`;
export const event = (...lines) => block('VEVENT', lines);
export const calendar = (...blocks) =>
  `${block('VCALENDAR', ['VERSION:2.0', ...blocks.flat()])}\r\n`;
