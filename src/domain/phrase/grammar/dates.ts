import { partsOf, startOfMonth, type Day } from '../../time';
import { dayInMonth, dayOfMonthFrom, pickInMonth, weekdayFrom } from '../calendar';
import { LOSES_TIES, RELUCTANT, rule, type Calendar, type Rule } from '../rules';
import type { DateSaid, Numeral, Values } from '../terms';

type Month = Values['month'];
type DayOfMonth = Values['dayOfMonth'];

const asDay = (number: Numeral, form: DayOfMonth['form']): DayOfMonth | false =>
  number.value >= 1 && number.value <= 31 && number.digits <= 2 && { ...number, form };

const within = (month: Month, today: Day, pick: (first: Day) => Day): DateSaid => ({
  day: pickInMonth(month, today, pick),
  by: 'month',
});

export const dateIn = (month: Month, date: number, { today }: Calendar): DateSaid =>
  within(month, today, (first) => dayInMonth(first, date));

/** Reads two numbers in the country's order, or in the other if only that makes a date. */
function numeric(
  a: number,
  b: number,
  year: number | undefined,
  calendar: Calendar,
): DateSaid | false {
  const [month, date] = b > 12 || (calendar.monthFirst && a <= 12) ? [a, b] : [b, a];
  return (
    month >= 1 && month <= 12 && date >= 1 && date <= 31 && dateIn({ month, year }, date, calendar)
  );
}

const comingDay = ({ value }: DayOfMonth, { today }: Calendar, unsure = false): DateSaid => ({
  day: dayOfMonthFrom(today, value),
  by: 'dayOfMonth',
  unsure,
});

/** "The one", "the first" and "the second" are said of many things. */
const isEveryday = ({ value, digits, form }: DayOfMonth): boolean =>
  digits === 0 && value <= { cardinal: 1, ordinal: 2, labelled: 0 }[form];

/** Only a year close by, since "March 5 2030" is half past eight. */
const nearYear = (year: number, { today }: Calendar): number | false =>
  Math.abs(year - partsOf(today).year) <= 1 && year;

export const DATE_RULES: Rule[] = [
  // 14, 14th, día 14
  rule('dayOfMonth', ['number'], ([number]) => asDay(number, 'cardinal')),
  rule('dayOfMonth', ['nth', 'day?'], ([nth]) => asDay(nth, 'ordinal')),
  rule(
    'dayOfMonth',
    ['day', 'dayOfMonth'],
    ([, day]) => !day.pause && asDay(day, 'labelled'),
    LOSES_TIES,
  ),

  rule('year', ['number'], ([{ value }], calendar) => nearYear(value, calendar)),
  rule('year', ['twoThousand', 'and?', 'number'], ([, , { value }]) => value < 100 && 2000 + value),
  rule('year', ['cardinal', 'number'], ([century, { value }], calendar) =>
    nearYear(century * 100 + value, calendar),
  ),

  rule('month', ['monthName'], ([month]) => ({ month })),
  rule('month', ['monthName', 'of?', 'year'], ([month, , year]) => ({ month, year })),
  rule('month', ['year', 'monthName'], ([year, month]) => ({ month, year })),
  rule('month', ['monthsAhead'], ([ahead], { today }) => partsOf(startOfMonth(today, ahead))),

  // the 14th, el 14, the first, día 14, 14th
  rule(
    'date',
    ['the', 'dayOfMonth'],
    ([, day], calendar) => !isEveryday(day) && comingDay(day, calendar),
    LOSES_TIES,
  ),
  rule(
    'date',
    ['the', 'dayOfMonth'],
    ([, day], calendar) => day.form === 'ordinal' && comingDay(day, calendar, true),
    2 * RELUCTANT,
  ),
  rule(
    'date',
    ['dayOfMonth'],
    ([day], calendar) =>
      day.form !== 'cardinal' &&
      !isEveryday(day) &&
      comingDay(day, calendar, day.form === 'ordinal'),
  ),

  // 5 de julio, 5th July. In "el 5 Julio" and "Julio el 5", a client of that name comes first.
  rule(
    'date',
    ['dayOfMonth', 'of?', 'month'],
    ([day, of, month], calendar) =>
      (of !== undefined || day.form === 'ordinal') && dateIn(month, day.value, calendar),
  ),
  rule(
    'date',
    ['dayOfMonth', 'month'],
    ([day, month], calendar) => dateIn(month, day.value, calendar),
    RELUCTANT,
  ),
  rule(
    'date',
    ['month', 'the?', 'dayOfMonth'],
    ([month, the, day], calendar) =>
      (day.form === 'ordinal' || (day.form === 'cardinal' && !the)) &&
      dateIn(month, day.value, calendar),
  ),
  rule(
    'date',
    ['month', 'the?', 'the?', 'dayOfMonth'],
    ([month, , , day], calendar) => dateIn(month, day.value, calendar),
    RELUCTANT,
  ),
  rule(
    'date',
    ['monthName', 'the?', 'dayOfMonth', 'of?', 'sign?', 'year'],
    ([month, , day, , , year], calendar) => dateIn({ month, year }, day.value, calendar),
  ),
  // 14-Mar-27
  rule('date', ['dayOfMonth', 'monthName', 'number'], ([day, month, { value }], calendar) => {
    const year = nearYear(2000 + value, calendar);
    return year !== false && dateIn({ month, year }, day.value, calendar);
  }),
  // 24 del 9
  rule(
    'date',
    ['dayOfMonth', 'of', 'number'],
    ([day, , { value }], calendar) =>
      !isEveryday(day) &&
      value >= 1 &&
      value <= 12 &&
      dateIn({ month: value }, day.value, calendar),
    LOSES_TIES,
  ),
  rule('date', ['holiday'], ([date], calendar) =>
    dateIn({ month: Math.floor(date / 100) }, date % 100, calendar),
  ),

  // 24/9, 24/9/27, 2027-09-24
  rule(
    'date',
    ['day?', 'number', 'sign', 'number'],
    ([, a, sign, b], calendar) => sign !== ':' && numeric(a.value, b.value, undefined, calendar),
  ),
  rule(
    'date',
    ['day?', 'number', 'sign', 'number', 'sign', 'number'],
    ([, a, sign, b, again, c], calendar) => {
      const yearFirst = a.digits === 4;
      const year = yearFirst ? a.value : c.value + (c.digits === 2 ? 2000 : 0);
      if (sign === ':' || sign !== again || year < 2000 || year > 2099) return false;
      return yearFirst
        ? numeric(b.value, c.value, year, { ...calendar, monthFirst: true })
        : numeric(a.value, b.value, year, calendar);
    },
  ),

  // the first Friday of July, the last Friday of July, the last day of July
  rule(
    'date',
    ['nth', 'weekday', 'of', 'month'],
    ([{ value }, weekday, , month], { today }) =>
      value <= 5 && within(month, today, (first) => weekdayFrom(first, weekday) + (value - 1) * 7),
  ),
  rule('date', ['last', 'weekday', 'of', 'month'], ([, weekday, , month], { today }) =>
    within(month, today, (first) => weekdayFrom(startOfMonth(first, 1) - 7, weekday)),
  ),
  rule('date', ['last', 'day', 'of', 'month'], ([, , , month], { today }) =>
    within(month, today, (first) => startOfMonth(first, 1) - 1),
  ),

  // the first of the month, the last day of the month
  rule(
    'date',
    ['dayOfMonth', 'of', 'unit'],
    ([day, , unit], calendar) => unit === 'month' && comingDay(day, calendar),
  ),
  rule(
    'date',
    ['last', 'day', 'of', 'unit'],
    ([, , , unit], { today }) => unit === 'month' && { day: startOfMonth(today, 1) - 1 },
  ),

  // el próximo día 20
  rule('date', ['next', 'date'], ([, date]) => date.by === 'dayOfMonth' && date),
  rule('date', ['the', 'date'], ([, date]) => ({ ...date, unsure: false })),
  // Friday or Saturday
  rule('date', ['date', 'or', 'date'], ([first]) => first),
];
