import { dayOf, timeOf } from '../../domain/time';
import type { Offer } from '../../domain/waitlist';
import { freeTimesText } from '../../i18n/free-times';
import { useToday } from './clock';
import { openNewAppointment } from './routes';
import { useFormat } from './shop';

/** The times as a client reads them in a message. */
export function useOffersText(): (offers: readonly Offer[]) => string {
  const today = useToday();
  const format = useFormat();
  return (offers) => {
    const to = Math.max(today, ...offers.map(({ start }) => dayOf(start)));
    return freeTimesText(offers, { from: today, to }, format);
  };
}

export const bookOffer = (
  { start, barberId }: Offer,
  clientId: string,
  serviceIds: readonly string[],
): void =>
  openNewAppointment({
    day: dayOf(start),
    time: timeOf(start),
    barberIds: [barberId],
    clientId,
    serviceIds,
  });
