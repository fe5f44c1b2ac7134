import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Bucket } from '../../book/metrics';
import { includesDay, type Unit } from '../../domain/periods';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Column, Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { useToday } from '../shared/clock';
import { dotted, useNaming } from '../shared/naming';
import { useFormat } from '../shared/shop';
import { AmountAxis, DateAxis, Grid, OVERHANG } from './axes';
import { Drawing } from './drawing';
import { ticksUpTo, xOf } from './plot';
import { useWording } from './wording';

/** How far past the plot's sides a finger still picks the first or last point. */
const REACH = space.lg + OVERHANG;

interface ChartProps {
  unit: Unit;
  buckets: readonly Bucket[];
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

/** Shows the best bucket's exact amount, until a finger picks another. */
export function Chart({ unit, buckets }: ChartProps): ReactNode {
  const t = useText(metricsText);
  const today = useToday();
  const colors = useColors();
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
      const nearest = Math.round(((x - REACH) / width) * (buckets.length - 1));
      setTouched(buckets[Math.max(0, Math.min(nearest, marks.length - 1))]);
    }
    return Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onBegin(touch).onUpdate(touch);
  }, [buckets, marks, width]);

  const values = marks.map(({ value }) => value);
  const peak = Math.max(...values);
  const ticks = ticksUpTo(peak);
  const chosen =
    touched && buckets.includes(touched) ? buckets.indexOf(touched) : values.indexOf(peak);

  return (
    <View accessible role="img" aria-label={`${t('chart')}. ${readings.join('; ')}`}>
      <Inline inset gap="md" style={styles.chart}>
        <AmountAxis ticks={ticks} />
        <Column grow gap="md">
          <Inline gap="none" style={styles.overhang}>
            <View style={{ flexGrow: chosen }} />
            <View style={[styles.reading, { backgroundColor: colors.sunken }]}>
              <Text variant="small">{readings[chosen]}</Text>
            </View>
            <View style={{ flexGrow: buckets.length - 1 - chosen }} />
          </Inline>
          <GestureDetector gesture={scrub} touchAction="pan-y">
            <View collapsable={false} style={styles.reach}>
              <View
                // A covered screen measures as nothing, and the drawing should outlast that.
                onLayout={(event) => setWidth(Math.floor(event.nativeEvent.layout.width) || width)}
              >
                <Grid ticks={ticks} />
                <DateAxis unit={unit} buckets={buckets} width={width} />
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
    marginRight: OVERHANG,
  },
  overhang: { marginHorizontal: -OVERHANG },
  reach: { marginHorizontal: -REACH, paddingHorizontal: REACH },
  reading: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
});
