import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactNode } from 'react';
import { backupText } from '../../i18n/text/backup';
import { useText } from '../../i18n/use-text';
import { Row } from '../../ui/row';
import { openBackup, useExportStatus, useMoment } from '../shared/backup';

export function BackupRow(): ReactNode {
  const t = useText(backupText);
  const moment = useMoment();
  const status = useExportStatus();
  const last = `${t('lastExport')}: ${status?.exportedAt ? moment(status.exportedAt) : t('never')}`;
  return (
    <Row
      icon={DatabaseBackup}
      title={t('backup')}
      detail={status?.overdue ? `${t('overdue')}\n${last}` : status && last}
      tone={status?.overdue ? 'accent' : undefined}
      onPress={openBackup}
    />
  );
}
