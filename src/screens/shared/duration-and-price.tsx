import type { ReactNode } from 'react';
import { useText } from '../../i18n/use-text';
import { Field } from '../../ui/field';
import { SideBySide } from '../../ui/layout';
import type { Editor } from './form';

export function DurationAndPrice({
  editor,
}: {
  editor: Pick<Editor<{ durationMin: string; price: string }>, 'field'>;
}): ReactNode {
  const t = useText();
  return (
    <SideBySide>
      <Field
        label={t('minutes')}
        inputMode="numeric"
        selectTextOnFocus
        {...editor.field('durationMin')}
      />
      <Field label={t('price')} inputMode="decimal" selectTextOnFocus {...editor.field('price')} />
    </SideBySide>
  );
}
