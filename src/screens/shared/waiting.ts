import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import {
  forgetTakenOpenings,
  readSeenOpenings,
  readWaitlist,
  type Waiting,
} from '../../book/waitlist';
import { subtract } from '../../domain/spans';
import { offersIn, unseen, type Offer } from '../../domain/waitlist';
import { waitlistText } from '../../i18n/text/waitlist';
import { useText } from '../../i18n/use-text';
import { useBook, useRead } from './book';
import { useMessageClient } from './messaging';
import { useOffersText } from './offers';
import { useShop } from './shop';

export const useWaitlist = (): Waiting[] | undefined =>
  useRead(readWaitlist, undefined, { follows: 'clock', enabled: useIsFocused() });

export interface Match extends Waiting {
  /** The times that have just come free or, failing those, all that fit. */
  offers: Offer[];
  isNews: boolean;
}

export function useMatches(waitlist: readonly Waiting[]): Match[] {
  const book = useBook();
  const { slotStepMin } = useShop().settings;
  const seen = useRead(readSeenOpenings, undefined, { follows: 'device' });
  const someTaken = waitlist.some(
    ({ id, openings }) => subtract(seen?.[id] ?? [], openings).length > 0,
  );
  useEffect(() => {
    // A failure here loses nothing that the owner entered, so it is not worth a message.
    if (someTaken) book.write(forgetTakenOpenings).catch(() => undefined);
  }, [book, someTaken]);

  if (!seen) return [];
  return waitlist.map((entry) => {
    const news = unseen(entry.openings, seen[entry.id]);
    const isNews = news.length > 0;
    return { ...entry, isNews, offers: offersIn(isNews ? news : entry.openings, slotStepMin) };
  });
}

const TIMES_IN_A_MESSAGE = 3;

export function useMessageMatch(): (match: Match) => Promise<boolean> {
  const t = useText(waitlistText);
  const offersText = useOffersText();
  const messageClient = useMessageClient();
  const shop = useShop().settings.shopName;
  return ({ client, offers }) => {
    const sent = offers.slice(0, TIMES_IN_A_MESSAGE);
    const values = { count: sent.length, name: client.name, shop, times: offersText(sent) };
    return messageClient(client, t('cameFree', values));
  };
}
