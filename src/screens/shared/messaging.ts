import type { Booking, ClientSummary } from '../../domain/model';
import type { ToastAction } from '../../ui/toast';

export function useSendReminder(): (booking: Booking) => Promise<void> {
  return async () => undefined;
}

/** The offer to tell those clients, if any can be told. The bookings are as they will stand after the change. */
export function useTellClients(): (
  kind: 'moved' | 'cancelled' | 'late',
  bookings: readonly Booking[],
) => ToastAction | undefined {
  return () => undefined;
}

/** Opens the client's chat. Resolves to true if the message went on its way. */
export function useMessageClient(): (client: ClientSummary, text?: string) => Promise<boolean> {
  return async () => false;
}
