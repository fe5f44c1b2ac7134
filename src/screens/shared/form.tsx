import { useForm, useStore } from '@tanstack/react-form';
import { useCallback, useState, type ReactNode } from 'react';
import type * as v from 'valibot';
import type { RefusalCode } from '../../domain/refusal';
import { faultsIn, valid } from '../../domain/schemas';
import { refusalText } from '../../i18n/text/refusals';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column, Inline } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { useConfirmDiscard } from './unsaved';

export type Faults<Values> = Partial<Record<keyof Values | 'form', RefusalCode>>;

type TextKey<Values> = {
  [Key in keyof Values]: Values[Key] extends string ? Key : never;
}[keyof Values];

export interface Editor<Values> {
  values: Values;
  changed: boolean;
  set(changes: Partial<Values>): void;
  /** Shown from the first attempt to save. `form` is a fault of no single field. */
  error(key: keyof Faults<Values>): string | undefined;
  /** Props for the `Field` of a text value. */
  field(key: TextKey<Values>): {
    value: string;
    onChangeText: (text: string) => void;
    error: string | undefined;
  };
  submit(): Promise<void>;
}

interface EditorOptions<Values, Output> {
  initial: Values;
  /** The same rules that the command applies. */
  schema: v.GenericSchema<unknown, Output>;
  /** Turns typed text into what the schema takes, under the same keys. */
  read?: (values: Values) => unknown;
  /** May answer with faults that only saving can find. They show until the values change. */
  onSave: (output: Output, values: Values) => Promise<Faults<Values> | void> | void;
}

/** A form whose rules come from the domain's schemas and whose faults are translated. */
export function useEditor<Values extends object, Output>({
  initial,
  schema,
  read = (values) => values,
  onSave,
}: EditorOptions<Values, Output>): Editor<Values> {
  const t = useText(refusalText);
  const [defaultValues] = useState(initial as Record<string, unknown>);
  const [late, setLate] = useState<Faults<Values>>({});
  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onChange: ({ value }) => faultsIn(schema, read(value as Values)) },
    onSubmit: async ({ value }) =>
      setLate((await onSave(valid(schema, read(value as Values)), value as Values)) ?? {}),
  });
  const values = useStore(form.store, (state) => state.values) as Values;
  const faults = useStore(form.store, (state) =>
    state.submissionAttempts > 0 ? state.errorMap.onChange : undefined,
  ) as Faults<Values> | undefined;

  const set: Editor<Values>['set'] = useCallback(
    (changes) => {
      setLate({});
      for (const [key, value] of Object.entries(changes)) form.setFieldValue(key, value);
    },
    [form],
  );
  const error: Editor<Values>['error'] = (key) => {
    const code = faults?.[key] ?? late[key];
    return code && t(code as RefusalCode);
  };

  return {
    values,
    changed: JSON.stringify(values) !== JSON.stringify(defaultValues),
    set,
    error,
    field: (key) => ({
      value: values[key] as string,
      onChangeText: (text) => set({ [key]: text } as Partial<Values>),
      error: error(key),
    }),
    submit: () => form.handleSubmit(),
  };
}

interface FormSheetProps {
  title: string;
  editor: Pick<Editor<unknown>, 'changed' | 'submit'>;
  onClose: () => void;
  /** A button beside Save, such as Remove. */
  extra?: ReactNode;
  children: ReactNode;
}

/** A sheet with Save, which asks before it drops what was typed. */
export function FormSheet({ title, editor, onClose, extra, children }: FormSheetProps): ReactNode {
  const t = useText();
  const confirmDiscard = useConfirmDiscard();
  async function close(): Promise<void> {
    if (!editor.changed || (await confirmDiscard())) onClose();
  }
  const footer = (
    <Inline>
      {extra}
      <Button kind="primary" grow label={t('save')} onPress={editor.submit} />
    </Inline>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      <Column inset gap="md">
        {children}
      </Column>
    </Sheet>
  );
}
