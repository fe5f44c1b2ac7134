import type { Money } from '../../domain/money';

export const PLOT_HEIGHT = 150;

export interface Mark {
  x: number;
  value: Money;
}

const WHOLE_MONEY = 100;
const MOST_STEPS = 4;

/** Up to five round amounts, evenly spaced from zero to the peak or just past it. */
export function ticksUpTo(peak: Money): Money[] {
  const least = Math.max(WHOLE_MONEY, peak / MOST_STEPS);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
  return Array.from({ length: Math.ceil((peak || 1) / step) + 1 }, (_, index) => index * step);
}

// react-native-graph reads one height in every two points across.
const STRIDE = 2;

/** Where a bucket lies across the plot, on a spot that the graph reads. */
export const xOf = (index: number, buckets: number, width: number): number =>
  Math.floor((index * width) / (buckets - 1) / STRIDE) * STRIDE;

/**
 * The line's height at every whole x. The graph averages each height that it reads with its two
 * neighbours, which would cut a third off a lone peak, so peaks and troughs are held for three reads.
 */
export function trace(marks: readonly Mark[]): number[] {
  const heights: number[] = [];
  marks.forEach(({ x, value }, index) => {
    const before = marks[index - 1]?.value ?? value;
    const after = marks[index + 1]?.value;
    const turns = index > 0 && after !== undefined && (value - before) * (after - value) <= 0;
    const hold = turns ? STRIDE : 0;
    const run = x - hold - heights.length + 1;
    for (let step = 1; step <= run + 2 * hold; step++)
      heights.push(before + (value - before) * Math.min(1, step / run));
  });
  return heights;
}
