import BellRing from 'lucide-react-native/icons/bell-ring';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { queuedIds, queueReminders } from '../../book/outbox';
import { applies } from '../../domain/outbox';
import { dayOf, type Day } from '../../domain/time';
import { messageText } from '../../i18n/text/messages';
import { useText } from '../../i18n/use-text';
import { Chip } from '../../ui/chip';
import { useRead } from '../shared/book';
import { useNow } from '../shared/clock';
import { openSendQueue } from '../shared/messaging';
import { useWrite } from '../shared/write';
import { useDay } from './use-day';

/** Resumes an unfinished queue, and reminds a day's clients. On today, that day is tomorrow. */
export function RemindChip({ day: shown }: { day: Day }): ReactNode {
  const t = useText(messageText);
  const now = useNow();
  const write = useWrite();
  const tomorrow = dayOf(now) + 1;
  const day = shown === dayOf(now) ? tomorrow : shown;
  const queue = useRead(queuedIds, undefined, { follows: 'clock' });
  const queued = new Set(queue);
  const anyLeft = useDay({ day, barberId: null })?.bookings.some(
    (booking) => !queued.has(booking.id) && applies({ kind: 'reminder', booking }, now),
  );

  async function remind(): Promise<void> {
    if (await write(queueReminders, day)) openSendQueue();
  }

  return (
    <>
      {queued.size > 0 && (
        <Chip icon={Send} label={t('resume', { count: queued.size })} onPress={openSendQueue} />
      )}
      {queue && anyLeft && (
        <Chip
          icon={BellRing}
          label={t(day === tomorrow ? 'remindTomorrow' : 'remindClients')}
          onPress={remind}
        />
      )}
    </>
  );
}
