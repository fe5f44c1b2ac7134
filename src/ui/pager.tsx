import { useDeferredValue, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { hiddenIf } from './layout';
import { MOTION_MS } from './theme';

const GLIDE = { duration: MOTION_MS, easing: Easing.out(Easing.quad) };
/** A page turns when the finger, carried on for this many seconds, would pass this share of the width. */
const FLICK = { seconds: 0.15, share: 0.25 };

function Page({
  index,
  position,
  current,
  children,
}: {
  index: number;
  position: SharedValue<number>;
  current: boolean;
  children: ReactNode;
}): ReactNode {
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(index - position.get()) * 100}%` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, sliding]}>
      <View collapsable={false} style={styles.fill} {...hiddenIf(!current)}>
        {children}
      </View>
    </Animated.View>
  );
}

interface PagerProps {
  index: number;
  onTurn: (step: number) => void;
  children: (index: number) => ReactNode;
}

/** Endless pages that follow the finger. Both neighbours are always drawn, and a page keeps its place as it turns. */
export function Pager({ index, onTurn, children }: PagerProps): ReactNode {
  const position = useSharedValue(index);
  const width = useSharedValue(1);
  // The new far neighbour is drawn after the turn has shown, so that it never delays it.
  const settled = useDeferredValue(index, NaN);
  const pages = Math.abs(settled - index) <= 1 ? [settled - 1, settled, settled + 1] : [index];

  useLayoutEffect(() => {
    position.set(Math.abs(position.get() - index) < 2 ? withTiming(index, GLIDE) : index);
  }, [index, position]);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('pager')
        .activeOffsetX([-14, 14])
        .failOffsetY([-14, 14])
        .onUpdate(({ translationX }) => position.set(index - translationX / width.get()))
        .onEnd(({ translationX, velocityX }, finished) => {
          const reach = -(translationX + velocityX * FLICK.seconds) / width.get();
          const step = finished && Math.abs(reach) > FLICK.share ? Math.sign(reach) : 0;
          position.set(withTiming(index + step, GLIDE));
          if (step !== 0) scheduleOnRN(onTurn, step);
        }),
    [index, onTurn, position, width],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        collapsable={false}
        style={[styles.fill, styles.window]}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
      >
        {pages.map((page) => (
          <Page key={page} index={page} position={position} current={page === index}>
            {children(page)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

/** For a list inside a page. Without it a browser claims sideways touches for itself. */
export const SCROLLS_IN_PAGER = { flex: 1, touchAction: 'pan-y' };

const styles = StyleSheet.create({ fill: { flex: 1 }, window: { overflow: 'hidden' } });
