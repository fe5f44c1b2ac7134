import type { Usual } from '../../domain/habits';
import { linesFor } from '../../domain/lines';
import type { ClientSummary, Line, Shop } from '../../domain/model';
import type { Repeat } from '../../domain/repeats';
import type { Day, TimeOfDay } from '../../domain/time';

export interface FormValues {
  client: ClientSummary | null;
  /** What is typed in the search, which is also a new client's name. */
  text: string;
  isNewClient: boolean;
  phone: string;
  day: Day;
  /** Null follows the day's first free time. */
  time: TimeOfDay | null;
  barberId: string;
  /** Who the client's usual barber may be chosen from. Empty once the owner has chosen. */
  openBarberIds: readonly string[];
  lines: Line[];
  /** The owner has chosen services, so a client's usual ones no longer replace them. */
  linesChosen: boolean;
  notes: string;
  repeat: Repeat | null;
}

export const BLANK = {
  client: null,
  text: '',
  isNewClient: false,
  phone: '',
  notes: '',
  repeat: null,
};

/** Choosing a client fills in whatever the owner has not chosen already. */
export function withClient(
  values: FormValues,
  client: ClientSummary,
  usual: Usual | null,
  shop: Shop,
): FormValues {
  return {
    ...values,
    client,
    text: '',
    isNewClient: false,
    lines: values.linesChosen ? values.lines : linesFor(usual?.serviceIds ?? [], shop.services),
    barberId:
      usual && values.openBarberIds.includes(usual.barberId)
        ? usual.barberId
        : (values.openBarberIds[0] ?? values.barberId),
  };
}
