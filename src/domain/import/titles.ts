import { parsePhrase, type Phrase } from '../phrase/parse';
import type { Phrasebook } from '../phrase/phrasebook';
import { mapPaced, unpaced } from '../progress';
import { isAllDay, isUsable, type CalendarEvent } from './calendar';

export interface Title extends Pick<Phrase, 'client' | 'serviceIds' | 'barberId'> {
  /** The words that named none of those. */
  leftover: string;
}

const MAX_TITLE_LENGTH = 200;

/** What each appointment's title says. A regular's title is read once, however often they come. */
export async function readTitles(
  events: readonly CalendarEvent[],
  phrasebook: Phrasebook,
  pace = unpaced,
): Promise<Map<string, Title>> {
  const titles = new Map<string, Title>();
  await mapPaced(events.filter(isUsable), pace, (event) => {
    const { title, start } = event;
    if (titles.has(title) || isAllDay(event) || title.length > MAX_TITLE_LENGTH) return;
    const { client, serviceIds, barberId, unmatched, day, time, usual } = parsePhrase(
      title,
      phrasebook,
      start,
    );
    // The event has its own time, so "fade 2" or "pays Friday" means something else and must not vanish.
    const saysMore = day !== null || time !== null || usual;
    const leftover = saysMore
      ? title
      : unmatched.map((span) => title.slice(span.start, span.end)).join(' … ');
    titles.set(title, { client, serviceIds, barberId, leftover });
  });
  return titles;
}
