import { between, mapPaced, unpaced, type Pace } from '../progress';
import type { Span } from '../spans';
import { at, DAY, dayFrom, dayOf, isoDay, partsOf, type Day } from '../time';
import { inShop, readEntry, type Entry, type Moment } from './calendar-entry';
import { startsOf, zonesOf, type Zones } from './calendar-time';
import { checkCount, FileFault } from './limits';
import { isGarbled, tidy } from './tidy';

export const ID_PREFIX = 'ics-';

/** One occurrence, on the shop's wall clock. */
export interface Occurrence extends Span {
  /** The same whenever the file is read, so that importing it again adds nothing. */
  id: string;
  title: string;
  description: string;
}

export type CalendarEvent = Occurrence | { title: string; fault: 'badEvent' | 'garbled' };

export const isUsable = (event: CalendarEvent): event is Occurrence => !('fault' in event);

/** No appointment takes a whole day, so such an event can only be time off. */
export const isAllDay = ({ start, end }: Span): boolean => end - start >= DAY;

/** Each component is parsed alone, so that a damaged one is reported and the rest still read. */
function blocksOf(text: string, name: string): string[] {
  const end = new RegExp(`^END:${name}`, 'im');
  return text
    .split(new RegExp(`^BEGIN:${name}`, 'im'))
    .slice(1)
    .map((rest) => `BEGIN:${name}${rest.slice(0, rest.search(end))}END:${name}`);
}

/** Most of a calendar is history, which is told by its last date without being parsed. */
function endedBefore(block: string, date: string): boolean {
  if (/^(?:RRULE|RDATE|RECURRENCE-ID)/im.test(block)) return false;
  return (/^DTEND.*:(\d{8})/m.exec(block)?.[1] ?? date) < date;
}

function hash(text: string): string {
  let value = 0;
  for (let index = 0; index < text.length; index++)
    value = (value * 131 + text.charCodeAt(index)) % 35_184_372_088_777;
  return value.toString(36);
}

function momentsIn(entry: Entry, window: Span, zones: Zones): Moment[] {
  const { start, minutes, rules, added } = entry;
  // Two zones' clocks are never this far apart.
  const reach = { from: window.start - minutes - 2 * DAY, to: window.end + 2 * DAY };
  const repeats = rules.flatMap((rule) =>
    startsOf(rule, start.local, reach, (local, utc) => start.toShop(local) > zones('UTC')(utc)),
  );
  return [start, ...repeats.map((local) => ({ ...start, local })), ...added].filter(
    ({ local }) => local >= reach.from && local <= reach.to,
  );
}

function occurrencesOf(
  entry: Entry,
  changes: readonly Entry[],
  window: Span,
  zones: Zones,
): Occurrence[] {
  const gone = [...entry.excluded, ...changes.flatMap(({ replaces }) => replaces ?? [])];
  const goneTimes = new Set(gone.map(inShop));
  const goneDays = new Set(
    gone.filter(({ allDay }) => allDay || entry.start.allDay).map(({ local }) => dayOf(local)),
  );
  const onward = changes
    .flatMap((change) =>
      change.onward && change.replaces ? { change, since: inShop(change.replaces) } : [],
    )
    .sort((a, b) => b.since - a.since);

  const kept = momentsIn(entry, window, zones).filter(({ local }) => !goneDays.has(dayOf(local)));
  return [...new Set(kept.map(inShop))].flatMap((planned) => {
    const moved = onward.find(({ since }) => since <= planned);
    const { title, description, minutes, cancelled } = moved?.change ?? entry;
    const start = moved ? planned + inShop(moved.change.start) - moved.since : planned;
    const span = { start, end: start + minutes };
    const isComing = isAllDay(span) ? span.end > window.start : start >= window.start;
    if (cancelled || goneTimes.has(planned) || !isComing || start >= window.end) return [];
    return { id: `${ID_PREFIX}${hash(entry.uid)}-${start}`, ...span, title, description };
  });
}

// Giving up on a repeat costs as much as finding this many events, so it counts toward the limit.
const ENDLESS_WEIGHT = 1000;

const unreadable = (block: string): CalendarEvent => ({
  title: tidy(/^SUMMARY[^:\n]*:(.*)/im.exec(block)?.[1] ?? ''),
  fault: 'badEvent',
});

export interface CalendarOptions {
  from: Day;
  /** The shop's. */
  zone: string;
  pace?: Pace;
}

/** The occurrences in the year that starts on `from`, in order, then the events that could not be read. */
export async function readCalendar(
  text: string,
  { from, zone, pace = unpaced }: CalendarOptions,
): Promise<CalendarEvent[]> {
  if (!/END:VCALENDAR/i.test(text.trimEnd().slice(-200))) throw new FileFault('cutShort');
  const { year, month, date } = partsOf(from);
  const window = { start: at(from), end: at(dayFrom(year + 1, month, date)) };
  const zones = zonesOf(blocksOf(text, 'VTIMEZONE'), zone);
  const longAgo = isoDay(from - 2).replace(/-/g, '');
  const blocks = blocksOf(text, 'VEVENT').filter((block) => !endedBefore(block, longAgo));
  checkCount(blocks.length);

  const faulty: CalendarEvent[] = [];
  const entries: Entry[] = [];
  const changes = new Map<string, Entry[]>();
  await mapPaced(blocks, between(pace, 0, 0.5), (block) => {
    try {
      const entry = readEntry(block, zones);
      entries.push(entry);
      if (!changes.has(entry.uid)) changes.set(entry.uid, []);
      if (entry.replaces) changes.get(entry.uid)?.push(entry);
    } catch {
      faulty.push(unreadable(block));
    }
  });

  const found: Occurrence[] = [];
  let endless = 0;
  await mapPaced(entries, between(pace, 0.5, 1), (entry) => {
    const { title, uid, rules, added } = entry;
    const isSeries = rules.length + added.length > 0;
    try {
      const own = occurrencesOf(entry, (isSeries && changes.get(uid)) || [], window, zones);
      if (own.length > 0 && isGarbled(title)) faulty.push({ title, fault: 'garbled' });
      else found.push(...own);
    } catch {
      endless++;
      faulty.push({ title, fault: 'badEvent' });
    }
    checkCount(found.length + endless * ENDLESS_WEIGHT);
  });
  return [...found.sort((a, b) => a.start - b.start), ...faulty];
}
