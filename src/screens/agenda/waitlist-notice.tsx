import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { markOpeningsSeen, type Waiting } from '../../book/waitlist';
import { waitlistText } from '../../i18n/text/waitlist';
import { useText } from '../../i18n/use-text';
import { IconButton } from '../../ui/button';
import { Chip, ChipWrap } from '../../ui/chip';
import { Column, Inline } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { space } from '../../ui/theme';
import { useBook } from '../shared/book';
import { useNaming } from '../shared/naming';
import { bookOffer } from '../shared/offers';
import { silently } from '../shared/patience';
import { useMessageWaiting, useWaitlist } from '../shared/waiting';
import { useWrite } from '../shared/write';

/** Says who fits time that has come free, on whichever day. */
export function WaitlistNotice(): ReactNode {
  const book = useBook();
  const waitlist = useWaitlist() ?? [];
  const [first, ...others] = waitlist.filter(({ isNews }) => isNews);
  const outdated = waitlist.some((entry) => entry.outdated);
  useEffect(() => {
    if (outdated) silently(book.write(markOpeningsSeen, []));
  }, [book, outdated]);
  return first && <News first={first} others={others} />;
}

function News({ first, others }: { first: Waiting; others: Waiting[] }): ReactNode {
  const t = useText(waitlistText);
  const write = useWrite();
  const message = useMessageWaiting();
  const naming = useNaming();
  const [offer] = first.offers;
  if (!offer) return null;
  const entryIds = [first, ...others].map((entry) => entry.id);
  const { id, name } = first.client;
  const when = naming.dayAndTime(offer.start);
  return (
    <Column inset role="status" style={{ paddingBottom: space.sm }}>
      <Notice icon={ListOrdered} text={t('nowFits', { name, when })}>
        <Inline gap="none" style={{ marginVertical: -space.xs, marginRight: -space.sm }}>
          <Column grow>
            <ChipWrap>
              <Chip
                label={t('message')}
                spoken={t('messageName', { name })}
                onPress={() => message(first)}
              />
              <Chip
                label={t('book')}
                spoken={t('bookName', { name, when })}
                onPress={() => bookOffer(offer, id, first.serviceIds)}
              />
              {others.length > 0 && (
                <Chip
                  label={`+${others.length}`}
                  spoken={t('moreFit', { number: others.length })}
                  onPress={() => router.navigate('/waitlist')}
                />
              )}
            </ChipWrap>
          </Column>
          <IconButton
            icon={X}
            label={t('dismiss')}
            onPress={() => write(markOpeningsSeen, entryIds)}
          />
        </Inline>
      </Notice>
    </Column>
  );
}
