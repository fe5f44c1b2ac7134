import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { pickTime, savedAppointments } from './steps';

const FIELD = 'Type a booking or paste a message';

async function pedroAndCut(shop) {
  await shop.client('Pedro');
  await shop.service('Cut', 30, 15);
}

/** Two Pedros, and Ana in the chair tomorrow from 16:00 to 16:30. */
async function busyShop(shop) {
  await shop.settings({ slotStepMin: 30 });
  const cut = await shop.service('Cut', 30, 15);
  const fade = await shop.service('Skin fade', 30, 20);
  const ruiz = await shop.client('Pedro Ruiz');
  await shop.client('Pedro Sanz');
  await shop.client('Maria Lopes');
  await shop.client('Mario Rossi', { phone: '+12025550101' });
  await shop.appointment('2027-01-05T10:00', { client: ruiz, lines: [fade], status: 'done' });
  await shop.appointment('2027-01-15T16:00', { client: await shop.client('Ana'), lines: [cut] });
}

async function write(app, text) {
  await app.tap('Voice booking');
  await app.type(FIELD, text);
}

async function say(app, ...alternatives) {
  await app.tap('Dev panel');
  await app.type('Words to say', alternatives.join('\n'));
  await app.tap('Say it');
  await app.tap('Dev panel');
}

async function expectPedroTomorrow(app) {
  await expect(app.control('Client: Pedro')).toBeVisible();
  await expect(app.control('Date: Fri 15 Jan · Tomorrow')).toBeVisible();
  await expect(app.control('Time: 10:00 · Free')).toBeVisible();
  await expect(app.control('Services: Cut · £15.00')).toBeVisible();
  await app.tap('Confirm');
  await expect(app.text('10:00–10:30')).toBeVisible();
  expect(await savedAppointments(app)).toEqual([]);
  await app.tap('Save');
  await expect.poll(() => savedAppointments(app)).toEqual(['01-15 10:00 Pedro booked']);
}

async function expectAccessible(app) {
  const { violations } = await new AxeBuilder({ page: app.page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
}

test('check 5: a typed phrase previews Pedro, tomorrow, 10:00 and Cut', async ({ app }) => {
  await app.openWith(pedroAndCut);
  await write(app, 'Pedro tomorrow at 10 cut');
  await expect(app.text('Voice input not available; type instead')).toBeVisible();
  await expectPedroTomorrow(app);
});

test('check 5: a spoken phrase fills the preview as its words arrive', async ({ app }) => {
  await app.openWith(pedroAndCut);
  // Each state is recorded as it is drawn, since a slow machine could miss it by looking.
  const drawn = await app.page.evaluateHandle(() => {
    const texts = [];
    const everything = { subtree: true, childList: true, characterData: true };
    new MutationObserver(() => texts.push(document.body.textContent)).observe(document, everything);
    return texts;
  });
  await say(app, 'Pedro tomorrow at 10 cut');
  await expect(app.control('Speak')).toBeVisible();
  expect(await drawn.jsonValue()).toContainEqual(
    expect.stringMatching(/Pedro tomorrow at( 10)?Listening….*PedroFri 15 Jan.*Choose services/),
  );
  await expect(app.text('Pedro tomorrow at 10 cut')).toBeVisible();
  await expectAccessible(app);
  await expectPedroTomorrow(app);
});

test('two Pedros are a choice, and a tap fixes each part', async ({ app }) => {
  await app.openWith(busyShop);
  await write(app, 'Pedro tomorrow the usual and a mullet');
  await expect(app.text('mullet')).toBeVisible();
  await expect(app.control('Confirm')).toBeDisabled();
  await expect(app.control('Pedro Sanz No visits yet')).toBeVisible();
  await app.tap('Pedro Ruiz Last visit Tue 5 Jan');

  await pickTime(app, 'Time', '11:30');
  await app.tap('Services: Skin fade · The usual · £20.00');
  await app.tap('Cut', 'checkbox');
  await app.tap('Done');
  await app.type(FIELD, 'Pedro on Monday the usual');
  await app.tap('Confirm');
  await expect(app.text('Total £35.00')).toBeVisible();
  await app.tap('Save');
  await expect.poll(() => savedAppointments(app)).toContain('01-18 11:30 Pedro Ruiz booked');
});

test('alternatives that name different people are a choice', async ({ app }) => {
  await app.openWith(busyShop);
  await say(app, 'Maria at 3', 'Mario at 3');
  await expect(app.control(/^Maria Lopes/)).toBeVisible();
  await app.tap(/^Mario Rossi/);
  await expect(app.control('Client: Mario Rossi')).toBeVisible();
});

test('a pasted message for a taken time gets the nearest times and a reply', async ({ app }) => {
  await app.openWith(busyShop);
  await write(app, "hey it's Mario, any chance of a fade friday at 4?");
  await expect(app.text('This time is already taken by Ana (16:00–16:30)')).toBeVisible();
  await expectAccessible(app);
  await app.tap('Send reply');
  const reply =
    'Sorry, that time isn’t free. I can do:\nFri 15: 15:00, 15:30, 16:30\nWhich suits you?';
  await expect
    .poll(async () => (await app.outside()).at(-1)?.url)
    .toBe(`whatsapp://send?phone=12025550101&text=${encodeURIComponent(reply)}`);

  await app.tap('16:30');
  await expect(app.control('Time: 16:30 · Free')).toBeVisible();

  await app.type(FIELD, 'at 4 '.repeat(401));
  await expect(app.text(/^That is over 2,000 characters/)).toBeVisible();
  await expect(app.control('Confirm')).toBeDisabled();
});

test('an unknown name becomes a new client, with the barber that was named', async ({ app }) => {
  const carlos = await app.openWith(async (shop) => {
    await busyShop(shop);
    return shop.barber('Carlos');
  });
  await write(app, 'Tariq tomorrow at 11 cut with Carlos');
  await expect(app.control('Client: Tariq · New client')).toBeVisible();
  await app.tap('Confirm');
  await app.tap('Save');
  await expect.poll(() => savedAppointments(app)).toContain('01-15 11:00 Tariq booked');
  expect(await app.sql('SELECT 1 FROM appointments WHERE barberId = ?', [carlos])).toHaveLength(1);
});

test('a denied or silent microphone says so and leaves the field', async ({ app }) => {
  await app.openWith(pedroAndCut);
  await app.panel('Microphone denied', 'radio');
  await write(app, 'Pedro');
  await app.panel('Silence', 'radio');
  await app.tap('Open settings');
  expect(await app.outside()).toMatchObject([{ kind: 'settings' }]);

  await app.tap('Speak');
  await expect(app.text(/^Nothing was heard/)).toBeVisible();
  await expect(app.control(FIELD, 'textbox')).toHaveValue('Pedro');
});
