import { useState, type ReactNode } from 'react';
import type { Booking } from '../../domain/model';
import { DAY, dayOf } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Chip, ChipStrip } from '../../ui/chip';
import { Column, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { useChanges } from './changes';
import { useNaming } from './naming';
import { useFormat } from './shop';
import { startAfter, StartChips, When, type StartChange } from './when';

interface RescheduleProps {
  /** In order of start. The new time is chosen for the first, and the rest keep their distance. */
  bookings: readonly [Booking, ...Booking[]];
  onClose: (moved: boolean) => void;
}

export function RescheduleSheet({ bookings, onClose }: RescheduleProps): ReactNode {
  const t = useText(bookingText);
  const format = useFormat();
  const naming = useNaming();
  const changes = useChanges();
  const [by, setBy] = useState(0);
  const [first] = bookings;
  const start = first.start + by;
  const change = (to: StartChange): void => setBy(startAfter(start, to) - first.start);
  const steps = [
    ...[15, 30, 60].map((minutes) => ({ minutes, label: `+${format.duration(minutes)}` })),
    { minutes: DAY, label: t('plusDay') },
    { minutes: 7 * DAY, label: t('plusWeek') },
    ...[15, 30].map((minutes) => ({ minutes: -minutes, label: `−${format.duration(minutes)}` })),
  ];

  async function move(): Promise<void> {
    const moving = bookings.length > 1 ? bookings : await changes.scope(first);
    if (await changes.edit(moving.map((booking) => ({ booking, by })))) onClose(true);
  }

  return (
    <Sheet
      title={t('reschedule')}
      onClose={() => onClose(false)}
      footer={<Button kind="primary" label={t('move')} disabled={by === 0} onPress={move} />}
    >
      {/* A time that is free for the first of several need not suit the rest, so none is offered. */}
      {bookings.length > 1 ? (
        <Column inset>
          <StartChips start={start} onChange={change} />
        </Column>
      ) : (
        <When placement={{ ...first, start, end: first.end + by }} onChange={change} />
      )}
      <Section title={t('shiftBy')}>
        <ChipStrip>
          {steps.map(({ minutes, label }) => (
            <Chip key={minutes} label={label} onPress={() => setBy(by + minutes)} />
          ))}
        </ChipStrip>
        {bookings.map((booking) => (
          <Row
            key={booking.id}
            title={naming.client(booking.client)}
            detail={naming.date(dayOf(booking.start + by))}
            value={format.span({ start: booking.start + by, end: booking.end + by })}
          />
        ))}
      </Section>
    </Sheet>
  );
}
