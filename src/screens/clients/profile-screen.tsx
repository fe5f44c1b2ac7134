import { router, useLocalSearchParams } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { deleteClient } from '../../book/clients';
import { readProfile, type Profile } from '../../book/habits';
import { clientHistory } from '../../book/history';
import type { Booking } from '../../domain/model';
import { clientText } from '../../i18n/text/clients';
import { useText } from '../../i18n/use-text';
import { choose, openSheet } from '../../ui/ask';
import { Button, IconButton } from '../../ui/button';
import { Column, Inline, Section } from '../../ui/layout';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { goBack, Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { useRead } from '../shared/book';
import { dotted, useNaming } from '../shared/naming';
import { useReachOut } from '../shared/reach-out';
import { openAppointment, openNewAppointment } from '../shared/routes';
import { useFormat, useShop } from '../shared/shop';
import { StatusTag } from '../shared/status-tag';
import { useWrite } from '../shared/write';
import { ClientEditor } from './client-editor';
import { ProfileHead } from './profile-head';

export const FIRST_VISITS = 20;

function VisitRow({
  booking: { id, start, lines, barberId, status, totalPrice },
}: {
  booking: Booking;
}): ReactNode {
  const format = useFormat();
  const naming = useNaming();
  const { isTeam, barberById } = useShop();
  return (
    <Row
      title={naming.dayAndTime(start)}
      detail={dotted(
        naming.services(lines),
        isTeam && barberById(barberId)?.name,
        status !== 'done' && format.money(totalPrice),
      )}
      value={status === 'done' ? format.money(totalPrice) : undefined}
      trailing={status === 'done' ? null : <StatusTag status={status} />}
      onPress={() => openAppointment(id)}
    />
  );
}

function RecordActions({
  client,
  comingCount,
}: {
  client: Profile;
  comingCount: number;
}): ReactNode {
  const t = useText(clientText);
  const write = useWrite();
  const { id, name } = client;

  async function remove(): Promise<void> {
    const withBookings = [
      { label: t('deleteAndCancel', { count: comingCount }), value: true },
      { label: t('deleteAndKeep'), value: false },
    ];
    const answers = comingCount > 0 ? withBookings : [{ label: t('delete'), value: false }];
    const cancelFuture = await choose({
      title: t('deleteTitle', { name }),
      lines: [t('deleteMeans')],
      answers,
    });
    if (
      cancelFuture !== null &&
      (await write(deleteClient, { id, cancelFuture }, { done: t('clientDeleted') }))
    )
      goBack();
  }

  return (
    <>
      <IconButton icon={Trash} label={t('deleteClient')} onPress={remove} />
      <IconButton
        icon={Merge}
        label={t('mergeClient')}
        onPress={() => router.navigate({ pathname: '/merge', params: { id } })}
      />
      <IconButton
        icon={Pencil}
        label={t('editClient')}
        onPress={() => openSheet(ClientEditor, { client })}
      />
    </>
  );
}

function ClientProfile({ id }: { id: string }): ReactNode {
  const t = useText(clientText);
  const reachOut = useReachOut();
  const [limit, setLimit] = useState(FIRST_VISITS);
  const client = useRead(readProfile, id);
  const history = useRead(clientHistory, { id, limit }, { keepPrevious: true });
  if (client === undefined || !history) return null;
  if (client === null || client.deleted) {
    return (
      <Screen title={t('client')}>
        <Empty icon={UserX} title={t('deletedClient')} />
      </Screen>
    );
  }

  const { coming, past } = history;
  const footer = (
    <Inline>
      <IconButton
        kind="secondary"
        icon={MessageCircle}
        label={t('sendMessage')}
        onPress={() => reachOut(client)}
      />
      <Button
        grow
        kind="primary"
        label={t('newAppointment')}
        onPress={() => openNewAppointment({ clientId: id })}
      />
    </Inline>
  );
  const head = (
    <Column>
      <ProfileHead client={client} />
      {coming.length > 0 && (
        <Section title={t('coming')}>
          {coming.map((booking) => (
            <VisitRow key={booking.id} booking={booking} />
          ))}
        </Section>
      )}
      <Section title={t('history')}>
        {past.length === 0 && <Row title={t('noHistory')} tone="muted" />}
      </Section>
    </Column>
  );
  return (
    <Screen
      title={t('client')}
      scroll={false}
      actions={<RecordActions client={client} comingCount={coming.length} />}
      footer={footer}
    >
      <List
        data={past}
        keyExtractor={(booking) => booking.id}
        renderItem={({ item }) => <VisitRow booking={item} />}
        onEndReached={() => past.length === limit && setLimit(limit * 3)}
        ListHeaderComponent={head}
      />
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClientProfile key={id} id={id} />;
}
