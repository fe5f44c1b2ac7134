import { useCallback, useEffect, useRef, useState } from 'react';
import { useToday } from './clock';
import { usePorts } from './ports';

/** Turns true that long after the first render. */
export function useElapsed(ms: number): boolean {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setElapsed(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return elapsed;
}

/**
 * Does the chore a moment after launch, after each return to the app and, for a counter-top phone
 * that never leaves it, after midnight. Gives a function that asks for one more run.
 */
export function useChore(chore: () => unknown, delayMs: number): () => void {
  const { system } = usePorts();
  const today = useToday();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const soon = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(chore, delayMs);
  }, [chore, delayMs]);

  useEffect(() => system.onResume(soon), [system, soon]);
  useEffect(() => {
    soon();
    return () => clearTimeout(timer.current);
  }, [soon, today]);
  return soon;
}
