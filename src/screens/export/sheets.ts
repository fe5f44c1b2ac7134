import { querySnapshot, type Phone } from '../../book/backup/scratch';
import type { Book } from '../../book/book';
import { allClients, countBookings, pageBookings } from '../../book/export';
import { readShop } from '../../book/shop';
import type { Tx } from '../../book/tx';
import type { Booking } from '../../domain/model';
import { unpaced } from '../../domain/progress';
import type { AddRows, Cell } from '../../domain/spreadsheet';
import { dayOf, isoDay, isoTime, timeOf, type DayRange } from '../../domain/time';
import type { exportText } from '../../i18n/text/export';
import type { Translate } from '../../i18n/translate';

interface Writing {
  book: Book;
  phone: Phone;
  t: Translate<typeof exportText>;
  addRows: AddRows;
}

/** The columns are ones that the import knows in every language. */
export async function writeClients({ book, t, addRows }: Writing): Promise<void> {
  addRows([[t('name'), t('phone'), t('notes'), t('rating')]]);
  const clients = await book.read(allClients);
  addRows(
    clients.map(({ name, phone, notes, rating }) => [
      name,
      phone,
      notes,
      rating === 'none' ? null : t(rating),
    ]),
  );
}

// More would keep the book from bookings for longer than a snapshot takes.
const MOST_READ_IN_PLACE = 2000;

export async function writeAppointments(
  { book, phone, t, addRows }: Writing,
  period: DayRange,
  pace = unpaced,
): Promise<void> {
  const barbers = new Map((await book.read(readShop)).barbers.map(({ id, name }) => [id, name]));
  const statuses = {
    booked: t('booked'),
    done: t('done'),
    cancelled: t('cancelled'),
    noshow: t('noshow'),
  };
  const methods = { cash: t('cash'), card: t('card'), transfer: t('transfer') };
  const columns: [string, (booking: Booking) => Cell][] = [
    // Excel reads an ISO date rightly in every locale.
    [t('date'), ({ start }) => isoDay(dayOf(start))],
    [t('start'), ({ start }) => isoTime(timeOf(start))],
    [t('end'), ({ end }) => isoTime(timeOf(end))],
    [
      t('client'),
      ({ client }) => (client?.deleted ? t('deletedClient') : (client?.name ?? t('walkIn'))),
    ],
    [t('phone'), ({ client }) => client?.phone ?? null],
    [t('barber'), ({ barberId }) => barbers.get(barberId) ?? null],
    [t('services'), ({ lines }) => lines.map(({ name }) => name).join(' + ')],
    [t('status'), ({ status }) => statuses[status]],
    [t('total'), ({ totalPrice }) => totalPrice / 100],
    [t('tip'), ({ tip }) => tip / 100],
    [t('payment'), ({ paymentMethod }) => paymentMethod && methods[paymentMethod]],
    [t('notes'), ({ notes }) => notes],
  ];
  addRows([columns.map(([header]) => header)]);
  const write = (tx: Tx): Promise<void> =>
    pageBookings(tx, {
      ...period,
      take(page, fraction) {
        addRows(page.map((booking) => columns.map(([, cell]) => cell(booking))));
        return pace(fraction);
      },
    });
  const isLong = (await book.read(countBookings, period)) > MOST_READ_IN_PLACE;
  await (isLong ? querySnapshot(phone, book.read, write) : book.read(write));
}
