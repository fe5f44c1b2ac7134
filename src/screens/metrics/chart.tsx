import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Bucket } from '../../book/metrics';
import { includesDay, type Unit } from '../../domain/periods';
import { partsOf } from '../../domain/time';
import type { DayStyle } from '../../i18n/format';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Column, Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { useToday } from '../shared/clock';
import { dotted, useNaming } from '../shared/naming';
import { useFormat } from '../shared/shop';
import { Drawing } from './drawing';
import { PLOT_HEIGHT, ticksUpTo, xOf } from './plot';
import { useWording } from './wording';

/** Which buckets are named under the plot. With no style, the name is the day of the month. */
const AXES: Record<Unit, { every: number; style?: DayStyle }> = {
  week: { every: 1, style: 'weekdayShort' },
  month: { every: 7 },
  quarter: { every: 4, style: 'dayMonth' },
  year: { every: 2, style: 'month' },
};

const SLOP = 6;
const LABEL = { width: 80, height: 24 };

function AxisLabel({ text }: { text: string | number }): ReactNode {
  return (
    <Text variant="fine" tone="muted" maxFontSizeMultiplier={1.15} selectable={false}>
      {text}
    </Text>
  );
}

/** Each drawn bucket in words, such as "Thu 14 Jan · £300.00". */
function useReadings({ unit, buckets }: ChartProps): string[] {
  const t = useText(metricsText);
  const today = useToday();
  const format = useFormat();
  const naming = useNaming();
  const wording = useWording();
  return useMemo(() => {
    function nameOf(bucket: Bucket): string {
      if (bucket.from === bucket.to) return naming.date(bucket.from);
      return wording.title({ ...bucket, unit: unit === 'year' ? 'month' : null });
    }
    return buckets.flatMap((bucket) => {
      if (bucket.revenue === null) return [];
      const what = format.money(bucket.revenue);
      return dotted(nameOf(bucket), includesDay(bucket, today) ? t('soFar', { what }) : what);
    });
  }, [unit, buckets, t, today, format, naming, wording]);
}

interface ChartProps {
  unit: Unit;
  buckets: readonly Bucket[];
}

/** Shows the best bucket's exact amount, until a finger picks another. */
export function Chart({ unit, buckets }: ChartProps): ReactNode {
  const t = useText(metricsText);
  const today = useToday();
  const colors = useColors();
  const format = useFormat();
  const readings = useReadings({ unit, buckets });
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<Bucket>();

  const marks = useMemo(
    () =>
      buckets.flatMap(({ revenue }, index) =>
        revenue === null ? [] : { x: xOf(index, buckets.length, width), value: revenue },
      ),
    [buckets, width],
  );
  const scrub = useMemo(() => {
    function touch({ x }: { x: number }): void {
      const nearest = Math.round((x / width) * (buckets.length - 1));
      setTouched(buckets[Math.max(0, Math.min(nearest, marks.length - 1))]);
    }
    return Gesture.Pan().runOnJS(true).activeOffsetX([-SLOP, SLOP]).onBegin(touch).onUpdate(touch);
  }, [buckets, marks, width]);

  const values = marks.map(({ value }) => value);
  const peak = Math.max(...values);
  const ticks = ticksUpTo(peak).reverse();
  const chosen =
    touched && buckets.includes(touched) ? buckets.indexOf(touched) : values.indexOf(peak);
  const { every, style } = AXES[unit];

  return (
    <View accessible role="img" aria-label={`${t('chart')}. ${readings.join('; ')}`}>
      <Inline inset gap="md" style={styles.chart}>
        <View style={styles.amounts}>
          {ticks.map((tick) => (
            <Inline key={tick} style={{ height: LABEL.height }}>
              <AxisLabel text={format.number(tick / 100)} />
            </Inline>
          ))}
        </View>
        <Column grow gap="md">
          <Inline gap="none" style={styles.overhang}>
            <View style={{ flexGrow: chosen }} />
            <View style={[styles.reading, { backgroundColor: colors.sunken }]}>
              <Text variant="small">{readings[chosen]}</Text>
            </View>
            <View style={{ flexGrow: buckets.length - 1 - chosen }} />
          </Inline>
          <GestureDetector gesture={scrub} touchAction="pan-y">
            <View
              collapsable={false}
              // A covered screen measures as nothing, and the drawing should outlast that.
              onLayout={({ nativeEvent }) =>
                setWidth(Math.floor(nativeEvent.layout.width) || width)
              }
            >
              <View style={[styles.grid, styles.overhang]}>
                {ticks.map((tick) => (
                  <View
                    key={tick}
                    style={[styles.rule, { backgroundColor: tick ? colors.rule : colors.outline }]}
                  />
                ))}
              </View>
              <View style={{ height: LABEL.height }}>
                {width > 0 &&
                  buckets.map(
                    ({ from }, index) =>
                      index % every === 0 && (
                        <View
                          key={index}
                          style={[styles.date, { left: xOf(index, buckets.length, width) }]}
                        >
                          <AxisLabel text={style ? format.day(from, style) : partsOf(from).date} />
                        </View>
                      ),
                  )}
              </View>
              {width > 0 && (
                <Drawing
                  marks={marks}
                  width={width}
                  top={Math.max(...ticks)}
                  chosen={chosen}
                  running={buckets.findIndex((bucket) => includesDay(bucket, today))}
                />
              )}
            </View>
          </GestureDetector>
        </Column>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignItems: 'flex-end',
    paddingTop: space.lg,
    paddingBottom: space.xs,
    marginRight: SLOP,
  },
  amounts: {
    height: PLOT_HEIGHT + LABEL.height,
    marginBottom: LABEL.height / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  overhang: { marginHorizontal: -SLOP },
  reading: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
  grid: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  rule: { height: StyleSheet.hairlineWidth },
  date: {
    position: 'absolute',
    bottom: 0,
    width: LABEL.width,
    marginLeft: -LABEL.width / 2,
    alignItems: 'center',
  },
});
