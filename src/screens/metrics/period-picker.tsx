import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dayWithin, periodAround, shifted, UNITS, type Period } from '../../domain/periods';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { IconButton } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Segment, Segments } from '../../ui/segments';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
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
  const today = useToday();
  const { weekStart } = useShop().settings;

  return (
    <>
      <Segments role="radiogroup" aria-label={t('period')}>
        {UNITS.map((unit) => {
          const chosen = unit === period.unit;
          const day = chosen ? today : dayWithin(period, today);
          return (
            <Segment
              key={unit}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(periodAround(day, unit, weekStart))}
              chosen={chosen}
            >
              <Text variant="label" tone={chosen ? 'ink' : 'muted'} maxFontSizeMultiplier={1.4}>
                {t(unit)}
              </Text>
            </Segment>
          );
        })}
      </Segments>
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
  place: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.xs },
});
