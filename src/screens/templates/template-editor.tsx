import { useRef, type ReactNode } from 'react';
import { removeTemplate, saveTemplate } from '../../book/templates';
import { MAX_LENGTH } from '../../domain/schemas';
import {
  insertToken,
  templateSchema,
  TOKENS,
  unknownTokens,
  type Token,
} from '../../domain/templates';
import { at } from '../../domain/time';
import { templateText } from '../../i18n/text/templates';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Chip, ChipWrap } from '../../ui/chip';
import { Field, Labelled } from '../../ui/field';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { Bubble } from '../shared/bubble';
import { useToday } from '../shared/clock';
import { FormSheet, useEditor } from '../shared/form';
import { useWriteMessage, type Wording } from '../shared/messaging';
import { useShop } from '../shared/shop';
import { useWrite } from '../shared/write';

interface TemplateEditorProps {
  /** With a null id, what a new template starts from. */
  wording: Wording;
  onClose: () => void;
}

export function TemplateEditor({
  wording: { id, name, body },
  onClose,
}: TemplateEditorProps): ReactNode {
  const t = useText(templateText);
  const write = useWrite();
  const fill = useWriteMessage();
  const selection = useRef({ start: Infinity, end: Infinity });
  const editor = useEditor({
    initial: { name, body },
    schema: templateSchema,
    async onSave(fields) {
      if (await write(saveTemplate, { id, ...fields }, { done: t('saved') })) onClose();
    },
  });
  const sample = {
    client: { name: t('sampleName') },
    lines: useShop().activeServices.slice(0, 1),
    start: at(useToday() + 1, 10 * 60),
  };
  const typed = editor.values.body;
  const unknown = unknownTokens(typed.slice(0, MAX_LENGTH.notes));

  function insert(token: Token): void {
    const { caret, ...change } = insertToken(typed, selection.current, token);
    selection.current = { start: caret, end: caret };
    editor.set(change);
  }

  const remove = id !== null && (
    <Button
      label={t('remove')}
      onPress={async () => (await write(removeTemplate, id, { done: t('removed') })) && onClose()}
    />
  );

  return (
    <FormSheet
      title={id === null ? t('newTemplate') : name}
      editor={editor}
      onClose={onClose}
      extra={remove}
    >
      <Field label={t('name')} {...editor.field('name')} />
      <Column gap="xs">
        <Field
          label={t('message')}
          multiline
          numberOfLines={4}
          onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
          {...editor.field('body')}
        />
        <ChipWrap>
          {TOKENS.map((token) => (
            <Chip
              key={token}
              label={t(token)}
              spoken={t('insert', { token: t(token) })}
              onPress={() => insert(token)}
            />
          ))}
        </ChipWrap>
      </Column>
      {unknown.length > 0 && (
        <Notice
          warning
          text={t('unknownTokens', { count: unknown.length, tokens: unknown.join(', ') })}
        />
      )}
      {typed.trim() !== '' && (
        <Labelled label={t('preview')}>
          <Bubble>{fill(typed.trim(), sample)}</Bubble>
        </Labelled>
      )}
    </FormSheet>
  );
}
