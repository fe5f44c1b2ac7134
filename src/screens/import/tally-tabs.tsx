import type { ReactNode } from 'react';
import { OUTCOMES, type Outcome, type Tally } from '../../domain/import/outcomes';
import { importText } from '../../i18n/text/import';
import { useText } from '../../i18n/use-text';
import { Segment, Segments } from '../../ui/segments';
import { Text } from '../../ui/text';
import { useFormat } from '../shared/shop';

interface TallyTabsProps {
  counts: Tally;
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

export function TallyTabs({ counts, value, onChange }: TallyTabsProps): ReactNode {
  const t = useText(importText);
  const format = useFormat();
  return (
    <Segments role="tablist">
      {OUTCOMES.filter((outcome) => outcome === 'new' || counts[outcome] > 0).map((outcome) => {
        const selected = outcome === value;
        const count = format.number(counts[outcome]);
        const tone = outcome === 'unusable' ? 'accent' : selected ? 'ink' : 'muted';
        return (
          <Segment
            key={outcome}
            role="tab"
            aria-label={`${t(outcome)}: ${count}`}
            aria-selected={selected}
            onPress={() => onChange(outcome)}
            chosen={selected}
          >
            <Text variant="heading" tone={tone}>
              {count}
            </Text>
            <Text variant="small" tone={tone} center>
              {t(outcome)}
            </Text>
          </Segment>
        );
      })}
    </Segments>
  );
}
