export const MAX_FILE_MB = 30;
/** Clients in a list, or occurrences in a calendar's coming year. */
export const MAX_RECORDS = 50_000;

export type FileFaultCode =
  | 'empty'
  | 'tooLarge'
  | 'tooManyRecords'
  | 'archive'
  | 'backup'
  | 'unknownKind'
  | 'openQuote'
  | 'cutShort'
  | 'wrongEncoding'
  | 'nothingComing'
  | 'notRead';

/** Why a whole file is refused. `where` is the row or name that shows it. */
export class FileFault extends Error {
  constructor(
    readonly code: FileFaultCode,
    readonly where: string | number = '',
  ) {
    super(code);
  }
}

export function checkCount(records: number): void {
  if (records > MAX_RECORDS) throw new FileFault('tooManyRecords');
}
