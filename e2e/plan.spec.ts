import { expect, test } from './fixtures';
import { openSetting } from './steps';

const LIMIT = 'Free plan holds 50 clients. Upgrade for unlimited.';
const TRIAL = 'Start 7-day free trial';

const banner = (app) => app.control('Ad', 'group');

async function fiftyClients(shop) {
  for (let number = 1; number <= 50; number++) await shop.client(`Client ${number}`);
}

async function addClient(app, name) {
  await app.tab('Clients');
  await app.tap('Add a client');
  await app.type('Name', name);
  await app.tap('Save');
}

async function setVendors(app, condition) {
  await app.tap('Dev panel');
  await app.tap(condition, 'radio');
  await expect(app.control(condition, 'radio')).toBeChecked();
  await app.tap('Dev panel');
}

const openPlan = (app) => openSetting(app, /^Plan/);

test('check 3: the 51st client is refused with the upgrade message', async ({ app }) => {
  await app.openWith(fiftyClients);
  await addClient(app, 'Ana Ruiz');
  await expect(app.text(LIMIT)).toBeVisible();
  expect(await app.sql('SELECT id FROM clients')).toHaveLength(50);

  await test.step('upgrading keeps what was typed', async () => {
    await app.tap('Upgrade');
    await app.tap(TRIAL);
    await expect(app.text('7 days left.')).toBeVisible();
    await app.tap('Close');
    await app.tap('Save');
    await expect(app.control(/Ana Ruiz/)).toBeVisible();
  });
});

test('the trial removes the banner until it ends, even offline, and comes once', async ({
  app,
}) => {
  await app.open();
  await app.tap('Remove ads');
  await app.tap(TRIAL);
  await expect(app.text('Pro trial')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('No appointments this day')).toBeVisible();
  await expect(banner(app)).toBeHidden();

  await setVendors(app, 'Offline');
  await openPlan(app);
  await app.waitUntil('2027-01-21T07:50');
  await expect(app.text('1 day left.')).toBeVisible();
  await app.waitUntil('2027-01-21T08:10');
  await expect(app.text(/^Your free trial has ended/)).toBeVisible();
  await expect(app.control(TRIAL)).toBeHidden();

  await setVendors(app, 'Online');
  await app.page.clock.setSystemTime('2027-01-15T08:00Z');
  await app.restart();
  await expect(banner(app)).toBeVisible();
  await app.tap('Remove ads');
  await app.tap('Restore purchases');
  await expect(app.text('The store found no active purchase to restore.')).toBeVisible();
});

test('a restored purchase lasts 7 days offline, and returns with the network', async ({ app }) => {
  await app.open();
  await app.panel('Buy on another phone');
  await openPlan(app);
  await expect(app.text('Free plan')).toBeVisible();
  await app.tap('Restore purchases');
  await expect(app.text('Your subscription is active.')).toBeVisible();

  await setVendors(app, 'Offline');
  await app.waitUntil('2027-01-21T07:50');
  await app.restart();
  await openPlan(app);
  await app.tap('Restore purchases');
  await expect(app.text(/^The store did not answer/)).toBeVisible();
  await expect(app.text('Your subscription is active.')).toBeVisible();

  await app.waitUntil('2027-01-21T08:10');
  await expect(app.text(/^Pro is paused/)).toBeVisible();
  await setVendors(app, 'Online');
  await expect(app.text('Your subscription is active.')).toBeVisible();
});

test('the sample shop is on the paid tier, and clearing the app is a free install', async ({
  app,
}) => {
  await app.open();
  await setVendors(app, 'Hanging');
  await app.tap('Dev panel');
  await Promise.all([
    app.page.waitForEvent('load', { timeout: 60_000 }),
    app.tap('Load a sample shop'),
  ]);
  await openPlan(app);
  await expect(app.text('Your subscription is active.')).toBeVisible();

  await setVendors(app, 'Online');
  await app.panel('End the trial');
  await expect(app.text(/^Everything in your book stays/)).toBeVisible();

  await app.tap('Dev panel');
  await app.tap('Clear the app');
  await expect(app.control(TRIAL)).toBeVisible({ timeout: 60_000 });
});

test('vendors that hang or refuse hold nothing up, and the free tier stays', async ({ app }) => {
  await app.open();
  await setVendors(app, 'Hanging');
  await app.restart();
  await app.tap('New appointment');
  await app.tap('Save');
  await app.page.clock.fastForward(2000);
  await app.tap('Undo');
  await expect(app.text('Undone')).toBeVisible();
  await expect(banner(app)).toBeHidden();

  await openPlan(app);
  await app.tap(TRIAL);
  await expect(app.text('Contacting the store…')).toBeVisible();
  await app.page.clock.fastForward(15_000);
  await expect(app.text(/^The store did not answer/)).toBeVisible();

  await setVendors(app, 'Refusing');
  await app.tap(TRIAL);
  await expect(app.text(/^The store refused the trial/)).toBeVisible();
  await expect(app.text('Free plan')).toBeVisible();
});
