import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { exportBackup } from '../../book/backup/export';
import { noteExport } from '../../book/backup/last-export';
import { isoDay } from '../../domain/time';
import { backupText } from '../../i18n/text/backup';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column, Rule, Section } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { space, TARGET } from '../../ui/theme';
import { hideToast, showToast } from '../../ui/toast';
import { useExportStatus, useMoment } from '../shared/backup';
import { useBook } from '../shared/book';
import { useToday } from '../shared/clock';
import { openPlan } from '../shared/plan';
import { usePorts } from '../shared/ports';
import { CopyList } from './copy-list';
import { JobProgress, runJob, useBusy } from './job';
import { useRestore } from './use-restore';

function useExport(): () => Promise<void> {
  const t = useText(backupText);
  const book = useBook();
  const ports = usePorts();
  const file = { name: `agenda-backup-${isoDay(useToday())}.json`, mimeType: 'application/json' };
  return async () => {
    hideToast();
    try {
      await ports.files.share(file, (append) =>
        runJob('exporting', (onProgress) => exportBackup(ports, book, { append, onProgress })),
      );
      await book.write(noteExport);
    } catch {
      showToast({ text: t('notExported'), failed: true });
    }
  };
}

const AS_TALL_AS_THE_BUTTONS = {
  minHeight: 2 * TARGET + space.sm,
  justifyContent: 'center',
} as const;

export function BackupScreen(): ReactNode {
  const t = useText(backupText);
  const busy = useBusy();
  const moment = useMoment();
  const status = useExportStatus();
  const restore = useRestore();
  const exportFile = useExport();
  if (!status) return null;

  const { allowed, exportedAt, overdue } = status;
  const footer = busy ? (
    <Column style={AS_TALL_AS_THE_BUTTONS}>
      <JobProgress />
    </Column>
  ) : (
    <>
      <Button icon={FolderOpen} label={t('restoreBackup')} onPress={restore.fromFile} />
      <Button
        kind="primary"
        icon={allowed ? Share : Lock}
        label={t('exportBackup')}
        onPress={allowed ? exportFile : openPlan}
      />
    </>
  );
  return (
    <Screen title={t('backup')} footer={footer}>
      <Section inset title={t('lastExport')}>
        <Text variant="title">{exportedAt === null ? t('never') : moment(exportedAt)}</Text>
        <Text>{t('why')}</Text>
        {overdue && <Notice text={t('overdue')} />}
        {!allowed && <Notice icon={Lock} text={t('paidOnly')} />}
        <Rule />
      </Section>
      <CopyList onChoose={(copy) => busy || restore.fromCopy(copy)} />
    </Screen>
  );
}
