import type { ReactNode } from 'react';
import type { ContactsAccess } from '../../src/ports/contacts';
import { Choice, type Option } from '../../src/ui/chip';
import { Section } from '../../src/ui/layout';
import { useAddressBook } from '../stand-ins/contacts';

const ACCESS: Option<ContactsAccess>[] = [
  { value: 'granted', label: 'Contacts allowed' },
  { value: 'limited', label: 'Contacts limited' },
  { value: 'blocked', label: 'Contacts denied' },
];

const SIZES: Option<number>[] = [
  { value: 0, label: 'No contacts' },
  { value: 60, label: '60 contacts' },
  { value: 5000, label: '5,000 contacts' },
];

export function ContactsPanel(): ReactNode {
  const { access, size } = useAddressBook();
  return (
    <Section title="Address book" inset>
      <Choice
        label="Contacts permission"
        options={ACCESS}
        value={access}
        onChange={(value) => useAddressBook.setState({ access: value })}
      />
      <Choice
        label="Address book size"
        options={SIZES}
        value={size}
        onChange={(value) => useAddressBook.setState({ size: value })}
      />
    </Section>
  );
}
