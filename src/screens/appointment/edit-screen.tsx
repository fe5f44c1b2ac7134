import type { ReactNode } from 'react';
import type { Booking } from '../../domain/model';
import { dayOf, timeOf } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { useShowDay } from '../shared/agenda-day';
import { useChanges, type Fields } from '../shared/changes';
import { AppointmentForm, type Submission } from './appointment-form';
import { BLANK } from './form-values';
import { WithBooking } from './with-booking';

const sameLines = (a: Booking['lines'], b: Booking['lines']): boolean =>
  a.length === b.length &&
  a.every((line, index) =>
    Object.entries(line).every(([key, value]) => b[index]?.[key as keyof typeof line] === value),
  );

function EditForm({ booking }: { booking: Booking }): ReactNode {
  const t = useText(bookingText);
  const changes = useChanges();
  const showDay = useShowDay();
  const { client, barberId, lines, notes, start } = booking;

  async function save({ draft, release }: Submission): Promise<void> {
    // Only what changed is passed on, so the following appointments of a repeat keep the rest.
    const fields: Fields = {
      ...(draft.client !== booking.clientId && { client: draft.client }),
      ...(draft.barberId !== barberId && { barberId: draft.barberId }),
      ...(draft.notes !== notes && { notes: draft.notes }),
      ...(!sameLines(draft.lines, lines) && { lines: draft.lines }),
    };
    const by = draft.start - start;
    const untouched = by === 0 && Object.keys(fields).length === 0;
    if (!untouched && !(await changes.editScoped({ booking, by, ...fields }))) return;
    release();
    showDay(dayOf(draft.start));
  }

  const initial = {
    ...BLANK,
    client,
    barberId,
    lines,
    notes,
    day: dayOf(start),
    time: timeOf(start),
    openBarberIds: [],
    linesChosen: true,
  };
  return (
    <AppointmentForm title={t('editAppointment')} initial={initial} saved={booking} onSave={save} />
  );
}

export const EditAppointmentScreen = (): ReactNode => (
  <WithBooking>{(booking) => <EditForm booking={booking} />}</WithBooking>
);
