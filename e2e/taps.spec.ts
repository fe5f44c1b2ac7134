import { expect, test } from './fixtures';
import { agendaRows, savedAppointments, threeCuts } from './steps';

/** Counts the touches that really reach the page while the job is done. */
async function tapsFor(app, job) {
  await app.page.evaluate(() => {
    globalThis.touches = 0;
    document.addEventListener('pointerdown', () => globalThis.touches++, true);
  });
  await job();
  return app.page.evaluate(() => globalThis.touches);
}

/** José comes every three weeks to Nia for a cut and beard. */
const regular =
  (...dates) =>
  async (shop) => {
    const lines = [await shop.service('Cut', 30, 15), await shop.service('Beard', 20, 8)];
    const visit = {
      client: await shop.client('José Muñoz', { rating: 'vip', notes: 'No. 2 on the sides' }),
      barberId: await shop.barber('Nia'),
      lines,
    };
    await shop.appointment('2026-10-01T10:00', { ...visit, status: 'noshow' });
    for (const date of dates) await shop.appointment(`${date}T10:00`, { ...visit, status: 'done' });
  };

test('taps: a regular is booked into a gap in 3, with their usual services and barber', async ({
  app,
}) => {
  await app.openWith(regular('2026-12-03', '2026-12-24'));
  const taps = await tapsFor(app, async () => {
    await app.tap(/^09:00 · Free/);
    await expect(app.control('Client’s name or phone', 'textbox')).toBeFocused();
    await app.page.keyboard.type('jose munoz');
    await app.tap('José Muñoz VIP');
    for (const fact of ['VIP', '1 no-show', 'No. 2 on the sides'])
      await expect(app.text(fact)).toBeVisible();
    await app.tap('Save');
  });
  await expect
    .poll(() => agendaRows(app))
    .toEqual(['09:00–09:50 · José Muñoz · Cut + Beard · Nia · £23.00 · Booked']);
  expect(taps).toBe(3);
});

test('taps: a walk-in is seated now in 2, with a barber who is free', async ({ app }) => {
  await app.openWith(
    async (shop) => Promise.all([threeCuts('10:00', '10:30', '11:00')(shop), shop.barber('Nia')]),
    { now: '2027-01-14T10:10' },
  );
  const taps = await tapsFor(app, async () => {
    await app.tap('Walk-in');
    await app.tap(/^Cut/);
  });
  await expect(app.control(/^10:1\d–10:4\d · Walk-in · Cut · Nia · £15.00/)).toBeVisible();
  expect(taps).toBe(2);
});

test('taps: an appointment is marked done from its row in 1', async ({ app }) => {
  await app.openWith(threeCuts('10:00', '10:30', '11:00'), { now: '2027-01-14T10:28' });
  expect(await tapsFor(app, () => app.tap('Done: Ana, 10:00', 'checkbox'))).toBe(1);
  await expect(app.text('Today · 3 appointments · £15.00 taken')).toBeVisible();
});

test('taps: the day is closed in 2, leaving what is still ahead', async ({ app }) => {
  await app.openWith(threeCuts('10:00', '10:30', '18:30'), { now: '2027-01-14T18:00' });
  const taps = await tapsFor(app, async () => {
    await app.tap('Close day');
    await app.tap('Mark 2 done');
  });
  await expect
    .poll(() => savedAppointments(app))
    .toEqual(['01-14 10:00 Ana done', '01-14 10:30 Ben done', '01-14 18:30 Caio booked']);
  expect(taps).toBe(2);
});

test('taps: each no-show adds one to closing the day', async ({ app }) => {
  await app.openWith(threeCuts('10:00', '10:30', '11:00'), { now: '2027-01-14T19:00' });
  const taps = await tapsFor(app, async () => {
    await app.tap('Close day');
    await app.tap(/^Ben/, 'checkbox');
    await app.tap('Mark 2 done · 1 no-show');
  });
  await expect(app.text('Day closed at £30.00')).toBeVisible();
  expect(await savedAppointments(app)).toContain('01-14 10:30 Ben noshow');
  expect(taps).toBe(3);
});

test('taps: the same is booked again in 3, at the client’s own rhythm', async ({ app }) => {
  await app.openWith(regular('2026-12-03', '2026-12-24', '2027-01-14'), {
    now: '2027-01-14T10:55',
  });
  const taps = await tapsFor(app, async () => {
    await app.tap(/· José Muñoz ·/);
    await app.tap('Book again');
    await expect(app.text('In 3 weeks')).toBeVisible();
    await app.tap('Book Thu 4 Feb, 10:00');
  });
  await expect.poll(() => savedAppointments(app)).toContain('02-04 10:00 José Muñoz booked');
  expect(taps).toBe(3);
});

test('taps: running late shifts bookings up to a gap and opens the send queue in 3', async ({
  app,
}) => {
  await app.openWith(threeCuts('10:00', '10:30', '11:15'), { now: '2027-01-14T10:20' });
  const taps = await tapsFor(app, async () => {
    await app.tap('Running late');
    await app.tap(/^15 min/);
    await app.tap(/^Tell client/);
  });
  await expect(app.text(/Ben.*10:45/s).first()).toBeVisible();
  expect(await savedAppointments(app)).toEqual([
    '01-14 10:00 Ana booked',
    '01-14 10:45 Ben booked',
    '01-14 11:15 Caio booked',
  ]);
  expect(taps).toBe(3);
});
