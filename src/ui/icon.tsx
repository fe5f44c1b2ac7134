import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type Tone } from './theme';

export type Glyph = LucideIcon;

export function Icon({
  glyph: Drawing,
  tone = 'ink',
  size = 22,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[tone]} size={size} strokeWidth={size < 20 ? 2.2 : 1.9} />
    </View>
  );
}
