import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { CheckMark, Dot } from './marks';
import { Hint, Text } from './text';
import { radius, space, useColors, type Tone } from './theme';
import { Touchable, type Action } from './touchable';

interface RowProps {
  title: string;
  detail?: string;
  /** A short text at the right. */
  value?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Replaces the chevron that a tappable row has. Null removes it. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: Action;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  checked?: boolean;
}

/** One ruled line of a list, with the page's margins. */
export function Row({
  title,
  detail,
  value,
  icon,
  leading,
  trailing,
  tone,
  onPress,
  role = 'button',
  checked,
}: RowProps): ReactNode {
  const style = [styles.row, { borderBottomColor: useColors().rule }];
  const content = (
    <>
      {icon && <Icon glyph={icon} tone={tone ?? 'muted'} />}
      {leading}
      <Column grow>
        <Text tone={tone}>{title}</Text>
        {!!detail && <Hint>{detail}</Hint>}
      </Column>
      {!!value && (
        <Text tone="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined
        ? onPress && <Icon glyph={ChevronRight} tone="outline" size={18} />
        : trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

interface ToggleRowProps extends Pick<RowProps, 'title' | 'detail' | 'value' | 'icon' | 'leading'> {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function CheckRow({
  onChange,
  radio,
  ...row
}: ToggleRowProps & { radio?: boolean }): ReactNode {
  const mark = <CheckMark checked={row.checked} square={!radio} />;
  return (
    <Row
      {...row}
      role={radio ? 'radio' : 'checkbox'}
      trailing={mark}
      onPress={() => onChange(!row.checked)}
    />
  );
}

/** The whole row is the switch, which a platform switch nested inside it would not allow. */
export function SwitchRow({ onChange, ...row }: ToggleRowProps): ReactNode {
  const colors = useColors();
  const track = (
    <View
      style={[
        styles.track,
        row.checked
          ? { backgroundColor: colors.accent, alignItems: 'flex-end' }
          : { backgroundColor: colors.outline },
      ]}
    >
      <Dot color={colors.surface} size={22} />
    </View>
  );
  return <Row {...row} role="switch" trailing={track} onPress={() => onChange(!row.checked)} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  value: { maxWidth: '50%', textAlign: 'right' },
  track: { width: 46, padding: 3, borderRadius: radius.round },
});
