import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { keepDailyCopy, KEPT_DAYS, listCopies, type Copy } from '../../book/backup/copies';
import { backupText } from '../../i18n/text/backup';
import { useText } from '../../i18n/use-text';
import { Column, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Notice } from '../../ui/states';
import { Hint } from '../../ui/text';
import { space } from '../../ui/theme';
import { useMoment } from '../shared/backup';
import { useBook } from '../shared/book';
import { useToday } from '../shared/clock';
import { usePorts } from '../shared/ports';

export function CopyList({ onChoose }: { onChoose: (copy: Copy) => unknown }): ReactNode {
  const t = useText(backupText);
  const book = useBook();
  const ports = usePorts();
  const moment = useMoment();
  const todays = useQuery({
    queryKey: ['daily copy', useToday()],
    queryFn: () => keepDailyCopy(ports, book.read).then(() => null),
    gcTime: 0,
    throwOnError: false,
  });
  // Listed at once, and again when today's copy is done.
  const { data: copies } = useQuery({
    queryKey: ['copies', todays.dataUpdatedAt, todays.errorUpdatedAt],
    queryFn: () => listCopies(ports),
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  if (!copies || (copies.length === 0 && todays.isPending)) return null;

  return (
    <Section title={t('copies')}>
      <Column inset style={{ paddingBottom: space.sm }}>
        {todays.isError ? (
          <Notice warning text={t('copyFailed')} />
        ) : (
          <Hint>{copies.length > 0 ? t('copiesHint', { days: KEPT_DAYS }) : t('noCopies')}</Hint>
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
