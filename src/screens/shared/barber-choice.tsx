import type { ReactNode } from 'react';
import { useText } from '../../i18n/use-text';
import { Choice, type Option } from '../../ui/chip';
import { Section } from '../../ui/layout';
import { useShop } from './shop';

interface BarberChoiceProps<Value> {
  value: Value;
  onChange: (barberId: Value) => unknown;
  /** Adds a first chip, such as "Any barber", whose value is null. */
  nobodyLabel?: null extends Value ? string : never;
}

/** A section of barber chips. A solo barber sees nothing. */
export function BarberChoice<Value extends string | null>({ nobodyLabel, ...choice }: BarberChoiceProps<Value>): ReactNode {
  const t = useText();
  const barbers = useShop().barbers.filter(({ id, active }) => active || id === choice.value);
  if (barbers.length < 2) return null;
  const options: Option<string | null>[] = barbers.map(({ id, name, color }) => ({ value: id, label: name, dot: color }));
  if (nobodyLabel !== undefined) options.unshift({ value: null, label: nobodyLabel });
  return (
    <Section title={t('barber')} inset>
      <Choice {...choice} label={t('barber')} options={options as Option<Value>[]} />
    </Section>
  );
}
