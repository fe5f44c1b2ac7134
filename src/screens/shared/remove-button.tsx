import type { ReactNode } from 'react';
import type { Operation } from '../../book/tx';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { useWrite } from './write';

interface RemoveButtonProps {
  id: string;
  /** A record that is in use may be archived instead. */
  remove: Operation<string, 'archived' | 'deleted' | void>;
  /** Said in place of the usual words, if it is. */
  ifArchived?: string;
  onRemoved: () => void;
}

export function RemoveButton({ id, remove, ifArchived, onRemoved }: RemoveButtonProps): ReactNode {
  const t = useText();
  const write = useWrite();
  async function press(): Promise<void> {
    const removed = await write(remove, id, {
      done: (fate) => (fate === 'archived' ? (ifArchived ?? t('wasArchived')) : t('removed')),
    });
    if (removed) onRemoved();
  }
  return <Button label={t('remove')} onPress={press} />;
}
