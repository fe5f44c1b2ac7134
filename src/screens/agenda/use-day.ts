import { readAgenda, type Agenda } from '../../book/agenda';
import { shortestService } from '../../domain/lines';
import type { Day } from '../../domain/time';
import { useRead } from '../shared/book';
import { useShop } from '../shared/shop';

export interface DayProps {
  day: Day;
  /** The agenda's barber filter. Null is everyone. */
  barberId: string | null;
}

/** The header, the toolbar and the page all share this one read. */
export const useDay = ({ day, barberId }: DayProps): Agenda | undefined =>
  useRead(readAgenda, { from: day, to: day, barberId });

/** The shortest gap worth showing. */
export function useUsableMin(): number {
  const { services, settings } = useShop();
  return shortestService(services)?.durationMin ?? settings.slotStepMin;
}
