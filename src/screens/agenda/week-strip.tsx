import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { readFullness } from '../../book/agenda';
import { partsOf, startOfWeek, WEEKDAYS } from '../../domain/time';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useSetAgendaDay } from '../shared/agenda-day';
import { useRead } from '../shared/book';
import { useToday } from '../shared/clock';
import { dotted } from '../shared/naming';
import { useFormat, useShop } from '../shared/shop';
import type { DayProps } from './use-day';

export function WeekStrip({ day: shown, barberId }: DayProps): ReactNode {
  const t = useText(agendaText);
  const colors = useColors();
  const format = useFormat();
  const today = useToday();
  const setDay = useSetAgendaDay();
  const from = startOfWeek(shown, useShop().settings.weekStart);
  const week = useRead(readFullness, { from, to: from + 6, barberId });

  return (
    <View style={styles.strip}>
      {WEEKDAYS.map((offset) => {
        const day = from + offset;
        const current = day === shown;
        const closed = week?.[offset] === null;
        const percent = Math.round((week?.[offset] ?? 0) * 100);
        const resting = day === today ? 'accent' : closed ? 'muted' : 'ink';
        const tone = current ? 'ground' : resting;
        return (
          <Touchable
            key={offset}
            aria-label={dotted(
              format.day(day, 'long'),
              week && (closed ? t('closed') : t('percentFull', { percent })),
            )}
            onPress={() => setDay(day)}
            style={[styles.day, current && { backgroundColor: colors.ink }]}
          >
            <Text
              variant="small"
              tone={tone === 'ink' ? 'muted' : tone}
              maxFontSizeMultiplier={1.3}
            >
              {format.day(day, 'weekdayShort').replace('.', '')}
            </Text>
            <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.3}>
              {partsOf(day).date}
            </Text>
            <View
              style={[
                styles.gauge,
                !closed && { backgroundColor: current ? colors.outline : colors.rule },
              ]}
            >
              <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors[tone] }} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 5,
    paddingBottom: space.sm,
    borderRadius: radius.control,
  },
  gauge: { width: 26, height: 3, borderRadius: 2, overflow: 'hidden' },
});
