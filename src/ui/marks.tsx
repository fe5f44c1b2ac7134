import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { radius, space, useColors } from './theme';

export function Dot({ color, size = 10 }: { color: string; size?: number }): ReactNode {
  return <View style={{ width: size, height: size, borderRadius: size, backgroundColor: color }} />;
}

/** Only the drawing. The control around it carries the role and state. */
export function CheckMark({ checked, square }: { checked: boolean; square?: boolean }): ReactNode {
  const colors = useColors();
  const fill = checked
    ? { backgroundColor: colors.ink, borderColor: colors.ink }
    : { borderColor: colors.outline };
  return (
    <View style={[styles.check, fill, square && { borderRadius: radius.tag }]}>
      {checked && <Icon glyph={Check} tone="ground" size={17} />}
    </View>
  );
}

export function Tag({
  label,
  icon,
  warning,
}: {
  label: string;
  icon?: Glyph;
  warning?: boolean;
}): ReactNode {
  const colors = useColors();
  const tone = warning ? 'accent' : 'muted';
  return (
    <View style={[styles.tag, { backgroundColor: warning ? colors.accentSoft : colors.sunken }]}>
      {icon && <Icon glyph={icon} tone={tone} size={12} />}
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  check: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.tag,
  },
});
