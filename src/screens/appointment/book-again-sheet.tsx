import { useState, type ReactNode } from 'react';
import { readProfile } from '../../book/habits';
import { weeksUntilNext } from '../../domain/habits';
import { linesFor } from '../../domain/lines';
import type { Booking, ClientSummary } from '../../domain/model';
import { DAY, dayOf } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column, Section } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { Hint } from '../../ui/text';
import { useRead } from '../shared/book';
import { useBookOnce, usePlacement } from '../shared/booking';
import { useToday } from '../shared/clock';
import { dotted, useNaming } from '../shared/naming';
import { useShop } from '../shared/shop';
import { startAfter, When } from '../shared/when';

const WEEK = 7 * DAY;

export function BookAgainSheet({
  booking,
  client,
  onClose,
}: {
  booking: Booking;
  client: ClientSummary;
  onClose: () => void;
}): ReactNode {
  const t = useText(bookingText);
  const today = useToday();
  const naming = useNaming();
  const place = usePlacement();
  const bookOnce = useBookOnce();
  const { services, activeBarbers, isTeam } = useShop();
  const [chosen, setChosen] = useState<number | null>(null);
  const profile = useRead(readProfile, client.id);
  if (!profile) return null;

  const suggested = weeksUntilNext(dayOf(booking.start), profile.rhythmDays, today);
  const start = chosen ?? booking.start + suggested * WEEK;
  const weeks = Math.round((start - booking.start) / WEEK);
  const barber = activeBarbers.find(({ id }) => id === booking.barberId) ?? activeBarbers[0];
  // A new booking takes today's prices, not the old snapshots.
  const lines = linesFor(
    booking.lines.map(({ serviceId }) => serviceId),
    services,
  );
  const draft = { client: client.id, barberId: barber.id, start, lines };
  const onRhythm = profile.rhythmDays !== null && weeks === Math.round(profile.rhythmDays / 7);

  async function save(): Promise<void> {
    if (await bookOnce(draft, { name: client.name })) onClose();
  }

  return (
    <Sheet
      title={t('bookAgain')}
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label={t('bookOn', { when: naming.dateAndTime(start) })}
          onPress={save}
        />
      }
    >
      <Column inset gap="xs">
        <Stepper
          label={t('weeksApart')}
          shown={t('inWeeks', { count: weeks })}
          value={weeks}
          min={1}
          max={104}
          onChange={(next) => setChosen(start + (next - weeks) * WEEK)}
        />
        <Hint center>
          {dotted(naming.services(lines), isTeam && barber.name, onRhythm && t('usualRhythm'))}
        </Hint>
      </Column>
      <Section>
        <When
          placement={place(draft)}
          onChange={(change) => setChosen(startAfter(start, change))}
        />
      </Section>
    </Sheet>
  );
}
