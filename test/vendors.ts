import { createAnalytics } from '../dev/stand-ins/vendors/analytics';
import { createBackend } from '../dev/stand-ins/vendors/backend';
import { createBilling } from '../dev/stand-ins/vendors/billing';
import { openSqlite } from './database';
import { testSystem } from './system';

/** The dev entry's own billing and analytics, on a database in memory. */
export function testVendors(system = testSystem()) {
  const backend = createBackend(async () => openSqlite());
  return { backend, billing: createBilling(backend, system), analytics: createAnalytics(backend) };
}
