import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from './layout';
import { space, useColors } from './theme';
import { Touchable, type Action } from './touchable';

interface SplitRowProps {
  onPress: Action;
  /** They stand beside the tappable part, since one control cannot hold another. */
  buttons: ReactNode;
  children: ReactNode;
}

export function SplitRow({ onPress, buttons, children }: SplitRowProps): ReactNode {
  return (
    <Inline style={[styles.row, { borderBottomColor: useColors().rule }]}>
      <Touchable onPress={onPress} style={styles.main}>
        {children}
      </Touchable>
      {buttons}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg, borderBottomWidth: StyleSheet.hairlineWidth },
  main: { flex: 1, minHeight: 64, justifyContent: 'center', paddingVertical: space.sm },
});
