import { DEFAULT_WEEK, type Week } from '../domain/hours';
import { BARBER_COLORS, type Region, type Settings, type Shop } from '../domain/model';
import { settingsSchema, valid } from '../domain/schemas';
import { addBarber, listBarbers } from './barbers';
import { insert, update, type Stored } from './rows';
import { listServices } from './services';
import type { Tx } from './tx';

/** What a new book starts with: the phone's region, and two names in its language. */
export interface FirstRun {
  region: Region;
  shopName: string;
  barberName: string;
}

export const DEFAULT_SETTINGS: Omit<Settings, keyof Region | 'shopName'> = {
  ownerPhone: null,
  week: DEFAULT_WEEK,
  slotStepMin: 30,
  alertTime: 20 * 60,
  alertsOn: true,
  alertHidesNames: false,
  requestText: '',
  messagingApp: 'whatsapp',
  countryConfirmed: false,
  guideDone: false,
  analyticsOn: true,
};

export async function createShopIfNew(
  tx: Tx,
  { region, shopName, barberName }: FirstRun,
): Promise<void> {
  if ((await tx.all('SELECT 1 FROM settings')).length > 0) return;
  await insert(tx, 'settings', [
    { id: 1, ...valid(settingsSchema, { ...DEFAULT_SETTINGS, ...region, shopName }) },
  ]);
  await addBarber(tx, { name: barberName, color: BARBER_COLORS[0] });
}

export async function readSettings(tx: Tx): Promise<Settings> {
  const { id, ...row } = await tx.one<Stored<Settings> & { id: number }>('SELECT * FROM settings');
  return {
    ...row,
    week: JSON.parse(row.week) as Week,
    hour12: row.hour12 === 1,
    alertsOn: row.alertsOn === 1,
    alertHidesNames: row.alertHidesNames === 1,
    countryConfirmed: row.countryConfirmed === 1,
    guideDone: row.guideDone === 1,
    analyticsOn: row.analyticsOn === 1,
  };
}

export async function updateSettings(tx: Tx, changes: Partial<Settings>): Promise<void> {
  await update(
    tx,
    'settings',
    1,
    valid(settingsSchema, { ...(await readSettings(tx)), ...changes }),
  );
}

export async function readShop(tx: Tx): Promise<Shop> {
  const [settings, barbers, services] = await Promise.all([
    readSettings(tx),
    listBarbers(tx),
    listServices(tx),
  ]);
  return { settings, barbers, services };
}
