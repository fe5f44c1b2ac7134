import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { partsOf, startOfMonth, startOfWeek, WEEKDAYS, type Day } from '../../domain/time';
import { capitalised } from '../../i18n/format';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { ask } from '../../ui/ask';
import { Button, IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Column, Inline } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { radius, space, TARGET, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useToday } from './clock';
import { useNaming } from './naming';
import { useFormat, useShop } from './shop';

// Always six, so that the arrows stay under the thumb from month to month.
const WEEKS = [0, 1, 2, 3, 4, 5];

function Calendar({
  title,
  value,
  onAnswer,
}: {
  title: string;
  value: Day;
  onAnswer: (day: Day | null) => void;
}): ReactNode {
  const t = useText(pickerText);
  const colors = useColors();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(startOfMonth(value));
  const nextMonth = startOfMonth(month, 1);
  const first = startOfWeek(month, useShop().settings.weekStart);

  function cell(day: Day): ReactNode {
    if (day < month || day >= nextMonth) return <View key={day} style={styles.cell} />;
    const resting = day === today ? 'accent' : day < today ? 'muted' : 'ink';
    return (
      <Touchable
        key={day}
        aria-label={format.day(day, 'long')}
        onPress={() => onAnswer(day)}
        style={[
          styles.cell,
          day === today && { backgroundColor: colors.accentSoft },
          day === value && { backgroundColor: colors.ink },
        ]}
      >
        <Text
          variant={day < today ? 'body' : 'strong'}
          tone={day === value ? 'ground' : resting}
          maxFontSizeMultiplier={1.6}
        >
          {partsOf(day).date}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={() => onAnswer(null)}
      footer={<Button label={t('today')} onPress={() => onAnswer(today)} />}
    >
      <Column style={styles.grid}>
        <Inline>
          <IconButton
            icon={ChevronLeft}
            label={t('previousMonth')}
            onPress={() => setMonth(startOfMonth(month, -1))}
          />
          <Text variant="strong" center grow aria-live="polite">
            {capitalised(format.day(month, 'monthYear'))}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('nextMonth')}
            onPress={() => setMonth(nextMonth)}
          />
        </Inline>
        <Inline gap="none" aria-hidden>
          {WEEKDAYS.map((offset) => (
            <Text key={offset} variant="small" tone="muted" center grow maxFontSizeMultiplier={1.3}>
              {format.day(first + offset, 'weekdayShort')}
            </Text>
          ))}
        </Inline>
        {WEEKS.map((week) => (
          <Inline key={week} gap="none">
            {WEEKDAYS.map((offset) => cell(first + week * 7 + offset))}
          </Inline>
        ))}
      </Column>
    </Sheet>
  );
}

export const pickDay = (title: string, value: Day): Promise<Day | null> =>
  ask<Day>((answer) => <Calendar title={title} value={value} onAnswer={answer} />);

/** Shows a day, and opens the calendar to change it. */
export function DateChip({
  label,
  value,
  onChange,
}: {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
}): ReactNode {
  const shown = useNaming().date(value);
  async function pick(): Promise<void> {
    const day = await pickDay(label, value);
    if (day !== null) onChange(day);
  }
  return <Chip icon={CalendarDays} label={shown} spoken={`${label}: ${shown}`} onPress={pick} />;
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.xs },
  cell: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
