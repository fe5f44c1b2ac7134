import type { ReactNode } from 'react';
import * as v from 'valibot';
import { updateSettings } from '../../book/shop';
import { fitsQrCode, publicLink, type Chat } from '../../domain/chat-links';
import { settingsSchema } from '../../domain/schemas';
import { shareText } from '../../i18n/text/share';
import { useText } from '../../i18n/use-text';
import { Field } from '../../ui/field';
import { FormSheet, useEditor } from '../shared/form';
import { useWrite } from '../shared/write';

export function RequestEditor({ chat, onClose }: { chat: Chat; onClose: () => void }): ReactNode {
  const t = useText(shareText);
  const write = useWrite();
  const fits = (text: string): boolean => fitsQrCode(publicLink({ ...chat, text: text.trim() }));
  const editor = useEditor({
    initial: { requestText: chat.text },
    schema: v.pipe(
      v.pick(settingsSchema, ['requestText']),
      v.check(({ requestText }) => fits(requestText)),
    ),
    async onSave({ requestText }) {
      // The standard text is stored as none, so that it keeps following the app's language.
      const own = requestText === t('defaultRequest') ? '' : requestText.trim();
      if (await write(updateSettings, { requestText: own }, { done: t('saved') })) onClose();
    },
  });
  return (
    <FormSheet title={t('requestText')} editor={editor} onClose={onClose}>
      <Field
        label={t('message')}
        hint={t('requestHint')}
        multiline
        autoFocus
        {...editor.field('requestText')}
        error={fits(editor.values.requestText) ? editor.error('requestText') : t('tooDense')}
      />
    </FormSheet>
  );
}
