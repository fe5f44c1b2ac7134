import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { takingsOf } from '../../domain/takings';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Inline } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useSetAgendaDay } from '../shared/agenda-day';
import { pickDay } from '../shared/date-picker';
import { dotted, useNaming } from '../shared/naming';
import { useFormat } from '../shared/shop';
import { DayMenu } from './day-menu';
import { useDay, type DayProps } from './use-day';

const NARROW = 350;

// "Qui., 14 de jan." is too wide for a small phone.
const tight = (date: string): string => date.replace(/[.,]| de(?= )/g, '');

export function DayHeader({ day, barberId }: DayProps): ReactNode {
  const t = useText(agendaText);
  const format = useFormat();
  const naming = useNaming();
  const { width, fontScale } = useWindowDimensions();
  const setDay = useSetAgendaDay();
  const bookings = useDay({ day, barberId })?.bookings;
  const count = bookings?.filter(({ status }) => status !== 'cancelled').length;
  const { revenue } = takingsOf(bookings ?? []);

  return (
    <Column style={styles.header}>
      <Inline gap="none">
        <Touchable
          aria-label={`${naming.date(day)}. ${t('goToDay')}`}
          onPress={async () => setDay((await pickDay(t('goToDay'), day)) ?? day)}
          style={styles.date}
        >
          <Text variant={width / fontScale < NARROW ? 'heading' : 'title'}>
            {tight(naming.date(day))}
          </Text>
          <Icon glyph={ChevronDown} tone="muted" size={18} />
        </Touchable>
        <IconButton icon={ChevronLeft} label={t('previousDay')} onPress={() => setDay(day - 1)} />
        <IconButton icon={ChevronRight} label={t('nextDay')} onPress={() => setDay(day + 1)} />
        <DayMenu day={day} barberId={barberId} />
      </Inline>
      <Hint aria-live="polite" style={styles.summary}>
        {dotted(
          naming.nearDay(day),
          count !== undefined && t('appointmentCount', { count }),
          revenue > 0 && t('takenSoFar', { amount: format.money(revenue) }),
        )}
      </Hint>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.xs },
  date: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  summary: { minHeight: 20, marginTop: -space.sm, pointerEvents: 'none' },
});
