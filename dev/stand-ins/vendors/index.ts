import { openDatabase } from '../../../src/device/database';
import { system } from '../../../src/device/system';
import { createAds } from './ads';
import { createAnalytics } from './analytics';
import { createBackend } from './backend';
import { createBilling, NEW_ACCOUNT } from './billing';

export const backend = createBackend(() => openDatabase({ name: 'vendors.db' }));

export const vendors = {
  billing: createBilling(backend, system),
  ads: createAds(backend),
  analytics: createAnalytics(backend),
};

export const grantPaidTier = (): Promise<void> =>
  vendors.billing.change({ paid: 1, onThisPhone: 1 });

export async function resetVendors(): Promise<void> {
  await backend.setCondition('online');
  await backend.sql('DELETE FROM events');
  await vendors.billing.change(NEW_ACCOUNT);
}
