import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { getBooking } from '../../book/bookings';
import type { Booking } from '../../domain/model';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { useRead } from '../shared/book';

/** Loads the booking that the route names. */
export function WithBooking({
  children,
}: {
  children: (booking: Booking) => ReactNode;
}): ReactNode {
  const t = useText(bookingText);
  const booking = useRead(getBooking, useLocalSearchParams<{ id: string }>().id);
  if (booking !== null) return booking && children(booking);
  return (
    <Screen title={t('appointment')}>
      <Empty icon={CalendarX} title={t('gone')} />
    </Screen>
  );
}
