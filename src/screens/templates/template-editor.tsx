import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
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
import { Chip, ChipWrap } from '../../ui/chip';
import { Field, Labelled, type FieldProps } from '../../ui/field';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { Bubble } from '../shared/bubble';
import { useToday } from '../shared/clock';
import { FormSheet, useEditor } from '../shared/form';
import { useWriteMessage, type Wording } from '../shared/messaging';
import { RemoveButton } from '../shared/remove-button';
import { useShop } from '../shared/shop';
import { useWrite } from '../shared/write';

/** The message, with chips that put a token at the caret. */
function BodyField(field: Pick<FieldProps, 'value' | 'onChangeText' | 'error'>): ReactNode {
  const t = useText(templateText);
  const input = useRef<TextInput>(null);
  const selection = useRef({ start: Infinity, end: Infinity });
  // The caret is steered only just after a token goes in, since steering it always fights the keyboard.
  const [justInserted, setJustInserted] = useState<string>();

  function insert(token: Token): void {
    const { body, caret } = insertToken(field.value, selection.current, token);
    input.current?.focus();
    selection.current = { start: caret, end: caret };
    setJustInserted(body);
    field.onChangeText(body);
  }

  return (
    <Column gap="xs">
      <Field
        ref={input}
        label={t('message')}
        multiline
        numberOfLines={4}
        selection={justInserted === field.value ? selection.current : undefined}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setJustInserted(undefined);
        }}
        {...field}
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
  );
}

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

  return (
    <FormSheet
      title={id === null ? t('newTemplate') : name}
      editor={editor}
      onClose={onClose}
      extra={id !== null && <RemoveButton id={id} remove={removeTemplate} onRemoved={onClose} />}
    >
      <Field label={t('name')} {...editor.field('name')} />
      <BodyField {...editor.field('body')} />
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
