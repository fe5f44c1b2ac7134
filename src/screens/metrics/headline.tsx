import type { ReactNode } from 'react';
import type { Comparison, Metrics } from '../../book/metrics';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Column, Inline } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useFormat } from '../shared/shop';
import { useWording } from './wording';

function Change({ revenue, previous }: Comparison): ReactNode {
  const t = useText(metricsText);
  const wording = useWording();
  return (
    <Inline accessible style={{ alignItems: 'flex-start' }}>
      <Hint grow>
        <Text variant="label">{wording.change(revenue, previous.revenue)}</Text>{' '}
        {t('against', { period: wording.period(previous) })}
      </Hint>
      <Hint>{useFormat().money(previous.revenue)}</Hint>
    </Inline>
  );
}

export function Headline({ metrics }: { metrics: Metrics }): ReactNode {
  const t = useText(metricsText);
  const { revenue, count, previous, soFar } = metrics;
  return (
    <Column inset gap="xs" style={{ paddingTop: space.lg }}>
      <Column accessible>
        <Inline wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
          <Text variant="label" tone="muted">
            {soFar ? t('soFar', { what: t('revenue') }) : t('revenue')}
          </Text>
          <Text variant="label">{useWording().counted('doneCount', count)}</Text>
        </Inline>
        <Text variant="figure">{useFormat().money(revenue)}</Text>
      </Column>
      <Change revenue={revenue} previous={previous} />
      {soFar && previous.revenue > 0 && <Change {...soFar} />}
    </Column>
  );
}
