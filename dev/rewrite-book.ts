import { create } from 'zustand';
import { openBook } from '../src/book/open';
import { saveBillingStatus } from '../src/book/plan';
import type { Operation } from '../src/book/tx';
import { opened, ports } from './ports';
import { loadSample, replaceRows } from './sample/load';
import { SIZES } from './sample/sizes';
import { grantPaidTier, resetVendors } from './stand-ins/vendors';

export const useRewriting = create(() => false);

/** Stops the app and replaces its records. The caller then reloads. */
export async function rewriteBook<Input>(
  command: Operation<Input, void>,
  input: Input,
): Promise<void> {
  useRewriting.setState(true);
  // Lets the screens unmount before their connection goes.
  await new Promise((resolve) => setTimeout(resolve, 50));
  await (await opened.db)?.close();
  const book = await openBook(ports, {
    region: ports.system.region(),
    shopName: '-',
    barberName: '-',
  });
  await book.replace(command, input);
  await book.close();
}

/** The sample is far past the free limits, so it comes with the paid tier, already cached. */
export async function loadSampleShop(size: keyof typeof SIZES = 'sample'): Promise<void> {
  await rewriteBook(async (tx, shop) => {
    await loadSample(tx, shop);
    await saveBillingStatus(tx, { pro: true, trialEnds: null });
  }, SIZES[size]);
  await grantPaidTier();
}

export async function clearApp(): Promise<void> {
  await rewriteBook(replaceRows, { device: [] });
  await resetVendors();
}
