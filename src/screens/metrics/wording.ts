import { useMemo } from 'react';
import type { Rate } from '../../domain/model';
import type { Money } from '../../domain/money';
import type { Period } from '../../domain/periods';
import { partsOf, startOfMonth, type DayRange } from '../../domain/time';
import { capitalised, type Format } from '../../i18n/format';
import { metricsText } from '../../i18n/text/metrics';
import type { Translate } from '../../i18n/translate';
import { useText } from '../../i18n/use-text';
import { useToday } from '../shared/clock';
import { useFormat } from '../shared/shop';

interface Wording {
  /** "11–17 Jan" or "25 Jan – 7 Feb", with the year when it does not end in this one. */
  days(range: DayRange): string;
  /** "January 2027", "Q1 2027", "2027", or else its days. */
  period(period: Period): string;
  /** The same, to open a line. */
  title(period: Period): string;
  /** "1,603 appointments" */
  counted(key: 'doneCount' | 'timesCount' | 'visitCount' | 'returningCount', count: number): string;
  /** "12.5%", or a dash when there is nothing to divide by. */
  share(part: number, whole: number): string;
  /** "+50%", or a dash when the previous figure is zero. */
  change(current: Money, previous: Money): string;
  /** "40% of £38.00" */
  commission(rate: Rate | null, revenue: Money): string;
}

const NO_FIGURE = '—';

function createWording(
  t: Translate<typeof metricsText>,
  format: Format,
  thisYear: number,
): Wording {
  const percent = (value: number): string => t('percent', { value: format.number(value) });

  const self: Wording = {
    days({ from, to }) {
      const last = format.day(to, partsOf(to).year === thisYear ? 'dayMonth' : 'withYear');
      if (from === to) return last;
      if (startOfMonth(to) <= from) return last.replace(/\d+/, `${partsOf(from).date}–$&`);
      return `${format.day(from, to - from < 365 ? 'dayMonth' : 'withYear')} – ${last}`;
    },

    period(period) {
      const { year, month } = partsOf(period.from);
      if (period.unit === 'year') return String(year);
      if (period.unit === 'quarter') return t('quarterOf', { quarter: (month + 2) / 3, year });
      if (period.unit === 'month') return format.day(period.from, 'monthYear');
      return self.days(period);
    },

    title: (period) => capitalised(self.period(period)),

    counted: (key, count) => t(key, { count, number: format.number(count) }),

    share: (part, whole) =>
      whole === 0 ? NO_FIGURE : percent(Math.round((part * 1000) / whole) / 10),

    change(current, previous) {
      const size = self.share(Math.abs(current - previous), previous);
      if (previous === 0 || current === previous) return size;
      return `${current > previous ? '+' : '−'}${size}`;
    },

    commission: (rate, revenue) =>
      rate === null
        ? t('noRate', { amount: format.money(revenue) })
        : t('partOf', { part: percent(rate / 100), whole: format.money(revenue) }),
  };
  return self;
}

export function useWording(): Wording {
  const t = useText(metricsText);
  const format = useFormat();
  const { year } = partsOf(useToday());
  return useMemo(() => createWording(t, format, year), [t, format, year]);
}
