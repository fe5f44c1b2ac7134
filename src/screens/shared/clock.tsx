import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { dayOf, MINUTE_MS, type Day, type WallTime } from '../../domain/time';
import { wallAt } from '../../domain/zone';
import { usePorts } from './ports';
import { useProvided } from './provided';

const NowContext = createContext<WallTime | null>(null);
const TodayContext = createContext<Day | null>(null);

/** Renders again every minute. Prefer `useToday` where the day is enough. */
export const useNow = (): WallTime => useProvided(NowContext);
export const useToday = (): Day => useProvided(TodayContext);

export function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = usePorts();
  const queries = useQueryClient();
  const [now, setNow] = useState(() => wallAt(system.now(), system.zone()));

  useEffect(() => {
    const untilNextMinute = (): number => MINUTE_MS - (system.now() % MINUTE_MS);
    let timer = setTimeout(tick, untilNextMinute());
    function tick(): void {
      clearTimeout(timer);
      timer = setTimeout(tick, untilNextMinute());
      setNow(wallAt(system.now(), system.zone()));
      void queries.invalidateQueries({ queryKey: ['clock'] });
    }
    const stop = system.onResume(tick);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [system, queries]);

  return (
    <TodayContext value={dayOf(now)}>
      <NowContext value={now}>{children}</NowContext>
    </TodayContext>
  );
}
