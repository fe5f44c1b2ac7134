import { lazy, Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { Money } from '../../domain/money';
import { space, useColors } from '../../ui/theme';
import { usePorts } from '../shared/ports';
import type { LineProps } from './line';
import { PLOT_HEIGHT } from './plot';

interface DrawingProps extends LineProps {
  chosen: number;
  /** The mark whose takings are not final. It is drawn hollow. */
  running: number;
}

/** Points closer together than this get smaller dots. */
const CROWDED = 14;

/** The line, the wash under it and a dot for each bucket. Only the line waits for the graphics engine. */
export function Drawing({ chosen, running, ...line }: DrawingProps): ReactNode {
  const colors = useColors();
  const { loadGraphics } = usePorts();
  const [Line] = useState(() =>
    lazy(async () => {
      await loadGraphics?.();
      return import('./line');
    }),
  );
  const { marks, width, top } = line;
  const yOf = (value: Money): number => PLOT_HEIGHT * (1 - value / top);
  const outline = [{ x: 0, value: 0 }, ...marks, { x: marks.at(-1)?.x, value: 0 }];
  const plainRadius = (marks[1]?.x ?? width) < CROWDED ? 2 : 3;

  return (
    <View style={styles.drawing}>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Polygon
          points={outline.map(({ x, value }) => `${x},${yOf(value)}`).join(' ')}
          fill={colors.accent}
          fillOpacity={0.09}
        />
      </Svg>
      <View style={[styles.stem, { left: marks[chosen]?.x, backgroundColor: colors.outline }]} />
      <Suspense>
        <Line {...line} />
      </Suspense>
      {marks.map(({ x, value }, index) => {
        const radius = index === chosen ? 5 : index === running ? 4 : plainRadius;
        return (
          <View
            key={index}
            style={{
              position: 'absolute',
              left: x - radius,
              top: yOf(value) - radius,
              width: 2 * radius,
              height: 2 * radius,
              borderRadius: radius,
              borderWidth: 2,
              borderColor: colors.accent,
              backgroundColor: index === running ? colors.ground : colors.accent,
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
  stem: { position: 'absolute', top: -space.md, bottom: 0, width: 1, marginLeft: -0.5 },
});
