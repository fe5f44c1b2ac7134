import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactNode } from 'react';
import { findFreeSlots, outsideHours, type SlotQuery } from '../../book/availability';
import type { Slot } from '../../domain/availability';
import type { Placement } from '../../domain/busy';
import { at, dayOf, timeOf, type Day, type TimeOfDay } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { Chip, ChipStrip, ChipWrap } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Column, Inline } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { TARGET } from '../../ui/theme';
import { useRead } from './book';
import { useNow } from './clock';
import { DateChip } from './date-picker';
import { dotted } from './naming';
import { useFormat } from './shop';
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
  /** Further chips beside the date and time. */
  children?: ReactNode;
}

/** The start that results from one of `When`'s changes. */
export const startAfter = (start: number, change: Parameters<WhenProps['onChange']>[0]): number =>
  'day' in change ? at(change.day, timeOf(start)) : at(dayOf(start), change.time);

/** Date and time, the day's free times, and a word when the choice is past or out of hours. */
export function When({ placement, onChange, children }: WhenProps): ReactNode {
  const t = useText(bookingText);
  const format = useFormat();
  const now = useNow();
  const { start, end, barberId } = placement;
  const slots = useFreeSlots(dayOf(start), placement);
  const outside =
    useRead(outsideHours, [{ start, end, barberId, lines: [] }], { keepPrevious: true })?.length ===
    1;
  const caution = dotted(end <= now && t('inThePast'), outside && t('outsideHours'));
  // A mark on every chip would say nothing.
  const marking = slots?.some(({ snug }) => snug) && slots.some(({ snug }) => !snug);

  return (
    <Column>
      <Column inset gap="xs">
        <ChipWrap>
          <DateChip label={t('date')} value={dayOf(start)} onChange={(day) => onChange({ day })} />
          <TimeChip
            label={t('time')}
            value={timeOf(start)}
            onChange={(time) => onChange({ time })}
          />
          {children}
        </ChipWrap>
        {caution !== '' && <Notice text={caution} />}
        <Inline gap="xs" wrap>
          <Text variant="caption" tone="muted" style={{ marginRight: 'auto' }}>
            {t(slots?.length === 0 ? 'noFreeTimes' : 'freeTimes')}
          </Text>
          {marking && <Icon glyph={Sparkle} tone="muted" size={13} />}
          {marking && (
            <Text variant="caption" tone="muted">
              {t('snug')}
            </Text>
          )}
        </Inline>
      </Column>
      <Column style={{ minHeight: slots ? 0 : TARGET }}>
        <ChipStrip>
          {slots?.map((slot) => (
            <Chip
              key={slot.start}
              role="radio"
              label={format.time(slot.start)}
              spoken={dotted(format.time(slot.start), marking && slot.snug && t('snug'))}
              icon={marking && slot.snug ? Sparkle : undefined}
              selected={slot.start === start}
              onPress={() => onChange({ time: timeOf(slot.start) })}
            />
          ))}
        </ChipStrip>
      </Column>
    </Column>
  );
}
