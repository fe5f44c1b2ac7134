import type { Analytics } from '../../../src/ports/vendors';
import type { Backend } from './backend';

export interface CapturedEvent {
  id: string;
  deviceId: string;
  at: string;
  name: string;
  /** Whatever else came with the event, as JSON. */
  fields: string;
}

export interface LocalAnalytics extends Analytics {
  /** Oldest first. */
  captured(): Promise<CapturedEvent[]>;
}

export const createAnalytics = (backend: Backend): LocalAnalytics => ({
  async send({ deviceId, events }) {
    await backend.reach();
    for (const { id, at, name, ...fields } of events) {
      const values = [id, deviceId, at, name, JSON.stringify(fields)];
      await backend.sql('INSERT OR IGNORE INTO events VALUES (?, ?, ?, ?, ?)', values);
    }
  },

  captured: () => backend.sql('SELECT * FROM events ORDER BY rowid'),
});
