import type { ReactNode } from 'react';
import { outsideHours, type SlotQuery } from '../../book/availability';
import { readFreeTimes, type FreeTimes } from '../../book/free-times';
import type { Placement } from '../../domain/busy';
import { at, dayOf, timeOf, type Day, type TimeOfDay } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { Chip, ChipStrip, ChipWrap } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { space } from '../../ui/theme';
import { useRead } from './book';
import { useNow } from './clock';
import { DateChip } from './date-picker';
import { dotted, useNaming } from './naming';
import { SlotStrip } from './slot-strip';
import { TimeChip } from './time-picker';

export function useFreeTimes(
  day: Day,
  { id, barberId, lines }: Pick<Placement, 'id' | 'barberId' | 'lines'>,
): FreeTimes | undefined {
  const query: SlotQuery = { from: day, to: day, barberId, lines, ignoreId: id };
  return useRead(readFreeTimes, query, { follows: 'clock', keepPrevious: true });
}

export type StartChange = { day: Day } | { time: TimeOfDay };

interface WhenProps {
  placement: Placement;
  onChange: (change: StartChange) => void;
}

/** The start that results from one of `When`'s changes. */
export const startAfter = (start: number, change: StartChange): number =>
  'day' in change ? at(change.day, timeOf(start)) : at(dayOf(start), change.time);

function Caution({ start, end, barberId }: Placement): ReactNode {
  const t = useText(bookingText);
  const now = useNow();
  const outside = useRead(outsideHours, [{ start, end, barberId, lines: [] }], {
    keepPrevious: true,
  });
  const text = dotted(end <= now && t('inThePast'), !!outside?.length && t('outsideHours'));
  return text !== '' && <Notice text={text} />;
}

export function StartChips({
  start,
  onChange,
}: Pick<WhenProps, 'onChange'> & { start: number }): ReactNode {
  const t = useText();
  return (
    <ChipWrap>
      <DateChip label={t('date')} value={dayOf(start)} onChange={(day) => onChange({ day })} />
      <TimeChip label={t('time')} value={timeOf(start)} onChange={(time) => onChange({ time })} />
    </ChipWrap>
  );
}

/** Date and time, the day's free times, and a word when the choice is past or out of hours. */
export function When({ placement, onChange }: WhenProps): ReactNode {
  const t = useText(bookingText);
  const naming = useNaming();
  const { start } = placement;
  const { slots, nextFreeDay = null } = useFreeTimes(dayOf(start), placement) ?? {};
  return (
    <Column>
      <Column inset gap="xs" style={{ paddingBottom: space.xs }}>
        <StartChips start={start} onChange={onChange} />
        <Caution {...placement} />
      </Column>
      <SlotStrip slots={slots} chosen={start} onChange={onChange} />
      {nextFreeDay !== null && (
        <ChipStrip>
          <Chip
            label={t('nextFree', { day: naming.date(nextFreeDay) })}
            onPress={() => onChange({ day: nextFreeDay })}
          />
        </ChipStrip>
      )}
    </Column>
  );
}
