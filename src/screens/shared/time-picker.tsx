import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY, twoDigits, type TimeOfDay } from '../../domain/time';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { ask } from '../../ui/ask';
import { Button } from '../../ui/button';
import { Chip, type ChoiceProps } from '../../ui/chip';
import { Section } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormat } from './shop';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

function Keys({ label, options, value, onChange }: ChoiceProps<number>): ReactNode {
  const colors = useColors();
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} style={styles.keys}>
        {options.map((key) => (
          <Touchable
            key={key.value}
            role="radio"
            aria-checked={key.value === value}
            onPress={() => onChange(key.value)}
            style={[styles.key, key.value === value && { backgroundColor: colors.ink }]}
          >
            <Text
              variant={/[ap]m$/.test(key.label) ? 'label' : 'strong'}
              tone={key.value === value ? 'ground' : 'ink'}
              center
              maxFontSizeMultiplier={1.4}
            >
              {key.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

interface TimeProps {
  label: string;
  value: TimeOfDay;
  /** Midnight then means the end of the day, 24:00. */
  isEnd?: boolean;
}

/** Two taps: the hour, then the minutes. */
function TimeSheet({
  label,
  value,
  isEnd,
  onAnswer,
}: TimeProps & { onAnswer: (time: TimeOfDay | null) => void }): ReactNode {
  const t = useText(pickerText);
  const format = useFormat();
  const [hour, setHour] = useState(Math.floor(value / 60) % 24);
  const timeAt = (minute: number): TimeOfDay => hour * 60 + minute || (isEnd ? DAY : 0);
  const shown = timeAt(value % 60);
  const hours = HOURS.map((own) => ({
    value: own,
    label: format.time(own * 60).replace(/:00 ?/, ''),
  }));
  const minutes = MINUTES.map((own) => ({ value: own, label: `:${twoDigits(own)}` }));

  return (
    <Sheet
      title={label}
      onClose={() => onAnswer(null)}
      footer={
        <Button
          kind="primary"
          label={t('useTime', { time: format.time(shown) })}
          onPress={() => onAnswer(shown)}
        />
      }
    >
      <Keys label={t('hour')} options={hours} value={hour} onChange={setHour} />
      <Keys
        label={t('minute')}
        options={minutes}
        value={value % 60}
        onChange={(minute) => onAnswer(timeAt(minute))}
      />
    </Sheet>
  );
}

export const pickTime = (props: TimeProps): Promise<TimeOfDay | null> =>
  ask<TimeOfDay>((answer) => <TimeSheet {...props} onAnswer={answer} />);

/** Shows a time of day, and opens the picker to change it. */
export function TimeChip({
  onChange,
  ...props
}: TimeProps & { onChange: (time: TimeOfDay) => void }): ReactNode {
  const shown = useFormat().time(props.value);
  async function pick(): Promise<void> {
    const time = await pickTime(props);
    if (time !== null) onChange(time);
  }
  return <Chip icon={Clock} label={shown} spoken={`${props.label}: ${shown}`} onPress={pick} />;
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.sm },
  key: {
    width: '16.66%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
