import type { Copy } from '../../book/backup/copies';
import { BadBackup } from '../../book/backup/fault';
import { MAX_BACKUP_MB, readBackup } from '../../book/backup/read';
import { goBackTo, readCopy, restoreBackup } from '../../book/backup/restore';
import { tallyBook, type BookTally } from '../../book/backup/tally';
import { readSettings } from '../../book/shop';
import type { OnProgress } from '../../domain/progress';
import type { Instant } from '../../domain/time';
import { backupText } from '../../i18n/text/backup';
import { translator } from '../../i18n/translate';
import { useText } from '../../i18n/use-text';
import { ask, confirm } from '../../ui/ask';
import { hideToast, showToast } from '../../ui/toast';
import { useBook } from '../shared/book';
import { usePorts } from '../shared/ports';
import { useReportFailure } from '../shared/write';
import { runJob } from './job';
import { ReplaceSheet } from './replace-sheet';

interface Restore {
  fromFile: () => Promise<void>;
  fromCopy: (copy: Copy) => Promise<void>;
}

export function useRestore(): Restore {
  const t = useText(backupText);
  const book = useBook();
  const ports = usePorts();
  const reportFailure = useReportFailure();

  async function announce(): Promise<void> {
    // The restored book may be in another language.
    const { language } = await book.read(readSettings);
    ports.haptics.play('saved');
    showToast({ text: translator(backupText, language)('restored') });
  }

  async function offer(
    { madeAt, tally }: { madeAt: Instant; tally: BookTally },
    replace: (onProgress: OnProgress) => Promise<void>,
  ): Promise<void> {
    const now = await book.read(tallyBook);
    const agreed = await ask<true>((answer) => (
      <ReplaceSheet madeAt={madeAt} now={now} after={tally} answer={answer} />
    ));
    if (agreed) await runJob('restoring', replace).then(announce, reportFailure);
  }

  async function refuse({ fault, place }: BadBackup): Promise<void> {
    ports.haptics.play('refused');
    const again = await confirm({
      title: t('notValid'),
      lines: [t(fault, { place, limit: MAX_BACKUP_MB }), t('unchanged')],
      yes: t('chooseAnother'),
      no: t('cancel'),
    });
    if (again) await fromFile();
  }

  async function fromFile(): Promise<void> {
    hideToast();
    try {
      const file = await ports.files.pick();
      if (!file) return;
      const backup = await runJob('checking', (onProgress) => readBackup(file, onProgress));
      await offer(backup, (onProgress) => restoreBackup(ports, book, backup, onProgress));
    } catch (error) {
      if (error instanceof BadBackup) await refuse(error);
      else showToast({ text: t('fileUnreadable'), failed: true });
    }
  }

  async function fromCopy(copy: Copy): Promise<void> {
    hideToast();
    try {
      const tally = await runJob('checking', () => readCopy(ports, copy, tallyBook));
      await offer({ ...copy, tally }, (onProgress) => goBackTo(ports, book, copy, onProgress));
    } catch {
      showToast({ text: t('copyUnreadable'), failed: true });
    }
  }

  return { fromFile, fromCopy };
}
