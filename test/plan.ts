import { saveBillingStatus } from '../src/book/plan';

export const grantPro = (tx) => saveBillingStatus(tx, { pro: true, trialEnds: null });
