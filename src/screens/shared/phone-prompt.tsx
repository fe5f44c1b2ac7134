import type { ReactNode } from 'react';
import * as v from 'valibot';
import { editClient } from '../../book/clients';
import type { ClientSummary } from '../../domain/model';
import { messageText } from '../../i18n/text/messages';
import { useText } from '../../i18n/use-text';
import { ask } from '../../ui/ask';
import { Text } from '../../ui/text';
import { useCountry } from './country';
import { FormSheet, useEditor, type Editor } from './form';
import { ClientPhoneField } from './phone-field';
import { useWrite } from './write';

const typedPhone = v.object({ phone: v.pipe(v.string(), v.trim(), v.nonEmpty('required')) });

/** A form of one number that cannot be left out. `save` gets it in E.164. */
export function usePhoneEditor(
  save: (phone: string | null) => Promise<unknown>,
): Editor<{ phone: string }> {
  const { withPhone } = useCountry();
  return useEditor({
    initial: { phone: '' },
    schema: typedPhone,
    onSave: ({ phone }) => withPhone({ text: phone }, save),
  });
}

interface PromptProps {
  client: ClientSummary;
  onAnswer: (phone: string | null) => void;
}

function PhonePrompt({ client: { id, name }, onAnswer }: PromptProps): ReactNode {
  const t = useText(messageText);
  const write = useWrite();
  const editor = usePhoneEditor(async (phone) => {
    if (await write(editClient, { id, phone })) onAnswer(phone);
  });
  return (
    <FormSheet title={t('addPhone')} editor={editor} onClose={() => onAnswer(null)}>
      <Text tone="muted">{t('phoneNeeded', { name })}</Text>
      <ClientPhoneField clientId={id} autoFocus {...editor.field('phone')} />
    </FormSheet>
  );
}

/** Asks for the client's number and saves it. Null if the owner backs out. */
export const askForPhone = (client: ClientSummary): Promise<string | null> =>
  ask<string>((answer) => <PhonePrompt client={client} onAnswer={answer} />);
