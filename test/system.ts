import { randomUUID } from 'node:crypto';
import type { Region } from '../src/domain/model';
import { parseIsoDay, parseIsoTime, parseIsoWall } from '../src/domain/time';
import { instantAt } from '../src/domain/zone';

/** Tests live on this Thursday morning, before the shop opens. */
export const NOW = '2027-01-14T08:00';
export const ZONE = 'Europe/London';
export const REGION: Region = {
  language: 'en',
  country: 'GB',
  currency: 'GBP',
  weekStart: 0,
  hour12: false,
};

export const day = (iso: string) => parseIsoDay(iso);
export const time = (iso: string) => parseIsoTime(iso);
/** `2027-01-15T10:00`, or a bare `10:00` for the day of `NOW`. */
export const wall = (iso: string) =>
  parseIsoWall(iso.length === 5 ? `${NOW.slice(0, 11)}${iso}` : iso);

/** A phone whose clock stands still until a test moves it. */
export function testSystem({ now = NOW, zone = ZONE, region = {} } = {}) {
  let instant = instantAt(wall(now), zone);
  const listeners = new Set<() => void>();
  return {
    now: () => instant,
    zone: () => zone,
    region: () => ({ ...REGION, ...region }),
    newId: () => randomUUID(),
    onResume(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Sets the clock, and the zone if given, then brings the app to the foreground. */
    resumeAt(iso: string, newZone = zone) {
      zone = newZone;
      instant = instantAt(wall(iso), zone);
      listeners.forEach((listener) => listener());
    },
  };
}
