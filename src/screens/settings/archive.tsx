import type { ReactNode } from 'react';
import type { Operation } from '../../book/tx';
import { settingsText } from '../../i18n/text/settings';
import { useText } from '../../i18n/use-text';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useWrite } from '../shared/write';

interface ArchivedProps {
  records: readonly { id: string; name: string; active: boolean }[];
  reactivate: Operation<string, void>;
}

export function Archived({ records, reactivate }: ArchivedProps): ReactNode {
  const t = useText(settingsText);
  const write = useWrite();
  const archived = records.filter(({ active }) => !active);
  if (archived.length === 0) return null;
  return (
    <Section title={t('archived')}>
      {archived.map(({ id, name }) => (
        <Row
          key={id}
          title={name}
          tone="muted"
          value={t('bringBack')}
          onPress={() => write(reactivate, id, { done: t('saved') })}
        />
      ))}
    </Section>
  );
}
