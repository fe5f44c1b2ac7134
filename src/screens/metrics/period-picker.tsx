import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayWithin, periodAround, shifted, UNITS, type Period } from '../../domain/periods';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { IconButton } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useToday } from '../shared/clock';
import { useShop } from '../shared/shop';
import { useWording } from './wording';

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** Another unit keeps the place in time. The unit already chosen returns to today. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactNode {
  const t = useText(metricsText);
  const colors = useColors();
  const today = useToday();
  const { weekStart } = useShop().settings;

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('period')}
        style={[styles.units, { borderBottomColor: colors.rule }]}
      >
        {UNITS.map((unit) => {
          const chosen = unit === period.unit;
          const day = chosen ? today : dayWithin(period, today);
          return (
            <Touchable
              key={unit}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(periodAround(day, unit, weekStart))}
              style={[styles.unit, chosen && { borderBottomColor: colors.ink }]}
            >
              <Text variant="label" tone={chosen ? 'ink' : 'muted'} maxFontSizeMultiplier={1.4}>
                {t(unit)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Inline gap="none" style={styles.place}>
        <Text variant="heading" role="heading" aria-level={2} aria-live="polite" grow>
          {useWording().title(period)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('previousPeriod')}
          onPress={() => onChange(shifted(period, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextPeriod')}
          onPress={() => onChange(shifted(period, 1))}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  units: {
    flexDirection: 'row',
    marginHorizontal: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  unit: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  place: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.xs },
});
