import { editBarber } from '../src/book/barbers';
import { expect, test } from './fixtures';
import { openSetting, pickTime } from './steps';

test('fault: a break picked as 11 am to 3 pm is 11:00 to 15:00', async ({ app }) => {
  await app.openWith((shop) => shop.settings({ hour12: true }));
  await openSetting(app, 'Working hours');
  await app.tap(/^Thursday/);
  await app.tap('Add a break');
  for (const [chip, hour] of [
    [/^Break starts/, '11am'],
    [/^Break ends/, '3pm'],
  ] as const) {
    await app.tap(chip);
    await app.tap(hour, 'radio');
    await app.tap(':00', 'radio');
  }
  await app.tap('Save');
  await expect
    .poll(() => app.sql(`SELECT week -> '$[3].breaks' AS breaks FROM settings`))
    .toEqual([{ breaks: '[{"start":660,"end":900}]' }]);
});

test('hours with a break after closing are refused, and time off leaves the agenda’s gaps', async ({
  app,
}) => {
  await app.openWith((shop) => shop.hours('10:00', '19:00', ['15:00', '16:00']));
  await app.tap('More for this day');
  await app.tap('Time off');
  await pickTime(app, 'Until', '12:00');
  await app.type('Reason (optional)', 'Dentist');
  await app.tap('Save');
  await expect(app.control(/Dentist/)).toBeVisible();
  await expect(app.control(/· Free ·/)).toHaveCount(2);
  await expect(app.control('12:00 · Free · 3 h')).toBeVisible();

  await openSetting(app, 'Working hours');
  await app.tap(/^Monday/);
  await pickTime(app, 'Closes', '14:00');
  await app.tap('Save');
  await expect(app.text('A break must lie inside the opening hours.')).toBeVisible();
});

test('common services are added with a tap, in the chosen language and currency', async ({
  app,
}) => {
  await app.open();
  await openSetting(app, 'Language and region');
  await app.tap(/^Currency/);
  await app.type('Search', 'brazil');
  await app.tap(/^BRL/, 'radio');
  await app.tap('Português', 'radio');
  await app.tap('Voltar');
  await app.tap(/^Serviços/);
  await app.tap('Barba');
  await expect(app.control(/^Barba 20 min R\$\s0,00/)).toBeVisible();
});

test('a solo barber who gives up their own hours sees the shop’s', async ({ app }) => {
  await app.openWith((shop) => shop.run(editBarber, { id: shop.me, week: Array(7).fill(null) }));
  await openSetting(app, 'Working hours');
  await expect(app.control('Monday Closed')).toBeVisible();
  await app.tap(/^Has their own hours/, 'switch');
  await expect(app.control('Monday 09:00–19:00')).toBeVisible();
});

test('a second Cut is refused, and a barber leaves with a count of what is still booked', async ({
  app,
}) => {
  await app.openWith(async (shop) => {
    await shop.service('Cut', 30, 15);
    const barberId = await shop.barber('Nia');
    for (const date of [13, 15]) await shop.appointment(`2027-01-${date}T10:00`, { barberId });
  });
  await openSetting(app, /^Barbers/);
  await app.tap('Nia');
  await app.settle();
  await app.tap('Remove');
  await expect(app.text('Archived, with 1 appointment still ahead.')).toBeVisible();
  await app.tap('Back');

  await app.tap(/^Services/);
  await app.tap('New service');
  await app.type('Name', ' cut');
  await app.type('Price', '20');
  await app.tap('Save');
  await expect(app.text('Another service already has this name.')).toBeVisible();
  expect(await app.sql('SELECT name FROM services')).toEqual([{ name: 'Cut' }]);
});
