import { notifyManager, QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { Book } from '../../book/book';
import { QuestionHost } from '../../ui/ask';
import { OverlayHost } from '../../ui/overlay';
import { hideToast } from '../../ui/toast';
import { AgendaDayProvider } from '../shared/agenda-day';
import { BookContext } from '../shared/book';
import { ClockProvider } from '../shared/clock';
import { ShopProvider } from '../shared/shop';
import { CrashBoundary } from './crash-boundary';

// The book is local and announces its own changes, so nothing waits for a network or goes stale.
// A read that fails reaches the recovery screen, since showing an empty day would be a lie.
const READS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 60_000,
  retry: false,
  throwOnError: true,
} as const;

// By default an answer waits for a timer, and so usually for a whole frame.
notifyManager.setScheduler(queueMicrotask);

const unwatched = (query: Query): boolean => query.getObserversCount() === 0;

/** Reads take turns, so the one that most of the screen hangs on goes first. */
function readAgain(queries: QueryClient, queryKey: string[]): void {
  queries.removeQueries({ queryKey, predicate: unwatched });
  const outdated = queries
    .getQueryCache()
    .findAll({ queryKey, predicate: (query) => query.queryKey[0] !== 'nothing' });
  for (const query of outdated.sort((a, b) => b.getObserversCount() - a.getObserversCount()))
    void queries.invalidateQueries({ predicate: (other) => other === query });
}

export function BookProvider({ book, children }: { book: Book; children: ReactNode }): ReactNode {
  const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: READS } }));

  useEffect(
    () =>
      book.subscribe(({ records }) => {
        // The toast on show may offer an Undo that this change has just ended.
        if (records) hideToast();
        readAgain(queries, records ? [] : ['device']);
      }),
    [book, queries],
  );
  useEffect(() => () => queueMicrotask(() => queries.clear()), [queries]);

  return (
    <BookContext value={book}>
      <QueryClientProvider client={queries}>
        <ClockProvider>
          <ShopProvider>
            {/* Inside the shop, a crash can be explained in the shop's language. */}
            <CrashBoundary onRetry={() => queries.removeQueries({ predicate: unwatched })}>
              <AgendaDayProvider>
                <OverlayHost>
                  {children}
                  <QuestionHost />
                </OverlayHost>
              </AgendaDayProvider>
            </CrashBoundary>
          </ShopProvider>
        </ClockProvider>
      </QueryClientProvider>
    </BookContext>
  );
}
