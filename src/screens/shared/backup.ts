import { router } from 'expo-router';
import { readExportStatus, type ExportStatus } from '../../book/backup/last-export';
import type { Instant } from '../../domain/time';
import { wallAt } from '../../domain/zone';
import { useRead } from './book';
import { useNaming } from './naming';
import { usePorts } from './ports';

export const openBackup = (): void => router.navigate('/settings/backup');

export const useExportStatus = (): ExportStatus | undefined =>
  useRead(readExportStatus, usePorts().billing !== undefined, { follows: 'device' });

/** Words a real moment by the phone's clock: "Yesterday, 19:05". */
export function useMoment(): (instant: Instant) => string {
  const { system } = usePorts();
  const naming = useNaming();
  return (instant) => naming.dayAndTime(wallAt(instant, system.zone()));
}
