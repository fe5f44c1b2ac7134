import assert from 'node:assert/strict';

// These two have keys that say all there is to say of their order. The rest keep the order of entry.
const SORTED_BY = {
  lines: (a, b) => byAppointment(a, b) || a.position - b.position,
  outbox: byAppointment,
};

function byAppointment({ appointmentId: a }, { appointmentId: b }) {
  return Number(a > b) - Number(a < b);
}

const inOrder = (table, rows) => (SORTED_BY[table] ? [...rows].sort(SORTED_BY[table]) : rows);

/** Gives a function that reads every table straight from SQLite, past the app's queue. */
export function tableReader(raw) {
  const names = raw.prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`).pluck().all();
  const selects = names.map((name) => [name, raw.prepare(`SELECT * FROM ${name}`)]);
  return () =>
    Object.fromEntries(selects.map(([name, select]) => [name, inOrder(name, select.all())]));
}

function stored(value = null) {
  if (typeof value === 'boolean') return Number(value);
  return value !== null && typeof value === 'object' ? JSON.stringify(value) : value;
}

/** Goes by the book's own tables and columns, so one that the reference lacks is a failure. */
export function assertSameRecords(actual, expected) {
  for (const table in actual) {
    const wanted = inOrder(table, expected[table]);
    assert.equal(actual[table].length, wanted.length, `${table} should have ${wanted.length} rows`);
    actual[table].forEach((row, index) => {
      for (const column in row) {
        const value = stored(wanted[index][column]);
        if (row[column] !== value)
          assert.fail(`${table}[${index}].${column} is ${row[column]}, and should be ${value}`);
      }
    });
  }
}
