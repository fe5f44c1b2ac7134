import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { busySpans } from '../../domain/busy';
import type { Laned } from '../../domain/lanes';
import type { Booking } from '../../domain/model';
import { clip, type Span } from '../../domain/spans';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FLOATING_SHADOW, HOLD_MS, radius, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { dotted, useNaming } from '../shared/naming';
import { usePorts } from '../shared/ports';
import { openAppointment } from '../shared/routes';
import { useFormat, useShop } from '../shared/shop';
import { STATUS_ICONS } from '../shared/status-tag';
import { useSpoken } from './booking-row';
import { frameOf, POINTS_PER_MINUTE } from './timeline-layout';

export interface Dragging {
  /** A column's width, and how many columns lie to each side. */
  sideways: { step: number; least: number; most: number };
  onDrop: (booking: Booking, columns: number, minutes: number) => Promise<void>;
}

interface BlockProps extends Laned<Booking>, Dragging {
  window: Span;
  color: string;
  onLift: (lifted: boolean) => void;
}

// Narrower than this, a block has room for a name and nothing else.
const ROOMY = 70;

/** Tap to open. Hold to lift, and it then snaps from slot to slot. */
export function TimelineBlock({
  item: booking,
  lane,
  lanes,
  window,
  color,
  sideways,
  onLift,
  onDrop,
}: BlockProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const naming = useNaming();
  const { haptics } = usePorts();
  const snap = Math.min(useShop().settings.slotStepMin, 15);
  const [held, setHeld] = useState<{ columns: number; minutes: number } | null>(null);
  const { columns = 0, minutes = 0 } = held ?? {};
  const roomy = sideways.step / lanes >= ROOMY;
  const [shown = booking] = clip([booking], window);

  function landing({
    translationX,
    translationY,
  }: {
    translationX: number;
    translationY: number;
  }): NonNullable<typeof held> {
    const dragged = translationY / POINTS_PER_MINUTE;
    return {
      columns: Math.max(
        sideways.least,
        Math.min(sideways.most, Math.round(translationX / sideways.step)),
      ),
      // An off-step booking that is only lifted, or carried straight across, keeps its time.
      minutes:
        Math.abs(dragged) < snap / 2
          ? 0
          : Math.round((booking.start + dragged) / snap) * snap - booking.start,
    };
  }

  function hold(place: typeof held): void {
    if (place) haptics.play('picked');
    setHeld(place);
    onLift(place !== null);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart((event) => hold(landing(event)))
    .onUpdate((event) => {
      const place = landing(event);
      if (place.columns !== columns || place.minutes !== minutes) hold(place);
    })
    .onEnd((event, finished) => {
      const place = landing(event);
      if (finished) void onDrop(booking, place.columns, place.minutes).then(() => hold(null));
      else hold(null);
    });

  const lifted = {
    zIndex: 1,
    boxShadow: FLOATING_SHADOW,
    transform: [
      { translateX: columns * sideways.step },
      { translateY: minutes * POINTS_PER_MINUTE },
    ],
  };
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        collapsable={false}
        style={[
          frameOf(booking, window),
          styles.slot,
          { left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` },
          held && lifted,
        ]}
      >
        <Touchable
          aria-label={useSpoken(booking)}
          onPress={() => openAppointment(booking.id)}
          style={[styles.block, { backgroundColor: colors.surface, borderLeftColor: color }]}
        >
          {/* Only busy time is tinted, so processing time shows as a pale band. */}
          {clip(busySpans(booking), shown).map((busy) => (
            <View
              key={busy.start}
              style={[frameOf(busy, shown), styles.tint, { backgroundColor: color }]}
            />
          ))}
          <Inline gap="none">
            {roomy && booking.status !== 'booked' && (
              <Icon glyph={STATUS_ICONS[booking.status]} size={12} />
            )}
            <Text
              variant="small"
              numberOfLines={1}
              ellipsizeMode="clip"
              maxFontSizeMultiplier={1.2}
            >
              {held ? format.time(booking.start + minutes) : naming.client(booking.client)}
            </Text>
          </Inline>
          {roomy && shown.end - shown.start >= 25 && (
            <Text variant="fine" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {held
                ? naming.client(booking.client)
                : dotted(format.clock(booking.start).digits, naming.services(booking.lines))}
            </Text>
          )}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slot: { padding: 1 },
  block: {
    flex: 1,
    minHeight: 0,
    paddingLeft: 3,
    paddingTop: 2,
    borderLeftWidth: 3,
    borderRadius: radius.tag,
    overflow: 'hidden',
  },
  tint: { left: 0, right: 0, opacity: 0.2 },
});
