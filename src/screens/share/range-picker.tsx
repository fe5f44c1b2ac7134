import type { ReactNode } from 'react';
import type { Day, DayRange } from '../../domain/time';
import { shareText } from '../../i18n/text/share';
import { useText } from '../../i18n/use-text';
import { Chip, ChipStrip } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { useToday } from '../shared/clock';
import { RangeChips, type RangeProps } from '../shared/range-chips';

const MOST_DAYS = 90;

export const daysFrom = (from: Day, count: number): DayRange => ({ from, to: from + count - 1 });

export function RangePicker({ value, onChange }: RangeProps): ReactNode {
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
            selected={range.from === value.from && range.to === value.to}
            onPress={() => onChange(range)}
          />
        ))}
      </ChipStrip>
      <Column inset>
        <RangeChips value={value} onChange={change} />
      </Column>
    </Column>
  );
}
