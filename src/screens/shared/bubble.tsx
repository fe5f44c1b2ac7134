import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';

/** Text as it will read outside the app. */
export function Bubble({ children }: { children: string }): ReactNode {
  return (
    <View style={[styles.bubble, { backgroundColor: useColors().sunken }]}>
      <Text>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    borderBottomRightRadius: radius.tag,
  },
});
