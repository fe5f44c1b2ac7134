import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { themed, typography, type Tone, type Variant } from './theme';

interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
  center?: boolean;
  /** Takes the spare width of an `Inline`, and wraps inside it. */
  grow?: boolean;
  struck?: boolean;
}

// Text that is already large reads well with less growth, and would otherwise push its row off screen.
const LARGEST_SCALED = 36;

export function Text({
  variant = 'body',
  tone = 'ink',
  center,
  grow,
  struck,
  style,
  ...props
}: TextProps): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1.2, LARGEST_SCALED / typography[variant].fontSize)}
      // Unlike View, a phone's Text does not read aria-live.
      accessibilityLiveRegion={props['aria-live'] && 'polite'}
      {...props}
      style={[
        styles[variant],
        styles.fitted,
        tones[tone],
        center && { textAlign: 'center' },
        grow && { flexGrow: 1, flexBasis: 0 },
        struck && { textDecorationLine: 'line-through' },
        style,
      ]}
    />
  );
}

/** Quiet words beside or under the main ones. */
export const Hint = (props: TextProps): ReactNode => (
  <Text variant="caption" tone="muted" {...props} />
);

const styles = StyleSheet.create({
  ...typography,
  fitted: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
});

const useTones = themed((colors) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);
