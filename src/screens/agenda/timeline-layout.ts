import type { Agenda } from '../../book/agenda';
import type { Availability } from '../../domain/availability';
import type { Booking } from '../../domain/model';
import { clip, overlaps, type Span } from '../../domain/spans';
import { at, DAY, type Day } from '../../domain/time';

/** At this scale a half-hour appointment is a full-sized target. */
export const POINTS_PER_MINUTE = 1.6;

/** One barber on one day. */
export interface Track {
  day: Day;
  barberId: string;
  bookings: Booking[];
  /** Empty for an archived barber. */
  availability: Availability[];
}

export function tracksOf(
  agenda: Agenda,
  days: readonly Day[],
  barberIds: readonly string[],
): Track[] {
  const standing = [...agenda.overnight, ...agenda.bookings].filter(
    ({ status }) => status !== 'cancelled',
  );
  return days.flatMap((day) =>
    barberIds.map((barberId) => ({
      day,
      barberId,
      bookings: standing.filter(
        (booking) =>
          booking.barberId === barberId && overlaps(booking, { start: at(day), end: at(day + 1) }),
      ),
      availability: agenda.availability.filter(
        (own) => own.day === day && own.barberId === barberId,
      ),
    })),
  );
}

const USUAL_DAY: Span = { start: 9 * 60, end: 18 * 60 };

/** Whole hours of the day, as minutes since midnight, that hold every shift and booking with an hour to spare. */
export function hoursShown(tracks: readonly Track[]): Span {
  const used = tracks.flatMap(({ day, bookings, availability }) =>
    [...bookings, ...availability.flatMap(({ shifts }) => shifts)].map(({ start, end }) => ({
      start: start - at(day),
      end: end - at(day),
    })),
  );
  const spans = used.length > 0 ? used : [USUAL_DAY];
  return {
    start: Math.max(0, Math.floor(Math.min(...spans.map(({ start }) => start)) / 60 - 1) * 60),
    end: Math.min(DAY, Math.ceil(Math.max(...spans.map(({ end }) => end)) / 60 + 1) * 60),
  };
}

/** Where a span is drawn in a column that shows `window`. */
export function frameOf(
  span: Span,
  window: Span,
): { position: 'absolute'; top: number; height: number } {
  const [{ start, end } = window] = clip([span], window);
  return {
    position: 'absolute',
    top: (start - window.start) * POINTS_PER_MINUTE,
    height: (end - start) * POINTS_PER_MINUTE,
  };
}
