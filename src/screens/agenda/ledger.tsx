import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../ui/theme';
import { useShop } from '../shared/shop';

/** The margin in which every line writes its time. It widens with the phone's text size. */
export function TimeMargin({ children }: { children?: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ width: (useShop().settings.hour12 ? 78 : 62) * Math.min(fontScale, 1.9) }}>
      {children}
    </View>
  );
}

export const ledger = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth },
});
