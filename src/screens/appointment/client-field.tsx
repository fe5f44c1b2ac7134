import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { likelyClients } from '../../book/history';
import type { ClientSummary } from '../../domain/model';
import { nameOrPhone } from '../../domain/text';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { IconButton } from '../../ui/button';
import { Chip, ChipStrip } from '../../ui/chip';
import { Field, SearchField } from '../../ui/field';
import { Column, Inline } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { space, TARGET } from '../../ui/theme';
import { useRead } from '../shared/book';
import { ClientMatches } from '../shared/client-search';
import type { Editor } from '../shared/form';
import { useNaming } from '../shared/naming';
import { ClientPhoneField } from '../shared/phone-field';
import { ClientBrief } from './client-brief';
import type { FormValues } from './form-values';

interface ClientFieldProps {
  editor: Editor<FormValues>;
  /** The time and barber that regulars are suggested for. */
  near: Parameters<typeof likelyClients>[1];
  autoFocus: boolean;
  onPick: (client: ClientSummary) => Promise<void>;
}

function Regulars({ near, onPick }: Pick<ClientFieldProps, 'near' | 'onPick'>): ReactNode {
  const t = useText(bookingText);
  const regulars = useRead(likelyClients, near, { follows: 'nothing' });
  return (
    <Column style={{ minHeight: TARGET, justifyContent: 'center' }}>
      {regulars?.length === 0 ? (
        <Hint style={{ paddingHorizontal: space.lg }}>{t('orWalkIn')}</Hint>
      ) : (
        <ChipStrip>
          {regulars?.map((client) => (
            <Chip key={client.id} label={client.name} onPress={() => onPick(client)} />
          ))}
        </ChipStrip>
      )}
    </Column>
  );
}

export function ClientField({ editor, near, autoFocus, onPick }: ClientFieldProps): ReactNode {
  const t = useText(bookingText);
  const naming = useNaming();
  const { client, text, isNewClient } = editor.values;

  function create(typed: string): void {
    const { name, phone } = nameOrPhone(typed);
    editor.set({ isNewClient: true, text: name, phone });
  }

  if (!client && !isNewClient) {
    return (
      <Column gap="xs">
        <Column inset style={{ paddingTop: 2 }}>
          <SearchField
            label={t('findClient')}
            autoCapitalize="words"
            autoFocus={autoFocus}
            {...editor.field('text')}
          />
        </Column>
        {text.trim() === '' ? (
          <Regulars near={near} onPick={onPick} />
        ) : (
          <Column>
            <ClientMatches text={text} limit={5} onPick={onPick} onCreate={create} />
          </Column>
        )}
      </Column>
    );
  }

  return (
    <Column inset gap={client ? 'none' : 'md'}>
      <Inline
        gap="xs"
        style={{ alignItems: client ? 'center' : 'flex-end', marginRight: -space.md }}
      >
        <Column grow>
          {client ? (
            <Text variant="title">{naming.client(client)}</Text>
          ) : (
            <Field label={t('newClient')} autoCapitalize="words" {...editor.field('text')} />
          )}
        </Column>
        <IconButton
          icon={X}
          label={t('changeClient')}
          onPress={() => editor.set({ client: null, isNewClient: false })}
        />
      </Inline>
      {client ? (
        <ClientBrief client={client} />
      ) : (
        <ClientPhoneField {...editor.field('phone')} error={undefined} />
      )}
    </Column>
  );
}
