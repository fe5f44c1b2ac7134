import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { FLOATING_SHADOW, radius, space, TARGET, useColors, type Tone } from './theme';
import { Touchable, type Action } from './touchable';

type Kind = 'primary' | 'secondary' | 'quiet';

export interface ButtonProps {
  label: string;
  onPress: Action;
  icon?: Glyph;
  kind?: Kind;
  disabled?: boolean;
  /** Shares the width of an `Inline`. */
  grow?: boolean;
  floating?: boolean;
}

function useFill(kind: Kind): ViewStyle | null {
  const colors = useColors();
  if (kind === 'quiet') return null;
  if (kind === 'primary') return { backgroundColor: colors.accent };
  return { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 };
}

const LABEL_TONE: Record<Kind, Tone> = { primary: 'onAccent', secondary: 'ink', quiet: 'accent' };

export function Button({
  label,
  icon,
  kind = 'secondary',
  grow,
  floating,
  ...props
}: ButtonProps): ReactNode {
  return (
    <Touchable
      {...props}
      style={[styles.button, useFill(kind), grow && styles.grow, floating && styles.floating]}
    >
      {icon && <Icon glyph={icon} tone={LABEL_TONE[kind]} size={20} />}
      <Text
        variant="strong"
        tone={LABEL_TONE[kind]}
        center
        maxFontSizeMultiplier={floating ? 1.3 : 2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The label is read out, not shown. */
export function IconButton({
  label,
  icon,
  kind = 'quiet',
  floating,
  ...props
}: Omit<ButtonProps, 'grow'> & { icon: Glyph }): ReactNode {
  return (
    <Touchable
      {...props}
      repeatable={!floating}
      aria-label={label}
      style={[styles.icon, useFill(kind), floating && [styles.floating, styles.large]]}
    >
      <Icon glyph={icon} tone={kind === 'primary' ? 'onAccent' : 'ink'} size={floating ? 26 : 24} />
    </Touchable>
  );
}

/** One of a row of equal buttons, with its icon above its label. */
export function Tile({
  label,
  icon,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'> & { icon: Glyph }): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.rule }]}
    >
      <Icon glyph={icon} tone="accent" />
      <Text variant="small" center maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  grow: { flexGrow: 1 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  icon: {
    width: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  floating: { borderRadius: radius.round, boxShadow: FLOATING_SHADOW },
  large: { width: 56, height: 56 },
});
