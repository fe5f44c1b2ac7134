import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { editClient } from '../../book/clients';
import type { Profile } from '../../book/habits';
import { RATINGS } from '../../domain/model';
import { bookingText } from '../../i18n/text/booking';
import { clientText } from '../../i18n/text/clients';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { ChoiceSection } from '../../ui/chip';
import { Column, Inline, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Hint, Text } from '../../ui/text';
import { useCountry } from '../shared/country';
import { useFormat } from '../shared/shop';
import { useWrite } from '../shared/write';
import { ClientEditor } from './client-editor';

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="heading">{value}</Text>
      <Hint>{label}</Hint>
    </Column>
  );
}

export function ProfileHead({ client }: { client: Profile }): ReactNode {
  const t = useText(clientText);
  const addNote = useText(bookingText)('addNote');
  const write = useWrite();
  const format = useFormat();
  const ratings = RATINGS.map((value) => ({
    value,
    label: t(value === 'none' ? 'unrated' : value),
  }));
  return (
    <>
      <Column inset>
        <Text variant="title">{client.name}</Text>
        <Text tone="muted" selectable>
          {useCountry().show(client.phone) || t('noPhone')}
        </Text>
      </Column>
      <Section inset>
        <Inline gap="xxl" wrap>
          <Figure label={t('visits')} value={format.number(client.visits)} />
          <Figure label={t('spent')} value={format.money(client.spent)} />
          {client.noShows > 0 && (
            <Figure label={t('noShows')} value={format.number(client.noShows)} />
          )}
        </Inline>
      </Section>
      <ChoiceSection
        label={t('rating')}
        options={ratings}
        value={client.rating}
        onChange={(rating) => write(editClient, { id: client.id, rating }, { done: t('saved') })}
      />
      <Row
        icon={NotebookPen}
        title={client.notes || addNote}
        onPress={() => openSheet(ClientEditor, { client, focus: 'notes' })}
      />
    </>
  );
}
