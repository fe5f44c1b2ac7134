import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { Book } from '../../book/book';
import type { Operation } from '../../book/tx';
import { useProvided } from './provided';

export const BookContext = createContext<Book | null>(null);

export const useBook = (): Book => useProvided(BookContext);

// Minifiers reuse function names, so a query is keyed by its identity.
const queryIds = new Map<unknown, number>();

function idOf(query: unknown): number | undefined {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return queryIds.get(query);
}

interface ReadOptions {
  /** Shows the last answer while a new input is read. For searches; never for a different record. */
  keepPrevious?: boolean;
  /** A read follows the records. It can also follow each new minute or facts about this phone, or be made just once. */
  follows?: 'clock' | 'device' | 'nothing';
  /** False keeps the last answer and reads nothing, as for a costly screen that is out of sight. */
  enabled?: boolean;
}

const cachedRead = <Input, Output>(
  book: Book,
  query: Operation<Input, Output>,
  input: Input,
  follows?: ReadOptions['follows'],
): { queryKey: unknown[]; queryFn: () => Promise<Output> } => ({
  queryKey: [follows ?? 'records', idOf(query), input],
  queryFn: () => book.read(query, input),
});

/** The answer of a module-level query, kept current. Undefined until it first arrives. */
export function useRead<Output>(query: Operation<void, Output>): Output | undefined;
export function useRead<Input, Output>(
  query: Operation<Input, Output>,
  input: NoInfer<Input>,
  options?: ReadOptions,
): Output | undefined;
export function useRead<Input, Output>(
  query: Operation<Input, Output>,
  input?: Input,
  options: ReadOptions = {},
): Output | undefined {
  const book = useBook();
  return useQuery({
    ...cachedRead(book, query, input as Input, options.follows),
    enabled: options.enabled,
    ...(options.follows === 'nothing' && { gcTime: 0 }),
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  }).data;
}

/** Reads what the next screen will ask for, so that it opens already drawn. */
export function useReadAhead(): <Input>(
  query: Operation<Input, unknown>,
  input: NoInfer<Input>,
) => Promise<void> {
  const book = useBook();
  const queries = useQueryClient();
  return (query, input) => queries.prefetchQuery(cachedRead(book, query, input));
}
