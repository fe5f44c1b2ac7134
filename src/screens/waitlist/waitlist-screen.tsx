import { useLocalSearchParams } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Waiting } from '../../book/waitlist';
import { linesFor } from '../../domain/lines';
import { parseIsoDay } from '../../domain/time';
import { waitlistText } from '../../i18n/text/waitlist';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Button } from '../../ui/button';
import { Chip, ChipStrip } from '../../ui/chip';
import { Column, Inline, Rule, Section } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Hint, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useToday } from '../shared/clock';
import { dotted, useNaming } from '../shared/naming';
import { bookOffer } from '../shared/offers';
import { RatingTag } from '../shared/rating-tag';
import { useShop } from '../shared/shop';
import { WaitSheet } from '../shared/wait-sheet';
import { useMessageWaiting, useWaitlist } from '../shared/waiting';
import { useAddToWaitlist } from '../shared/waitlist-offer';

function Entry({ entry }: { entry: Waiting }): ReactNode {
  const t = useText(waitlistText);
  const naming = useNaming();
  const message = useMessageWaiting();
  const { services, isTeam, barberById } = useShop();
  const { id, client, barberId, serviceIds, days, partOfDay, offers } = entry;
  const { name } = client;
  const edit = (): unknown =>
    openSheet(WaitSheet, { id, client, want: { barberId, serviceIds, days, partOfDay } });

  return (
    <>
      <Touchable onPress={edit} style={styles.who}>
        <Inline>
          <Text variant="name">{name}</Text>
          <RatingTag rating={client.rating} />
        </Inline>
        <Text variant="caption">
          {dotted(...days.map(naming.day), partOfDay !== 'any' && t(partOfDay))}
        </Text>
        <Hint>
          {dotted(
            naming.services(linesFor(serviceIds, services)),
            isTeam && (barberById(barberId ?? '')?.name ?? t('anyBarber')),
          )}
        </Hint>
      </Touchable>
      {offers.length > 0 && (
        <ChipStrip>
          <Chip
            icon={MessageCircle}
            label={t('message')}
            spoken={t('messageName', { name })}
            onPress={() => message(entry)}
          />
          {offers.map((offer) => (
            <Chip
              key={offer.start}
              icon={Plus}
              label={naming.dayAndTime(offer.start)}
              spoken={t('bookName', { name, when: naming.dayAndTime(offer.start) })}
              onPress={() => bookOffer(offer, client.id, serviceIds)}
            />
          ))}
        </ChipStrip>
      )}
      <Column inset style={styles.end}>
        <Rule />
      </Column>
    </>
  );
}

function Group({ title, entries }: { title: string; entries?: Waiting[] }): ReactNode {
  if (!entries?.length) return null;
  return (
    <Section title={title}>
      {entries.map((entry) => (
        <Entry key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}

export function WaitlistScreen(): ReactNode {
  const t = useText(waitlistText);
  const today = useToday();
  const add = useAddToWaitlist();
  const params = useLocalSearchParams<{ day?: string; barberId?: string }>();
  const day = Math.max(today, parseIsoDay(params.day ?? '') ?? today);
  const waitlist = useWaitlist();

  const footer = (
    <Button
      kind="primary"
      label={t('addToWaitlist')}
      onPress={() => add(day, params.barberId ?? null)}
    />
  );
  return (
    <Screen title={t('waitlist')} footer={footer}>
      {waitlist?.length === 0 && (
        <Empty icon={ListOrdered} title={t('nobodyWaiting')} detail={t('waitlistHint')} />
      )}
      <Group title={t('fitsNow')} entries={waitlist?.filter(({ offers }) => offers.length > 0)} />
      <Group
        title={t('stillWaiting')}
        entries={waitlist?.filter(({ offers }) => offers.length === 0)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  who: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
  end: { paddingTop: space.xs },
});
