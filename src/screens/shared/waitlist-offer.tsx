import { getClient } from '../../book/clients';
import { clientHabits } from '../../book/habits';
import type { ClientSummary } from '../../domain/model';
import type { ClientInput } from '../../domain/schemas';
import { dayOf, timeOf, type Day, type WallTime } from '../../domain/time';
import { partOfDayAt, type Want } from '../../domain/waitlist';
import { waitlistText } from '../../i18n/text/waitlist';
import { useText } from '../../i18n/use-text';
import { ask, openSheet } from '../../ui/ask';
import type { ToastAction } from '../../ui/toast';
import { useBook } from './book';
import { ClientSheet } from './client-search';
import { useToday } from './clock';
import { useShop } from './shop';
import { WaitSheet } from './wait-sheet';
import { useReportFailure } from './write';

interface Wish {
  /** A known client's id, or a client to create. */
  client: string | ClientInput;
  serviceIds: string[];
  barberId: string;
  start: WallTime;
}

/** The way from a clash to the waitlist. `onAdded` runs once the entry is saved. */
export function useWaitlistOffer(): (wish: Wish, onAdded: () => void) => ToastAction | undefined {
  const t = useText(waitlistText);
  const book = useBook();
  const today = useToday();
  const reportFailure = useReportFailure();

  return ({ client: named, start, ...wish }, onAdded) => {
    if (dayOf(start) < today) return undefined;
    const want = { ...wish, days: [dayOf(start)], partOfDay: partOfDayAt(timeOf(start)) };
    return {
      label: t('addToWaitlist'),
      async onPress() {
        const client =
          typeof named === 'string'
            ? await book.read(getClient, named).catch(reportFailure)
            : named;
        if (client) await openSheet(WaitSheet, { client, want, onSaved: onAdded });
      },
    };
  };
}

/** Asks who is waiting for that day, then for what, starting from what they usually book. */
export function useAddToWaitlist(): (day: Day, barberId: string | null) => Promise<void> {
  const t = useText(waitlistText);
  const book = useBook();
  const { barberById } = useShop();
  const reportFailure = useReportFailure();

  return async (day, barberId) => {
    const client = await ask<ClientSummary | { name: string }>((answer) => (
      <ClientSheet
        title={t('addToWaitlist')}
        onPick={answer}
        onCreate={(name) => answer({ name })}
        onClose={() => answer(null)}
      />
    ));
    if (!client) return;
    const habits =
      'id' in client && (await book.read(clientHabits, client.id).catch(reportFailure));
    const usual = habits ? habits.usual : null;
    const barber = barberById(barberId ?? usual?.barberId ?? '');
    const want: Want = {
      barberId: barber?.active ? barber.id : null,
      serviceIds: usual?.serviceIds ?? [],
      days: [day],
      partOfDay: 'any',
    };
    await openSheet(WaitSheet, { client, want });
  };
}
