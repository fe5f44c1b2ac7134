// Freezes a small book of this release, with every table filled: npx tsx test/frozen/make.ts
// Run it once for each release. Files of a published release never change.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { recordPayment } from '../../src/book/appointments';
import { noteExport } from '../../src/book/backup/last-export';
import { deleteClient } from '../../src/book/clients';
import { markSent, queueMessages } from '../../src/book/outbox';
import { insert, update } from '../../src/book/rows';
import { removeService } from '../../src/book/services';
import { saveTemplate } from '../../src/book/templates';
import { saveWait } from '../../src/book/waitlist';
import { DEFAULT_WEEK } from '../../src/domain/hours';
import { exportText } from '../backup';
import { openShop } from '../shop';
import { day, wall } from '../system';

async function fill(shop) {
  await shop.hours('09:30', '24:00', ['14:00', '15:00']);
  await shop.settings({
    shopName: 'Navaja y Peine',
    ownerPhone: '+14155550100',
    language: 'es',
    currency: 'EUR',
    messagingApp: 'sms',
    requestText: '¿Tienes hueco?',
    guideDone: true,
  });
  const rui = await shop.barber('Rui', {
    week: DEFAULT_WEEK,
    commissionRate: 4250,
    phone: '+14155550101',
  });
  const cut = await shop.service('Corte', 30, 15.5);
  const processing = { processingAfterMin: 15, processingMin: 30, cleanupMin: 10 };
  const colour = await shop.service('Tinte', 60, 40, processing);
  const jose = await shop.client('José Muñoz', {
    phone: '+14155550123',
    rating: 'vip',
    notes: 'Al "2"\nSin gel 💈',
    contactRef: 'contact-7',
  });
  const gone = await shop.client('Gone');
  await shop.run((tx) =>
    update(tx, 'clients', jose, { lastMessagedAt: tx.stamp, snoozedUntil: day('2027-02-01') }),
  );

  const paid = await shop.appointment('2027-01-08T23:30', {
    client: jose,
    barberId: rui,
    lines: [cut, colour],
    notes: 'Boda',
    status: 'done',
  });
  await shop.run(recordPayment, { id: paid, paymentMethod: 'card', tip: 250 });
  await shop.appointment('2027-01-11T10:00', { client: gone, lines: [cut], status: 'noshow' });
  await shop.appointment('2027-01-12T10:00', { status: 'cancelled' });
  const repeat = { client: jose, lines: [cut], seriesId: 'series' };
  const next = await shop.appointment('2027-01-15T10:00', repeat);
  const later = await shop.appointment('2027-01-29T10:00', repeat);
  await shop.run(markSent, { kind: 'reminder', id: next });
  await shop.run(queueMessages, { kind: 'moved', ids: [later] });

  const away = { start: wall('2027-08-02T14:00'), end: wall('2027-08-04T12:00'), note: 'Viaje' };
  await shop.run((tx) =>
    insert(tx, 'exceptions', [{ id: tx.newId(), barberId: rui, kind: 'off', ...away }]),
  );
  await shop.run(saveTemplate, { id: null, name: 'Corto', body: '{name}: {date}, {time}' });
  await shop.run(saveWait, {
    client: jose,
    barberId: rui,
    serviceIds: [cut.serviceId],
    days: [day('2027-01-20')],
    partOfDay: 'morning',
  });
  await shop.run(deleteClient, { id: gone, cancelFuture: false });
  await shop.run(removeService, colour.serviceId);
  await shop.goPro();
  await shop.run(noteExport);
}

async function main() {
  const shop = await openShop();
  await fill(shop);
  const folder = join(__dirname, version);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
  writeFileSync(join(folder, 'backup.json'), await exportText(shop));
  writeFileSync(join(folder, 'book.db'), shop.storage.db.raw.serialize());
}

void main();
