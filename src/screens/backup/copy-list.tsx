import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { keepDailyCopy, KEPT_DAYS, listCopies, type Copy } from '../../book/backup/copies';
import { backupText } from '../../i18n/text/backup';
import { useText } from '../../i18n/use-text';
import { Column, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { useMoment } from '../shared/backup';
import { useBook } from '../shared/book';
import { useToday } from '../shared/clock';
import { usePorts } from '../shared/ports';

export function CopyList({ onChoose }: { onChoose: (copy: Copy) => unknown }): ReactNode {
  const t = useText(backupText);
  const book = useBook();
  const ports = usePorts();
  const moment = useMoment();
  const { data } = useQuery({
    queryKey: ['copies', useToday()],
    gcTime: 0,
    async queryFn() {
      const [todays] = await Promise.allSettled([keepDailyCopy(ports, book.read)]);
      return { copies: await listCopies(ports), failed: todays.status === 'rejected' };
    },
  });
  if (!data) return null;

  const { copies, failed } = data;
  return (
    <Section title={t('copies')}>
      <Column inset>
        {failed ? (
          <Notice warning text={t('copyFailed')} />
        ) : (
          <Text variant="caption" tone="muted">
            {copies.length > 0 ? t('copiesHint', { days: KEPT_DAYS }) : t('noCopies')}
          </Text>
        )}
      </Column>
      {copies.map((copy) => (
        <Row
          key={copy.name}
          title={moment(copy.madeAt)}
          detail={t(copy.reason)}
          onPress={() => onChoose(copy)}
        />
      ))}
    </Section>
  );
}
