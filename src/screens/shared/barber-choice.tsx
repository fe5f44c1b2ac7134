import type { ReactNode } from 'react';
import type { Barber } from '../../domain/model';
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

const useChoosable = (value: string | null): Barber[] =>
  useShop().barbers.filter(({ id, active }) => active || id === value);

/** A solo barber sees nothing. */
export function BarberChips<Value extends string | null>({
  nobodyLabel,
  ...choice
}: BarberChoiceProps<Value>): ReactNode {
  const t = useText();
  const barbers = useChoosable(choice.value);
  if (barbers.length < 2) return null;
  const options: Option<string | null>[] = barbers.map(({ id, name, color }) => ({
    value: id,
    label: name,
    dot: color,
  }));
  if (nobodyLabel !== undefined) options.unshift({ value: null, label: nobodyLabel });
  return <Choice {...choice} label={t('barber')} options={options as Option<Value>[]} />;
}

/** The same, as a titled section. */
export function BarberChoice<Value extends string | null>(
  props: BarberChoiceProps<Value>,
): ReactNode {
  const t = useText();
  if (useChoosable(props.value).length < 2) return null;
  return (
    <Section title={t('barber')} inset>
      <BarberChips {...props} />
    </Section>
  );
}
