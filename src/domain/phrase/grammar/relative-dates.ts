import { partsOf, startOfWeek, weekdayOf, type Day } from '../../time';
import { dayOfMonthFrom, shifted, weekdayFrom } from '../calendar';
import { LOSES_TIES, RELUCTANT, rule, WINS_TIES, type Rule } from '../rules';
import type { DateSaid, Values } from '../terms';

type Length = Values['length'];

// A "Friday the 12th" further off than this is more likely a slip of the tongue.
const NEAR_DAYS = 62;

const after = (day: Day, length: Length, direction = 1): DateSaid | false =>
  length.minutes === 0 && { day: shifted(day, length, direction) };

const weeksOn = (today: Day, { days }: Length, weekday: number): DateSaid | false =>
  days > 0 && days % 7 === 0 && { day: startOfWeek(today, 0) + days + weekday };

function weekdayThe(weekday: number, date: number, today: Day): DateSaid {
  const day = dayOfMonthFrom(today, date, weekday);
  return { day, odd: !(day - today <= NEAR_DAYS) };
}

function onWeekday(weekday: number, date: DateSaid, today: Day): DateSaid | false {
  if (date.by === 'dayOfMonth') return weekdayThe(weekday, partsOf(date.day).date, today);
  return date.by !== 'weekday' && { ...date, odd: weekdayOf(date.day) !== weekday };
}

const agreed = (date: DateSaid | false): DateSaid | false => date && !date.odd && date;

export const RELATIVE_DATE_RULES: Rule[] = [
  rule('date', ['daysAhead'], ([ahead], { today }) => ({ day: today + ahead })),
  // tomorrow week, de hoy en ocho
  rule('date', ['daysAhead', 'daysOn'], ([ahead, more], { today }) => ({
    day: today + ahead + more,
  })),
  // tonight, tomorrow morning, the morning of the 5th
  rule('date', ['partOfToday'], ([part], { today }) => ({ day: today, part })),
  rule('date', ['date', 'part'], ([date, part]) => ({ ...date, part }), LOSES_TIES),
  rule('date', ['part', 'of', 'date'], ([part, , date]) => ({ ...date, part }), RELUCTANT),

  // Friday, this Friday, next Friday, el viernes que viene, Friday after next, last Friday
  rule('date', ['weekday'], ([weekday], { today }) => ({
    day: weekdayFrom(today, weekday),
    by: 'weekday',
  })),
  rule('date', ['this', 'weekday'], ([, weekday], { today }) => ({
    day: weekdayFrom(today, weekday),
  })),
  rule('date', ['next', 'weekday'], ([, weekday], { today }) => ({
    day: weekdayFrom(today + 1, weekday),
    by: 'weekday',
  })),
  rule(
    'date',
    ['weekday', 'next'],
    ([weekday], { today }) => ({ day: weekdayFrom(today + 1, weekday), by: 'weekday' }),
    LOSES_TIES,
  ),
  rule('date', ['weekday', 'daysOn'], ([weekday, more], { today }) => ({
    day: weekdayFrom(today + 1, weekday) + more,
  })),
  rule('date', ['last', 'weekday'], ([, weekday], { today }) => ({
    day: weekdayFrom(today - 7, weekday),
  })),

  // Friday the 12th, tomorrow Friday
  rule('date', ['weekday', 'next?', 'date'], ([weekday, , date], { today }) =>
    agreed(onWeekday(weekday, date, today)),
  ),
  rule('date', ['date', 'weekday'], ([date, weekday], { today }) =>
    agreed(onWeekday(weekday, date, today)),
  ),
  rule(
    'date',
    ['weekday', 'date'],
    ([weekday, date], { today }) => date.by !== undefined && onWeekday(weekday, date, today),
    RELUCTANT,
  ),
  // "El sábado 12" and "Monday 21" are dates. "Saturday 12" is noon, unless another time is said.
  rule(
    'date',
    ['the?', 'weekday', 'dayOfMonth'],
    ([the, weekday, { value, form }], { today }) =>
      (the !== undefined || value > 12 || form === 'ordinal') &&
      agreed(weekdayThe(weekday, value, today)),
  ),
  rule(
    'date',
    ['weekday', 'dayOfMonth'],
    ([weekday, { value }], { today }) => {
      const date = weekdayThe(weekday, value, today);
      return (value > 12 || date.day - today <= 21) && date;
    },
    RELUCTANT,
  ),

  // in two weeks, two weeks from now, a week from Friday, a week today, the day after tomorrow
  rule('date', ['in', 'length', 'later?'], ([, length], { today }) => after(today, length)),
  rule('date', ['length', 'later'], ([length], { today }) => after(today, length)),
  rule('date', ['in?', 'length', 'after', 'date'], ([, length, , { day }]) => after(day, length)),
  rule(
    'date',
    ['length', 'daysAhead'],
    ([length, ahead], { today }) => length.days % 7 === 0 && after(today + ahead, length),
  ),
  // a week Monday
  rule(
    'date',
    ['length', 'weekday'],
    ([length, weekday], { today }) =>
      length.days === 7 && after(weekdayFrom(today, weekday), length),
  ),
  // "De hoje a três dias" holds no three o'clock.
  rule(
    'date',
    ['between', 'date', 'until', 'length'],
    ([, { day }, , length]) => after(day, length),
    1,
  ),
  rule('date', ['daysAhead', 'in', 'length'], ([ahead, , length], { today }) =>
    after(today + ahead, length),
  ),
  rule('date', ['length', 'before', 'date'], ([length, , { day }]) => after(day, length, -1)),
  rule('date', ['day', 'after', 'date'], ([, , { day }]) => ({ day: day + 1 })),
  rule('date', ['day', 'before', 'date'], ([, , { day }]) => ({ day: day - 1 })),
  // Friday in two weeks, in two weeks on Friday, three Fridays from now
  rule('date', ['weekday', 'in', 'length'], ([weekday, , length], { today }) =>
    weeksOn(today, length, weekday),
  ),
  rule(
    'date',
    ['in', 'length', 'the?', 'weekday'],
    ([, length, , weekday], { today }) => weeksOn(today, length, weekday),
    WINS_TIES,
  ),
  rule(
    'date',
    ['in?', 'number', 'weekday', 'later?'],
    ([ahead, { value }, weekday, later], { today }) =>
      (ahead ?? later) !== undefined &&
      value <= 52 && { day: weekdayFrom(today + 1, weekday) + (value - 1) * 7 },
  ),
];
