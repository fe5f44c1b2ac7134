import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { Touchable, type Action } from '../../ui/touchable';
import { dotted } from '../shared/naming';

interface PartProps {
  icon: Glyph;
  /** Read out, not shown. */
  label: string;
  value: string | null;
  /** Stands in for a missing value. */
  prompt: string;
  note?: string | false;
  onPress: Action;
}

/** One line of the preview, which a tap fixes. */
export function Part({ icon, label, value, prompt, note, onPress }: PartProps): ReactNode {
  const missing = value === null;
  return (
    <Touchable
      aria-label={dotted(`${label}: ${value ?? prompt}`, note)}
      onPress={onPress}
      style={[styles.part, { borderBottomColor: useColors().rule }]}
    >
      <Icon glyph={icon} tone={missing ? 'accent' : 'muted'} />
      <Inline grow wrap gap="none" style={styles.texts}>
        <Text variant={missing ? 'body' : 'name'} tone={missing ? 'accent' : 'ink'}>
          {value ?? prompt}
        </Text>
        {!!note && <Hint>{note}</Hint>}
      </Inline>
      <Icon glyph={ChevronRight} tone="outline" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: { justifyContent: 'space-between', columnGap: space.sm },
});
