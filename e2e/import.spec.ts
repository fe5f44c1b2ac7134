import { calendar, event } from '../test/import-files';
import { expect, test } from './fixtures';
import { chooseFile, openSetting, sharedFile } from './steps';

const choose = (app, name, content) => chooseFile(app, 'Choose a file', name, content);

const clients = (app) => app.sql('SELECT name, phone, notes FROM clients ORDER BY folded');

test('a sheet saved by Excel is previewed, remapped, imported once and undone', async ({ app }) => {
  await app.openWith((shop) => shop.client('Ana Ruiz'));
  await openSetting(app, 'Import a file');
  await choose(app, 'clients.csv', 'PK\x03\x04');
  await expect(app.page.getByRole('alert')).toContainText('Save the sheet as CSV');

  const sheet = Buffer.from(
    'Nombre;Móvil;Corte\r\nJosé O\x92Brien;07400 123456;Degradado\r\nANA RUIZ;;\r\nEva;4,474E+11;',
    'latin1',
  );
  await choose(app, 'clientes.txt', sheet);
  await app.tap('That’s right');
  await expect(app.control('Duplicate: 1', 'tab')).toBeVisible();
  await app.tab('Unusable: 1');
  await expect(app.text(/Excel shortened the phone to 4,474E\+11/)).toBeVisible();

  await app.tap(/^Columns/);
  await app.tap(/^Corte/);
  await app.tap('Notes', 'radio');
  await app.tap('Use these columns');
  await app.tap('Import 1');
  await app.tap('Undo');
  await expect(app.control('Import 1')).toBeVisible();
  expect(await clients(app)).toHaveLength(1);

  await app.tap('Import 1');
  await app.tap('Done');
  expect((await clients(app))[1]).toEqual({
    name: 'José O’Brien',
    phone: '+447400123456',
    notes: 'Degradado',
  });
  await app.tap('Import a file');
  await choose(app, 'clientes.txt', sheet);
  await expect(app.control('Nothing new to import')).toBeDisabled();
});

test('a calendar’s bookings and chosen days off reach the agenda', async ({ app }) => {
  await app.openWith(async (shop) => [
    await shop.service('Cut', 30, 15),
    await shop.client('Pedro Gil'),
  ]);
  await openSetting(app, 'Import a file');
  const file = calendar(
    event(
      'DTSTART;TZID=Europe/Madrid:20200102T110000',
      'DURATION:PT45M',
      'RRULE:FREQ=WEEKLY;UNTIL=20270201',
      'SUMMARY:Pedro cut',
    ),
    event('DTSTART;VALUE=DATE:20270115', 'SUMMARY:Wedding'),
  );
  await choose(app, 'basic.ics', file);
  await app.tap(/^All-day events/);
  await app.tap(/^Wedding/, 'checkbox');
  await app.tap('Done');
  await app.tap('Import 4');
  await app.tap('Done');
  await app.tab('Agenda');
  await expect(app.control(/^10:00–10:45 · Pedro Gil · Cut/)).toBeVisible();
  await app.tap('Next day');
  await expect(app.text(/Wedding/)).toBeVisible();
});

test('contacts are refused, then limited, then picked up to the free limit', async ({ app }) => {
  await app.openWith((shop) => shop.settings({ countryConfirmed: true }));
  await app.tab('Clients');
  await app.panel('Contacts denied', 'radio');
  await app.tap('Import contacts');
  await app.tap('Open phone settings');
  expect(await app.outside()).toMatchObject([{ kind: 'settings' }]);

  await app.restart();
  await app.tab('Clients');
  await app.panel('Contacts limited', 'radio');
  await app.tap('Import contacts');
  await app.tap('Share more contacts');
  await expect(app.control('Select all 10', 'checkbox')).toBeVisible();
  await app.tap('Back');

  await app.panel('Contacts allowed', 'radio');
  await app.panel('5,000 contacts', 'radio');
  await app.tap('Import contacts');
  await app.type('Search by name or phone', 'adeyemi work');
  await app.tap(/^Adam Adeyemi \(work\)/, 'checkbox');
  await app.tap('Clear');
  await expect(app.control('Continue with 1 contact')).toBeVisible();
  await app.tap('Select all 5,000', 'checkbox');
  await app.tap('Continue with 5,000 contacts');
  await app.tap('Import 50');
  await expect(app.text('Free plan holds 50 clients. Upgrade for unlimited.')).toBeVisible();
  for (const [label, count] of [
    ['Added', '50'],
    ['Skipped as duplicates', '1'],
    ['Skipped over the plan’s limit', '4,948'],
  ])
    await expect(app.text(label).locator('../..')).toHaveText(label + count);
  expect(await clients(app)).toHaveLength(50);

  await app.tap('Upgrade');
  await app.tap('Start 7-day free trial');
  await app.tap('Back');
  await expect(app.control('Import 4,948')).toBeVisible();
});

test('two records are merged from a profile, and the result is exported', async ({ app }) => {
  await app.openWith(async (shop) => {
    await shop.client('João Gil', { phone: '+447400123456', notes: 'Low fade' });
    await shop.client('Joao', { phone: '+447400123456', notes: 'No gel' });
  });
  await app.tab('Clients');
  await app.tap(/^Joao/);
  await app.tap('Merge with another record');
  await app.tap(/^Joao \+ João Gil/);
  await app.tap('Merge');
  await expect(app.text('Merged into João Gil')).toBeVisible();
  await app.tap('Back');

  await openSetting(app, 'Export to a spreadsheet');
  expect((await sharedFile(app, 'Export 1 client')).text).toBe(
    '\ufeffName,Phone,Notes,Rating\r\nJoão Gil,\'+447400123456,"No gel\nLow fade",\r\n',
  );
});
