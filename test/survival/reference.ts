// The book as plain lists. It imports nothing from src, so it cannot share a mistake with the app.

export const ZONE = 'Asia/Kathmandu';
const ZONE_OFFSET_MIN = 345;

export class Refused extends Error {}

export function need(condition, code) {
  if (!condition) throw new Refused(code);
}

export function cleanName(typed, longest) {
  const name = typed.split(' ').filter(Boolean).join(' ');
  need(name, 'required');
  need(name.length <= longest, 'tooLong');
  return name;
}

export const dateOf = (minute) => Math.floor(minute / 1440);
export const total = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

export class Reference {
  /** The records as they stood before the step at each instant. */
  past = new Map();
  /** The instant of the write that Undo would take back. */
  undoable = null;
  /** What belongs to the phone, and outlasts Undo and a restore. */
  phone = { plan: null, usage: [], exports: null, facts: {} };
  /** Ids are the book's to choose, so new rows take the ones it chose. */
  newId: (table: string) => string;

  /** Lists and rows are replaced, never changed, so an old `records` is a snapshot. */
  constructor(
    public records,
    public instant: number,
  ) {}

  get now() {
    return Math.floor(this.instant / 60_000) + ZONE_OFFSET_MIN;
  }

  get stamp() {
    return new Date(this.instant).toISOString();
  }

  get settings() {
    return this.records.settings[0];
  }

  find(table, id) {
    return this.records[table].find((row) => row.id === id);
  }

  get(table, id) {
    const row = this.find(table, id);
    need(row, 'missing');
    return row;
  }

  append(table, row) {
    this.records = { ...this.records, [table]: [...this.records[table], row] };
  }

  add(table, { id = this.newId(table), ...row }) {
    this.append(table, { id, ...row });
    return id;
  }

  changeAll(table, matches, changes) {
    if (!this.records[table].some(matches)) return;
    const rows = this.records[table].map((row) => (matches(row) ? { ...row, ...changes } : row));
    this.records = { ...this.records, [table]: rows };
  }

  change(table, id, changes) {
    const own = this.get(table, id);
    this.changeAll(table, (row) => row === own, changes);
  }

  drop(table, matches) {
    if (!this.records[table].some(matches)) return;
    const rows = this.records[table].filter((row) => !matches(row));
    this.records = { ...this.records, [table]: rows };
  }
}
