import { memo, type ReactNode } from 'react';
import { LineGraph } from 'react-native-graph';
import type { Money } from '../../domain/money';
import { useColors } from '../../ui/theme';
import { PLOT_HEIGHT, trace, type Mark } from './plot';

const THICKNESS = 2;

export interface LineProps {
  marks: readonly Mark[];
  width: number;
  /** The amount at the top of the plot. */
  top: Money;
}

export default memo(function Line({ marks, width, top }: LineProps): ReactNode {
  // The graph places a point by its date and rounds down, so each date aims at the middle of its x.
  const dateAt = (x: number): Date => new Date(Math.min(2 * x + 1, 2 * width));
  return (
    <LineGraph
      animated={false}
      points={trace(marks).map((value, x) => ({ value, date: dateAt(x) }))}
      range={{ x: { min: new Date(0), max: dateAt(width) }, y: { min: 0, max: top } }}
      color={useColors().accent}
      lineThickness={THICKNESS}
      // The graph pads itself by the line's thickness.
      style={{
        position: 'absolute',
        top: -THICKNESS,
        left: -THICKNESS,
        width: width + 2 * THICKNESS,
        height: PLOT_HEIGHT + 2 * THICKNESS,
      }}
    />
  );
});
