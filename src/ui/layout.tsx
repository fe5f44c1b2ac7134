import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Text } from './text';
import { space, useColors, type Space } from './theme';

interface BoxProps extends ViewProps {
  gap?: Space;
  grow?: boolean;
  /** Adds the page's side margins. Rows have their own. */
  inset?: boolean;
}

export function Column({ gap = 'none', grow, inset, style, ...props }: BoxProps): ReactNode {
  return <View {...props} style={[gaps[gap], grow && styles.grow, inset && styles.inset, style]} />;
}

export function Inline({
  gap = 'sm',
  wrap,
  style,
  ...props
}: BoxProps & { wrap?: boolean }): ReactNode {
  return <Column {...props} gap={gap} style={[styles.inline, wrap && styles.wrap, style]} />;
}

/** Equal columns, such as two short fields. */
export function SideBySide({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline gap="md" style={{ alignItems: 'flex-start' }}>
      {Children.map(children, (child) => (
        <Column grow>{child}</Column>
      ))}
    </Inline>
  );
}

export function Rule(): ReactNode {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColors().rule }} />;
}

/** Laid along an edge, it lets scrolling content melt into the page there. */
export function Fade({ reach, style }: { reach: number; style: ViewStyle }): ReactNode {
  const backgroundColor = useColors().ground;
  const boxShadow = `0 0 ${Math.min(reach * 1.5, 24)}px ${reach}px ${backgroundColor}`;
  return <View style={[styles.fade, { boxShadow, backgroundColor }, style]} />;
}

interface SectionProps {
  title?: string;
  /** Gives the content the page's margins. Leave it off for rows. */
  inset?: boolean;
  children?: ReactNode;
}

export function Section({ title, inset, children }: SectionProps): ReactNode {
  return (
    <Column gap="xs" style={styles.section}>
      {title !== undefined && (
        <Text variant="label" tone="muted" role="heading" aria-level={2} style={styles.inset}>
          {title}
        </Text>
      )}
      <Column inset={inset} gap={inset ? 'md' : 'none'}>
        {children}
      </Column>
    </Column>
  );
}

/** Props that take covered or off-screen content away from screen readers and the keyboard. */
export const hiddenIf = (hidden: boolean): ViewProps & { inert: boolean } => ({
  'aria-hidden': hidden,
  inert: hidden,
});

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inset: { paddingHorizontal: space.lg },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fade: { position: 'absolute', minWidth: 1, minHeight: 1, pointerEvents: 'none' },
  section: { paddingTop: space.lg },
});
