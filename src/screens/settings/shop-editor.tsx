import type { ReactNode } from 'react';
import * as v from 'valibot';
import { updateSettings } from '../../book/shop';
import { settingsSchema } from '../../domain/schemas';
import { settingsText } from '../../i18n/text/settings';
import { useText } from '../../i18n/use-text';
import { Field } from '../../ui/field';
import { useCountry } from '../shared/country';
import { FormSheet, useEditor } from '../shared/form';
import { PhoneField } from '../shared/phone-field';
import { useShop } from '../shared/shop';
import { useWrite } from '../shared/write';

export function ShopEditor({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText(settingsText);
  const write = useWrite();
  const country = useCountry();
  const { shopName, ownerPhone: saved } = useShop().settings;
  const editor = useEditor({
    initial: { shopName, phone: country.show(saved) },
    schema: v.pick(settingsSchema, ['shopName']),
    onSave: (fields, { phone: text }) =>
      country.withPhone({ text, saved }, async (ownerPhone) => {
        if (await write(updateSettings, { ...fields, ownerPhone }, { done: t('saved') })) onClose();
      }),
  });
  return (
    <FormSheet title={t('shop')} editor={editor} onClose={onClose}>
      <Field label={t('shopName')} autoCapitalize="words" {...editor.field('shopName')} />
      <PhoneField label={t('ownerPhone')} hint={t('ownerPhoneHint')} {...editor.field('phone')} />
    </FormSheet>
  );
}
