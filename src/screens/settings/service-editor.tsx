import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { addService, editService, removeService } from '../../book/services';
import type { Service } from '../../domain/model';
import { parseMoney } from '../../domain/money';
import { serviceSchema } from '../../domain/schemas';
import { fold } from '../../domain/text';
import { settingsText } from '../../i18n/text/settings';
import { useText } from '../../i18n/use-text';
import { Chip, ChipWrap } from '../../ui/chip';
import { Field } from '../../ui/field';
import { SideBySide } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { DurationAndPrice } from '../shared/duration-and-price';
import { FormSheet, useEditor } from '../shared/form';
import { RemoveButton } from '../shared/remove-button';
import { useFormat, useShop } from '../shared/shop';
import { useWrite } from '../shared/write';

export function ServiceEditor({
  service,
  onClose,
}: {
  service?: Service;
  onClose: () => void;
}): ReactNode {
  const t = useText(settingsText);
  const write = useWrite();
  const format = useFormat();
  const takenNames = useShop()
    .activeServices.filter(({ id }) => id !== service?.id)
    .map(({ name }) => fold(name));
  const [timed, setTimed] = useState(!!(service?.processingMin || service?.cleanupMin));
  const editor = useEditor({
    initial: {
      name: service?.name ?? '',
      durationMin: String(service?.durationMin ?? 30),
      price: service?.price ? format.amount(service.price) : '',
      processingAfterMin: String(service?.processingAfterMin || ''),
      processingMin: String(service?.processingMin || ''),
      cleanupMin: String(service?.cleanupMin || ''),
    },
    schema: serviceSchema,
    read: ({ name, price, ...minutes }) => ({
      name,
      price: price === '' && service?.price === 0 ? 0 : parseMoney(price),
      ...Object.fromEntries(Object.entries(minutes).map(([key, typed]) => [key, Number(typed)])),
    }),
    async onSave(fields): Promise<{ name: 'nameTaken' } | void> {
      // Namesakes that came from a backup or the archive must stay editable.
      if (fields.name !== service?.name && takenNames.includes(fold(fields.name)))
        return { name: 'nameTaken' };
      const done = { done: t('saved') };
      const saving = service
        ? write(editService, { id: service.id, ...fields }, done)
        : write(addService, fields, done);
      if (await saving) onClose();
    },
  });

  return (
    <FormSheet
      title={service?.name ?? t('newService')}
      editor={editor}
      onClose={onClose}
      extra={service && <RemoveButton id={service.id} remove={removeService} onRemoved={onClose} />}
    >
      <Field label={t('name')} autoFocus={!service} {...editor.field('name')} />
      <DurationAndPrice editor={editor} />
      {timed ? (
        <>
          <SideBySide>
            <Field
              label={t('processingAfter')}
              inputMode="numeric"
              {...editor.field('processingAfterMin')}
            />
            <Field label={t('processing')} inputMode="numeric" {...editor.field('processingMin')} />
          </SideBySide>
          <Hint>{t('processingHint')}</Hint>
          <Field label={t('cleanup')} inputMode="numeric" {...editor.field('cleanupMin')} />
        </>
      ) : (
        <ChipWrap>
          <Chip icon={Plus} label={t('moreTiming')} onPress={() => setTimed(true)} />
        </ChipWrap>
      )}
    </FormSheet>
  );
}
