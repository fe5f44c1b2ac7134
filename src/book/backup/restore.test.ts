import fc from 'fast-check';
import { dumpEveryTable } from '../../../test/any-book';
import { plainBackup, restoreText, unwatched } from '../../../test/backup';
import { openShop } from '../../../test/shop';
import { wall } from '../../../test/system';
import { getBooking } from '../bookings';
import { searchClients } from '../clients';
import { hasPro } from '../plan';
import { readSettings } from '../shop';
import { listCopies } from './copies';
import { readBackup } from './read';

function changed(change) {
  const file = JSON.parse(JSON.stringify(plainBackup()));
  change(file);
  return JSON.stringify(file);
}

const TEXT = JSON.stringify(plainBackup(), null, 2);

async function restored(content, phone = {}) {
  const shop = await openShop(phone);
  await restoreText(shop, content);
  return shop;
}

test('a file with the required fields alone is restored as it is', async () => {
  const shop = await restored(TEXT, { zone: 'Asia/Kathmandu' });
  expect(await shop.read(getBooking, 'a1')).toMatchObject({
    start: wall('11:00'),
    end: wall('11:55'),
    totalPrice: 2400,
    lines: [{ price: 1800 }, { price: 700 }],
  });
  expect(await shop.read(searchClients, { text: 'joao pena', limit: 5 })).toHaveLength(1);
  const settings = await shop.read(readSettings);
  expect(settings).toMatchObject({ country: 'US', currency: 'GBP', alertTime: 21 * 60 + 30 });
  expect(settings.week.map((hours) => hours?.close ?? null)).toEqual([
    null,
    1200,
    1200,
    1200,
    1440,
    1200,
    null,
  ]);
});

const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['a byte-order mark', `\ufeff${TEXT}`],
  ['a space between date and time', TEXT.replace(/(\d)T(\d)/g, '$1 $2')],
  ['offsets with no colon', TEXT.replaceAll('.000Z', '.000+0000')],
  ['Windows line ends and tabs', `\r\n${TEXT.replace(/\n +/g, '\r\n\t')}\r\n`],
  ['its keys in another order', JSON.stringify(plainBackup(), reversed)],
  ['escaped accents', TEXT.replace('ã', '\\u00e3')],
  ['seconds on its times', TEXT.replace('T11:00', 'T11:00:00').replace('T11:55', 'T11:55:00.000')],
  ['stamps with an offset', TEXT.replaceAll('T09:15:00.000Z', 'T06:15:00-03:00')],
  ['stamps with no zone', TEXT.replaceAll('T09:15:00.000Z', 'T09:15')],
  ['a price a hair off', TEXT.replace('7.35', '7.3500000000000005')],
  ['fields it does not know', changed((file) => (file.extra = file.clients[0].extra = [{}]))],
  ['its nulls left out', JSON.stringify(plainBackup(), (_, value) => value ?? undefined)],
])('a file with %s gives the same book', async (_, content) => {
  const [clean, other] = [await restored(TEXT), await restored(content)];
  expect(await other.read(dumpEveryTable)).toEqual(await clean.read(dumpEveryTable));
});

test.each([
  ['pt_br', 'pt', 'BR'],
  ['es-419', 'es', 'GB'],
  ['fr-FR', 'en', 'FR'],
])('the locale %s sets what it can', async (locale, language, country) => {
  const shop = await restored(changed((file) => (file.settings.locale = locale)));
  expect(await shop.read(readSettings)).toMatchObject({ language, country });
});

test('a deleted client comes back wiped', async () => {
  const shop = await restored(changed((file) => (file.clients[0].deleted = true)));
  expect(JSON.stringify(await shop.sql('SELECT * FROM clients'))).not.toMatch(/jo|555|taper/i);
});

const setting = (list, field, value) => changed((file) => ([file[list]].flat()[0][field] = value));
const twice = (list) => changed((file) => file[list].push(file[list][0]));

test.each([
  ['otherFormat', changed((file) => (file.format = 'other'))],
  ['otherFormat', 'Name,Phone\nAna,555'],
  ['otherFormat', '[]'],
  ['otherVersion version: 2', changed((file) => (file.version = 2))],
  ['otherVersion version: "1"', changed((file) => (file.version = '1'))],
  ['cutOff', ''],
  ['cutOff', TEXT.slice(0, 900)],
  ['cutOff', TEXT.slice(0, -1)],
  ['garbled', TEXT + TEXT],
  ['notText', Buffer.from(TEXT, 'latin1')],
  ['notText', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['absent clients', changed((file) => delete file.clients)],
  ['absent settings', changed((file) => delete file.settings)],
  ['absent appointments #1, barberId', setting('appointments', 'barberId', undefined)],
  ['badValue clients #1: null', changed((file) => (file.clients[0] = null))],
  ['badValue clients #1, id: "\\ud83d"', setting('clients', 'id', '\ud83d')],
  ['badValue clients #1, name: ""', setting('clients', 'name', '')],
  ['badValue clients #1, phone: "555 0123"', setting('clients', 'phone', '555 0123')],
  ['badValue services #1, price: -1', setting('services', 'price', -1)],
  ['badValue services #1, price: 1.005', setting('services', 'price', 1.005)],
  ['badValue services #1, price: "18"', setting('services', 'price', '18')],
  ['badValue services #1, durationMin: 481', setting('services', 'durationMin', 481)],
  ['badValue services #1, processingMin: 40', setting('services', 'processingMin', 40)],
  ...['2027-02-30T11:00', '2027-01-14T11:00:00Z', '1969-01-14T11:00'].map((start) => [
    `badValue appointments #1, start: "${start}"`,
    setting('appointments', 'start', start),
  ]),
  ...['2027-01-14T11:00', '2027-01-15T11:01'].map((end) => [
    `badValue appointments #1, end: "${end}"`,
    setting('appointments', 'end', end),
  ]),
  ...[{ mon: ['19:00', '09:00'] }, { 1: ['09:00', '19:00'] }, []].map((hours) => [
    'badValue settings, workHours',
    setting('settings', 'workHours', hours),
  ]),
  ['duplicate clients #2, id: "c1"', twice('clients')],
  ['duplicate appointmentServices #3, order: 0', twice('appointmentServices')],
  ['dangling appointments #1, clientId: "x"', setting('appointments', 'clientId', 'x')],
  [
    'dangling appointmentServices #1, serviceId: "x"',
    setting('appointmentServices', 'serviceId', 'x'),
  ],
  ['noBarber', setting('barbers', 'active', false)],
])('refused, with nothing changed: %s', async (message, content) => {
  const shop = await openShop();
  await shop.client('Ana');
  const before = await shop.read(dumpEveryTable);
  await expect(restoreText(shop, content)).rejects.toMatchObject({ message });
  expect(await shop.read(dumpEveryTable)).toEqual(before);
  expect(await listCopies(shop)).toEqual([]);
});

test('a file cut off at any byte is said to be cut off', async () => {
  const shop = await openShop();
  const bytes = Buffer.from(TEXT);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), (length) =>
      expect(restoreText(shop, bytes.subarray(0, length))).rejects.toThrow('cutOff'),
    ),
    { examples: [[bytes.indexOf('ã') + 1]] },
  );
});

test('a file past the size limit is refused unread', async () => {
  const bytes = jest.fn();
  await expect(readBackup({ size: 250_000_001, bytes }, unwatched)).rejects.toThrow('tooLarge');
  expect(bytes).not.toHaveBeenCalled();
});

test('a restore leaves the plan, the opt-out and the skipped guide as they are', async () => {
  const shop = await openShop();
  await shop.goPro();
  await shop.settings({ analyticsOn: false, guideDone: true });
  const facts = await shop.sql('SELECT * FROM device');
  await restoreText(shop, setting('settings', 'guideDone', false));
  expect(await shop.read(readSettings)).toMatchObject({ analyticsOn: false, guideDone: true });
  expect(await shop.sql('SELECT * FROM device')).toEqual(facts);

  const entitlement = { pro: true, trialEnds: null, verifiedAt: shop.system.now() };
  const free = await restored(
    changed((file) => Object.assign(file, { entitlement, device: facts })),
  );
  expect(await free.read(hasPro)).toBe(false);
});

test('a restore that fails at any statement leaves the book as it was, and able to undo', async () => {
  const shop = await openShop();
  await shop.appointment('10:00', { client: { name: 'Ana' } });
  const before = await shop.read(dumpEveryTable);
  const { db } = shop.storage;
  const { execute } = db;
  let failures = 0;
  for (; ; failures++) {
    let left = failures;
    db.execute = (sql, params) =>
      left-- === 0 ? Promise.reject(new Error('disk I/O error')) : execute(sql, params);
    const [{ reason }] = await Promise.allSettled([restoreText(shop, TEXT)]);
    db.execute = execute;
    if (!reason) break;
    expect(reason.message).toBe('disk I/O error');
    await (await shop.book.write((tx) => tx.run('DELETE FROM appointments'))).undo();
    expect(await shop.read(dumpEveryTable)).toEqual(before);
  }
  expect(failures).toBeGreaterThan(20);
});

test('with no room for the safety copy, nothing is replaced', async () => {
  const shop = await openShop();
  const before = await shop.read(dumpEveryTable);
  shop.storage.copy = () => Promise.reject(new Error('No space left on device'));
  await expect(restoreText(shop, TEXT)).rejects.toThrow('No space');
  expect(await shop.read(dumpEveryTable)).toEqual(before);
});
