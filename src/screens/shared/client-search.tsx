import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { searchClients } from '../../book/clients';
import type { ClientSummary } from '../../domain/model';
import { showPhone } from '../../domain/phones';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { SearchField } from '../../ui/field';
import { Column, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useRead } from './book';
import { RatingTag } from './rating-tag';
import { useShop } from './shop';

export function ClientRow({
  client,
  onPress,
}: {
  client: ClientSummary;
  onPress: () => unknown;
}): ReactNode {
  const { country } = useShop().settings;
  const phone = client.phone === null ? undefined : showPhone(client.phone, country);
  return (
    <Row
      title={client.name}
      detail={phone}
      trailing={<RatingTag rating={client.rating} />}
      onPress={onPress}
    />
  );
}

interface Picking {
  onPick: (client: ClientSummary) => unknown;
  /** Offers to add the typed name as a new client. */
  onCreate?: (name: string) => unknown;
}

export function ClientMatches({
  text,
  limit,
  onPick,
  onCreate,
}: Picking & { text: string; limit: number }): ReactNode {
  const t = useText(pickerText);
  const matches = useRead(searchClients, { text, limit }, { keepPrevious: true });
  const name = text.trim();
  const create = name === '' ? undefined : onCreate;
  return (
    <>
      {matches?.map((client) => (
        <ClientRow key={client.id} client={client} onPress={() => onPick(client)} />
      ))}
      {create && (
        <Row
          icon={UserPlus}
          tone="accent"
          title={t('addAsClient', { name })}
          trailing={null}
          onPress={() => create(name)}
        />
      )}
      {!create && matches?.length === 0 && (
        <Section inset>
          <Text tone="muted">{t('nothingFound')}</Text>
        </Section>
      )}
    </>
  );
}

export function ClientSheet({
  title,
  initialText = '',
  onClose,
  ...picking
}: Picking & { title: string; initialText?: string; onClose: () => void }): ReactNode {
  const t = useText(pickerText);
  const [text, setText] = useState(initialText);
  return (
    <Sheet title={title} onClose={onClose} tall>
      <Column inset>
        <SearchField
          label={t('searchClients')}
          value={text}
          onChangeText={setText}
          autoCapitalize="words"
          autoFocus
        />
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled">
        <ClientMatches text={text} limit={20} {...picking} />
      </ScrollView>
    </Sheet>
  );
}
