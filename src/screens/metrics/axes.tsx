import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Money } from '../../domain/money';
import type { Unit } from '../../domain/periods';
import { partsOf, type DayRange } from '../../domain/time';
import type { DayStyle } from '../../i18n/format';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useFormat } from '../shared/shop';
import { PLOT_HEIGHT, xOf } from './plot';

/** How far the rules run past the first and last point. */
export const OVERHANG = 6;

const LABEL = { width: 80, height: 24 };

/** Which buckets are named under the plot. With no style, the name is the day of the month. */
const NAMED: Record<Unit, { every: number; style?: DayStyle }> = {
  week: { every: 1, style: 'weekdayShort' },
  month: { every: 7 },
  quarter: { every: 4, style: 'dayMonth' },
  year: { every: 2, style: 'month' },
};

const label = (text: string | number): ReactNode => (
  <Text variant="fine" tone="muted" maxFontSizeMultiplier={1.15}>
    {text}
  </Text>
);

export function AmountAxis({ ticks }: { ticks: readonly Money[] }): ReactNode {
  const format = useFormat();
  return (
    <View style={[styles.rising, styles.amounts]}>
      {ticks.map((tick) => (
        <Inline key={tick} style={{ height: LABEL.height }}>
          {label(format.number(tick / 100))}
        </Inline>
      ))}
    </View>
  );
}

export function Grid({ ticks }: { ticks: readonly Money[] }): ReactNode {
  const { rule, outline } = useColors();
  return (
    <View style={[styles.rising, styles.grid]}>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.rule, { backgroundColor: tick === 0 ? outline : rule }]} />
      ))}
    </View>
  );
}

interface DateAxisProps {
  unit: Unit;
  buckets: readonly DayRange[];
  width: number;
}

export function DateAxis({ unit, buckets, width }: DateAxisProps): ReactNode {
  const format = useFormat();
  const { every, style } = NAMED[unit];
  return (
    <View style={{ height: LABEL.height }}>
      {buckets.map(
        ({ from }, index) =>
          width > 0 &&
          index % every === 0 && (
            <View key={index} style={[styles.date, { left: xOf(index, buckets.length, width) }]}>
              {label(style ? format.day(from, style) : partsOf(from).date)}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rising: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  amounts: {
    height: PLOT_HEIGHT + LABEL.height,
    marginBottom: LABEL.height / 2,
    alignItems: 'flex-end',
  },
  grid: { height: PLOT_HEIGHT, marginHorizontal: -OVERHANG },
  rule: { height: StyleSheet.hairlineWidth },
  date: {
    position: 'absolute',
    bottom: 0,
    width: LABEL.width,
    marginLeft: -LABEL.width / 2,
    alignItems: 'center',
  },
});
