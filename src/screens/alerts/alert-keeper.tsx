import { useEffect, useEffectEvent } from 'react';
import { dayOf, type Day } from '../../domain/time';
import { wallAt } from '../../domain/zone';
import { useShowDay } from '../shared/agenda-day';
import { useRebuildAlerts } from '../shared/alerts';
import { useBook } from '../shared/book';
import { useChore } from '../shared/chores';
import { usePorts } from '../shared/ports';

// Lets the screen draw first, and no more, since timers stop once the phone is locked.
const SETTLE_MS = 200;

/** Keeps the nightly alerts in step with the book, and opens the day of one that is tapped. */
export function AlertKeeper(): null {
  const book = useBook();
  const showDay = useShowDay();
  const { alerts, system } = usePorts();
  const rebuildSoon = useChore(useRebuildAlerts(), SETTLE_MS);
  useEffect(() => book.subscribe(({ records }) => records && rebuildSoon()), [book, rebuildSoon]);

  const open = useEffectEvent((day: Day | null) =>
    showDay(day ?? dayOf(wallAt(system.now(), system.zone()))),
  );
  useEffect(() => alerts.onOpen(open), [alerts]);
  return null;
}
