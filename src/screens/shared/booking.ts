import { useState } from 'react';
import { bookAppointment } from '../../book/appointments';
import { bookSeries } from '../../book/series';
import type { Placement } from '../../domain/busy';
import { totalDuration } from '../../domain/lines';
import type { Line } from '../../domain/model';
import { repeatStarts, type Repeat } from '../../domain/repeats';
import type { Draft } from '../../domain/schemas';
import { dayOf } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import type { ToastAction } from '../../ui/toast';
import { useTrack } from './analytics';
import { useClashCheck } from './clashes';
import { useToday } from './clock';
import { useNaming } from './naming';
import { usePorts } from './ports';
import { useFormat, useShop } from './shop';
import { useWrite } from './write';

/** Where an appointment with those services would stand. */
export function usePlacement(): (
  draft: Omit<Placement, 'end'> & Pick<Draft, 'lengthMin'>,
) => Placement {
  const { slotStepMin } = useShop().settings;
  return ({ id, barberId, start, lines, lengthMin = slotStepMin }) => ({
    id,
    barberId,
    start,
    lines,
    end: start + totalDuration(lines, lengthMin),
  });
}

interface BookOptions {
  /** The client, as the confirmation names them. */
  name: string;
  repeat?: Repeat | null;
  /** A third answer to a clash. */
  instead?: ToastAction;
}

/** Books after the clash check, once however often the screen asks. Resolves to true if saved. */
export function useBookOnce(): (
  draft: Draft & { lines: Line[] },
  options: BookOptions,
) => Promise<boolean> {
  const t = useText(bookingText);
  const write = useWrite();
  const track = useTrack();
  const today = useToday();
  const format = useFormat();
  const naming = useNaming();
  const place = usePlacement();
  const checkClashes = useClashCheck();
  const [id] = useState(usePorts().system.newId);

  return async (draft, { name, repeat, instead }) => {
    const repeated = repeat && repeatStarts(draft.start, repeat, today);
    // A repeat that cannot be is left for the command to refuse.
    const starts = typeof repeated === 'string' ? [] : (repeated ?? [draft.start]);
    const placements = starts.map((start) => place({ ...draft, id, start }));
    if (!(await checkClashes(placements, { instead }))) return false;

    const { start } = draft;
    const time = dayOf(start) === today ? format.time(start) : naming.dateAndTime(start);
    const done = repeat
      ? t('bookedMany', { count: starts.length })
      : t('bookedFor', { client: name, time });
    const saved = repeat
      ? await write(bookSeries, { ...draft, id, repeat }, { done, adds: true })
      : await write(bookAppointment, { ...draft, id }, { done, adds: true });
    if (saved) track({ name: 'appointment_created', count: starts.length });
    return saved !== null;
  };
}
