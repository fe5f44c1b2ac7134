import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { Keyboard, Platform } from 'react-native';
import { FLOATING_CLEARANCE } from './screen';

const ROW_HEIGHT = 59;

/** Any number of rows, filling a screen or a tall sheet. Only those in sight are drawn. */
export function List<Item>(props: LegendListProps<Item> & { ref?: Ref<LegendListRef> }): ReactNode {
  return (
    <LegendList
      recycleItems
      estimatedItemSize={ROW_HEIGHT}
      drawDistance={2 * ROW_HEIGHT}
      maintainVisibleContentPosition={false}
      keyboardShouldPersistTaps={Platform.select({ native: 'handled' } as const)}
      // A phone's window keeps its size, so the last rows would stay under the keyboard.
      onScrollBeginDrag={Keyboard.dismiss}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: FLOATING_CLEARANCE }}
      {...props}
    />
  );
}
