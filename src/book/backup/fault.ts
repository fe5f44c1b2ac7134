export type BackupFault =
  | 'tooLarge'
  | 'notText'
  | 'otherFormat'
  | 'otherVersion'
  | 'cutOff'
  | 'garbled'
  | 'absent'
  | 'badValue'
  | 'duplicate'
  | 'dangling'
  | 'noBarber';

/** Why a file is not a valid backup. `place` points into it, as in `clients #3, phone: "12"`. */
export class BadBackup extends Error {
  constructor(
    readonly fault: BackupFault,
    readonly place = '',
  ) {
    super(`${fault} ${place}`.trim());
  }
}
