import { expect, test } from './fixtures';
import { agendaRows, pickTime, savedAppointments, threeCuts } from './steps';

test('check 1: two new services booked at 10:00 end at 10:50 and total 23', async ({ app }) => {
  await app.open();
  await app.tab('Settings');
  await app.tap(/^Services/);
  for (const [name, minutes, price] of [
    ['Cut', '30', '15'],
    ['Beard', '20', '8'],
  ]) {
    await app.tap('New service');
    await app.type('Name', name);
    await app.type('Duration (min)', minutes);
    await app.type('Price', price);
    await app.tap('Save');
  }
  await app.tap('Back');
  await app.tab('Agenda');
  await app.tap('New appointment');
  await app.tap('Cut', 'checkbox');
  await app.tap('Beard', 'checkbox');
  await pickTime(app, 'Time', '10:00');
  await expect(app.text('10:00–10:50')).toBeVisible();
  await app.tap('Save');
  await expect
    .poll(() => agendaRows(app))
    .toEqual(['10:00–10:50 · Walk-in · Cut + Beard · £23.00 · Booked']);

  await app.restart();
  await app.tap(/^10:00–10:50/);
  await expect(app.text('10:00–10:50')).toBeVisible();
  await expect(app.text('£23.00')).toBeVisible();
});

test('check 2: a clash warns, and Save anyway keeps both', async ({ app }) => {
  await app.openWith(async (shop) =>
    shop.appointment('10:00', { client: await shop.client('Ana'), lengthMin: 50 }),
  );
  await app.tap('New appointment');
  await pickTime(app, 'Time', '10:30');
  await app.tap('Save');
  await expect(app.text('This time is already taken by Ana (10:00–10:50)')).toBeVisible();
  await app.tap('Change');
  expect(await savedAppointments(app)).toHaveLength(1);
  await app.tap('Save');
  await app.tap('Save anyway');
  await expect
    .poll(() => savedAppointments(app))
    .toEqual(['01-14 10:00 Ana booked', '01-14 10:30 Walk-in booked']);
});

test('a new client is created in the form, after the country of their number is confirmed', async ({
  app,
}) => {
  await app.openWith((shop) => shop.client('Pedro Gil'));
  await app.tap('New appointment');
  await app.type('Client’s name or phone', 'Pedro');
  await app.tap('Save');
  await expect(app.text('Tap a client in the list, or add them as new.')).toBeVisible();
  await app.tap('Add “Pedro” as a new client');
  await app.type('Phone', '55 1234 5678');
  await app.tap('Save');
  await app.tap('Change country');
  await app.type('Search', 'mexi');
  await app.tap('Mexico', 'radio');
  await expect(app.control(/^09:00–09:30 · Pedro ·/)).toBeVisible();
  expect(await app.sql(`SELECT phone FROM clients WHERE name = 'Pedro'`)).toEqual([
    { phone: '+525512345678' },
  ]);
});

test('leaving a changed form asks first', async ({ app }) => {
  await app.open();
  await app.tap('New appointment');
  await app.type('Notes', 'Wedding on Saturday');
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.control('Notes', 'textbox')).toHaveValue('Wedding on Saturday');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.text('No appointments this day')).toBeVisible();
});

test('details: a line’s price changes for one visit, a service is added through the clash check, and a tip stays out of the takings', async ({
  app,
}) => {
  await app.openWith(threeCuts('10:00', '10:30', '12:00'));
  await app.tap(/· Ana ·/);
  await app.tap(/^Cut/);
  await app.type('Price', '12,50');
  await app.tap('Save');
  await app.tap('Add a service');
  await app.tap(/^Cut/);
  await expect(app.text('This time is already taken by Ben (10:30–11:00)')).toBeVisible();
  await app.tap('Save anyway');
  await app.tap('Mark done');
  await app.tap(/^Tip/);
  await app.tap('Cash', 'checkbox');
  await app.type('Tip', '2');
  await app.tap('Save');
  await app.tap('Back');
  await expect(app.text('Today · 3 appointments · £27.50 taken')).toBeVisible();
  await app.tap('Takings');
  await expect(app.page.getByRole('dialog')).toContainText('Cashplus £2.00 in tips£27.50');
  expect(await app.sql('SELECT price FROM services')).toEqual([{ price: 1500 }]);
});

test('details: un-cancelling checks for clashes, and a deletion can be undone', async ({ app }) => {
  await app.openWith(threeCuts('10:00', '10:15', '12:00'));
  await app.tap(/· Ana ·/);
  await app.tap('Cancel appointment');
  await app.tap('Mark as booked again');
  await expect(app.text('This time is already taken by Ben (10:15–10:45)')).toBeVisible();
  await app.tap('Change');
  await app.tap('Delete appointment');
  await expect.poll(() => agendaRows(app)).toHaveLength(2);
  await app.tap('Undo');
  await expect(app.control('10:00–10:30 · Ana · Cut · £15.00 · Cancelled')).toBeVisible();
});

test('a cut is offered inside a colour’s processing time, and saves without a warning', async ({
  app,
}) => {
  await app.openWith(async (shop) => {
    await shop.service('Cut', 30, 15);
    await shop.appointment('10:00', {
      lines: [await shop.service('Colour', 100, 50, { processingAfterMin: 30, processingMin: 40 })],
    });
  });
  await app.tap('New appointment');
  await app.tap('Cut', 'checkbox');
  await app.tap(/^10:30/, 'radio');
  await expect(app.control(/^(10:00|11:00|11:30)/, 'radio')).toHaveCount(0);
  await app.tap('Save');
  await expect(app.control(/^10:30–11:00 · Walk-in · Cut/)).toBeVisible();
});

test('a repeat lists its clashes and closed days, then changes or ends from any visit on', async ({
  app,
}) => {
  await app.openWith(async (shop) => {
    await shop.appointment('2027-01-28T09:00', { client: await shop.client('Ben') });
    await shop.sql(
      `INSERT INTO exceptions VALUES ('x', NULL, 'off', unixepoch('2027-02-11') / 60, unixepoch('2027-02-12') / 60, '')`,
    );
  });
  await app.tap('New appointment');
  await app.type('Client’s name or phone', 'Ana');
  await app.tap('Repeat');
  for (const name of ['Weeks between visits −1', 'Appointments in all −1'])
    for (let taps = 0; taps < 2; taps++) await app.tap(name);
  await expect(app.text('4 appointments, last on 25 Feb 2027')).toBeVisible();
  await app.tap('Repeat');
  await app.tap('Save');
  await expect(
    app.text('Thu 28 Jan, 09:00: This time is already taken by Ben (09:00–09:30)'),
  ).toBeVisible();
  await expect(app.text('Thu 11 Feb, 09:00: Outside working hours')).toBeVisible();
  await app.tap('Save anyway');

  await app.tap(/Go to a day/);
  await app.tap('Thursday 28 January');
  await app.tap(/· Ana ·/);
  await app.tap('Edit');
  await pickTime(app, 'Time', '11:00');
  await app.tap('Save');
  await app.tap('This and the 2 following');
  await app.tap('Save anyway');
  await app.tap(/^11:00–11:30 · Ana ·/);
  await app.tap('Cancel appointment');
  await app.tap('Only this one');
  await expect
    .poll(() => savedAppointments(app))
    .toEqual([
      '01-14 09:00 Ana booked',
      '01-28 09:00 Ben booked',
      '01-28 11:00 Ana cancelled',
      '02-11 11:00 Ana booked',
      '02-25 11:00 Ana booked',
    ]);
});

test('a double tap on a sheet’s Save does not reach Mark done behind it', async ({ app, page }) => {
  await app.openWith(threeCuts('10:00', '11:00', '12:00'));
  await app.tap(/· Ana ·/);
  await app.tap('Add a note');
  await app.type('Notes', 'Bring a photo');
  await app.control('Save').tap({ trial: true });
  // The clock stands still between the two taps, however slow this machine is.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.touchscreen.tap(260, 704);
  await expect(app.control('Mark done')).toBeVisible();
  await page.touchscreen.tap(262, 702);
  await page.clock.resume();
  await app.tap('Back');
  expect(await savedAppointments(app)).toContain('01-14 10:00 Ana booked');
});

test('a number typed into the search becomes the new client’s phone, never their name', async ({
  app,
}) => {
  await app.open();
  await app.tap('New appointment');
  await app.type('Client’s name or phone', '07400 123456');
  await app.tap('Save');
  await app.tap(/as a new client/);
  await expect(app.control('Phone', 'textbox')).toHaveValue('07400 123456');
  await expect(app.control('New client', 'textbox')).toHaveValue('');
});
