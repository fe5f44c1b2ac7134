import { useIsFocused } from 'expo-router';
import { readWaitlist, type Waiting } from '../../book/waitlist';
import { waitlistText } from '../../i18n/text/waitlist';
import { useText } from '../../i18n/use-text';
import { useRead } from './book';
import { useNow } from './clock';
import { useMessageClient } from './messaging';
import { useOffersText } from './offers';
import { useShop } from './shop';

/** It follows both this phone's facts and, through its input, the clock. */
export const useWaitlist = (): Waiting[] | undefined =>
  useRead(readWaitlist, useNow(), {
    follows: 'device',
    keepPrevious: true,
    enabled: useIsFocused(),
  });

const TIMES_IN_A_MESSAGE = 3;

export function useMessageWaiting(): (entry: Waiting) => Promise<boolean> {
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
