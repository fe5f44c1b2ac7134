import { useCallback } from 'react';
import { keepDailyCopy } from '../../book/backup/copies';
import { takeNudge } from '../../book/backup/last-export';
import { backupText } from '../../i18n/text/backup';
import { useText } from '../../i18n/use-text';
import { showToast } from '../../ui/toast';
import { openBackup } from '../shared/backup';
import { useBook } from '../shared/book';
import { useChore } from '../shared/chores';
import { usePorts } from '../shared/ports';

// Whatever the owner opened the app to do comes first.
const SETTLE_MS = 4000;

/** Makes the daily copy, sweeps the cache and suggests an overdue export. */
export function CopyKeeper(): null {
  const t = useText(backupText);
  const book = useBook();
  const ports = usePorts();

  const keep = useCallback(() => {
    async function nudge(): Promise<void> {
      if ((await book.write(takeNudge, ports.billing !== undefined)).value)
        showToast({ text: t('overdue'), actions: [{ label: t('backUp'), onPress: openBackup }] });
    }
    const sweep = async (): Promise<void> => ports.files.sweep();
    // Whatever fails is tried again next time. The Backup screen reports a copy that cannot be made.
    return Promise.allSettled([nudge(), keepDailyCopy(ports, book.read), sweep()]);
  }, [t, book, ports]);

  useChore(keep, SETTLE_MS);
  return null;
}
