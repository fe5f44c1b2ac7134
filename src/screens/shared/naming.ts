import { useMemo } from 'react';
import type { Booking, Line } from '../../domain/model';
import { dayOf, partsOf, type Day, type WallTime } from '../../domain/time';
import { capitalised } from '../../i18n/format';
import { useText } from '../../i18n/use-text';
import { useToday } from './clock';
import { useFormat } from './shop';

interface Naming {
  /** The name, "Walk-in" or "Deleted client". */
  client(client: Pick<NonNullable<Booking['client']>, 'name' | 'deleted'> | null): string;
  services(lines: readonly Pick<Line, 'name'>[]): string;
  /** "Thu 14 Jan", or with the year when it is not this one. */
  date(day: Day): string;
  /** "Today", "Tomorrow" or "Yesterday", if it is one of those. */
  nearDay(day: Day): string | undefined;
  /** The near day's word, or else the date. */
  day(day: Day): string;
  /** "Thu 14 Jan, 10:00" */
  dateAndTime(moment: WallTime): string;
  /** "Tomorrow, 10:00" */
  dayAndTime(moment: WallTime): string;
}

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function useNaming(): Naming {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  return useMemo(() => {
    const date: Naming['date'] = (day) =>
      capitalised(
        format.day(day, partsOf(day).year === partsOf(today).year ? 'short' : 'withYear'),
      );
    const nearDay: Naming['nearDay'] = (day) => {
      const key = NEAR_DAYS[day - today + 1];
      return key && t(key);
    };
    const day: Naming['day'] = (own) => nearDay(own) ?? date(own);
    return {
      client: (client) => (client?.deleted ? t('deletedClient') : (client?.name ?? t('walkIn'))),
      services: (lines) => lines.map(({ name }) => name).join(' + ') || t('noService'),
      date,
      nearDay,
      day,
      dateAndTime: (moment) => `${date(dayOf(moment))}, ${format.time(moment)}`,
      dayAndTime: (moment) => `${day(dayOf(moment))}, ${format.time(moment)}`,
    };
  }, [t, format, today]);
}

/** Joins the parts that are there with middle dots. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
