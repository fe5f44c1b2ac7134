import type { ReactNode } from 'react';
import * as v from 'valibot';
import { addClient, editClient } from '../../book/clients';
import type { Client } from '../../domain/model';
import { clientSchema } from '../../domain/schemas';
import { nameOrPhone } from '../../domain/text';
import { clientText } from '../../i18n/text/clients';
import { useText } from '../../i18n/use-text';
import { Field } from '../../ui/field';
import { useCountry } from '../shared/country';
import { FormSheet, useEditor } from '../shared/form';
import { ClientPhoneField } from '../shared/phone-field';
import { useWrite } from '../shared/write';

interface ClientEditorProps {
  /** Absent for a new client. */
  client?: Client;
  /** What was searched for, to start a new client from. */
  typed?: string;
  focus?: 'name' | 'notes';
  onClose: () => void;
}

export function ClientEditor({
  client,
  typed = '',
  focus = client ? undefined : 'name',
  onClose,
}: ClientEditorProps): ReactNode {
  const t = useText(clientText);
  const write = useWrite();
  const country = useCountry();
  const editor = useEditor({
    initial: client
      ? { name: client.name, phone: country.show(client.phone), notes: client.notes }
      : { ...nameOrPhone(typed), notes: '' },
    schema: v.pick(clientSchema, ['name', 'notes']),
    onSave: (fields, values) =>
      country.withPhone({ text: values.phone, saved: client?.phone }, async (phone) => {
        const saved = client
          ? await write(editClient, { id: client.id, ...fields, phone }, { done: t('saved') })
          : await write(addClient, { ...fields, phone }, { done: t('added', fields) });
        if (saved) onClose();
      }),
  });
  return (
    <FormSheet title={t(client ? 'editClient' : 'newClient')} editor={editor} onClose={onClose}>
      <Field
        label={t('name')}
        autoCapitalize="words"
        autoFocus={focus === 'name'}
        {...editor.field('name')}
      />
      <ClientPhoneField clientId={client?.id} {...editor.field('phone')} />
      <Field
        label={t('notes')}
        hint={t('privateNotes')}
        multiline
        autoFocus={focus === 'notes'}
        {...editor.field('notes')}
      />
    </FormSheet>
  );
}
