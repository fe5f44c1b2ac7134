import { isAllDay } from '../../domain/import/calendar';
import type { Span } from '../../domain/spans';
import { dayOf } from '../../domain/time';
import { dotted, useNaming } from '../shared/naming';
import { useFormat } from '../shared/shop';

/** An event's day and hours, or the days of an all-day one. */
export function useWhen(): (span: Span) => string {
  const { date } = useNaming();
  const format = useFormat();
  return (span) =>
    isAllDay(span)
      ? [...new Set([dayOf(span.start), dayOf(span.end - 1)])].map(date).join(' – ')
      : dotted(date(dayOf(span.start)), format.span(span));
}
