import type { Random } from '../../dev/sample/random';
import { dateOf } from './reference';

const FIRST_NAMES = ['Ana', 'ANA', 'José', 'Jose', 'João', 'Kim', 'Leo', 'Mia', 'Omar', 'Zoë'];
const LAST_NAMES = ['', 'Cruz', 'Dias', 'Gil', 'Hall', 'Ito', 'Khan', 'Muñoz', 'Peña', 'Roy'];
const NOTES = ['', '', '007', 'null', `"Low" fade,\n{it's} 💈 \\ %`, '[1]', 'long'.repeat(400)];

/** Random inputs that suit the records. A share of them, `slips`, is stale or wrong on purpose. */
export function inputsFor(random: Random, book: { records; now: number }, slips: number) {
  const { pick, chance } = random;
  const int = (min, max) => min + Math.floor(random.next() * (max - min + 1));
  const list = (min, max, item) => Array.from({ length: int(min, max) }, item);
  const orWrong = (right, ...wrong) => (chance(slips) ? pick(wrong) : right);
  const orNull = (value) => (chance(0.4) ? null : value);
  // Half the picks go to the newest few, so that steps often meet on one record.
  const row = (table) => pick(book.records[table].slice(chance(0.5) ? -2 : 0));

  const any = {
    pick,
    chance,
    int,
    list,
    orWrong,
    orNull,
    row,
    flag: () => chance(0.5),
    /** Some of the fields, as an edit gives them. */
    some: (fields) => Object.fromEntries(Object.entries(fields).filter(() => chance(0.4))),
    id: (table) => orWrong(row(table)?.id ?? 'gone', 'gone'),
    ids: (table, most) => [...new Set(list(1, most, () => row(table)?.id))].filter(Boolean),
    fullName: () => `${pick(FIRST_NAMES)} ${pick(LAST_NAMES)}`.trim(),
    name: () => orWrong(any.fullName().replace(' ', pick([' ', '  '])), ' ', 'n'.repeat(61)),
    notes: () => pick(NOTES),
    phone: () => orNull(`+4474001234${int(10, 49)}`),
    price: () => orWrong(int(0, 9999), -1, 12.5),
    today: () => dateOf(book.now),
    day: (from = -3, to = 5) => any.today() + int(from, to),
    start: (...days) => any.day(...days) * 1440 + pick([0, 540, 600, 615, 720, 1020, 1410]),
    days: () => ({ from: any.day(-6, 0), to: any.day(0, 6) }),
    scope: () => ({ ...any.days(), barberId: orNull(row('barbers').id) }),
    week: () =>
      list(7, 7, () =>
        orNull({
          open: pick([0, 540]),
          close: pick([1080, 1440]),
          breaks: list(0, 1, () => ({ start: 780, end: 840 })),
        }),
      ),
    newClient: () => ({
      name: any.name(),
      phone: any.phone(),
      notes: any.notes(),
      rating: pick(['none', 'vip', 'reliable', 'problematic']),
      contactRef: orNull(`contact-${int(1, 99)}`),
    }),
    client: () => (chance(0.25) ? any.newClient() : any.id('clients')),
    lines: () =>
      list(0, 3, () => row('services'))
        .filter(Boolean)
        .map(({ id, active, ...offer }) => ({ serviceId: id, ...offer })),
  };
  return any;
}

export type Inputs = ReturnType<typeof inputsFor>;
