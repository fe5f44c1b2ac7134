import type { BillingStatus } from '../../../src/domain/plan';
import { DAY_MS, type Instant } from '../../../src/domain/time';
import type { System } from '../../../src/ports/system';
import type { Billing } from '../../../src/ports/vendors';
import type { Backend } from './backend';

const TRIAL_MS = 7 * DAY_MS;

/** The store's record of its one customer. */
interface Account {
  paid: 0 | 1;
  trialEnds: Instant | null;
  /** A purchase made on another phone counts here only once it has been restored. */
  onThisPhone: 0 | 1;
}

export const NEW_ACCOUNT: Account = { paid: 0, trialEnds: null, onThisPhone: 0 };

export interface LocalBilling extends Billing {
  /** Changes the record from the store's side, and announces it. */
  change(changes: Partial<Account>): Promise<void>;
}

export function createBilling(backend: Backend, system: Pick<System, 'now'>): LocalBilling {
  const listeners = new Set<() => void>();

  const read = async (): Promise<Account> =>
    (await backend.sql<Account>('SELECT * FROM account'))[0] ?? NEW_ACCOUNT;

  async function save(changes: Partial<Account>): Promise<void> {
    const { paid, trialEnds, onThisPhone } = { ...(await read()), ...changes };
    const values = [paid, trialEnds, onThisPhone];
    await backend.sql('INSERT OR REPLACE INTO account VALUES (1, ?, ?, ?)', values);
  }

  async function answer(purchase?: Partial<Account>): Promise<BillingStatus> {
    await backend.reach();
    if (purchase && (await backend.condition()) !== 'refusing') await save(purchase);
    const { paid, trialEnds, onThisPhone } = await read();
    if (!onThisPhone) return { pro: false, trialEnds: null };
    if (paid) return { pro: true, trialEnds: null };
    return { pro: trialEnds !== null && system.now() < trialEnds, trialEnds };
  }

  return {
    getStatus: () => answer(),
    startTrial: async () =>
      answer({ onThisPhone: 1, trialEnds: (await read()).trialEnds ?? system.now() + TRIAL_MS }),
    restore: () => answer({ onThisPhone: 1 }),

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async change(changes) {
      await save(changes);
      for (const listener of listeners) listener();
    },
  };
}
