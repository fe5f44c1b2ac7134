import { memo, type ReactNode } from 'react';
import type { Rankings } from '../../book/rankings';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { openClient } from '../shared/routes';
import { useFormat } from '../shared/shop';
import { useWording } from './wording';

const place = (index: number): ReactNode => (
  <Text variant="heading" tone="muted" center style={{ minWidth: space.lg }}>
    {index + 1}
  </Text>
);

/** The figure that each list is ranked by stands at the right. */
export const TopLists = memo(function TopLists({ services, clients }: Rankings): ReactNode {
  const t = useText(metricsText);
  const { money } = useFormat();
  const { counted } = useWording();
  return (
    <>
      {services.length > 0 && (
        <Section title={t('topServices')}>
          {services.map(({ name, count, revenue }, index) => (
            <Row
              key={index}
              leading={place(index)}
              title={name}
              detail={money(revenue)}
              value={counted('timesCount', count)}
            />
          ))}
        </Section>
      )}
      {clients.length > 0 && (
        <Section title={t('topClients')}>
          {clients.map(({ id, name, count, revenue }, index) => (
            <Row
              key={index}
              leading={place(index)}
              title={name}
              detail={counted('visitCount', count)}
              value={money(revenue)}
              onPress={() => openClient(id)}
            />
          ))}
        </Section>
      )}
    </>
  );
});
