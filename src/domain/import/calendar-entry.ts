import ICAL from 'ical.js';
import { DAY, parseIsoWall, type WallTime } from '../time';
import {
  parseComponent,
  type Component,
  type Rule,
  type ToShop,
  type Zones,
} from './calendar-time';
import { tidy } from './tidy';

export interface Moment {
  /** On its own zone's clock. */
  local: WallTime;
  toShop: ToShop;
  allDay: boolean;
}

/** One VEVENT: a single event, a series, or a change to one occurrence of a series. */
export interface Entry {
  uid: string;
  title: string;
  description: string;
  cancelled: boolean;
  start: Moment;
  minutes: number;
  rules: Rule[];
  added: Moment[];
  excluded: Moment[];
  /** The occurrence that this entry stands in for. */
  replaces: Moment | undefined;
  /** It also changes every occurrence after that one. */
  onward: boolean;
}

export const inShop = ({ local, toShop }: Moment): WallTime => toShop(local);

function momentsOf(event: Component, name: string, zones: Zones): Moment[] {
  return event.getAllProperties(name).flatMap((property) =>
    // The raw values, because ical.js rolls an impossible date over into a real one.
    (property.toJSON() as unknown[]).slice(3).map((value): Moment => {
      const text = String([value].flat()[0]);
      const allDay = !/T\d/.test(text);
      const local = parseIsoWall(allDay ? `${text.slice(0, 10)}T00:00` : text.slice(0, 16));
      if (local === null) throw new RangeError(`Bad date ${text}`);
      const zone = text.endsWith('Z') ? 'UTC' : property.getFirstParameter('tzid');
      return { local, allDay, toShop: zones(allDay ? undefined : zone) };
    }),
  );
}

function minutesOf(event: Component, start: Moment, end: Moment | undefined): number {
  if (end)
    return end.toShop === start.toShop ? end.local - start.local : inShop(end) - inShop(start);
  const duration = event.getFirstPropertyValue('duration');
  return duration instanceof ICAL.Duration ? Math.round(duration.toSeconds() / 60) : 0;
}

const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  '#39': "'",
  nbsp: ' ',
};

/** Google writes a description as HTML once it has been formatted. */
const withoutMarkup = (text: string): string =>
  text
    .replace(/<br ?\/?>|<\/(?:p|li|div)>/gi, '\n')
    .replace(/<\/?(?:a|b|i|u|p|ul|ol|li|div|span|html-blob)(?: [^<>]*)?>/gi, '')
    .replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (entity, name: string) => ENTITIES[name] ?? entity)
    .trim();

const MAX_MINUTES = 10 * 366 * DAY;

/** Throws if the event's times cannot be trusted. */
export function readEntry(block: string, zones: Zones): Entry {
  const event = parseComponent(block);
  const text = (name: string): string => String(event.getFirstPropertyValue(name) ?? '');
  const moments = (name: string): Moment[] => momentsOf(event, name, zones);

  const [replaces] = moments('recurrence-id');
  const [start = replaces] = moments('dtstart');
  if (!start) throw new RangeError('No start');
  const minutes = minutesOf(event, start, moments('dtend')[0]) || (start.allDay ? DAY : 0);
  if (minutes < 0 || minutes > MAX_MINUTES) throw new RangeError('Bad length');
  const title = tidy(text('summary'));
  return {
    uid: text('uid') || title,
    title,
    description: withoutMarkup(text('description')),
    cancelled: /^cancelled/i.test(text('status')),
    start,
    minutes,
    // Some calendars copy the series' repeat onto a changed occurrence.
    rules: replaces
      ? []
      : event.getAllProperties('rrule').map((rule) => rule.getFirstValue() as Rule),
    added: replaces ? [] : moments('rdate'),
    excluded: moments('exdate'),
    replaces,
    onward: !!event.getFirstProperty('recurrence-id')?.getFirstParameter('range'),
  };
}
