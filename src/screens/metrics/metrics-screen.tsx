import { useIsFocused } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { memo, useState, type ReactNode } from 'react';
import { readMetrics, type Metrics } from '../../book/metrics';
import { readRankings } from '../../book/rankings';
import { dayWithin, periodAround, type Period, type Unit } from '../../domain/periods';
import type { Day } from '../../domain/time';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Chip, ChipStrip } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/theme';
import { BarberChips } from '../shared/barber-choice';
import { useRead } from '../shared/book';
import { useToday } from '../shared/clock';
import { useShop } from '../shared/shop';
import { Chart } from './chart';
import { CloserLook } from './closer-look';
import { Headline } from './headline';
import { NothingDone } from './nothing-done';
import { PeriodPicker } from './period-picker';
import { openScoped } from './scope-route';
import { TopLists } from './top-lists';

const Revenue = memo(function Revenue({ metrics }: { metrics: Metrics }): ReactNode {
  const t = useText(metricsText);
  const { scope, count, buckets, unmarked } = metrics;
  const unmarkedLink = unmarked > 0 && (
    <Row
      icon={CircleDashed}
      tone="accent"
      title={t('unmarkedCount', { count: unmarked })}
      onPress={() => openScoped('/unmarked', scope)}
    />
  );
  return count === 0 ? (
    <>
      {unmarkedLink}
      <NothingDone />
    </>
  ) : (
    <>
      <Headline metrics={metrics} />
      <Chart unit={scope.unit ?? 'month'} buckets={buckets} />
      {unmarkedLink}
    </>
  );
});

export function MetricsScreen(): ReactNode {
  const t = useText(metricsText);
  const today = useToday();
  const focused = useIsFocused();
  const { settings, barbers, isTeam, barberById } = useShop();
  // Today is held as null, so that a screen left open moves on to the new period.
  const [place, setPlace] = useState<{ unit: Unit; day: Day | null }>({ unit: 'month', day: null });
  const [picked, setPicked] = useState<string | null>(null);
  const scope = {
    ...periodAround(place.day ?? today, place.unit, settings.weekStart),
    weekStart: settings.weekStart,
    barberId: barberById(picked ?? '')?.id ?? null,
  };
  const metrics = useRead(readMetrics, scope, {
    enabled: focused,
    follows: 'clock',
    keepPrevious: true,
  });
  // These cost most, so the database works on them while the revenue is being drawn.
  const rankings = useRead(readRankings, scope, { enabled: focused, keepPrevious: true });

  function show(period: Period): void {
    const day = dayWithin(period, today);
    setPlace({ unit: period.unit ?? place.unit, day: day === today ? null : day });
  }

  const payday = (isTeam || barbers.some(({ commissionRate }) => commissionRate)) && (
    <Column style={{ paddingRight: space.md }}>
      <Chip icon={HandCoins} label={t('payday')} onPress={() => openScoped('/payday', scope)} />
    </Column>
  );
  return (
    <Screen tab title={t('metrics')} actions={payday}>
      <PeriodPicker period={scope} onChange={show} />
      <ChipStrip>
        <BarberChips value={scope.barberId} onChange={setPicked} nobodyLabel={t('allBarbers')} />
      </ChipStrip>
      {metrics && <Revenue metrics={metrics} />}
      {!!metrics?.count && rankings && (
        <>
          <TopLists {...rankings} />
          <CloserLook metrics={metrics} />
        </>
      )}
    </Screen>
  );
}
