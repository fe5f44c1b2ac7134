import { exportBackup } from '../src/book/backup/export';
import { readBackup } from '../src/book/backup/read';
import { restoreBackup } from '../src/book/backup/restore';

export const unwatched = () => undefined;

export function pickedFile(content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return { name: 'backup.json', size: bytes.length, bytes: async () => bytes };
}

/** The text of the shop's backup file. */
export async function exportText(shop, onProgress = unwatched) {
  const pieces = [];
  await exportBackup(shop, shop.book, { append: (text) => pieces.push(text), onProgress });
  return pieces.join('');
}

export const restoreText = async (shop, content) =>
  restoreBackup(shop, shop.book, await readBackup(pickedFile(content), unwatched), unwatched);

const createdAt = '2026-11-02T09:15:00.000Z';
const usualHours = ['10:00', '20:00'];

/** A backup with the format's required fields alone. Its total is not the sum of its lines. */
export const plainBackup = () => ({
  format: 'agenda-backup',
  version: 1,
  exportedAt: '2027-01-05T18:30:00.000Z',
  barbers: [{ id: 'b1', name: 'Nuno', color: '#2E8570', active: true, createdAt }],
  services: [
    { id: 'fade', name: 'Fade', durationMin: 40, price: 18, active: true },
    { id: 'shave', name: 'Shave', durationMin: 15, price: 7.35, active: true },
  ],
  clients: [
    {
      id: 'c1',
      name: 'João Peña',
      phone: '+14155550123',
      rating: 'reliable',
      notes: 'Low taper',
      contactRef: null,
      deleted: false,
      createdAt,
    },
  ],
  appointments: [
    {
      id: 'a1',
      clientId: 'c1',
      barberId: 'b1',
      start: '2027-01-14T11:00',
      end: '2027-01-14T11:55',
      status: 'booked',
      notes: '',
      totalPrice: 24,
      reminderSentAt: null,
      createdAt,
      updatedAt: createdAt,
    },
  ],
  appointmentServices: [
    ['fade', 'Fade', 40, 18],
    ['shave', 'Shave', 15, 7],
  ].map(([serviceId, nameSnapshot, durationSnapshot, priceSnapshot], order) => ({
    appointmentId: 'a1',
    serviceId,
    nameSnapshot,
    durationSnapshot,
    priceSnapshot,
    order,
  })),
  templates: [{ id: 't1', name: 'Short', body: '{name}: {date}, {time}', isDefault: true }],
  settings: {
    shopName: 'Nuno’s',
    ownerPhone: '+14155550100',
    workHours: {
      mon: null,
      tue: usualHours,
      wed: usualHours,
      thu: usualHours,
      fri: ['10:00', '24:00'],
      sat: usualHours,
      sun: null,
    },
    slotStepMin: 15,
    alertTime: '21:30',
    alertsOn: true,
    requestText: 'Any time free?',
    guideDone: true,
    locale: 'en-US',
    analyticsOn: true,
  },
});
