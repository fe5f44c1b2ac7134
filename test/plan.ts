import { saveDeviceFact } from '../src/book/device-facts';

export const grantPro = (tx) =>
  saveDeviceFact(tx, {
    key: 'entitlement',
    value: { pro: true, trialEnds: null, verifiedAt: tx.instant },
  });
