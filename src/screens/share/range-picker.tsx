import type { ReactNode } from 'react';
import type { Day, DayRange } from '../../domain/time';
import { shareText } from '../../i18n/text/share';
import { useText } from '../../i18n/use-text';
import { Chip, ChipStrip } from '../../ui/chip';
import { Labelled } from '../../ui/field';
import { Column, Inline } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { useToday } from '../shared/clock';
import { DateChip } from '../shared/date-picker';

const MOST_DAYS = 90;

export const daysFrom = (from: Day, count: number): DayRange => ({ from, to: from + count - 1 });

interface RangePickerProps {
  value: DayRange;
  onChange: (range: DayRange) => void;
}

export function RangePicker({ value: { from, to }, onChange }: RangePickerProps): ReactNode {
  const t = useText(shareText);
  const today = useToday();
  const presets = [
    { label: t('today'), range: daysFrom(today, 1) },
    { label: t('tomorrow'), range: daysFrom(today + 1, 1) },
    ...[3, 7].map((number) => ({
      label: t('nextDays', { number }),
      range: daysFrom(today, number),
    })),
  ];

  function change(range: DayRange): void {
    if (range.from < today) showToast({ text: t('pastDay'), failed: true });
    else if (range.to - range.from < MOST_DAYS) onChange(range);
    else showToast({ text: t('tooManyDays', { number: MOST_DAYS }), failed: true });
  }

  return (
    <Column gap="sm" role="group" aria-label={t('days')}>
      <ChipStrip>
        {presets.map(({ label, range }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={range.from === from && range.to === to}
            onPress={() => onChange(range)}
          />
        ))}
      </ChipStrip>
      <Inline inset wrap>
        <Labelled label={t('from')}>
          <DateChip
            label={t('from')}
            value={from}
            onChange={(day) => change({ from: day, to: Math.max(day, to) })}
          />
        </Labelled>
        <Labelled label={t('until')}>
          <DateChip
            label={t('until')}
            value={to}
            onChange={(day) => change({ from: Math.min(from, day), to: day })}
          />
        </Labelled>
      </Inline>
    </Column>
  );
}
