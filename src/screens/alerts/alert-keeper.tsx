import { useEffect, useEffectEvent } from 'react';
import { dayOf, type Day } from '../../domain/time';
import { wallAt } from '../../domain/zone';
import { useShowDay } from '../shared/agenda-day';
import { useRebuildAlerts } from '../shared/alerts';
import { useBook } from '../shared/book';
import { useToday } from '../shared/clock';
import { usePorts } from '../shared/ports';

// Both let the screen draw first. The second is short, since timers stop once the phone is locked.
const AFTER_LAUNCH_MS = 500;
const AFTER_CHANGE_MS = 200;

/** Keeps the nightly alerts in step with the book, and opens the day of one that is tapped. */
export function AlertKeeper(): null {
  const book = useBook();
  const today = useToday();
  const showDay = useShowDay();
  const rebuild = useRebuildAlerts();
  const { alerts, system } = usePorts();

  useEffect(() => {
    let timer = setTimeout(rebuild, AFTER_LAUNCH_MS);
    function soon(): void {
      clearTimeout(timer);
      timer = setTimeout(rebuild, AFTER_CHANGE_MS);
    }
    const stops = [system.onResume(soon), book.subscribe(({ records }) => records && soon())];
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
    // Each new day adds a night, even on a counter-top phone that never leaves the app.
  }, [book, system, rebuild, today]);

  const open = useEffectEvent((day: Day | null) =>
    showDay(day ?? dayOf(wallAt(system.now(), system.zone()))),
  );
  useEffect(() => {
    let stop: (() => void) | undefined;
    const timer = setTimeout(() => (stop = alerts.onOpen(open)), AFTER_LAUNCH_MS);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [alerts]);

  return null;
}
