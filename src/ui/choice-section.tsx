import type { ReactNode } from 'react';
import { Choice, type ChoiceProps } from './chip';
import { Section } from './layout';

/** One of a few under its own title, followed by any children. */
export function ChoiceSection<Value>({
  children,
  ...choice
}: ChoiceProps<Value> & { children?: ReactNode }): ReactNode {
  return (
    <Section title={choice.label} inset>
      <Choice {...choice} />
      {children}
    </Section>
  );
}
