import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { Keyboard, Platform } from 'react-native';
import { FLOATING_CLEARANCE } from './screen';

const ROW_HEIGHT = 59;

// A phone's window keeps its size, so the last rows would stay under a keyboard left open.
const WITH_KEYBOARD = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', onScrollBeginDrag: Keyboard.dismiss } as const,
});

/** Any number of rows, filling a screen or a tall sheet. Only those in sight are drawn. */
export function List<Item>(props: LegendListProps<Item> & { ref?: Ref<LegendListRef> }): ReactNode {
  return (
    <LegendList
      recycleItems
      estimatedItemSize={ROW_HEIGHT}
      drawDistance={2 * ROW_HEIGHT}
      maintainVisibleContentPosition={false}
      {...WITH_KEYBOARD}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: FLOATING_CLEARANCE }}
      {...props}
    />
  );
}
