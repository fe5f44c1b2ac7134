import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { deleteAppointment } from '../../book/appointments';
import type { Booking } from '../../domain/model';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { ask, openSheet } from '../../ui/ask';
import { Button, Tile } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { goBack } from '../../ui/screen';
import { useChanges } from '../shared/changes';
import { useSendReminder } from '../shared/messaging';
import { RescheduleSheet } from '../shared/reschedule-sheet';
import { useWrite } from '../shared/write';
import { BookAgainSheet } from './book-again-sheet';

interface Props {
  booking: Booking;
}

export function QuickActions({ booking }: Props): ReactNode {
  const t = useText(bookingText);
  const sendReminder = useSendReminder();
  const client = booking.client?.deleted ? null : booking.client;
  if (!client && booking.status !== 'booked') return null;
  return (
    <Inline style={{ alignItems: 'stretch' }}>
      {client && booking.status === 'booked' && (
        <Tile icon={Send} label={t('sendReminder')} onPress={() => sendReminder(booking)} />
      )}
      {booking.status === 'booked' && (
        <Tile
          icon={CalendarClock}
          label={t('reschedule')}
          onPress={() => ask((answer) => <RescheduleSheet bookings={[booking]} onClose={answer} />)}
        />
      )}
      {client && (
        <Tile
          icon={CalendarPlus}
          label={t('bookAgain')}
          onPress={() => openSheet(BookAgainSheet, { booking, client })}
        />
      )}
    </Inline>
  );
}

export function StatusButtons({ booking }: Props): ReactNode {
  const t = useText(bookingText);
  const { mark } = useChanges();
  if (booking.status !== 'booked')
    return (
      <Button icon={Undo2} label={t('markBooked')} onPress={() => mark([booking], 'booked')} />
    );
  return (
    <Inline>
      <Button label={t('markNoShow')} onPress={() => mark([booking], 'noshow')} />
      <Button grow kind="primary" label={t('markDone')} onPress={() => mark([booking], 'done')} />
    </Inline>
  );
}

export function EndingRows({ booking }: Props): ReactNode {
  const t = useText(bookingText);
  const write = useWrite();
  const { mark, scope } = useChanges();

  async function remove(): Promise<void> {
    if (await write(deleteAppointment, booking.id, { done: t('deleted') })) goBack();
  }

  return (
    <>
      {booking.status !== 'cancelled' && (
        <Row
          icon={Ban}
          title={t('cancelAppointment')}
          trailing={null}
          onPress={async () => mark(await scope(booking), 'cancelled')}
        />
      )}
      <Row
        icon={Trash}
        tone="accent"
        title={t('deleteAppointment')}
        trailing={null}
        onPress={remove}
      />
    </>
  );
}
