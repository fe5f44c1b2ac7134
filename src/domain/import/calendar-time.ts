import ICAL from 'ical.js';
import { at, DAY, dayFrom, isoWall, MINUTE_MS, type WallTime } from '../time';
import { instantAt, wallAt } from '../zone';

export type Component = InstanceType<typeof ICAL.Component>;
export type Rule = InstanceType<typeof ICAL.Recur>;
type Time = InstanceType<typeof ICAL.Time>;

/** Turns a time on one zone's clock into the shop's. */
export type ToShop = (local: WallTime) => WallTime;

/** Throws for a zone that neither the phone nor the file knows. No zone means the shop's own. */
export type Zones = (id: string | undefined) => ToShop;

const wallOf = ({ year, month, day, hour, minute }: Time): WallTime =>
  at(dayFrom(year, month, day), hour * 60 + minute);

const timeAt = (wall: WallTime): Time => ICAL.Time.fromDateTimeString(`${isoWall(wall)}:00`);

export const parseComponent = (block: string): Component => ICAL.Component.fromString(block);

export function zonesOf(definitions: readonly string[], shopZone: string): Zones {
  const zones = new Map<string | undefined, ToShop>([
    [undefined, (local) => local],
    [shopZone, (local) => local],
    ['UTC', (local) => wallAt(local * MINUTE_MS, shopZone)],
  ]);

  function find(id: string): ToShop {
    try {
      wallAt(0, id);
      return (local) => wallAt(instantAt(local, id), shopZone);
    } catch {
      // Outlook names zones in its own way, and defines them in the file.
      const component = definitions
        .filter((block) => !/FREQ=(?!YEARLY)/i.test(block))
        .map(parseComponent)
        .find((definition) => definition.getFirstPropertyValue('tzid') === id);
      if (!component) throw new RangeError(`Unknown zone ${id}`);
      const zone = new ICAL.Timezone(component);
      return (local) => wallAt(local * MINUTE_MS - zone.utcOffset(timeAt(local)) * 1000, shopZone);
    }
  }

  return (id) => {
    const zone = zones.get(id) ?? find(String(id));
    zones.set(id, zone);
    return zone;
  };
}

const MAX_STEPS = 5000;
const MAX_INTERVAL = 1000;

/** ical.js searches for ever when no date fits a rule, such as every 30 February. */
class BoundedIterator extends ICAL.RecurIterator {
  private steps: number | undefined;

  private step(): void {
    // The base constructor already searches, before any field of this class is set.
    this.steps = (this.steps ?? 0) + 1;
    if (this.steps > MAX_STEPS) throw new RangeError('The repeat never ends');
  }

  override check_contracting_rules(): boolean {
    this.step();
    return super.check_contracting_rules();
  }

  override increment_month(): void {
    this.step();
    super.increment_month();
  }
}

/** A rule's starts on its own zone's clock: all from `from` to `to`, and perhaps some before. */
export function startsOf(
  rule: Rule,
  first: WallTime,
  { from, to }: { from: WallTime; to: WallTime },
  isAfter: (local: WallTime, utc: WallTime) => boolean,
): WallTime[] {
  if (rule.interval > MAX_INTERVAL) throw new RangeError('The repeat is too sparse');
  const { until } = rule;
  const last = until ? wallOf(until) + (until.isDate ? DAY - 1 : 0) : Infinity;
  if (last + DAY < from) return [];

  // Whole periods of a daily or weekly rule are alike, so years of them can be stepped over.
  const period = rule.interval * 7 * DAY;
  const canSkip = !rule.count && (rule.freq === 'DAILY' || rule.freq === 'WEEKLY');
  const skipped = canSkip ? Math.max(0, Math.floor((from - first) / period) - 1) * period : 0;
  const bounded = Object.assign(rule.clone(), { until: timeAt(Math.min(to, last + DAY)) });
  const dtstart = timeAt(first + skipped);
  const iterator = new BoundedIterator({ rule: bounded, dtstart });

  const starts: WallTime[] = [];
  // ical.js moves a yearly 29 February to 1 March, where the standard skips it.
  const isAnniversary = rule.freq === 'YEARLY' && Object.keys(rule.parts).length === 0;
  for (let next = iterator.next(); next; next = iterator.next()) {
    if (!isAnniversary || next.day === dtstart.day) starts.push(wallOf(next));
  }
  const inUtc = until?.zone === ICAL.Timezone.utcTimezone;
  return starts.filter(
    (start) => start < last - DAY || !(inUtc ? isAfter(start, last) : start > last),
  );
}
