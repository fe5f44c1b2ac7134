import type { Unit } from '../languages/table';
import { rule, type Rule } from '../rules';
import type { Numeral, Values } from '../terms';

type Length = Values['length'];

const UNITS: Record<Unit, [keyof Length, number]> = {
  minute: ['minutes', 1],
  hour: ['minutes', 60],
  day: ['days', 1],
  week: ['days', 7],
  fortnight: ['days', 14],
  month: ['months', 1],
  year: ['months', 12],
};

function lengthOf(count: number, unit: Unit): Length {
  const [field, size] = UNITS[unit];
  return { minutes: 0, days: 0, months: 0, [field]: count * size };
}

const spelt = (value: number): Numeral => ({ value, digits: 0 });

const compound = (tens: number, units: number, least = 20): Numeral | false =>
  tens >= least && tens % 10 === 0 && units > 0 && units < 10 && spelt(tens + units);

export const NUMBER_RULES: Rule[] = [
  rule('number', ['cardinal'], ([value]) => spelt(value)),
  // twenty five, treinta y cinco
  rule('number', ['cardinal', 'plus?', 'cardinal'], ([tens, , units]) => compound(tens, units)),

  rule('nth', ['ordinal'], ([value]) => spelt(value)),
  // 21st, twenty first, décimo terceiro
  rule('nth', ['number', 'ordinalMark'], ([number]) => number),
  rule('nth', ['cardinal', 'ordinal'], ([tens, units]) => compound(tens, units)),
  rule('nth', ['ordinal', 'ordinal'], ([tens, units]) => compound(tens, units, 10)),

  // three days, a week, half an hour
  rule('length', ['number', 'unit'], ([{ value }, unit]) => value < 400 && lengthOf(value, unit)),
  rule('length', ['article', 'unit'], ([, unit]) => lengthOf(1, unit)),
  rule('length', ['couple', 'unit'], ([, unit]) => lengthOf(2, unit)),
  rule(
    'length',
    ['fraction', 'of?', 'article?', 'unit'],
    ([minutes, , , unit]) => unit === 'hour' && lengthOf(minutes, 'minute'),
  ),
  // an hour and a half, two weeks and a day
  rule(
    'length',
    ['length', 'and', 'fraction'],
    ([{ minutes }, , more]) => minutes > 0 && lengthOf(minutes + more, 'minute'),
  ),
  rule('length', ['length', 'and?', 'length'], ([a, , b]) => ({
    minutes: a.minutes + b.minutes,
    days: a.days + b.days,
    months: a.months + b.months,
  })),
];
