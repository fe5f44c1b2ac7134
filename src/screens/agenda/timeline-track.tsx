import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gapsIn } from '../../domain/gaps';
import { inLanes } from '../../domain/lanes';
import { subtract, type Span } from '../../domain/spans';
import { at, timeOf } from '../../domain/time';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { Icon } from '../../ui/icon';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useNow } from '../shared/clock';
import { dotted } from '../shared/naming';
import { openNewAppointment } from '../shared/routes';
import { useFormat, useShop } from '../shared/shop';
import { TimelineBlock, type Dragging } from './timeline-block';
import { frameOf, type Track } from './timeline-layout';
import { useUsableMin } from './use-day';

/** A long gap is cut on the hour, so that a tap books near the finger. */
function byTheHour({ start, end }: Span): Span[] {
  const next = Math.floor(start / 60 + 1) * 60;
  return next >= end
    ? [{ start, end }]
    : [{ start, end: next }, ...byTheHour({ start: next, end })];
}

export function TimelineTrack({
  track,
  hours,
  ...dragging
}: Dragging & { track: Track; hours: Span }): ReactNode {
  const t = useText(agendaText);
  const now = useNow();
  const colors = useColors();
  const format = useFormat();
  const { day, barberId, bookings, availability } = track;
  const barber = useShop().barberById(barberId);
  const gaps = gapsIn(availability, now, useUsableMin()).flatMap(byTheHour);
  const [lifted, setLifted] = useState(false);
  const window = { start: at(day, hours.start), end: at(day, hours.end) };

  return (
    <View style={[styles.track, { borderLeftColor: colors.rule, zIndex: Number(lifted) }]}>
      {subtract(
        [window],
        availability.flatMap(({ open }) => open),
      ).map((closed) => (
        <View
          key={closed.start}
          style={[
            frameOf(closed, window),
            styles.wide,
            styles.shade,
            { backgroundColor: colors.rule },
          ]}
        />
      ))}
      {gaps.map((gap) => (
        <Touchable
          key={gap.end}
          aria-label={dotted(format.time(gap.start), t('free'), format.day(day), barber?.name)}
          onPress={() =>
            openNewAppointment({ day, time: timeOf(gap.start), barberIds: [barberId] })
          }
          style={[frameOf(gap, window), styles.wide, styles.gap]}
        >
          <Icon glyph={Plus} tone="outline" size={14} />
        </Touchable>
      ))}
      {inLanes(bookings).map((laned) => (
        <TimelineBlock
          key={`${laned.item.id} ${laned.item.start}`}
          {...laned}
          {...dragging}
          window={window}
          color={barber?.color ?? colors.outline}
          onLift={setLifted}
        />
      ))}
      {window.start <= now && now < window.end && (
        <View
          style={[
            frameOf({ start: now, end: now + 1 }, window),
            styles.wide,
            styles.now,
            { backgroundColor: colors.accent },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth },
  wide: { left: 0, right: 0 },
  shade: { opacity: 0.55 },
  gap: { minHeight: 0, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  now: { pointerEvents: 'none' },
});
