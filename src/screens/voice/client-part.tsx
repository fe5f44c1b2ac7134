import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { byLastVisit } from '../../book/requests';
import { showPhone } from '../../domain/phones';
import type { ClientHeard } from '../../domain/phrase/who';
import { dayOf } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { pickerText } from '../../i18n/text/pickers';
import { voiceText } from '../../i18n/text/voice';
import { useText } from '../../i18n/use-text';
import { ask } from '../../ui/ask';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useRead } from '../shared/book';
import { ClientSheet } from '../shared/client-search';
import { dotted, useNaming } from '../shared/naming';
import { useShop } from '../shared/shop';
import { Part } from './part';

const CANDIDATES_SHOWN = 3;

interface Props<Client> {
  client: Client;
  onChange: (client: ClientHeard) => void;
}

function Candidates({
  client: { among, heard },
  onChange,
}: Props<Extract<ClientHeard, { kind: 'choice' }>>): ReactNode {
  const t = useText(voiceText);
  const booking = useText(bookingText);
  const picker = useText(pickerText);
  const naming = useNaming();
  const { country } = useShop().settings;
  const candidates = useRead(
    byLastVisit,
    among.map(({ id }) => id),
  );
  return (
    <>
      {candidates?.slice(0, CANDIDATES_SHOWN).map(({ id, name, phone, lastVisit }) => {
        const namesake = among.some((other) => other.name === name && other.id !== id);
        const seen =
          lastVisit === null
            ? t('noVisits')
            : booking('lastVisit', { date: naming.date(dayOf(lastVisit)) });
        return (
          <Row
            key={id}
            icon={User}
            title={name}
            detail={dotted(seen, namesake && phone && showPhone(phone, country))}
            onPress={() => onChange({ kind: 'known', id, name })}
          />
        );
      })}
      {among.length === 1 && (
        <Row
          icon={UserPlus}
          title={picker('addAsClient', { name: heard })}
          onPress={() => onChange({ kind: 'new', name: heard })}
        />
      )}
    </>
  );
}

export function ClientPart({ client, onChange }: Props<ClientHeard | null>): ReactNode {
  const t = useText(voiceText);

  async function search(initialText: string): Promise<void> {
    const picked = await ask<ClientHeard>((answer) => (
      <ClientSheet
        title={t('client')}
        initialText={initialText}
        onPick={({ id, name }) => answer({ kind: 'known', id, name })}
        onCreate={(name) => answer({ kind: 'new', name })}
        onClose={() => answer(null)}
      />
    ));
    if (picked) onChange(picked);
  }

  if (client?.kind === 'choice') {
    return (
      <Section title={t('whichClient')}>
        <Candidates client={client} onChange={onChange} />
        <Row icon={Search} title={t('someoneElse')} onPress={() => search(client.heard)} />
      </Section>
    );
  }
  const isNew = client?.kind === 'new';
  return (
    <Section>
      <Part
        icon={isNew ? UserPlus : User}
        label={t('client')}
        value={client?.name ?? null}
        prompt={t('pickClient')}
        note={isNew && t('newClient')}
        onPress={() => search(isNew ? client.name : '')}
      />
    </Section>
  );
}
