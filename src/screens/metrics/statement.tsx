import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Statement } from '../../book/payday';
import type { Money } from '../../domain/money';
import type { Period } from '../../domain/periods';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { IconButton } from '../../ui/button';
import { Column, Inline, Rule } from '../../ui/layout';
import { Dot } from '../../ui/marks';
import { Hint, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useFormat } from '../shared/shop';
import { openScoped } from './scope-route';
import { useShareStatements } from './share-statements';
import { useWording } from './wording';

interface EntryProps {
  label: string;
  detail?: string;
  amount: Money;
  variant?: 'strong';
}

function Entry({ label, detail, amount, variant }: EntryProps): ReactNode {
  return (
    <Column accessible>
      <Inline>
        <Text variant={variant} grow>
          {label}
        </Text>
        <Text variant={variant} style={styles.amount}>
          {useFormat().money(amount)}
        </Text>
      </Inline>
      {!!detail && <Hint>{detail}</Hint>}
    </Column>
  );
}

interface StatementProps {
  statement: Statement;
  period: Period;
}

export function BarberStatement({ statement, period }: StatementProps): ReactNode {
  const t = useText(metricsText);
  const wording = useWording();
  const share = useShareStatements(period);
  const { barber, count, revenue, commission, tips, due, rates } = statement;
  return (
    <Column inset gap="xs" role="group" aria-label={barber.name} style={styles.statement}>
      <Rule />
      <Inline style={styles.head}>
        <Dot color={barber.color} size={12} />
        <Text variant="heading" role="heading" aria-level={3} grow>
          {barber.name}
        </Text>
        <Inline gap="none">
          <IconButton
            icon={ReceiptText}
            label={`${t('appointments')}: ${barber.name}`}
            onPress={() => openScoped('/earnings', { ...period, barberId: barber.id })}
          />
          <IconButton
            icon={Share}
            label={`${t('share')}: ${barber.name}`}
            onPress={() => share.text([statement])}
          />
        </Inline>
      </Inline>
      <Column gap="sm">
        <Entry label={t('revenue')} detail={wording.counted('doneCount', count)} amount={revenue} />
        <Entry
          label={t('commission')}
          detail={rates.map((own) => wording.commission(own.rate, own.revenue)).join('\n')}
          amount={commission}
        />
        <Entry label={t('tips')} amount={tips} />
        <Entry label={t('due')} amount={due} variant="strong" />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  statement: { paddingTop: space.lg },
  head: { marginRight: -space.md, paddingVertical: space.xs },
  amount: { fontVariant: ['tabular-nums'] },
});
