import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import type { Period } from '../../domain/periods';
import { Section } from '../../ui/layout';
import { FLOATING_CLEARANCE } from '../../ui/screen';
import { useWording } from './wording';

interface PeriodListProps<Item> {
  period: Period;
  items: Item[];
  row: (item: Item) => ReactNode;
  onEndReached: () => void;
}

export const FIRST_PAGE = 100;

export function PeriodList<Item extends { id: string }>({
  period,
  items,
  row,
  onEndReached,
}: PeriodListProps<Item>): ReactNode {
  return (
    <LegendList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => row(item)}
      recycleItems
      estimatedItemSize={64}
      onEndReached={onEndReached}
      ListHeaderComponent={<Section title={useWording().title(period)}>{null}</Section>}
      contentContainerStyle={{ paddingBottom: FLOATING_CLEARANCE }}
      style={{ flex: 1 }}
    />
  );
}
