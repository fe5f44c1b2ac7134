import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { shieldTap } from './tap-shield';
import { TARGET } from './theme';

/** While a returned promise is pending, further taps are ignored. */
export type Action = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: Action;
  /** Meant to be tapped in quick succession, as an arrow is. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ onPress, repeatable, style, ...props }: TouchableProps): ReactNode {
  const busy = useRef(false);

  function press(event: GestureResponderEvent): void {
    if (busy.current) return;
    const work = onPress();
    if (!repeatable || work instanceof Promise) shieldTap(event);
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
        styles.target,
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.4 },
      ]}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: TARGET } });
