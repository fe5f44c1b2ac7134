import { memo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { readAgenda, type AgendaQuery } from '../../book/agenda';
import type { Booking } from '../../domain/model';
import { DAY, dayOf, daysIn, partsOf, timeOf } from '../../domain/time';
import { Dot } from '../../ui/marks';
import { SCROLLS_IN_PAGER } from '../../ui/pager';
import { FLOATING_CLEARANCE } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { useRead } from '../shared/book';
import { useChanges } from '../shared/changes';
import { useNow } from '../shared/clock';
import { useFormat, useShop } from '../shared/shop';
import { ledger } from './ledger';
import { hoursShown, POINTS_PER_MINUTE, tracksOf, type Track } from './timeline-layout';
import { TimelineTrack } from './timeline-track';

const GUTTER = 46;

/** A column for each barber on one day, or for each day of one barber's week. */
export const Timeline = memo(function Timeline(query: AgendaQuery): ReactNode {
  const now = useNow();
  const colors = useColors();
  const format = useFormat();
  const changes = useChanges();
  const { barbers, activeBarbers, barberById } = useShop();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const agenda = useRead(readAgenda, query);
  if (!agenda) return null;

  const week = query.to > query.from;
  const present = barbers.filter(
    ({ id, active }) => active || agenda.bookings.some(({ barberId }) => barberId === id),
  );
  const single = query.barberId ?? (week ? activeBarbers[0].id : null);
  const tracks = tracksOf(
    agenda,
    daysIn(query),
    single === null ? present.map(({ id }) => id) : [single],
  );
  const hours = hoursShown(tracks);
  const opensAt = tracks.some(({ day }) => day === dayOf(now))
    ? Math.max(45, timeOf(now) - 90 - hours.start)
    : 45;

  async function drop(booking: Booking, from: Track, to: Track, minutes: number): Promise<void> {
    const by = minutes + (to.day - from.day) * DAY;
    const barber = to.barberId === from.barberId ? {} : { barberId: to.barberId };
    if (by !== 0 || to !== from) await changes.editScoped({ booking, by, ...barber });
  }

  function measure(measured: number): void {
    if (width === 0)
      scroller.current?.scrollTo({ y: opensAt * POINTS_PER_MINUTE, animated: false });
    if (measured > 0) setWidth(measured);
  }

  return (
    <>
      <View style={[styles.tracks, ledger.ruled, { borderBottomColor: colors.rule }]}>
        {tracks.map(({ day, barberId }) => (
          <View key={`${day} ${barberId}`} style={styles.heading}>
            {!week && <Dot color={barberById(barberId)?.color ?? colors.rule} size={8} />}
            <Text
              variant="small"
              center
              tone={week && day === dayOf(now) ? 'accent' : 'ink'}
              numberOfLines={week ? 2 : 1}
              maxFontSizeMultiplier={1.3}
            >
              {week
                ? `${format.day(day, 'weekdayShort')}\n${partsOf(day).date}`
                : barberById(barberId)?.name}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        style={SCROLLS_IN_PAGER}
        contentContainerStyle={{ paddingBottom: FLOATING_CLEARANCE }}
      >
        <View>
          {Array.from({ length: (hours.end - hours.start) / 60 }, (_, index) => (
            <View
              key={index}
              aria-hidden
              style={[styles.hour, ledger.ruled, { borderBottomColor: colors.rule }]}
            >
              <Text variant="small" tone="muted" maxFontSizeMultiplier={1.1}>
                {format.time(hours.start + index * 60).replace(':00 ', ' ')}
              </Text>
            </View>
          ))}
          <View
            style={[StyleSheet.absoluteFill, styles.tracks]}
            onLayout={({ nativeEvent }) => measure(nativeEvent.layout.width)}
          >
            {tracks.map((track, index) => (
              <TimelineTrack
                key={`${track.day} ${track.barberId}`}
                track={track}
                hours={hours}
                sideways={{
                  step: (width - GUTTER) / tracks.length,
                  least: -index,
                  most: tracks.length - 1 - index,
                }}
                onDrop={(booking, columns, minutes) =>
                  drop(booking, track, tracks[index + columns] ?? track, minutes)
                }
              />
            ))}
          </View>
        </View>
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  tracks: { flexDirection: 'row', paddingLeft: GUTTER },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: 6,
  },
  hour: { height: 60 * POINTS_PER_MINUTE, paddingLeft: 6, paddingTop: 2 },
});
