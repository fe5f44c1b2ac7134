import { editAppointments, setStatus, type Edit } from '../../book/appointments';
import { followingInSeries } from '../../book/series';
import { ownLength, totalDuration } from '../../domain/lines';
import type { Booking, Line, Status } from '../../domain/model';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { choose } from '../../ui/ask';
import type { ToastAction } from '../../ui/toast';
import { useBook } from './book';
import { useClashCheck } from './clashes';
import { useTellClients } from './messaging';
import { useNaming } from './naming';
import { useShop } from './shop';
import { useReportFailure, useWrite } from './write';

export type Fields = Omit<Edit, 'id' | 'start' | 'lines'> & { lines?: Line[] };

export interface Change extends Fields {
  booking: Booking;
  /** Minutes to move it by. */
  by?: number;
}

interface Changes {
  /** Saves the changes after the clash check, and offers to tell clients who were moved. True if saved. */
  edit(changes: readonly Change[], reason?: 'moved' | 'late'): Promise<boolean>;
  /** The same for one booking, first asking whether a repeat's following ones change too. */
  editScoped(change: Change): Promise<boolean>;
  mark(bookings: readonly Booking[], status: Status, offer?: ToastAction): Promise<boolean>;
  /** The booking alone or, if it repeats and the owner says so, with the following ones. Empty if they back out. */
  scope(booking: Booking): Promise<Booking[]>;
}

/** Every change to saved bookings goes through here, so none can skip the clash check. */
export function useChanges(): Changes {
  const t = useText(bookingText);
  const book = useBook();
  const write = useWrite();
  const naming = useNaming();
  const checkClashes = useClashCheck();
  const tellClients = useTellClients();
  const reportFailure = useReportFailure();
  const { slotStepMin } = useShop().settings;

  function outcome({
    booking,
    by = 0,
    barberId = booking.barberId,
    lines = booking.lines,
  }: Change): Booking {
    const start = booking.start + by;
    const bareLength = ownLength(booking) ?? slotStepMin;
    return { ...booking, start, end: start + totalDuration(lines, bareLength), barberId, lines };
  }

  const self: Changes = {
    editScoped: async (change) =>
      self.edit((await self.scope(change.booking)).map((booking) => ({ ...change, booking }))),

    async edit(changes, reason = 'moved') {
      const risky = changes.filter(({ by, barberId, lines }) => by || barberId || lines);
      if (
        changes.length === 0 ||
        !(await checkClashes(risky.map(outcome), { hours: reason === 'moved' }))
      )
        return false;
      const moved = changes.filter(({ by }) => by).map(outcome);
      const edits = changes.map(({ booking, by = 0, ...fields }) => ({
        id: booking.id,
        ...(by !== 0 && { start: booking.start + by }),
        ...fields,
      }));
      const done = moved.length > 0 ? t('moved', { count: moved.length }) : t('saved');
      return (
        (await write(editAppointments, edits, { done, offer: tellClients(reason, moved) })) !== null
      );
    },

    async mark(bookings, status, offer) {
      const [first] = bookings;
      const marked = (was: Status): Booking[] =>
        bookings
          .filter((booking) => booking.status === was)
          .map((booking) => ({ ...booking, status }));
      if (!first || !(await checkClashes(marked('cancelled')))) return false;
      const done =
        bookings.length === 1
          ? `${naming.client(first.client)}: ${t(status)}`
          : t('markedMany', { count: bookings.length, status: t(status) });
      const next = status === 'cancelled' ? tellClients('cancelled', marked('booked')) : offer;
      const ids = bookings.map(({ id }) => id);
      return (await write(setStatus, { ids, status }, { done, offer: next })) !== null;
    },

    async scope(booking) {
      const following =
        booking.seriesId === null
          ? []
          : await book.read(followingInSeries, booking).catch(reportFailure);
      if (!following) return [];
      if (following.length === 0) return [booking];
      const answers = [
        { label: t('onlyThis'), value: [booking] },
        { label: t('andFollowing', { count: following.length }), value: [booking, ...following] },
      ];
      return (await choose({ title: t('itRepeats'), answers })) ?? [];
    },
  };
  return self;
}
