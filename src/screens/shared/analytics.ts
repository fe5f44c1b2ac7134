import { useCallback } from 'react';
import { queueUsage } from '../../book/usage';
import type { UsageEvent } from '../../domain/usage';
import { useBook } from './book';
import { silently } from './patience';
import { usePorts } from './ports';

// The book serves one call at a time, so an event waits until the screen has read what it needs.
const OUT_OF_THE_WAY_MS = 1000;

export function useTrack(): (event: UsageEvent) => void {
  const book = useBook();
  const { analytics } = usePorts();
  return useCallback(
    (event) => {
      if (!analytics) return;
      setTimeout(() => silently(book.write(queueUsage, event)), OUT_OF_THE_WAY_MS);
    },
    [book, analytics],
  );
}
