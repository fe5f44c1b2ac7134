import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Coffee from 'lucide-react-native/icons/coffee';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Send from 'lucide-react-native/icons/send';
import Wallet from 'lucide-react-native/icons/wallet';
import { queueReminders, readOutbox } from '../../book/outbox';
import { applies, bundled } from '../../domain/outbox';
import { isUnmarked } from '../../domain/takings';
import { dayOf, isoDay, type Day } from '../../domain/time';
import { isFull } from '../../domain/waitlist';
import { agendaText } from '../../i18n/text/agenda';
import { messageText } from '../../i18n/text/messages';
import { waitlistText } from '../../i18n/text/waitlist';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import type { Glyph } from '../../ui/icon';
import type { Action } from '../../ui/touchable';
import { useRead } from '../shared/book';
import { useNow } from '../shared/clock';
import { addException } from '../shared/exception-sheet';
import { openSendQueue } from '../shared/messaging';
import { useShop } from '../shared/shop';
import { useWaitlist } from '../shared/waiting';
import { useAddToWaitlist } from '../shared/waitlist-offer';
import { useWrite } from '../shared/write';
import { CloseDaySheet } from './close-day-sheet';
import { LateSheet } from './late-sheet';
import { useDay, type DayProps } from './use-day';

export interface Job {
  icon: Glyph;
  label: string;
  onPress: Action;
}

const jobIf = (due: boolean, icon: Glyph, label: string, onPress: Action): Job[] =>
  due ? [{ icon, label, onPress }] : [];

const openFor = (pathname: string, { day, barberId }: DayProps): void =>
  router.navigate({ pathname, params: { day: isoDay(day), barberId: barberId ?? undefined } });

/** On today, the clients to remind are tomorrow's. */
function useMessageJobs(shown: Day): Record<'resume' | 'remind', Job[]> {
  const t = useText(messageText);
  const now = useNow();
  const write = useWrite();
  const tomorrow = dayOf(now) + 1;
  const day = shown === dayOf(now) ? tomorrow : shown;
  const queue = useRead(readOutbox, undefined, { follows: 'clock' });
  const queued = new Set(queue?.map(({ booking }) => booking.id));
  const bookings = useDay({ day, barberId: null })?.bookings ?? [];
  const anyLeft = bookings.some(
    (booking) => !queued.has(booking.id) && applies({ kind: 'reminder', booking }, now),
  );
  const remind = async (): Promise<unknown> =>
    (await write(queueReminders, day)) && openSendQueue();
  return {
    resume: jobIf(
      queued.size > 0,
      Send,
      t('resume', { count: bundled(queue ?? []).length }),
      openSendQueue,
    ),
    remind: jobIf(
      !!queue && anyLeft,
      BellRing,
      t(day === tomorrow ? 'remindTomorrow' : 'remindClients'),
      remind,
    ),
  };
}

/** Adds someone to a full day that nobody waits for yet, and otherwise leads to those who wait. */
function useWaitlistJob({ day, barberId }: DayProps): Job[] {
  const t = useText(waitlistText);
  const now = useNow();
  const add = useAddToWaitlist();
  const waitlist = useWaitlist();
  const { activeServices } = useShop();
  const availability = useDay({ day, barberId })?.availability;
  if (!waitlist || !availability || day < dayOf(now)) return [];

  const number = waitlist.filter(({ days }) => days.includes(day)).length;
  if (number === 0 && isFull(availability, activeServices, now))
    return [{ icon: ListPlus, label: t('addToWaitlist'), onPress: () => add(day, barberId) }];
  const label = number === 0 ? t('waitlist') : t('waitingCount', { number });
  return jobIf(waitlist.length > 0, ListOrdered, label, () =>
    openFor('/waitlist', { day, barberId }),
  );
}

/** What there is to do about a day: what presses now, and what can wait in the menu. */
export function useDayJobs(page: DayProps): Record<'pressing' | 'others', Job[]> {
  const t = useText(agendaText);
  const now = useNow();
  const { isTeam } = useShop();
  const { day, barberId } = page;
  const { resume, remind } = useMessageJobs(day);
  const waitlist = useWaitlistJob(page);
  const bookings = useDay(page)?.bookings ?? [];
  const unmarked = bookings.some((booking) => isUnmarked(booking, now));
  const ahead = bookings.some(({ status, end }) => status === 'booked' && end > now);
  const close = (): unknown => openSheet(CloseDaySheet, page);
  return {
    pressing: [
      ...resume,
      ...jobIf(ahead && day === dayOf(now), Hourglass, t('runningLate'), () =>
        openSheet(LateSheet, page),
      ),
      ...jobIf(unmarked, CheckCheck, t('closeDay'), close),
      ...waitlist,
      ...remind,
      ...jobIf(
        !unmarked && bookings.some(({ status }) => status === 'done'),
        Wallet,
        t('takings'),
        close,
      ),
    ],
    others: [
      ...jobIf(isTeam && ahead, ClipboardList, t('daySheet'), () => openFor('/day-sheet', page)),
      { icon: Coffee, label: t('timeOff'), onPress: () => addException('off', day, barberId) },
    ],
  };
}
