import { dayOf, type Day } from '../../src/domain/time';
import type { Random } from './random';
import type { Visit } from './visits';

interface Regular {
  index: number;
  rhythm: number;
  due: Day;
}

const RHYTHMS = [14, 21, 21, 28, 28, 28, 35, 42];
const WALK_IN_SHARE = 0.07;

/** Says who sat for each visit: a client's number, or null for a walk-in. Regulars keep their barber, order and rhythm. */
export function seatClients(
  visits: readonly Visit[],
  total: number,
  random: Random,
): (number | null)[] {
  const firstDay = dayOf(visits[0]?.start ?? 0);
  const founding = Math.min(
    total,
    0.8 * visits.filter(({ start }) => dayOf(start) < firstDay + 24).length,
  );
  const queues = new Map<string, Regular[]>();
  let known = 0;

  return visits.map(({ start, barber, order }, position) => {
    if (random.chance(WALK_IN_SHARE)) return null;
    const day = dayOf(start);
    const key = `${barber} ${order.join()}`;
    const queue = queues.get(key) ?? [];
    queues.set(key, queue);
    // Newcomers arrive evenly over the years, and each takes the place of someone who drifted away.
    const roomForMore = known < founding + ((total - founding) * position) / visits.length;
    const nobodyDue = (queue[0]?.due ?? Infinity) > day + 2;
    const client =
      nobodyDue && roomForMore
        ? { index: known++, rhythm: random.pick(RHYTHMS), due: day }
        : queue.shift();
    if (!client) return null;
    client.due = day + client.rhythm;
    if (!(roomForMore && random.chance(0.05))) {
      const later = queue.findIndex(({ due }) => due > client.due);
      queue.splice(later < 0 ? queue.length : later, 0, client);
    }
    return client.index;
  });
}
