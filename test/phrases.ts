import { parsePhrase } from '../src/domain/phrase/parse';
import { buildPhrasebook } from '../src/domain/phrase/phrasebook';
import { isoDay, isoTime } from '../src/domain/time';
import { wall } from './system';

/** A Thursday, with the shop open from nine. */
export const SPOKEN_AT = wall('2027-01-14T11:00');

const named = (names) => names.map((name) => ({ id: name, name }));

export const phrasebookOf = ({
  language = 'en',
  clients = [],
  services = [],
  barbers = [],
  ...more
} = {}) =>
  buildPhrasebook({
    language,
    week: Array(7).fill({ open: 9 * 60, close: 20 * 60, breaks: [] }),
    monthFirst: false,
    clients: named(clients),
    services: named(services),
    barbers: named(barbers),
    ...more,
  });

/** `Ana Gil`, `new Ana` or `which: Ana Gil, Ana Paz`. */
export function clientText(client) {
  if (client?.kind === 'choice') return `which: ${client.among.map(({ name }) => name).join(', ')}`;
  return client?.kind === 'new' ? `new ${client.name}` : (client?.name ?? null);
}

/** What the parser makes of a text, in a form that is short to write down. */
export function read(text, phrasebook) {
  const { client, day, time, serviceIds, unmatched, ...rest } = parsePhrase(
    text,
    phrasebook,
    SPOKEN_AT,
  );
  return {
    ...rest,
    client: clientText(client),
    when: [day !== null && isoDay(day).replace('2027-', ''), time !== null && isoTime(time)]
      .filter(Boolean)
      .join(' '),
    services: serviceIds.join(' + '),
    unmatched: unmatched.map(({ start, end }) => text.slice(start, end)),
  };
}
