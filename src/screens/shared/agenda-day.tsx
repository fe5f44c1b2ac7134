import { router } from 'expo-router';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import type { Day } from '../../domain/time';
import { useToday } from './clock';
import { useProvided } from './provided';

const DayContext = createContext<Day | null>(null);
const SetDayContext = createContext<((day: Day) => void) | null>(null);

export const useAgendaDay = (): Day => useProvided(DayContext);
export const useSetAgendaDay = (): ((day: Day) => void) => useProvided(SetDayContext);

/** Returns to the agenda, from anywhere, on that day. */
export function useShowDay(): (day: Day) => void {
  const setDay = useSetAgendaDay();
  return useCallback(
    (day) => {
      setDay(day);
      if (router.canDismiss()) router.dismissTo('/');
      else router.navigate('/');
    },
    [setDay],
  );
}

export function AgendaDayProvider({ children }: { children: ReactNode }): ReactNode {
  const today = useToday();
  // Today is held as null, so that an agenda left open turns the page at midnight.
  const [picked, setPicked] = useState<Day | null>(null);
  const setDay = useCallback((day: Day) => setPicked(day === today ? null : day), [today]);
  return (
    <SetDayContext value={setDay}>
      <DayContext value={picked ?? today}>{children}</DayContext>
    </SetDayContext>
  );
}
