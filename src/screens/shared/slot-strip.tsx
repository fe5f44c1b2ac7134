import Sparkle from 'lucide-react-native/icons/sparkle';
import { memo, useDeferredValue, useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import type { Slot } from '../../domain/availability';
import { timeOf, type TimeOfDay, type WallTime } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { Chip, ChipStrip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Column, Inline } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { TARGET } from '../../ui/theme';
import { dotted } from './naming';
import { useFormat } from './shop';

const A_SCREENFUL = 5;
/** Leaves the slot before the chosen one in view. */
const LEAD_IN = 110;

interface SlotStripProps {
  slots: Slot[] | undefined;
  chosen: WallTime;
  onChange: (change: { time: TimeOfDay }) => void;
}

/** A day's free times, scrolled to the chosen one until the owner picks from the strip itself. */
export const SlotStrip = memo(function SlotStrip({
  slots,
  chosen,
  onChange,
}: SlotStripProps): ReactNode {
  const t = useText(bookingText);
  const format = useFormat();
  const strip = useRef<ScrollView>(null);
  const picked = useRef<WallTime>(null);
  const whole = useDeferredValue(slots !== undefined, false);
  const nearest = slots?.find(({ start }) => start >= chosen);
  // A mark on every chip would say nothing.
  const marking = slots?.some(({ snug }) => snug) && slots.some(({ snug }) => !snug);

  function reveal({ nativeEvent }: LayoutChangeEvent): void {
    if (picked.current !== chosen)
      strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LEAD_IN), animated: false });
  }

  function chip({ start, snug }: Slot): ReactNode {
    return (
      <Chip
        key={start}
        role="radio"
        label={format.time(start)}
        spoken={dotted(format.time(start), marking && snug && t('snug'))}
        icon={marking && snug ? Sparkle : undefined}
        selected={start === chosen}
        onPress={() => onChange({ time: timeOf((picked.current = start)) })}
      />
    );
  }

  return (
    <>
      <Inline inset gap="xs" wrap>
        <Hint style={{ marginRight: 'auto' }}>
          {t(slots?.length === 0 ? 'noFreeTimes' : 'freeTimes')}
        </Hint>
        {marking && <Icon glyph={Sparkle} tone="muted" size={13} />}
        {marking && <Hint>{t('snug')}</Hint>}
      </Inline>
      <Column style={{ minHeight: slots ? 0 : TARGET }}>
        <ChipStrip ref={strip}>
          {slots?.slice(0, whole ? undefined : A_SCREENFUL).map((slot) =>
            slot === nearest ? (
              <View key={slot.start} onLayout={reveal}>
                {chip(slot)}
              </View>
            ) : (
              chip(slot)
            ),
          )}
        </ChipStrip>
      </Column>
    </>
  );
});
