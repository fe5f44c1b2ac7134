import type { ReactNode } from 'react';
import { clientsWithPhone } from '../../book/clients';
import { readPhone } from '../../domain/phones';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { Field, type FieldProps } from '../../ui/field';
import { useRead } from './book';
import { useShop } from './shop';

type PhoneProps = Omit<FieldProps, 'label'> & { label?: string };

export function PhoneField(field: PhoneProps): ReactNode {
  return (
    <Field
      label={useText()('phone')}
      inputMode="tel"
      autoComplete="off"
      maxLength={40}
      {...field}
    />
  );
}

/** Warns when another client has the number, and allows it, since families share phones. */
export function ClientPhoneField({
  clientId,
  ...field
}: PhoneProps & { clientId?: string }): ReactNode {
  const t = useText(pickerText);
  const phone = readPhone(field.value, useShop().settings.country);
  const others =
    useRead(clientsWithPhone, phone ?? '', { enabled: phone !== null })?.filter(
      ({ id }) => id !== clientId,
    ) ?? [];
  const names = others.map(({ name }) => name).join(', ');
  return <PhoneField {...field} hint={names && t('sharedPhone', { names })} />;
}
