import type { Line, Service, Timing } from './model';
import type { Money } from './money';

/** Takes the snapshot that an appointment keeps. */
export function lineOf({ id, active, ...snapshot }: Service): Line {
  return { serviceId: id, ...snapshot };
}

export const totalPrice = (lines: readonly Pick<Line, 'price'>[]): Money =>
  lines.reduce((sum, line) => sum + line.price, 0);

/** `whenEmpty` is the length of an appointment with no service, usually the slot step. */
export const totalDuration = (lines: readonly Timing[], whenEmpty: number): number =>
  lines.length === 0 ? whenEmpty : lines.reduce((sum, line) => sum + line.durationMin, 0);
