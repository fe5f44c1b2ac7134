import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { readAttendance } from '../../book/attendance';
import type { Metrics } from '../../book/metrics';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Column, Inline, Rule, Section } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { useRead } from '../shared/book';
import { useToday } from '../shared/clock';
import { useFormat } from '../shared/shop';
import { useWording } from './wording';

function Figure({ label, value, detail }: Record<'label' | 'value' | 'detail', string>): ReactNode {
  return (
    <Column accessible style={styles.figure}>
      <Text variant="caption">{label}</Text>
      <Text variant="title">{value}</Text>
      <Hint>{detail}</Hint>
    </Column>
  );
}

/** Read only once the main figures have arrived, so that it never holds them up. */
export const CloserLook = memo(function CloserLook({ metrics }: { metrics: Metrics }): ReactNode {
  const t = useText(metricsText);
  const { money, number } = useFormat();
  const { share, counted } = useWording();
  const attendance = useRead(
    readAttendance,
    { ...metrics.scope, today: useToday() },
    { enabled: useIsFocused() },
  );
  if (!attendance) return null;

  const { noShows, bookedMin, openMin, newClients, returningClients } = attendance;
  const expected = metrics.count + noShows;
  const hours = (minutes: number): string => `${number(Math.round(minutes / 6) / 10)}\u00a0h`;
  return (
    <Section title={t('closerLook')} inset>
      <Inline wrap style={styles.pair}>
        <Figure
          label={t('averageTicket')}
          value={money(Math.round(metrics.revenue / metrics.count))}
          detail={t('withoutTips')}
        />
        <Figure
          label={t('noShowRate')}
          value={share(noShows, expected)}
          detail={t('partOf', { part: number(noShows), whole: number(expected) })}
        />
      </Inline>
      <Rule />
      <Inline wrap style={styles.pair}>
        <Figure
          label={t('hoursBooked')}
          value={share(bookedMin, openMin)}
          detail={t('partOf', { part: hours(bookedMin), whole: hours(openMin) })}
        />
        <Figure
          label={t('newClients')}
          value={number(newClients)}
          detail={counted('returningCount', returningClients)}
        />
      </Inline>
    </Section>
  );
});

// A figure too wide for its half takes the whole line, since a number must not break.
const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  figure: { minWidth: '48%' },
});
