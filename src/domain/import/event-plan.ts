import * as v from 'valibot';
import { clashes, type Placement } from '../busy';
import { linesFor, totalDuration } from '../lines';
import type { Booking, Line, Shop } from '../model';
import { duration, MAX_LENGTH, MAX_LINES } from '../schemas';
import { asLines, clipped, fold } from '../text';
import { DAY, dayOf, type Day } from '../time';
import { isAllDay, isUsable, type CalendarEvent, type Occurrence } from './calendar';
import type { Outcome } from './outcomes';
import type { Title } from './titles';

export interface CalendarImport {
  events: readonly CalendarEvent[];
  titles: ReadonlyMap<string, Title>;
  /** Takes the events whose titles name no barber. */
  barberId: string;
  addNames: boolean;
  /** The titles of the all-day events to take as time off. The rest are left out. */
  timeOff: readonly string[];
}

export interface KnownEvents extends Shop {
  /** The ids that earlier imports gave. */
  imported: string[];
  coming: Booking[];
  /** How many more clients the plan allows. */
  room: number;
}

export interface PlannedAppointment extends Placement {
  /** A client without an id is new. */
  client: { id?: string; name: string } | null;
  lines: Line[];
  notes: string;
}

export interface PlannedEvent {
  event: CalendarEvent;
  outcome: Outcome;
  /** Set for a new event, unless it is time off. */
  appointment?: PlannedAppointment;
  remark?: 'whichClient' | 'noRoom' | 'clash' | 'clipped';
}

/** An appointment is as long as its services, so they stretch to the event. None, if they cannot. */
function fitted(lines: readonly Line[], minutes: number): Line[] {
  let left = { minutes, usual: totalDuration(lines, 0) };
  const stretched = lines.map((line) => {
    const durationMin = Math.round((line.durationMin * left.minutes) / left.usual);
    left = { minutes: left.minutes - durationMin, usual: left.usual - line.durationMin };
    return { ...line, durationMin };
  });
  const fits = stretched.every(({ durationMin }) => v.is(duration, durationMin));
  return fits && lines.length <= MAX_LINES ? stretched : [];
}

/** What importing would do with each event, in order. */
export function planEvents(
  { events, titles, barberId, addNames, timeOff }: CalendarImport,
  { imported, coming, room, services, settings }: KnownEvents,
): PlannedEvent[] {
  const visit = (clientId: string | null, start: number): string => `${clientId} ${start}`;
  // An appointment that the owner has already typed in counts as imported.
  const seen = new Set([
    ...imported,
    ...coming.map(({ clientId, start }) => visit(clientId, start)),
  ]);
  const chosen = new Set(timeOff);
  const newNames = new Set<string>();
  const byDay = new Map<Day, Placement[]>();

  /** Whether it clashes with one placed before it. */
  function place(placement: Placement): boolean {
    const day = dayOf(placement.start);
    const isTaken = [day - 1, day, day + 1].some((near) =>
      byDay.get(near)?.some((other) => clashes(placement, other)),
    );
    if (!byDay.get(day)?.push(placement)) byDay.set(day, [placement]);
    return isTaken;
  }

  function clientOf(
    heard?: Title['client'],
  ): [PlannedAppointment['client'], PlannedEvent['remark']?] {
    if (heard?.kind === 'known') return [heard];
    if (heard?.kind === 'choice') return [null, 'whichClient'];
    if (!heard || !addNames || heard.name.length > MAX_LENGTH.clientName) return [null];
    const key = fold(heard.name);
    if (newNames.size < room) newNames.add(key);
    return newNames.has(key) ? [heard] : [null, 'noRoom'];
  }

  function plan(event: Occurrence): PlannedEvent {
    const { id, start, end } = event;
    const title = titles.get(event.title);
    if (
      seen.has(id) ||
      (title?.client?.kind === 'known' && seen.has(visit(title.client.id, start)))
    )
      return { event, outcome: 'duplicate' };
    seen.add(id);
    if (isAllDay(event)) return { event, outcome: 'new' };

    const [client, doubt] = clientOf(title?.client);
    const named = linesFor(title?.serviceIds ?? [], services);
    const minutes = end - start || Math.min(DAY, totalDuration(named, settings.slotStepMin));
    const lines = fitted(named, minutes);
    const isUnderstood = title && client && lines.length === named.length;
    const notes = asLines([isUnderstood ? title.leftover : event.title, event.description]);
    const appointment = {
      start,
      end: start + minutes,
      barberId: title?.barberId ?? barberId,
      client,
      lines,
      notes: clipped(notes, MAX_LENGTH.notes),
    };
    const cut = notes.length > MAX_LENGTH.notes ? 'clipped' : undefined;
    return {
      event,
      outcome: 'new',
      appointment,
      remark: place(appointment) ? 'clash' : (doubt ?? cut),
    };
  }

  coming.forEach(place);
  return events.flatMap((event) => {
    if (!isUsable(event)) return { event, outcome: 'unusable' };
    return isAllDay(event) && !chosen.has(event.title) ? [] : plan(event);
  });
}
