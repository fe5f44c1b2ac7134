import type { Book } from '../../book/book';
import { saveBillingStatus } from '../../book/plan';
import type { Plan } from '../../domain/plan';
import type { Billing } from '../../ports/vendors';

export type Purchase = 'startTrial' | 'restore';

// A slow check may describe the time before a purchase, so one that was overtaken is dropped.
let latest = 0;

export async function checkStatus(book: Book, billing: Billing): Promise<void> {
  const own = ++latest;
  const status = await billing.getStatus();
  if (own === latest) await book.write(saveBillingStatus, status);
}

export async function purchase(book: Book, billing: Billing, request: Purchase): Promise<Plan> {
  const status = await billing[request]();
  latest++;
  return (await book.write(saveBillingStatus, status)).value;
}
