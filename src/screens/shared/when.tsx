import type { ReactNode } from 'react';
import { findFreeSlots, isOutsideHours, type SlotQuery } from '../../book/availability';
import type { Slot } from '../../domain/availability';
import type { Placement } from '../../domain/busy';
import { at, dayOf, timeOf, type Day, type TimeOfDay } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { ChipWrap } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { space } from '../../ui/theme';
import { useRead } from './book';
import { useNow } from './clock';
import { DateChip } from './date-picker';
import { dotted } from './naming';
import { SlotStrip } from './slot-strip';
import { TimeChip } from './time-picker';

export function useFreeSlots(
  day: Day,
  { id, barberId, lines }: Pick<Placement, 'id' | 'barberId' | 'lines'>,
): Slot[] | undefined {
  const query: SlotQuery = { from: day, to: day, barberId, lines, ignoreId: id };
  return useRead(findFreeSlots, query, { follows: 'clock', keepPrevious: true });
}

interface WhenProps {
  placement: Placement;
  onChange: (change: { day: Day } | { time: TimeOfDay }) => void;
}

/** The start that results from one of `When`'s changes. */
export const startAfter = (start: number, change: Parameters<WhenProps['onChange']>[0]): number =>
  'day' in change ? at(change.day, timeOf(start)) : at(dayOf(start), change.time);

function Caution({ start, end, barberId }: Placement): ReactNode {
  const t = useText(bookingText);
  const now = useNow();
  const outside = useRead(
    isOutsideHours,
    { start, end, barberId, lines: [] },
    { keepPrevious: true },
  );
  const text = dotted(end <= now && t('inThePast'), outside && t('outsideHours'));
  return text !== '' && <Notice text={text} />;
}

/** Date and time, the day's free times, and a word when the choice is past or out of hours. */
export function When({ placement, onChange }: WhenProps): ReactNode {
  const t = useText();
  const { start } = placement;
  return (
    <Column>
      <Column inset gap="xs" style={{ paddingBottom: space.xs }}>
        <ChipWrap>
          <DateChip label={t('date')} value={dayOf(start)} onChange={(day) => onChange({ day })} />
          <TimeChip
            label={t('time')}
            value={timeOf(start)}
            onChange={(time) => onChange({ time })}
          />
        </ChipWrap>
        <Caution {...placement} />
      </Column>
      <SlotStrip slots={useFreeSlots(dayOf(start), placement)} chosen={start} onChange={onChange} />
    </Column>
  );
}
