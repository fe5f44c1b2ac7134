import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from './theme';

/** While a returned promise is pending, further taps are ignored. */
export type Action = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  const busy = useRef(false);

  function press(): void {
    if (busy.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    busy.current = true;
    void work.finally(() => (busy.current = false));
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={press}
      style={({ pressed }) => [
        { minHeight: TARGET },
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.4 },
      ]}
    />
  );
}
