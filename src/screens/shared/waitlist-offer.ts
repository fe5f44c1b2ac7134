import type { ClientInput } from '../../domain/schemas';
import type { WallTime } from '../../domain/time';
import type { ToastAction } from '../../ui/toast';

export interface Wish {
  /** A known client's id, or a client to create. */
  client: string | ClientInput;
  serviceIds: string[];
  barberId: string;
  start: WallTime;
}

/** The way from a clash to the waitlist. `onAdded` runs once the entry is saved. */
export function useWaitlistOffer(): (wish: Wish, onAdded: () => void) => ToastAction | undefined {
  return () => undefined;
}
