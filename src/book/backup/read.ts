import * as v from 'valibot';
import type { Settings } from '../../domain/model';
import { between, counting, paced, type OnProgress } from '../../domain/progress';
import { wellFormed } from '../../domain/text';
import type { Instant } from '../../domain/time';
import type { PickedFile } from '../../ports/files';
import { BadBackup, type BackupFault } from './fault';
import { stamp } from './fields';
import { FORMAT, LISTS, OPTIONAL_LISTS, SETTINGS, VERSION, type Part } from './format';
import type { Table } from './pages';
import { parseInPieces } from './parse-in-pieces';
import type { BookTally } from './tally';

export const MAX_BACKUP_MB = 250;

const RECORDS_PER_STEP = 100;

type Item = Record<string, unknown>;
type Keys = Partial<Record<Table, Set<unknown>>>;

/** A file that has passed every check, in the form that the book stores. */
export interface Backup {
  madeAt: Instant;
  settings: Partial<Settings>;
  rows: Partial<Record<Table, object[]>>;
  tally: BookTally;
}

function fault(kind: BackupFault, place: string, value: unknown): BadBackup {
  if (value === undefined) return new BadBackup('absent', place);
  if (typeof value === 'object' && value !== null) return new BadBackup(kind, place);
  const shown = JSON.stringify(value).replace(/^(.{40}).+/, '$1…');
  return new BadBackup(kind, `${place}: ${wellFormed(shown)}`);
}

const STOP_AT_FIRST = { abortEarly: true };

/** Checks one part's records in turn and gives their rows. Adds their keys to `keys` as it goes. */
function checker(name: string, part: Part, keys: Keys): (item: unknown) => object {
  const { fields, key = 'id', within, refers = {} } = part;
  const schema = v.object(
    Object.fromEntries(Object.entries(fields).map(([field, { read }]) => [field, read])),
  );
  const references = Object.entries(refers).map(([field, table]) => ({
    field,
    known: table && keys[table],
  }));
  const seen = (keys[part.table] = new Set());
  const place = (): string => (part === SETTINGS ? name : `${name} #${seen.size + 1}`);
  const blame = (kind: BackupFault, item: unknown, field: string): BadBackup =>
    fault(kind, `${place()}, ${field}`, (item as Item)[field]);

  return (item) => {
    const result = v.safeParse(schema, item, STOP_AT_FIRST);
    if (!result.success) {
      const { path } = result.issues[0];
      throw path ? blame('badValue', item, String(path[0].key)) : fault('badValue', place(), item);
    }
    const record = result.output;
    const faulty = part.faultIn?.(record);
    if (faulty) throw blame('badValue', item, faulty);
    for (const { field, known } of references) {
      if (record[field] !== null && !known?.has(record[field]))
        throw blame('dangling', item, field);
    }
    const own = within ? `${record[key]} ${record[within]}` : record[key];
    if (seen.has(own)) throw blame('duplicate', item, key);
    seen.add(own);
    return part.rowOf?.(record) ?? record;
  };
}

/** Checks a whole file without touching the book. Throws `BadBackup` at its first fault. */
export async function readBackup(picked: PickedFile, onProgress: OnProgress): Promise<Backup> {
  if (picked.size > MAX_BACKUP_MB * 1e6) throw new BadBackup('tooLarge');
  const pace = paced(onProgress);
  const file = await parseInPieces(await picked.bytes(), between(pace, 0, 0.4));
  if (file.format !== FORMAT) throw new BadBackup('otherFormat');
  if (file.version !== VERSION) throw fault('otherVersion', 'version', file.version);
  const exportedAt = v.safeParse(stamp.read, file.exportedAt);
  if (!exportedAt.success) throw fault('badValue', 'exportedAt', file.exportedAt);

  const lists = Object.entries(LISTS).map(([name, part]) => {
    const items = OPTIONAL_LISTS.includes(name) ? (file[name] ?? []) : file[name];
    if (!Array.isArray(items)) throw fault('badValue', name, items);
    return { name, part, items: items as unknown[] };
  });
  const total = lists.reduce((sum, { items }) => sum + items.length, 0);
  const advance = counting(between(pace, 0.4, 1), total);
  const keys: Keys = {};
  const rows: Partial<Record<Table, Item[]>> = {};
  const settings = checker('settings', SETTINGS, keys)(file.settings);
  for (const { name, part, items } of lists) {
    const check = checker(name, part, keys);
    // Each row takes its record's place, so that a large book is not held twice.
    for (let index = 0; index < items.length; index++) {
      items[index] = check(items[index]);
      if ((index + 1) % RECORDS_PER_STEP === 0) await advance(RECORDS_PER_STEP);
    }
    rows[part.table] = items as Item[];
  }

  const { barbers = [], services = [], clients = [], appointments = [] } = rows;
  const tally: BookTally = {
    appointments: appointments.length,
    clients: clients.filter(({ deleted }) => !deleted).length,
    services: services.filter(({ active }) => active).length,
    barbers: barbers.filter(({ active }) => active).length,
  };
  if (tally.barbers === 0) throw new BadBackup('noBarber');
  return { madeAt: Date.parse(exportedAt.output), settings, rows, tally };
}
