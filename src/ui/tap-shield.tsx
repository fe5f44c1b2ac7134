// The second half of a double tap would land on whatever the first brought under the finger,
// such as Mark done behind a sheet's Save. So that spot is covered for a moment.
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const SHIELD_MS = 350;
const REACH = 24;

const useSpot = create<{ spot: { x: number; y: number } | null }>(() => ({ spot: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function shieldTap(event: GestureResponderEvent | undefined): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or screen reader presses at no spot.
  if (!x || !y) return;
  clearTimeout(timer);
  timer = setTimeout(() => useSpot.setState({ spot: null }), SHIELD_MS);
  useSpot.setState({ spot: { x, y } });
}

export function TapShield(): ReactNode {
  const { spot } = useSpot();
  const layer = useRef<View>(null);
  const origin = useRef({ x: 0, y: 0 });
  const locate = (): void =>
    layer.current?.measure((...[, , , , x, y]) => (origin.current = { x, y }));
  return (
    <View ref={layer} onLayout={locate} style={[StyleSheet.absoluteFill, styles.layer]}>
      {spot && (
        <View
          collapsable={false}
          style={[
            styles.shield,
            { left: spot.x - origin.current.x, top: spot.y - origin.current.y },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none', overflow: 'hidden' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, margin: -REACH },
});
