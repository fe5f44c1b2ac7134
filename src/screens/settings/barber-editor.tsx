import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { addBarber, editBarber, removeBarber } from '../../book/barbers';
import { placementsDuring } from '../../book/bookings';
import { BARBER_COLORS, type Barber } from '../../domain/model';
import { parseMoney } from '../../domain/money';
import { barberSchema, LAST_DAY } from '../../domain/schemas';
import { at } from '../../domain/time';
import { settingsText } from '../../i18n/text/settings';
import { useText } from '../../i18n/use-text';
import { Field, Labelled } from '../../ui/field';
import { Inline } from '../../ui/layout';
import { Dot } from '../../ui/marks';
import { radius, TARGET, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useRead } from '../shared/book';
import { useNow } from '../shared/clock';
import { useCountry } from '../shared/country';
import { FormSheet, useEditor } from '../shared/form';
import { PhoneField } from '../shared/phone-field';
import { RemoveButton } from '../shared/remove-button';
import { useFormat, useShop } from '../shared/shop';
import { useWrite } from '../shared/write';

function Swatches({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactNode {
  const t = useText(settingsText);
  const { ink } = useColors();
  const names = t('colourNames').split(', ');
  return (
    <Labelled label={t('colour')}>
      <Inline wrap gap="none" role="radiogroup" aria-label={t('colour')}>
        {BARBER_COLORS.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={names[index]}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, color === value && { borderColor: ink }]}
          >
            <Dot color={color} size={34} />
          </Touchable>
        ))}
      </Inline>
    </Labelled>
  );
}

function RemoveBarber(props: { id: string; onRemoved: () => void }): ReactNode {
  const t = useText(settingsText);
  const ahead = useRead(placementsDuring, { start: useNow(), end: at(LAST_DAY) });
  const count = ahead?.filter(({ barberId }) => barberId === props.id).length;
  return (
    <RemoveButton
      {...props}
      remove={removeBarber}
      ifArchived={count ? t('archivedBusy', { count }) : undefined}
    />
  );
}

/** A percentage has two decimals, as money does, so it is read the same way. Empty is no commission. */
const parseRate = (typed: string): number | null =>
  typed.trim() === '' ? null : (parseMoney(typed.replace('%', '')) ?? NaN);

export function BarberEditor({
  barber,
  onClose,
}: {
  barber?: Barber;
  onClose: () => void;
}): ReactNode {
  const t = useText(settingsText);
  const write = useWrite();
  const format = useFormat();
  const country = useCountry();
  const { activeBarbers, isTeam } = useShop();
  const unused = BARBER_COLORS.find(
    (color) => !activeBarbers.some((other) => other.color === color),
  );
  const {
    name = '',
    color = unused ?? BARBER_COLORS[0],
    commissionRate = null,
    phone: saved,
  } = barber ?? {};
  const editor = useEditor({
    initial: {
      name,
      color,
      commissionRate: commissionRate === null ? '' : format.amount(commissionRate),
      phone: country.show(saved),
    },
    schema: v.pick(barberSchema, ['name', 'color', 'commissionRate']),
    read: (values) => ({ ...values, commissionRate: parseRate(values.commissionRate) }),
    onSave: (fields, values) =>
      country.withPhone({ text: values.phone, saved }, async (phone) => {
        const done = { done: t('saved') };
        const saving = barber
          ? write(editBarber, { id: barber.id, ...fields, phone }, done)
          : write(addBarber, { ...fields, phone }, done);
        if (await saving) onClose();
      }),
  });

  return (
    <FormSheet
      title={name || t('addBarber')}
      editor={editor}
      onClose={onClose}
      extra={barber && isTeam && <RemoveBarber id={barber.id} onRemoved={onClose} />}
    >
      <Field
        label={t('name')}
        autoCapitalize="words"
        autoFocus={!barber}
        {...editor.field('name')}
      />
      <Swatches value={editor.values.color} onChange={(chosen) => editor.set({ color: chosen })} />
      {(isTeam || !barber || commissionRate !== null) && (
        <>
          <Field
            label={t('commission')}
            hint={t('commissionHint')}
            inputMode="decimal"
            {...editor.field('commissionRate')}
          />
          <PhoneField hint={t('barberPhoneHint')} {...editor.field('phone')} />
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
