import { router } from 'expo-router';
import Percent from 'lucide-react-native/icons/percent';
import { useState, type ReactNode } from 'react';
import { readStatements } from '../../book/payday';
import type { Period } from '../../domain/periods';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column, Inline, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useRead } from '../shared/book';
import { RangeChips } from '../shared/range-chips';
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
      <Column inset>
        <RangeChips value={period} onChange={(days) => setPeriod({ unit: null, ...days })} />
      </Column>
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
