// Books with every column of every table filled at random. The tables and columns come from the
// database itself, so one that is added later is filled too, with no change here.
import fc from 'fast-check';
import { WIPED, withSearchKeys } from '../src/book/clients';
import { insert } from '../src/book/rows';
import * as model from '../src/domain/model';
import { MAX_PRICE } from '../src/domain/money';
import { MESSAGE_KINDS } from '../src/domain/outbox';
import { MAX_LINES } from '../src/domain/schemas';
import { stampOf } from '../src/domain/time';
import { PARTS_OF_DAY } from '../src/domain/waitlist';

const between = (min, max) => fc.integer({ min, max });
const oneOf = (values) => fc.constantFrom(...values);
const AWKWARD = [...'"\\{}[],:\'\n\r\té💈\u0001\u2028\ufeff'];
const text = (maxLength) =>
  fc.string({ unit: fc.oneof(oneOf([...'abc XYZ 019']), oneOf(AWKWARD)), maxLength });
const name = text(15).map((rest) => `N${rest}`.replace(/\s+/g, ' ').trim());
const money = fc.oneof(between(0, 9999), between(0, MAX_PRICE));
const phone = between(1e6, 9e9).map((digits) => `+${digits}`);
const day = between(0, 80_000);

const dayHours = fc.uniqueArray(between(0, 1440), { minLength: 2, maxLength: 6 }).map((times) => {
  const [open, ...rest] = times.sort((a, b) => a - b);
  const close = rest.pop();
  const breaks = [0, 2].filter((at) => at + 1 < rest.length);
  return { open, close, breaks: breaks.map((at) => ({ start: rest[at], end: rest[at + 1] })) };
});

const COLUMNS = {
  name,
  shopName: name,
  body: name,
  phone,
  ownerPhone: phone,
  price: money,
  totalPrice: between(0, MAX_LINES * MAX_PRICE),
  tip: money,
  week: fc.array(fc.option(dayHours), { minLength: 7, maxLength: 7 }),
  slotStepMin: oneOf(model.SLOT_STEPS),
  alertTime: between(0, 1439),
  messagingApp: oneOf(model.MESSAGING_APPS),
  language: oneOf(model.LANGUAGES),
  country: oneOf(['BR', 'MX', 'NP']),
  currency: oneOf(['BRL', 'JPY', 'EUR']),
  weekStart: between(0, 6),
  color: oneOf(model.BARBER_COLORS),
  commissionRate: between(0, 10_000),
  durationMin: between(100, 480),
  processingAfterMin: between(1, 40),
  processingMin: between(0, 40),
  cleanupMin: between(0, 120),
  rating: oneOf(model.RATINGS),
  snoozedUntil: day,
  start: between(0, 80_000 * 1440),
  end: between(1, 1440),
  status: oneOf(model.STATUSES),
  paymentMethod: oneOf(model.PAYMENT_METHODS),
  seriesId: fc.uuid(),
  'exceptions.kind': oneOf(['off', 'open']),
  'outbox.kind': oneOf(MESSAGE_KINDS),
  serviceIds: fc.array(fc.uuid(), { maxLength: 3 }),
  days: fc.uniqueArray(day, { minLength: 1, maxLength: 4 }).map((all) => all.sort((a, b) => a - b)),
  partOfDay: oneOf(PARTS_OF_DAY),
};

function anyValue(table, { name, type, notnull }) {
  const byType = type === 'TEXT' ? text(30) : between(0, 1);
  const stamp = name.endsWith('At') ? between(0, 4e12).map(stampOf) : undefined;
  const value = COLUMNS[`${table}.${name}`] ?? COLUMNS[name] ?? stamp ?? byType;
  return notnull ? value : fc.option(value);
}

// The rules that tie a row's columns together.
const ending = (row) => ({ ...row, end: row.start + row.end });
const SETTLE = {
  settings: (row) => ({ ...row, id: 1 }),
  barbers: (row, index) => ({ ...row, active: index === 0 || row.active }),
  clients: (row) => withSearchKeys(row.deleted ? { ...row, ...WIPED } : row),
  appointments: ending,
  exceptions: ending,
  lines: (row, position) => ({ ...row, position }),
};

/** Every table but `device`, whose facts belong to the phone. */
const tablesOf = (tx) =>
  tx.all(`SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'device'`);

export async function anyBook(tx) {
  const tables = [];
  for (const { name } of await tablesOf(tx)) {
    const columns = await tx.all(`PRAGMA table_info(${name})`);
    const references = await tx.all(`PRAGMA foreign_key_list(${name})`);
    const values = Object.fromEntries(columns.map((own) => [own.name, anyValue(name, own)]));
    // Ids count down, so that an order by id is not the order of the rows.
    const settle = (row, index) => {
      if ('id' in row) row.id = `${name}-${9 - index}`;
      for (const { from, table } of references)
        if (row[from] !== null) row[from] = `${table}-${9 - index}`;
      return SETTLE[name]?.(row, index) ?? row;
    };
    tables.push((size) => {
      const length = name === 'settings' ? 1 : size;
      const rows = fc.array(fc.record(values), { minLength: length, maxLength: length });
      return [name, rows.map((all) => all.map(settle))];
    });
  }
  return between(1, 4).chain((size) =>
    fc.record(Object.fromEntries(tables.map((table) => table(size)))),
  );
}

export async function loadEveryTable(tx, book) {
  for (const table of Object.keys(book).reverse()) await tx.run(`DELETE FROM ${table}`);
  for (const [table, rows] of Object.entries(book)) await insert(tx, table, rows);
}

/** The rows in their stored order, which lists such as the services follow. */
export async function dumpEveryTable(tx) {
  const rows = {};
  for (const { name } of await tablesOf(tx)) rows[name] = await tx.all(`SELECT * FROM ${name}`);
  return rows;
}
