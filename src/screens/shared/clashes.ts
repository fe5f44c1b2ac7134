import { outsideHours } from '../../book/availability';
import { findClashes, type Clash } from '../../book/clashes';
import type { Placement } from '../../domain/busy';
import type { Booking } from '../../domain/model';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { choose } from '../../ui/ask';
import type { ToastAction } from '../../ui/toast';
import { useBook } from './book';
import { dotted, useNaming } from './naming';
import { useFormat } from './shop';
import { useReportFailure } from './write';

/** "This time is already taken by Ana (10:00–10:50)". */
export function useClashSentence(): (clash: Pick<Clash, 'taken'>) => string {
  const t = useText(pickerText);
  const naming = useNaming();
  const format = useFormat();
  return ({ taken }) =>
    t('taken', { client: naming.client(taken.client), span: format.span(taken) });
}

interface CheckOptions {
  /** Whether to list, among several placements, those outside working hours. A single one's form already shows that. */
  hours?: boolean;
  /** A third way out, such as the waitlist. */
  instead?: ToastAction;
}

/** Lists any clashes and asks. Resolves to true when the change should be saved. */
export function useClashCheck(): (
  placements: readonly Placement[],
  options?: CheckOptions,
) => Promise<boolean> {
  const t = useText(pickerText);
  const book = useBook();
  const naming = useNaming();
  const sentence = useClashSentence();
  const reportFailure = useReportFailure();

  return async (placements, { hours = true, instead } = {}) => {
    if (placements.length === 0) return true;
    const several = placements.length > 1;
    const found = await Promise.all([
      book.read(findClashes, placements),
      book.read(outsideHours, several && hours ? placements : []),
    ]).catch(reportFailure);
    if (!found) return false;
    const [clashes, closed] = found;
    if (clashes.length + closed.length === 0) return true;
    const which = ({ start, client }: Placement & Partial<Pick<Booking, 'client'>>): string =>
      several
        ? `${dotted(client !== undefined && naming.client(client), naming.dateAndTime(start))}: `
        : '';
    const answer = await choose({
      title: t(closed.length > 0 ? 'beforeSaving' : 'clashTitle'),
      lines: [
        ...clashes.map((clash) => which(clash.placement) + sentence(clash)),
        ...closed.map((placement) => which(placement) + t('outsideHours')),
      ],
      answers: [
        { label: t('saveAnyway'), value: 'save' },
        { label: t('change'), value: 'change' },
        ...(instead ? [{ label: instead.label, value: 'instead' }] : []),
      ],
    });
    if (answer === 'instead') await instead?.onPress();
    return answer === 'save';
  };
}
