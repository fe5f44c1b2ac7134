// Zones are read through Intl, because Hermes's Date keeps the old zone after the phone changes it.
import type { Span } from './spans';
import { at, DAY, dayFrom, MINUTE_MS, type DayRange, type Instant, type WallTime } from './time';

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockIn(zone: string): Intl.DateTimeFormat {
  let clock = clocks.get(zone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    clocks.set(zone, clock);
  }
  return clock;
}

/** What a wall clock in the IANA zone shows at that moment. */
export function wallAt(instant: Instant, zone: string): WallTime {
  const [month = 1, date = 1, year = 0, hour = 0, minute = 0] = clockIn(zone)
    .format(instant)
    .split(/\D+/)
    .map(Number);
  // Some engines write the hour after midnight as 24.
  return at(dayFrom(year, month, date), (hour % 24) * 60 + minute);
}

const offsetAt = (utcMinute: number, zone: string): number =>
  wallAt(utcMinute * MINUTE_MS, zone) - utcMinute;

/** A repeated time gives its first moment; a skipped one lands as far after the jump. */
export function instantAt(wall: WallTime, zone: string): Instant {
  const before = (wall - offsetAt(wall - DAY, zone)) * MINUTE_MS;
  if (wallAt(before, zone) === wall) return before;
  const after = (wall - offsetAt(wall + DAY, zone)) * MINUTE_MS;
  return wallAt(after, zone) === wall ? after : before;
}

// No zone changes its clocks twice within this many minutes.
const PROBE = 14 * DAY;

/** The wall-clock times in and around those days that never happen, as clocks go forward. */
export function skippedSpans({ from, to }: DayRange, zone: string): Span[] {
  const skipped: Span[] = [];
  let before = offsetAt(at(from - 1), zone);
  for (let probe = at(from - 1); probe < at(to + 2); probe += PROBE) {
    const after = offsetAt(probe + PROBE, zone);
    if (after > before) {
      let low = probe;
      let jump = probe + PROBE;
      while (jump - low > 1) {
        const middle = Math.floor((low + jump) / 2);
        if (offsetAt(middle, zone) === before) low = middle;
        else jump = middle;
      }
      skipped.push({ start: jump + before, end: jump + after });
    }
    before = after;
  }
  return skipped;
}
