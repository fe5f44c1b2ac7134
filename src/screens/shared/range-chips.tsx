import type { ReactNode } from 'react';
import type { DayRange } from '../../domain/time';
import { useText } from '../../i18n/use-text';
import { Labelled } from '../../ui/field';
import { Inline } from '../../ui/layout';
import { DateChip } from './date-picker';

export interface RangeProps {
  value: DayRange;
  onChange: (range: DayRange) => void;
}

/** A first and a last day. Moving one past the other takes the other along. */
export function RangeChips({ value: { from, to }, onChange }: RangeProps): ReactNode {
  const t = useText();
  return (
    <Inline wrap>
      <Labelled label={t('from')}>
        <DateChip
          label={t('from')}
          value={from}
          onChange={(day) => onChange({ from: day, to: Math.max(day, to) })}
        />
      </Labelled>
      <Labelled label={t('until')}>
        <DateChip
          label={t('until')}
          value={to}
          onChange={(day) => onChange({ from: Math.min(from, day), to: day })}
        />
      </Labelled>
    </Inline>
  );
}
