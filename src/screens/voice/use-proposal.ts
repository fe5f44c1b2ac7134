import { useState } from 'react';
import { readProfile } from '../../book/habits';
import { judgeRequest, type Verdict } from '../../book/requests';
import { linesFor } from '../../domain/lines';
import type { Line } from '../../domain/model';
import type { Phrase } from '../../domain/phrase/parse';
import { at } from '../../domain/time';
import { useRead } from '../shared/book';
import { useToday } from '../shared/clock';
import { useShop } from '../shared/shop';

type Fields = Pick<Phrase, 'client' | 'day' | 'time' | 'serviceIds' | 'barberId'>;

/** The booking as it stands: what was said, what the owner fixed, and what the book adds. */
export interface Proposal extends Omit<Fields, 'serviceIds'> {
  lines: Line[];
  /** The services come from the client's habits. */
  isUsual: boolean;
  phone: string | null;
  /** Who can take it, if the time is free. */
  freeBarberId: string | null;
  /** Set when there is a day, and its time is not free or was not said. */
  obstacle: Verdict | null;
  fix(change: Partial<Fields>): void;
}

// Where to look for free times when a message says only "Friday afternoon".
const MIDDLE_HOUR = { morning: 10, noon: 13, afternoon: 16, evening: 18, night: 20 };

/** A fix lasts until the words say something else about that field, or are cleared. */
function useFixes(phrase: Phrase | null): [Partial<Fields>, Proposal['fix']] {
  const [state, setState] = useState<{ over: Phrase | null; fixes: Partial<Fields> }>({
    over: phrase,
    fixes: {},
  });
  const holds = (field: keyof Fields): boolean =>
    JSON.stringify(phrase?.[field]) === JSON.stringify(state.over?.[field]);
  const fixes = Object.fromEntries(
    Object.entries(state.fixes).filter(([field]) => holds(field as keyof Fields)),
  );
  if (phrase !== state.over) setState({ over: phrase, fixes });
  return [fixes, (change) => setState((old) => ({ ...old, fixes: { ...old.fixes, ...change } }))];
}

export function useProposal(phrase: Phrase | null): Proposal | null {
  const { services } = useShop();
  const today = useToday();
  const [fixes, fix] = useFixes(phrase);
  const {
    client = null,
    time = null,
    barberId = null,
    serviceIds = [],
    ...rest
  } = { ...phrase, ...fixes };
  const day = rest.day ?? (fixes.time === undefined ? null : today);

  const profile = useRead(readProfile, client?.kind === 'known' ? client.id : '');
  const wantsUsual = !fixes.serviceIds && (phrase?.usual || serviceIds.length === 0);
  const usualIds = (wantsUsual && profile?.usual?.serviceIds) || [];
  const lines = linesFor([...new Set([...usualIds, ...serviceIds])], services);

  const start = at(day ?? today, time ?? MIDDLE_HOUR[phrase?.part ?? 'morning'] * 60);
  const verdict = useRead(
    judgeRequest,
    { start, lines, barberId, usualBarberId: profile?.usual?.barberId },
    { follows: 'clock', keepPrevious: true, enabled: day !== null },
  );

  const known = day === null ? undefined : verdict;
  const isFree = time !== null && known?.state === 'free';

  return (
    phrase && {
      client,
      day,
      time,
      barberId,
      lines,
      fix,
      isUsual: usualIds.length > 0,
      phone: profile?.phone ?? null,
      freeBarberId: isFree ? known.barberId : null,
      obstacle: isFree ? null : (known ?? null),
    }
  );
}
