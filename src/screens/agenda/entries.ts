import type { Agenda } from '../../book/agenda';
import { freeAt, gapsIn } from '../../domain/gaps';
import type { Booking, Exception } from '../../domain/model';
import type { Span } from '../../domain/spans';
import { at, dayOf, type Day, type WallTime } from '../../domain/time';

export interface GapEntry extends Span {
  kind: 'gap';
  /** Those whose gap this is. */
  owners: string[];
  /** The owners, then anyone else who is free when it starts. */
  barberIds: string[];
}

export type Entry = { key: string } & (
  | GapEntry
  | (Span &
      (
        | { kind: 'booking'; booking: Booking }
        | { kind: 'off'; exception: Exception }
        | { kind: 'now' }
      ))
);

function gapEntries({ availability }: Agenda, now: WallTime, usableMin: number): Entry[] {
  const gaps = gapsIn(availability, now, usableMin);
  return gaps.flatMap((gap) => {
    const { start, end } = gap;
    const twins = gaps.filter((other) => other.start === start && other.end === end);
    if (twins[0] !== gap) return [];
    const owners = twins.map(({ barberId }) => barberId);
    return {
      kind: 'gap',
      key: `gap ${end} ${gap.barberId}`,
      start,
      end,
      owners,
      barberIds: [...new Set([...owners, ...freeAt(availability, start)])],
    };
  });
}

/** The lines of a day's page, in order of time. */
export function entriesOf(agenda: Agenda, day: Day, now: WallTime, usableMin: number): Entry[] {
  const bookings = [...agenda.overnight, ...agenda.bookings];
  const nowLine: Entry[] =
    dayOf(now) === day && bookings.length > 0
      ? [{ kind: 'now', key: 'now', start: now, end: now }]
      : [];
  return [
    ...agenda.timeOff.map((exception): Entry => ({
      kind: 'off',
      key: exception.id,
      start: Math.max(exception.start, at(day)),
      end: Math.min(exception.end, at(day + 1)),
      exception,
    })),
    ...bookings.map((booking): Entry => ({
      kind: 'booking',
      key: booking.id,
      start: booking.start,
      end: booking.end,
      booking,
    })),
    ...nowLine,
    ...gapEntries(agenda, now, usableMin),
  ].sort((a, b) => a.start - b.start);
}
