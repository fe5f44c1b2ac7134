import { useState, type ReactNode } from 'react';
import type { Scope } from '../../book/scope';
import type { Operation } from '../../book/tx';
import type { Period } from '../../domain/periods';
import { Section } from '../../ui/layout';
import { List } from '../../ui/list';
import { useRead } from '../shared/book';
import { useWording } from './wording';

interface PeriodListProps<Item> {
  scope: Scope & Period;
  query: Operation<Scope & { limit: number }, Item[]>;
  row: (item: Item) => ReactNode;
  empty: ReactNode;
}

const FIRST_PAGE = 100;

/** A period's appointments, with more read as the end comes near. */
export function PeriodList<Item extends { id: string }>({
  scope,
  query,
  row,
  empty,
}: PeriodListProps<Item>): ReactNode {
  const wording = useWording();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const items = useRead(query, { ...scope, limit }, { follows: 'clock', keepPrevious: true });
  if (!items) return null;
  if (items.length === 0) return empty;
  return (
    <List
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => row(item)}
      onEndReached={() => items.length === limit && setLimit(limit * 3)}
      ListHeaderComponent={<Section title={wording.title(scope)} />}
    />
  );
}
