import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { recordPayment } from '../../book/appointments';
import type { Booking, Line } from '../../domain/model';
import { isUnmarked } from '../../domain/takings';
import { dayOf } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Inline, Section } from '../../ui/layout';
import { Tag } from '../../ui/marks';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { BarberChoice } from '../shared/barber-choice';
import { useChanges } from '../shared/changes';
import { useNow } from '../shared/clock';
import { dotted, useNaming } from '../shared/naming';
import { MethodChips, openPayment } from '../shared/payment-sheet';
import { openClient } from '../shared/routes';
import { useFormat } from '../shared/shop';
import { StatusTag } from '../shared/status-tag';
import { useWrite } from '../shared/write';
import { ClientBrief } from './client-brief';
import { EndingRows, QuickActions, StatusButtons } from './details-actions';
import { AddServiceRow, LineRows } from './lines';
import { NotesRow } from './notes-row';
import { WithBooking } from './with-booking';

function Who({ client, start }: Pick<Booking, 'client' | 'start'>): ReactNode {
  const name = <Text variant="title">{useNaming().client(client)}</Text>;
  if (!client || client.deleted) return name;
  return (
    <Column>
      <Touchable
        onPress={() => openClient(client.id)}
        style={{ flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }}
      >
        {name}
        <Icon glyph={ChevronRight} tone="outline" />
      </Touchable>
      <ClientBrief client={client} before={start} />
    </Column>
  );
}

function Summary({ booking }: { booking: Booking }): ReactNode {
  const t = useText(bookingText);
  const format = useFormat();
  const naming = useNaming();
  const day = dayOf(booking.start);
  return (
    <Column gap="xs">
      <Inline wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="time">{format.span(booking)}</Text>
        <Text variant="time">{format.money(booking.totalPrice)}</Text>
      </Inline>
      <Inline wrap>
        <Text tone="muted" style={{ marginRight: 'auto' }}>
          {dotted(naming.nearDay(day), naming.date(day))}
        </Text>
        <StatusTag status={booking.status} />
        {booking.seriesId !== null && <Tag icon={Repeat} label={t('repeats')} />}
        {booking.reminderSentAt !== null && <Tag icon={Send} label={t('reminded')} />}
      </Inline>
    </Column>
  );
}

function Details({ booking }: { booking: Booking }): ReactNode {
  const t = useText(bookingText);
  const now = useNow();
  const write = useWrite();
  const format = useFormat();
  const changes = useChanges();
  const { id, tip, paymentMethod } = booking;
  const lines = {
    lines: booking.lines,
    onChange: (changed: Line[]) => changes.edit([{ booking, lines: changed }]),
  };

  return (
    <Screen
      title={t('appointment')}
      actions={
        <IconButton
          icon={Pencil}
          label={t('edit')}
          onPress={() => router.navigate({ pathname: '/appointment/edit', params: { id } })}
        />
      }
      footer={<StatusButtons booking={booking} />}
    >
      <Column inset gap="lg">
        <Who client={booking.client} start={booking.start} />
        <Summary booking={booking} />
        {isUnmarked(booking, now) && <Notice text={t('howDidItGo')} />}
        <QuickActions booking={booking} />
      </Column>
      {booking.status === 'done' && (
        <Section title={t('payment')}>
          <Column inset>
            <MethodChips
              value={paymentMethod}
              onChange={(method) =>
                write(recordPayment, { id, tip, paymentMethod: method }, { done: t('saved') })
              }
            />
          </Column>
          <Row title={t('tip')} value={format.money(tip)} onPress={() => openPayment(booking)} />
        </Section>
      )}
      <Section title={t('services')}>
        <LineRows {...lines} />
        <AddServiceRow {...lines} />
      </Section>
      <BarberChoice
        value={booking.barberId}
        onChange={(barberId) =>
          barberId !== booking.barberId && changes.editScoped({ booking, barberId })
        }
      />
      <Section>
        <NotesRow booking={booking} />
        <EndingRows booking={booking} />
      </Section>
    </Screen>
  );
}

export const DetailsScreen = (): ReactNode => (
  <WithBooking>{(booking) => <Details booking={booking} />}</WithBooking>
);
