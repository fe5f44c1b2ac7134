import { buildPhrasebook, writesMonthFirst, type Phrasebook } from '../domain/phrase/phrasebook';
import type { Named } from '../domain/phrase/terms';
import { readShop } from './shop';
import type { Tx } from './tx';

/** The book's own names and hours, ready for the parser. */
export async function readPhrasebook(tx: Tx): Promise<Phrasebook> {
  const { settings, services, barbers } = await readShop(tx);
  // One string crosses from SQLite much faster than thousands of rows.
  const { clients } = await tx.one<{ clients: string }>(
    `SELECT json_group_array(json_object('id', id, 'name', name)) AS clients
     FROM clients WHERE deleted = 0`,
  );
  return buildPhrasebook({
    language: settings.language,
    week: settings.week,
    monthFirst: writesMonthFirst(settings.language, settings.country),
    clients: JSON.parse(clients) as Named[],
    services: services.filter(({ active }) => active),
    barbers: barbers.filter(({ active }) => active),
  });
}
