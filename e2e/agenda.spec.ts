import { expect, test } from './fixtures';
import { agendaRows, savedAppointments, threeCuts } from './steps';

test('check 4: a swipe to the left shows tomorrow and its appointments', async ({ app }) => {
  await app.openWith(threeCuts('10:00', '2027-01-15T11:00', '2027-01-13T12:00'));
  await app.drag(app.control(/· Ana ·/), { dx: -140 });
  await expect(app.text('Fri 15 Jan')).toBeVisible();
  await expect(app.control(/· Ben ·/)).toBeInViewport({ ratio: 1 });
  expect(await agendaRows(app)).toEqual(['11:00–11:30 · Ben · Cut · £15.00 · Booked']);
  await app.tap('Back to today');
  await app.tap('Previous day');
  await expect(app.control(/· Caio ·/)).toBeInViewport({ ratio: 1 });
});

test('check 12: after Skip no bubble comes back, even after a restart', async ({ app, page }) => {
  await app.open();
  await app.tap('Next');
  await expect(page.getByRole('note')).toContainText('microphone');
  await app.tap('Skip');
  await expect(page.getByRole('note')).toHaveCount(0);
  await app.restart();
  await expect(app.text('No appointments this day')).toBeVisible();
  await expect(page.getByRole('note')).toHaveCount(0);
});

test('a mouse swipe that starts on a row turns the page without opening the row', async ({
  app,
  page,
}) => {
  await app.openWith(threeCuts('10:00', '11:00', '12:00'));
  const { y } = await app.control(/· Ana ·/).boundingBox();
  await page.mouse.move(280, y + 20);
  await page.mouse.down();
  await page.mouse.move(80, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(app.text('Tomorrow · 0 appointments')).toBeVisible();
});

test('an agenda left open turns the page at midnight', async ({ app }) => {
  await app.open({ now: '2027-01-14T23:50' });
  await app.waitUntil('2027-01-15T00:01');
  await expect(app.text('Fri 15 Jan')).toBeVisible();
  await expect(app.text('Today · 0 appointments')).toBeVisible();
});

test('a bulk move lists its clashes first, and Undo takes all of it back', async ({ app }) => {
  await app.openWith(threeCuts('10:00', '10:30', '11:00'));
  const before = await savedAppointments(app);
  await app.longPress(/· Ana ·/);
  await app.tap(/· Ben ·/, 'checkbox');
  await app.tap('Reschedule');
  await app.tap('+30 min');
  await app.tap('Move');
  await expect(app.text(/already taken/)).toHaveText([
    'Ben · Thu 14 Jan, 11:00: This time is already taken by Caio (11:00–11:30)',
  ]);
  expect(await savedAppointments(app)).toEqual(before);
  await app.tap('Save anyway');
  await expect(app.control(/^10:30–11:00 · Ana/)).toBeVisible();
  await app.tap('Undo');
  await expect.poll(() => savedAppointments(app)).toEqual(before);
});

test('the barber filter narrows the day, and a solo barber has none', async ({ app }) => {
  await app.openWith(async (shop) => {
    await shop.appointment('10:00');
    await shop.appointment('11:00', { barberId: await shop.barber('Nia') });
  });
  await app.tap('Barber: All barbers');
  await app.tap('Nia', 'radio');
  await expect
    .poll(() => agendaRows(app))
    .toEqual(['11:00–11:30 · Walk-in · No service · Nia · £0.00 · Booked']);
  await app.tab('Settings');
  await app.tap(/^Barbers/);
  await app.tap('Nia');
  await app.tap('Remove');
  await app.tap('Back');
  await app.tab('Agenda');
  await expect.poll(() => agendaRows(app)).toHaveLength(2);
  await expect(app.control(/^Barber: /)).toHaveCount(0);
});

test('the timeline moves a held booking to another time and barber, through the clash check', async ({
  app,
}) => {
  await app.openWith(async (shop) => {
    await threeCuts('10:00', '11:00', '15:00')(shop);
    await shop.barber('Nia');
  });
  await app.tap('Show the timeline');
  await app.drag(app.control(/· Ana ·/), { dy: 96, hold: 700 });
  await expect(app.text('This time is already taken by Ben (11:00–11:30)')).toBeVisible();
  await app.tap('Change');
  await app.drag(app.control(/^10:00–10:30 · Ana ·/), { dx: 150, dy: 48, hold: 700 });
  await expect(app.control('10:30–11:00 · Ana · Cut · Nia · £15.00 · Booked')).toBeVisible();
  await app.tap('Undo');
  await app.tap('10:00–10:30 · Ana · Cut · Me · £15.00 · Booked');
  await expect(app.control('Mark done')).toBeVisible();
});

test('one barber’s week moves a booking to another day', async ({ app }) => {
  await app.openWith(threeCuts('10:00', '2027-01-11T10:00', '2027-01-18T10:00'));
  await app.tap('Show the timeline');
  await app.tap('Week', 'checkbox');
  await expect.poll(() => agendaRows(app)).toHaveLength(2);
  await app.drag(app.control(/· Ana ·/), { dx: 45, hold: 700 });
  await expect.poll(() => savedAppointments(app)).toContain('01-15 10:00 Ana booked');
});
