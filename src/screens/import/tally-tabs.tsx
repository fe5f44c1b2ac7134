import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OUTCOMES, type Outcome, type Tally } from '../../domain/import/outcomes';
import { importText } from '../../i18n/text/import';
import { useText } from '../../i18n/use-text';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormat } from '../shared/shop';

interface TallyTabsProps {
  counts: Tally;
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

export function TallyTabs({ counts, value, onChange }: TallyTabsProps): ReactNode {
  const t = useText(importText);
  const format = useFormat();
  const colors = useColors();
  return (
    <Inline gap="none" role="tablist" style={[styles.tabs, { borderBottomColor: colors.rule }]}>
      {OUTCOMES.filter((outcome) => outcome === 'new' || counts[outcome] > 0).map((outcome) => {
        const selected = outcome === value;
        const count = format.number(counts[outcome]);
        const tone = outcome === 'unusable' ? 'accent' : selected ? 'ink' : 'muted';
        return (
          <Touchable
            key={outcome}
            role="tab"
            aria-label={`${t(outcome)}: ${count}`}
            aria-selected={selected}
            onPress={() => onChange(outcome)}
            style={[styles.tab, selected && { borderBottomColor: colors.ink }]}
          >
            <Text variant="heading" tone={tone}>
              {count}
            </Text>
            <Text variant="small" tone={tone} center>
              {t(outcome)}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tabs: {
    alignItems: 'stretch',
    marginHorizontal: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
});
