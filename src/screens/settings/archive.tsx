import type { ReactNode } from 'react';
import type { Operation } from '../../book/tx';
import { settingsText } from '../../i18n/text/settings';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useWrite } from '../shared/write';

interface Archivable {
  id: string;
  name: string;
  active: boolean;
}

type Fate = 'archived' | 'deleted';

interface RemoveButtonProps {
  record: Archivable;
  remove: Operation<string, Fate>;
  onRemoved: () => void;
}

export function RemoveButton({ record, remove, onRemoved }: RemoveButtonProps): ReactNode {
  const t = useText(settingsText);
  const write = useWrite();
  const done = (fate: Fate): string =>
    fate === 'archived' ? t('wasArchived', record) : t('removed');
  async function press(): Promise<void> {
    if (await write(remove, record.id, { done })) onRemoved();
  }
  return <Button label={t('remove')} onPress={press} />;
}

export function Archived({
  records,
  reactivate,
}: {
  records: readonly Archivable[];
  reactivate: Operation<string, void>;
}): ReactNode {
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
