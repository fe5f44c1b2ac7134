import { expect, test } from './fixtures';
import { expectOutside, pickTime } from './steps';

const dueNames = (app) =>
  app
    .control(/^Message /)
    .evaluateAll((buttons) =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((button) => button.getAttribute('aria-label').replace('Message ', '')),
    );

async function showBarber(app, name) {
  await app.tap(/^Barber: /);
  await app.tap(name, 'radio');
}

test('due back: messaging, snoozing and booking each take a regular off the list', async ({
  app,
}) => {
  const first = async () => (await dueNames(app))[0];
  await app.openSample();
  await app.tab('Clients');
  await app.tap(/^Due back/);
  await expect(app.control(/^Emeka Ellis.*9 days overdue · £595.00$/)).toBeVisible();
  await expect.poll(first).toBe('Emeka Ellis');

  await app.tap('Message Emeka Ellis');
  await expectOutside(app).toMatchObject({
    url: expect.stringContaining('whatsapp://send?phone=13145550105&'),
    text: expect.stringMatching(
      /^Hi Emeka Ellis, it’s Corner Chair Barbers\..*\n\n.* Skin fade \+ Beard with Carlos:\n(\w{3} \d+: \d\d:\d\d\n){3}\nReply/,
    ),
  });
  await expect.poll(first).toBe('Pedro Ellis');

  await app.tap(/^Pedro Ellis/);
  await app.tap('Snooze for 2 weeks');
  await expect(app.text('Pedro Ellis is snoozed until 28 Jan 2027')).toBeVisible();
  await expect.poll(first).toBe('Luis Castillo');
  await app.tap('Undo');

  await app.tap(/^Pedro Ellis/);
  await app
    .control(/^Book one now: /)
    .first()
    .tap();
  await app.tap('Save');
  await expect(app.control(/ · Pedro Ellis · .* · Booked$/)).toBeVisible();
  await app.tab('Clients');
  await app.tap(/^Due back/);
  await expect.poll(first).toBe('Luis Castillo');
});

test('waitlist: someone added on a full day is offered a cancelled time, and booked', async ({
  app,
}) => {
  await app.openSample();
  await app.tap(/^Friday,? 15 January/);
  await expect(app.control(/^Remind/)).toBeAttached();
  await expect(app.control(/waitlist|waiting/i)).toHaveCount(0);
  await showBarber(app, 'Marco');
  await app.tap('Add to waitlist');
  await app.type('Search by name or phone', 'pedro ellis');
  await app.tap(/^Pedro Ellis/);
  await expect(app.control('Skin fade', 'checkbox')).toBeChecked();
  await app.tap('Afternoon', 'radio');
  await app.tap('Save');
  await expect(app.control('1 waiting')).toBeAttached();
  await expect(app.text(/now fits/)).toHaveCount(0);

  async function cancelAtTwo() {
    await app.tap(/^14:00–14:45 · Lucas Ali .* Booked$/);
    await app.tap('Cancel appointment');
    await app.tap('Back');
    await expect(app.text('Pedro Ellis is waiting and now fits: Tomorrow, 14:00')).toBeVisible();
  }
  await cancelAtTwo();
  await app.tap('Dismiss');
  await expect(app.text(/now fits/)).toHaveCount(0);
  await app.tap(/^14:00–14:45 · Lucas Ali/);
  await app.tap('Mark as booked again');
  await app.tap('Back');
  await cancelAtTwo();

  await app.tap('Message Pedro Ellis');
  await expectOutside(app).toMatchObject({
    url: expect.stringContaining('phone=12035550104&'),
    text: 'Hi Pedro Ellis, a time has come free at Corner Chair Barbers:\nFri 15: 14:00\nWould you like it?',
  });
  await app.tap('Book Pedro Ellis: Tomorrow, 14:00');
  await app.tap('Save');
  await expect(app.control(/^14:00–14:45 · Pedro Ellis · Skin fade · Marco/)).toBeVisible();
  await expect(app.text(/now fits/)).toHaveCount(0);
  expect(await app.sql('SELECT * FROM waitlist')).toEqual([]);
});

test('waitlist: a new client joins from a clash, and the entry ends with its morning', async ({
  app,
}) => {
  await app.openSample();
  await app.tap('New appointment');
  await app.type(/client/i, 'Zadie Quill');
  await app.tap('Add “Zadie Quill” as a new client');
  await app.tap('Cut', 'checkbox');
  await pickTime(app, 'Time', '10:00');
  await app.tap('Save');
  await app.tap('Add to waitlist');
  await expect(app.control('Morning', 'radio')).toBeChecked();
  await expect(app.text('Already free: Today, 09:00')).toBeVisible();
  await app.tap('Save');
  await expect(app.text('Zadie Quill is on the waitlist')).toBeVisible();
  await expect(app.control('1 waiting')).toBeAttached();
  await expect(app.text(/now fits/)).toHaveCount(0);

  await app.tap('1 waiting');
  await expect(app.control(/^Zadie Quill Today · Morning Cut · Marco$/)).toBeVisible();
  await app.waitUntil('12:01');
  await expect(app.text('Nobody is waiting')).toBeVisible();
});

test('day sheet: a barber gets their day or week, with no phones or notes', async ({ app }) => {
  await app.openSample();
  await showBarber(app, 'Nia');
  await app.tap('More for this day');
  await app.tap('Day sheet');
  await expect(app.text(/^Nia · /)).toBeVisible();
  await app.tap('Send to Nia');
  await expectOutside(app).toMatchObject({
    url: expect.stringContaining('whatsapp://send?phone=14155550102&'),
    text: `Nia · Corner Chair Barbers

Thursday 14 January
10:00–10:45 Nico Pinto · Skin fade
10:45–11:30 Paulo Mensah · Cut + Beard
11:30–12:00 Óscar Adeyemi · Cut
14:00–14:45 Ian Pinto · Skin fade
15:15–15:45 Ben Nguyen · Cut
16:15–16:45 Rafael Price · Cut
16:45–17:30 Harry Kowalski · Cut + Beard
17:30–18:30 Chloe Silva · Skin fade + Beard`,
  });

  await app.tap('Carlos', 'radio');
  await app.tap('Week', 'radio');
  await expect(app.text(/^Carlos · .*Wednesday 20 January/s)).toBeVisible();
  await app.tap('Send to Carlos');
  await expectOutside(app).toHaveProperty('url', expect.stringContaining('phone=14155550101&'));
  const { text } = (await app.outside()).at(-1);
  expect(text).toContain('Sunday 17 January\nDay off');
  expect(text).not.toMatch(/\d{3}/);
  const written = await app.sql(`SELECT DISTINCT notes FROM clients WHERE notes <> ''`);
  expect(written).toHaveLength(5);
  for (const { notes } of written) expect(text).not.toContain(notes);
});
