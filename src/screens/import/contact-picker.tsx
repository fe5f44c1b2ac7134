import type { LegendListRef } from '@legendapp/list/react-native';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { reachable } from '../../domain/import/people';
import { searchWords } from '../../domain/search';
import { fold } from '../../domain/text';
import { importText } from '../../i18n/text/import';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import type { Contact } from '../../ports/contacts';
import { SearchField } from '../../ui/field';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { CheckRow, Row } from '../../ui/row';
import { useFormat } from '../shared/shop';

export interface Listed {
  contact: Contact;
  /** The name's words, each after a space. */
  words: string;
  digits: string;
}

export const listed = (contact: Contact): Listed => ({
  contact,
  words: ` ${fold(contact.name)}`,
  digits: contact.phones.map(({ number }) => number.replace(/\D/g, '')).join(' '),
});

interface ContactPickerProps {
  entries: readonly Listed[];
  selected: ReadonlySet<string>;
  onChange: (selected: ReadonlySet<string>) => void;
}

export function ContactPicker({ entries, selected, onChange }: ContactPickerProps): ReactNode {
  const t = useText(importText);
  const picker = useText(pickerText);
  const format = useFormat();
  const list = useRef<LegendListRef>(null);
  const [text, setText] = useState('');

  const shown = useMemo(() => {
    const typed = searchWords(text);
    return entries
      .filter(({ words, digits }) =>
        typed.every(({ inName, inPhone }) => words.includes(inName) || digits.includes(inPhone)),
      )
      .map(({ contact }) => contact);
  }, [entries, text]);

  function search(typed: string): void {
    setText(typed);
    void list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function select(contacts: readonly Contact[], checked: boolean): void {
    const next = new Set(selected);
    for (const { contactRef } of contacts) next[checked ? 'add' : 'delete'](contactRef);
    onChange(next);
  }

  return (
    <>
      <Column inset>
        <SearchField label={picker('searchClients')} value={text} onChangeText={search} />
      </Column>
      {shown.length === 0 ? (
        <Row title={picker('nothingFound')} tone="muted" />
      ) : (
        <CheckRow
          title={t('selectAll')}
          value={format.number(shown.length)}
          checked={shown.every(({ contactRef }) => selected.has(contactRef))}
          onChange={(checked) => select(shown, checked)}
        />
      )}
      <List
        ref={list}
        data={shown}
        extraData={selected}
        keyExtractor={({ contactRef }) => contactRef}
        renderItem={({ item }) => (
          <CheckRow
            title={item.name || t('unnamed')}
            detail={reachable(item.phones)[0]?.number ?? t('noPhone')}
            checked={selected.has(item.contactRef)}
            onChange={(checked) => select([item], checked)}
          />
        )}
      />
    </>
  );
}
