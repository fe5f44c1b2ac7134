import { router } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';
import { useState, type ReactNode } from 'react';
import { readStatements } from '../../book/payday';
import type { Period } from '../../domain/periods';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { ChipStrip } from '../../ui/chip';
import { Column, Inline, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useRead } from '../shared/book';
import { DateChip } from '../shared/date-picker';
import { useFormat } from '../shared/shop';
import { NothingDone } from './nothing-done';
import { PeriodPicker } from './period-picker';
import { useRouteScope } from './scope-route';
import { totalDue, useShareStatements } from './share-statements';
import { BarberStatement } from './statement';

export function PaydayScreen(): ReactNode {
  const t = useText(metricsText);
  const { money } = useFormat();
  const [period, setPeriod] = useState<Period>(useRouteScope());
  const { from, to } = period;
  const statements = useRead(readStatements, { from, to }, { keepPrevious: true });
  const share = useShareStatements(period);

  const footer = !!statements?.length && (
    <Inline>
      <Button grow label={t('shareCsv')} onPress={() => share.csv(statements)} />
      <Button grow kind="primary" label={t('shareText')} onPress={() => share.text(statements)} />
    </Inline>
  );
  return (
    <Screen title={t('payday')} footer={footer}>
      <PeriodPicker period={period} onChange={setPeriod} />
      <ChipStrip>
        <DateChip
          label={t('from')}
          value={from}
          onChange={(day) => setPeriod({ unit: null, from: day, to: Math.max(day, to) })}
        />
        <DateChip
          label={t('until')}
          value={to}
          onChange={(day) => setPeriod({ unit: null, from: Math.min(day, from), to: day })}
        />
      </ChipStrip>
      {statements?.length === 0 && <NothingDone />}
      {!!statements?.length && (
        <>
          <Column inset style={{ paddingTop: space.md }}>
            <Text variant="label" tone="muted">
              {t('totalDue')}
            </Text>
            <Text variant="figure">{money(totalDue(statements))}</Text>
          </Column>
          {statements.map((statement) => (
            <BarberStatement key={statement.barber.id} statement={statement} period={period} />
          ))}
          <Section>
            <Row
              icon={Percent}
              title={t('setRates')}
              detail={t('rounding')}
              onPress={() => router.navigate('/settings/barbers')}
            />
          </Section>
        </>
      )}
    </Screen>
  );
}
