import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, useColors } from './theme';
import { Touchable } from './touchable';

/** A ruled line of options, with the chosen one underlined. */
export function Segments(props: ViewProps): ReactNode {
  return <View {...props} style={[styles.line, { borderBottomColor: useColors().rule }]} />;
}

export function Segment({
  chosen,
  ...props
}: ComponentProps<typeof Touchable> & { chosen: boolean }): ReactNode {
  const { ink } = useColors();
  return <Touchable {...props} style={[styles.segment, chosen && { borderBottomColor: ink }]} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    marginHorizontal: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 10,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
});
