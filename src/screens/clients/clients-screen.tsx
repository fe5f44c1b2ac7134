import type { LegendListRef } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState, type ReactNode } from 'react';
import { searchClients } from '../../book/clients';
import { readProfile } from '../../book/habits';
import { clientHistory } from '../../book/history';
import { countLimited } from '../../book/limits';
import { clientText } from '../../i18n/text/clients';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Button, IconButton } from '../../ui/button';
import { SearchField } from '../../ui/field';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useRead, useReadAhead } from '../shared/book';
import { ClientRow } from '../shared/client-search';
import { openClient } from '../shared/routes';
import { useFormat } from '../shared/shop';
import { ClientEditor } from './client-editor';
import { DueBackRow } from './due-back-row';
import { FIRST_VISITS } from './profile-screen';

const FIRST_PAGE = 40;

const importContacts = (): void => router.navigate('/import/contacts');
const addClient = (typed = ''): unknown => openSheet(ClientEditor, { typed });

function Directory(): ReactNode {
  const t = useText(pickerText);
  const readAhead = useReadAhead();
  const list = useRef<LegendListRef>(null);
  const [query, setQuery] = useState({ text: '', limit: FIRST_PAGE });
  const clients = useRead(searchClients, query, { keepPrevious: true });
  const name = query.text.trim();

  async function open(id: string): Promise<void> {
    await Promise.all([
      readAhead(readProfile, id),
      readAhead(clientHistory, { id, limit: FIRST_VISITS }),
    ]);
    openClient(id);
  }

  function search(text: string): void {
    setQuery({ text, limit: FIRST_PAGE });
    void list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <Column inset style={{ paddingBottom: space.xs }}>
        <SearchField
          label={t('searchClients')}
          value={query.text}
          onChangeText={search}
          autoCapitalize="words"
        />
      </Column>
      {clients && (
        <List
          ref={list}
          data={clients}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ClientRow client={item} onPress={() => open(item.id)} />}
          onEndReached={() =>
            clients.length === query.limit && setQuery({ ...query, limit: query.limit * 3 })
          }
          onEndReachedThreshold={1}
          ListHeaderComponent={<Column>{name === '' && <DueBackRow />}</Column>}
          ListEmptyComponent={
            <Empty icon={Search} title={t('nothingFound')}>
              <Button label={t('addAsClient', { name })} onPress={() => addClient(name)} />
            </Empty>
          }
        />
      )}
    </>
  );
}

export function ClientsScreen(): ReactNode {
  const t = useText(clientText);
  const format = useFormat();
  const count = useRead(countLimited)?.clients;

  if (count === 0) {
    return (
      <Screen tab title={t('clients')}>
        <Empty icon={Users} title={t('noClients')} detail={t('noClientsHint')}>
          <Button
            kind="primary"
            icon={BookUser}
            label={t('importContacts')}
            onPress={importContacts}
          />
          <Button icon={Plus} label={t('addClient')} onPress={() => addClient()} />
          <Button
            kind="quiet"
            label={t('importFile')}
            onPress={() => router.navigate('/import/file')}
          />
        </Empty>
      </Screen>
    );
  }

  const floating = (
    <>
      <Button floating icon={BookUser} label={t('importContacts')} onPress={importContacts} />
      <IconButton
        floating
        kind="primary"
        icon={Plus}
        label={t('addClient')}
        onPress={() => addClient()}
      />
    </>
  );
  const total = count !== undefined && (
    <Text tone="muted" style={{ paddingRight: space.md }}>
      {format.number(count)}
    </Text>
  );
  return (
    <Screen tab scroll={false} title={t('clients')} actions={total} floating={total && floating}>
      {total && <Directory />}
    </Screen>
  );
}
