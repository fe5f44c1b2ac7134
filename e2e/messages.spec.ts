import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { queueMessages } from '../src/book/outbox';
import { expect, test } from './fixtures';
import { expectOutside, openSetting } from './steps';

const PHONES = { Ana: '+34612345678', Pedro: '+5511987654321', Zoe: '+12025550123' };

/** Books each of them for tomorrow, an hour apart from 09:00. */
const tomorrowFor =
  (...names) =>
  async (shop) => {
    const lines = [await shop.service('Cut', 30, 15)];
    for (const [index, name] of names.entries()) {
      const hour = String(9 + index).padStart(2, '0');
      await shop.appointment(`2027-01-15T${hour}:00`, {
        lines,
        client: { name, phone: PHONES[name] },
      });
    }
  };

test('check 6: a reminder opens the chat with the template filled, and is recorded', async ({
  app,
}) => {
  await app.openWith(tomorrowFor('Pedro'));
  await openSetting(app, /^Reminder templates/);
  await app.tap('New template');
  await app.type('Message', 'Hi {nombre}');
  await expect(app.text(/^\{nombre\} is not a token/)).toBeVisible();
  await app.type('Message', 'Hi {name}, see you {date} at');
  await app.tap('Insert Time');
  await expect(app.text('Hi Alex, see you Friday 15 January at 10:00')).toBeVisible();
  await app.tap('Save');
  await app.tap('Back');

  await app.tab('Agenda');
  await app.tap('Next day');
  await app.text('Pedro').tap();
  await app.tap('Send reminder');
  await expect(app.text('Reminder sent')).toBeVisible();
  expect(await app.outside()).toMatchObject([
    {
      url: 'whatsapp://send?phone=5511987654321&text=Hi%20Pedro%2C%20see%20you%20Friday%2015%20January%20at%2009%3A00',
    },
  ]);
  expect(await app.sql('SELECT reminderSentAt FROM appointments')).toEqual([
    { reminderSentAt: expect.stringMatching(/^2027-01-14T08:/) },
  ]);
});

test('check 7: free times leave out the booked half hour', async ({ app }) => {
  await app.openWith(async (shop) => {
    await shop.hours('09:00', '12:00');
    await shop.client('Ana', { phone: PHONES.Ana });
    await shop.service('Colour', 90, 40);
    await shop.appointment('10:00', { lines: [await shop.service('Cut', 30, 15)] });
  });
  const message = app.control('Message', 'textbox');
  await app.tab('Share');
  await app.tap('Send free times');
  await expect(message).toHaveValue(/^.*\nThu 14: .*\nFri 15: .*\nSat 16: .*$/);
  await app.tap('Today', 'radio');
  const text = 'Free times at My barbershop\nThu 14: 09:00, 09:30, 10:30, 11:00, 11:30';
  await expect(message).toHaveValue(text);
  await app.tap('Share');
  await expectOutside(app).toMatchObject({ kind: 'share', text });

  await message.fill(`${text}\nBe quick!`);
  await app.tap('Colour', 'checkbox');
  await app.tap('Send to a client');
  await app.tap(/^Ana/);
  await expectOutside(app).toMatchObject({
    url: expect.stringContaining('phone=34612345678&'),
    text: 'Free times at My barbershop · Colour\nThu 14: 10:30\nBe quick!',
  });

  await app.waitUntil('10:31');
  await expect(app.text('Next free day: Fri 15 Jan')).toBeVisible();
  await app.tap('Use that day');
  await expect(message).toHaveValue(/Colour\nFri 15: 09:00, 09:30, 10:00, 10:30\nBe quick!$/);
});

test('free times name the chosen barber, unless the name is still "Me"', async ({ app }) => {
  await app.openWith((shop) => shop.barber('Nia'));
  const message = app.control('Message', 'textbox');
  await app.tab('Share');
  await app.tap('Send free times');
  await app.tap('Nia', 'radio');
  await expect(message).toHaveValue(/^Free times at My barbershop · Nia\n/);
  await app.tap('Me', 'radio');
  await expect(message).toHaveValue(/^Free times at My barbershop\n/);
});

test('check 8: the nightly alert lists both appointments, and opens their day', async ({ app }) => {
  await app.openWith(tomorrowFor('Ana', 'Pedro'));
  await app.tap('Dev panel');
  await expect(app.text(/^Thu,? 20:00 · 2 appointments/)).toBeVisible();
  await app.tap('Dev panel');
  await app.waitUntil('19:58');
  expect(await app.outside()).toEqual([]);
  await app.waitUntil('20:01');
  await app.tap(/^Notification/);
  expect(await app.outside()).toMatchObject([
    { kind: 'alert', text: '2 appointments tomorrow: 09:00 Ana, 10:00 Pedro' },
  ]);
  await expect(app.text('Pedro')).toBeVisible();
  await expect(app.control("Remind tomorrow's clients")).toBeInViewport();

  await app.panel('Alerts denied', 'radio');
  await openSetting(app, 'Open phone settings');
  await expectOutside(app).toMatchObject({ kind: 'settings' });
});

test('the send queue resumes after a restart, and tells of a cancellation in place of its reminder', async ({
  app,
}) => {
  await app.openWith(tomorrowFor('Ana', 'Pedro', 'Zoe'));
  await app.tap("Remind tomorrow's clients");
  await app.tap('Send to Ana');
  await expect(app.text('2 of 3')).toBeVisible();

  await app.restart();
  await app.tap('2 messages to send');
  await expect(app.control('Send to Pedro')).toBeVisible();
  await app.tap('Back');
  await app.tap('Next day');
  await app.text('Zoe').tap();
  await app.tap('Cancel appointment');
  await app.tap('Tell client');
  await app.tap('Send to Zoe');
  await app.tap('Send to Pedro');
  await expect(app.text('Nothing left to send')).toBeVisible();
  expect((await app.outside()).map(({ url }) => decodeURIComponent(url))).toEqual([
    expect.stringContaining(
      '12025550123&text=Hi Zoe, your appointment on Friday 15 January at 11:00 is cancelled',
    ),
    expect.stringContaining('5511987654321&text=Hi Pedro, just a reminder of your Cut'),
  ]);
  await app.tap('Dev panel');
  await expect(app.text(/2 appointments tomorrow: 09:00 Ana, 10:00 Pedro$/)).toBeVisible();
});

test('one client’s cancellations go in one message', async ({ app }) => {
  await app.openWith(async (shop) => {
    const visit = { client: await shop.client('Ana', { phone: PHONES.Ana }), status: 'cancelled' };
    const ids = [];
    for (const date of ['01-15', '01-29', '02-12'])
      ids.push(await shop.appointment(`2027-${date}T10:00`, visit));
    await shop.run(queueMessages, { kind: 'cancelled', ids });
  });
  await app.tap(/ to send$/);
  await app.tap('Send to Ana');
  await expect(app.text('You wrote to 1 client.')).toBeVisible();
  await expectOutside(app).toHaveProperty(
    'text',
    expect.stringMatching(
      /15 January at 10:00 is cancelled.*\n\nAlso cancelled:\nFri 29 Jan: 10:00\nFri 12 Feb: 10:00$/,
    ),
  );
});

async function scan(drawn) {
  const { data, width, height } = PNG.sync.read(await drawn.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test.describe(() => {
  test.use({ colorScheme: 'dark', deviceScaleFactor: 2 });

  test('the QR code on screen and on the poster scans as the link', async ({ app, page }) => {
    const shopName = '<b>Tom & Jerry</b>';
    await app.openWith((shop) => shop.settings({ shopName }));
    await app.tab('Share');
    await app.type('Your phone', '+34 612 345 678');
    await app.tap('Show my QR code');
    await app.tap(/^Request text/);
    const request =
      '¡Olá! Quiero corte & barba mañana 💈✂️\n¿Sigue el 50% + café en la silla #1? Obrigação, João 👍🏽';
    await app.type('Message', request.repeat(2));
    await expect(app.text(/too long for a QR code/)).toBeVisible();
    await app.type('Message', request);
    await app.tap('Save');
    await expect(app.text('Saved')).toBeVisible();

    const link = await scan(app.control('QR code of your booking link', 'img'));
    expect(link).toMatch(/^https:\/\/wa\.me\/34612345678\?text=[^&#]+$/);
    expect(new URL(link).searchParams.get('text')).toBe(request);
    await app.tap('Copy link');
    await expectOutside(app).toMatchObject({ kind: 'copy', text: link });

    await app.tap('Print poster');
    await expectOutside(app).toMatchObject({ kind: 'print' });
    const poster = await page.context().newPage();
    await poster.setContent((await app.outside()).at(-1).text);
    await expect(poster.locator('h1')).toHaveText(shopName);
    expect(await scan(poster)).toBe(link);
  });
});
