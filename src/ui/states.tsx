import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Inline } from './layout';
import { Hint, Text } from './text';
import { radius, space, useColors } from './theme';

interface EmptyProps {
  icon: Glyph;
  title: string;
  detail?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function Empty({ icon, title, detail, children }: EmptyProps): ReactNode {
  return (
    <Column gap="sm" style={styles.empty}>
      <View style={[styles.emblem, { backgroundColor: useColors().sunken }]}>
        <Icon glyph={icon} tone="muted" size={28} />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {!!detail && (
        <Text tone="muted" center>
          {detail}
        </Text>
      )}
      <Column gap="sm" style={styles.next}>
        {children}
      </Column>
    </Column>
  );
}

interface NoticeProps {
  text: string;
  warning?: boolean;
  icon?: Glyph;
  /** Buttons or chips for the next step. */
  children?: ReactNode;
}

export function Notice({ text, warning, icon, children }: NoticeProps): ReactNode {
  const colors = useColors();
  return (
    <Column
      gap="sm"
      style={[styles.notice, { backgroundColor: warning ? colors.accentSoft : colors.sunken }]}
    >
      <Inline style={styles.top}>
        <Icon
          glyph={icon ?? (warning ? TriangleAlert : Info)}
          tone={warning ? 'accent' : 'muted'}
          size={20}
        />
        <Text variant="caption" grow role={warning ? 'alert' : undefined}>
          {text}
        </Text>
      </Inline>
      {children}
    </Column>
  );
}

/** `fraction` runs from 0 to 1. */
export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Hint>{label}</Hint>
      <View style={[styles.bar, { backgroundColor: colors.rule }]}>
        <View style={[styles.bar, { backgroundColor: colors.accent, width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingHorizontal: space.xl, paddingVertical: space.xxl },
  emblem: { padding: space.lg, borderRadius: radius.round, marginBottom: space.xs },
  next: { marginTop: space.sm, maxWidth: '100%' },
  notice: { padding: space.md, borderRadius: radius.control },
  top: { alignItems: 'flex-start' },
  bar: { height: 6, borderRadius: 3 },
});
