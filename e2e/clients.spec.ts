import { expect, test } from './fixtures';
import { agendaRows } from './steps';

test('a client is added with a warning about a shared phone, found without accents, and rated', async ({
  app,
}) => {
  await app.openWith((shop) => shop.client('Luis Muñoz', { phone: '+447400123456' }));
  await app.tab('Clients');
  await app.tap('Add a client');
  await app.tap('Save');
  await expect(app.text('Fill this in.')).toBeVisible();
  await app.type('Name', '  José  Muñoz ');
  await app.type('Phone', '+44 7400');
  await app.tap('Save');
  await expect(app.text(/^This is not a full phone number/)).toBeVisible();
  await app.type('Phone', '07400 123456');
  await expect(app.text('This number also belongs to Luis Muñoz.')).toBeVisible();
  await app.tap('Save');
  await app.tap('That’s right');

  await app.type('Search by name or phone', 'jose munoz');
  await expect(app.control(/^Luis/)).toHaveCount(0);
  await app.tap(/^José Muñoz/);
  await app.tap('VIP', 'radio');
  await app.tap('Back');
  await expect(app.control('José Muñoz 07400 123456 VIP')).toBeVisible();
});

test('a profile totals done visits, and deleting it keeps the appointments without the name', async ({
  app,
}) => {
  await app.openWith(async (shop) => {
    const visit = { client: await shop.client('Ana'), lines: [await shop.service('Cut', 30, 15)] };
    for (const status of ['done', 'done', 'cancelled'])
      await shop.appointment('2027-01-07T10:00', { ...visit, status });
    await shop.appointment('10:00', visit);
  });
  await app.tab('Clients');
  await app.tap('Ana');
  await expect(app.control('Visits: 2', 'group')).toBeVisible();
  await expect(app.control('Total spent: £30.00', 'group')).toBeVisible();
  await app.tap('Delete client');
  await app.tap('Delete and cancel 1 booking');
  await expect(app.text('No clients yet')).toBeVisible();
  await app.tab('Agenda');
  await expect
    .poll(() => agendaRows(app))
    .toEqual(['10:00–10:30 · Deleted client · Cut · £15.00 · Cancelled']);
});
