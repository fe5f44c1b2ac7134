import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Section } from './layout';
import { Dot } from './marks';
import { Text } from './text';
import { radius, space, TARGET, themed } from './theme';
import { Touchable, type Action } from './touchable';

interface ChipProps {
  label: string;
  onPress: Action;
  /** Read out in place of the label. */
  spoken?: string;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: Glyph;
  dot?: string;
}

export function Chip({
  label,
  spoken,
  onPress,
  selected = false,
  role = 'button',
  icon,
  dot,
}: ChipProps): ReactNode {
  const fills = useFills();
  const tone = selected ? 'ground' : 'ink';
  return (
    <Touchable
      repeatable
      role={role}
      aria-label={spoken}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected ? fills.selected : fills.resting]}>
        {dot !== undefined && <Dot color={dot} />}
        {icon && <Icon glyph={icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipWrap({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.wrap}>{children}</View>;
}

/** One line of chips that scrolls sideways, edge to edge. */
export function ChipStrip({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

export interface Option<Value> extends Pick<ChipProps, 'label' | 'icon' | 'dot'> {
  value: Value;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One of a few, as chips. */
export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.wrap}>
      {options.map(({ value: own, ...chip }) => (
        <Chip
          key={String(own)}
          {...chip}
          role="radio"
          selected={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
}

/** The same as a titled section, followed by any children. */
export function ChoiceSection<Value>({
  children,
  ...choice
}: ChoiceProps<Value> & { children?: ReactNode }): ReactNode {
  return (
    <Section title={choice.label} inset>
      <Choice {...choice} />
      {children}
    </Section>
  );
}

const useFills = themed(({ ink, surface, rule }) => ({
  selected: { backgroundColor: ink, borderColor: ink },
  resting: { backgroundColor: surface, borderColor: rule },
}));

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    minHeight: 40,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  strip: { gap: space.sm, paddingHorizontal: space.lg },
});
