import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useColors } from '../src/ui/theme';
import { OutsideBanner } from './panel/outside';
import { Panel } from './panel/panel';
import { useRewriting } from './rewrite-book';

const PHONE = { width: 390, height: 844 };
const PANEL_WIDTH = 340;
const top = initialWindowMetrics?.insets.top ?? 0;

/** Holds the app in a phone-sized column, with the dev panel beside it or behind a small tab. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const rewriting = useRewriting();
  const beside = width > PHONE.width + PANEL_WIDTH + 48;

  return (
    <View style={[styles.desk, { backgroundColor: colors.sunken }]}>
      <View
        style={[
          styles.app,
          width > 500 && [styles.framed, { borderColor: colors.rule }],
          { backgroundColor: colors.ground },
        ]}
      >
        {rewriting ? (
          <Text style={[styles.wait, { color: colors.muted }]}>Writing the book…</Text>
        ) : (
          children
        )}
        {open && !beside && !rewriting && (
          <View
            style={[StyleSheet.absoluteFill, { paddingTop: top, backgroundColor: colors.ground }]}
          >
            <Panel />
          </View>
        )}
        <OutsideBanner top={top} />
        {!beside && (
          <Pressable
            role="button"
            aria-label="Dev panel"
            aria-expanded={open}
            hitSlop={12}
            onPress={() => setOpen(!open)}
            style={[styles.tab, { top, backgroundColor: colors.sunken }]}
          >
            <Text style={[styles.tabLabel, { color: colors.muted }]}>{open ? 'CLOSE' : 'DEV'}</Text>
          </Pressable>
        )}
      </View>
      {beside && (
        <View style={styles.panel}>
          <Panel />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
  app: { flex: 1, height: '100%', overflow: 'hidden' },
  framed: { maxWidth: PHONE.width, maxHeight: PHONE.height, borderWidth: 1, borderRadius: 16 },
  panel: { width: PANEL_WIDTH, height: '100%', maxHeight: PHONE.height },
  wait: { margin: 'auto' },
  tab: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 14,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
  },
  tabLabel: { fontSize: 9, lineHeight: 12, letterSpacing: 1 },
});
