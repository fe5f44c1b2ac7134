// Each kind of value in a backup, both ways: how SQLite writes it, and how it is read back.
import * as v from 'valibot';
import type { Week } from '../../domain/hours';
import { MAX_PRICE } from '../../domain/money';
import * as rules from '../../domain/schemas';
import { parseIsoDay, parseIsoTime, parseIsoWall, stampOf, type Stamp } from '../../domain/time';

type Schema<Value> = v.GenericSchema<unknown, Value>;

export interface Field<Value = unknown> {
  /** Checks a value from the file, and gives it in the form that the book stores. */
  read: Schema<Value>;
  /** The SQL for the file's value, given the field's name, which is also its column's. */
  write(column: string): string;
}

export const plain = <Value>(read: Schema<Value>): Field<Value> => ({
  read,
  write: (column) => column,
});

/** For a field that is not named as its column is. */
export const from = <Value>(column: string, field: Field<Value>): Field<Value> => ({
  ...field,
  write: () => field.write(column),
});

export const orElse = <Value>(field: Field<Value>, fallback: unknown): Field<Value> => ({
  ...field,
  read: v.nullish(field.read, fallback) as Schema<Value>,
});

export const orNull = <Value>(field: Field<Value>): Field<Value | null> => orElse(field, null);

const parsed = <Value>(parse: (text: string) => unknown, rule: Schema<Value>): Schema<Value> =>
  v.pipe(v.string(), v.transform(parse), rule);

// SQLite would alter a NUL or half an emoji, and two ids could then become one.
export const id = plain(v.pipe(v.string(), v.regex(/^[^\0\ud800-\udfff]{1,128}$/)));

/** It must equal an id that has been checked already. */
export const reference = plain(v.string());

export const flag: Field<boolean> = {
  read: v.boolean(),
  write: (column) => `json(iif(${column}, 'true', 'false'))`,
};

export const phone = orNull(plain(parsed((text) => text || null, v.nullable(rules.phone))));

// A sum made elsewhere can be a hair off, as 0.1 + 0.2 is. A third decimal is still refused.
const hundredths = (value: number): number => Math.round(value * 1e6) / 1e4;

const amount = (rule: v.GenericSchema<number>): Field<number> => ({
  read: v.pipe(v.number(), v.transform(hundredths), rule),
  write: (column) => `iif(${column} % 100, ${column} / 100.0, ${column} / 100)`,
});

export const money = amount(rules.price);
export const total = amount(rules.whole(0, rules.MAX_LINES * MAX_PRICE, 'badPrice'));

export const wallTime: Field<number> = {
  read: parsed(
    (text) =>
      parseIsoWall(text) ?? parseIsoWall(text.replace(/[T ](\d\d:\d\d)(:00(\.0+)?)?$/, 'T$1')),
    v.number(),
  ),
  // Quicker than strftime, which shows in a large export.
  write: (column) => `replace(substr(datetime(${column} * 60, 'unixepoch'), 1, 16), ' ', 'T')`,
};

export const day: Field<number> = {
  read: parsed(parseIsoDay, v.number()),
  write: (column) => `date(${column} * 86400, 'unixepoch')`,
};

export const timeOfDay: Field<number> = {
  read: parsed(parseIsoTime, v.number()),
  write: (column) => `printf('%02d:%02d', (${column}) / 60, (${column}) % 60)`,
};

const AS_STORED = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const ISO = /^([12]\d{3}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+-]\d\d):?(\d\d))?$/;

function parseStamp(text: string): Stamp | null {
  if (AS_STORED.test(text)) return Number.isNaN(Date.parse(text)) ? null : text;
  // Stamps are UTC, so one with no zone must not be read in the phone's.
  const [, date, time, hours = '+00', minutes = '00'] = ISO.exec(text) ?? [];
  const instant = date ? Date.parse(`${date}T${time}${hours}:${minutes}`) : NaN;
  return Number.isNaN(instant) ? null : stampOf(instant);
}

export const stamp = plain(parsed(parseStamp, v.string()));

/** A column that holds a JSON list. */
export const listOf = <Item, Value>(
  item: Field<Item>,
  rule: v.GenericSchema<Item[], Value>,
): Field<Value> => ({
  read: v.pipe(v.array(item.read), rule),
  write: (column) =>
    `json((SELECT json_group_array(${item.write('item.value')}) FROM json_each(${column}) item))`,
});

const DAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

type ByDay<Value> = Partial<Record<(typeof DAY_NAMES)[number], Value | null>>;
type Times = [number, number];

const times = (first: string, second: string): Field<Times> => ({
  read: v.strictTuple([timeOfDay.read, timeOfDay.read]),
  write: (json) =>
    `json_array(${[first, second].map((key) => timeOfDay.write(`${json} ->> '${key}'`)).join()})`,
});

const byDay = <Value>(field: Field<Value>): Field<ByDay<Value>> => ({
  read: v.pipe(
    v.custom<object>((value) => !Array.isArray(value)) as Schema<ByDay<unknown>>,
    v.record(v.picklist(DAY_NAMES), v.nullable(field.read)),
  ) as Schema<ByDay<Value>>,
  write: () =>
    `json((SELECT json_group_object('${JSON.stringify(DAY_NAMES)}' ->> day.key,
       json(iif(day.type = 'null', NULL, ${field.write('day.value')})))
     FROM json_each(week) day HAVING week IS NOT NULL))`,
});

// The column `week` is split in two, since the format's `workHours` has no room for breaks.
export const workHours = byDay(times('open', 'close'));
export const breaks = orNull(
  byDay(from(`day.value -> 'breaks'`, listOf<Times, Times[]>(times('start', 'end'), v.any()))),
);

export const weekOf = (hours: ByDay<Times>, pauses: ByDay<Times[]> | null): Week =>
  DAY_NAMES.map((name) => {
    const open = hours[name];
    const own = (pauses?.[name] ?? []).map(([start, end]) => ({ start, end }));
    return open ? { open: open[0], close: open[1], breaks: own } : null;
  });
