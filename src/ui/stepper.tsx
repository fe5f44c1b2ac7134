import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Inline } from './layout';
import { Text } from './text';

interface StepperProps {
  /** Names the buttons for screen readers. */
  label: string;
  /** The value in words. */
  shown: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A small whole number, changed without a keyboard. */
export function Stepper({ label, shown, value, min, max, onChange }: StepperProps): ReactNode {
  return (
    <Inline>
      <IconButton
        kind="secondary"
        icon={Minus}
        label={`${label} −1`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="name" center grow aria-live="polite">
        {shown}
      </Text>
      <IconButton
        kind="secondary"
        icon={Plus}
        label={`${label} +1`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
}
