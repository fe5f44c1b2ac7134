import { useEffect, useEffectEvent } from 'react';
import { keepDailyCopy } from '../../book/backup/copies';
import { takeNudge } from '../../book/backup/last-export';
import { backupText } from '../../i18n/text/backup';
import { translator } from '../../i18n/translate';
import { showToast } from '../../ui/toast';
import { openBackup } from '../shared/backup';
import { useBook } from '../shared/book';
import { useToday } from '../shared/clock';
import { usePorts } from '../shared/ports';
import { useShop } from '../shared/shop';

// The agenda, and whatever the owner opened the app to do, come first.
const SETTLE_MS = 4000;

/** At launch, on resume and at midnight: the daily copy, the cache sweep and the export nudge. */
export function CopyKeeper(): null {
  const book = useBook();
  const ports = usePorts();
  const today = useToday();
  const { language } = useShop().settings;

  async function nudge(): Promise<void> {
    if (!(await book.write(takeNudge, ports.billing !== undefined)).value) return;
    const t = translator(backupText, language);
    showToast({ text: t('overdue'), actions: [{ label: t('backUp'), onPress: openBackup }] });
  }

  // Whatever fails is tried again next time. The Backup screen reports a copy that cannot be made.
  const doChores = useEffectEvent(() =>
    Promise.allSettled([
      nudge(),
      keepDailyCopy(ports, book.read),
      Promise.resolve().then(() => ports.files.sweep()),
    ]),
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function soon(): void {
      clearTimeout(timer);
      timer = setTimeout(() => void doChores(), SETTLE_MS);
    }
    soon();
    const stop = ports.system.onResume(soon);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [ports, today]);

  return null;
}
