import type { Booking, Line, Service, Timing } from './model';
import type { Money } from './money';

/** Takes the snapshot that an appointment keeps. */
export function lineOf({ id, active, ...snapshot }: Service): Line {
  return { serviceId: id, ...snapshot };
}

/** Fresh snapshots of those services, in that order, leaving out any no longer on offer. */
export const linesFor = (serviceIds: readonly string[], services: readonly Service[]): Line[] =>
  serviceIds.flatMap((id) =>
    services.filter((service) => service.active && service.id === id).map(lineOf),
  );

export const shortestService = (services: readonly Service[]): Service | undefined =>
  services
    .filter(({ active }) => active)
    .sort((a, b) => a.durationMin - b.durationMin || a.cleanupMin - b.cleanupMin)[0];

export const totalPrice = (lines: readonly Pick<Line, 'price'>[]): Money =>
  lines.reduce((sum, line) => sum + line.price, 0);

/** `whenEmpty` is the length of an appointment with no service, usually the slot step. */
export const totalDuration = (lines: readonly Timing[], whenEmpty: number): number =>
  lines.length === 0 ? whenEmpty : lines.reduce((sum, line) => sum + line.durationMin, 0);

/** The length that a booking with no service keeps through an edit. One with services has none of its own. */
export const ownLength = ({ start, end, lines }: Booking): number | undefined =>
  lines.length === 0 ? end - start : undefined;
