import { plainBackup } from '../test/backup';
import { dumpBook } from '../test/dump';
import { App } from './app';
import { expect, test } from './fixtures';
import { chooseFile, openSetting, sharedFile } from './steps';

const dump = (app: App) => dumpBook({ all: app.sql });

const openBackup = (app: App) => openSetting(app, /^Backup/);

const chooseBackup = (app: App, content: string, button = 'Restore backup') =>
  chooseFile(app, button, 'DOC-0001.bin', content);

async function replaceAll(app: App) {
  await app.tap('Replace all data');
  await expect(app.text('Book restored')).toBeVisible({ timeout: 60_000 });
}

const withAna = (shop) => shop.appointment('10:00', { client: { name: 'Ana' } });

test('check 11: an export restored on a cleared app returns every record', async ({ app }) => {
  await app.openSample();
  const before = await dump(app);
  await openBackup(app);
  const { name, text } = await sharedFile(app, 'Export backup');
  expect(name).toBe('agenda-backup-2027-01-14.json');
  await app.tap('Back');
  await expect(app.text(/^Last export: Today, 08:0\d$/)).toBeVisible();

  await app.tap('Dev panel');
  await Promise.all([app.page.waitForEvent('load'), app.tap('Clear the app')]);
  await app.restart();
  await app.tap('Skip');
  await openBackup(app);
  await chooseBackup(app, text);
  await expect(
    app.control(`Appointments. Now: 0. After: ${before.appointments.length}.`, 'group'),
  ).toBeVisible({ timeout: 60_000 });
  await Promise.all([
    expect(app.control(/^Restoring/, 'progressbar')).toBeVisible(),
    replaceAll(app),
  ]);
  expect(JSON.stringify(await dump(app)) === JSON.stringify(before)).toBe(true);
});

test('on the free tier a bad file is explained, a good one restored, and the restore taken back', async ({
  app,
}) => {
  await app.openWith(withAna);
  const before = await dump(app);
  await openBackup(app);
  await app.tap('Export backup');
  await expect(app.control('Start 7-day free trial')).toBeVisible();
  await app.tap('Back');

  await chooseBackup(app, JSON.stringify({ ...plainBackup(), clients: [] }));
  await expect(app.text('This file is not a valid backup')).toBeVisible();
  await expect(app.text(/not in the file \(appointments #1, clientId: "c1"\)/)).toBeVisible();
  expect(await dump(app)).toEqual(before);

  await chooseBackup(app, JSON.stringify(plainBackup()), 'Choose another file');
  await replaceAll(app);
  await app.tap('Back');
  await app.tab('Agenda');
  await expect(app.text('João Peña')).toBeVisible();

  await app.restart();
  await openBackup(app);
  await app.tap(/Before a restore$/);
  await replaceAll(app);
  expect(await dump(app)).toEqual(before);
});

test('a damaged book offers the daily copy', async ({ app }) => {
  await app.openWith(withAna);
  await openBackup(app);
  await expect(app.text('Daily copy')).toBeVisible();
  await app.sql(
    `UPDATE sqlite_dbpage SET data = zeroblob(length(data))
     WHERE pgno IN (SELECT rootpage FROM sqlite_schema WHERE tbl_name = 'appointments')`,
  );
  // React logs the failed read that the recovery screen then explains.
  app.page.removeAllListeners('console');
  await app.page.goto('/');
  await expect(app.text(/good copy from Thursday,? 14 January at 08:0\d/)).toBeVisible();
  await app.tap('Open that copy');
  await expect(app.text('Ana')).toBeVisible();
  expect(await app.sql('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

test('a second tab says that the book is open elsewhere, and opens once it is not', async ({
  app,
}) => {
  await app.openWith(withAna);
  const second = new App(await app.page.context().newPage());
  await second.page.goto('/');
  await expect(second.text('Your book is open in another tab')).toBeVisible();
  await app.page.close();
  await second.tap('Try again');
  await expect(second.text('Ana')).toBeVisible();
});

test('left open, the app makes each day’s copy and nudges a paid owner after 30 days', async ({
  app,
}) => {
  await app.openWith(withAna);
  await app.panel('Grant the paid tier');
  await app.waitUntil('08:05');
  await expect.poll(() => app.sql(`SELECT 1 FROM device WHERE key = 'exports'`)).toHaveLength(1);
  await app.waitUntil('2027-02-01T09:00');
  await expect(app.text('Ana')).toBeHidden();
  await app.waitUntil('2027-02-14T09:00');
  await expect(app.text('No backup exported in 30 days')).toBeVisible({ timeout: 20_000 });
  await app.tap('Back up');
  await expect(app.control('Today, 09:00 Daily copy')).toBeVisible();
  await expect(app.text(/14 Jan/)).toBeHidden();
});
