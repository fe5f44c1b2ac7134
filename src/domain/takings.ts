import type { Appointment, PaymentMethod } from './model';
import type { Money } from './money';
import type { WallTime } from './time';

/** Over, and still neither done, cancelled nor a no-show. */
export const isUnmarked = (
  { status, end }: Pick<Appointment, 'status' | 'end'>,
  now: WallTime,
): boolean => status === 'booked' && end <= now;

export interface Takings {
  revenue: Money;
  tips: Money;
}

/** What the done ones brought in, by one payment method if given. Null is those with none recorded. */
export function takingsOf(
  appointments: readonly Appointment[],
  method?: PaymentMethod | null,
): Takings {
  const takings = { revenue: 0, tips: 0 };
  for (const { status, paymentMethod, totalPrice, tip } of appointments) {
    if (status !== 'done' || (method !== undefined && method !== paymentMethod)) continue;
    takings.revenue += totalPrice;
    takings.tips += tip;
  }
  return takings;
}
