import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type Tone } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  tone = 'ink',
  size = 22,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[tone]} size={size} strokeWidth={size < 20 ? 2.2 : 1.9} />
    </View>
  );
});
