import { PNG } from 'pngjs';
import type { App } from './app';
import { expect, test } from './fixtures';

const chart = (app: App) => app.page.getByRole('img', { name: /^Revenue chart/ });

/** Books one done appointment for each amount, by its day. */
const takings = (amounts: Record<string, number>) => async (shop) => {
  const cut = await shop.service('Cut', 30, 15);
  for (const [day, amount] of Object.entries(amounts))
    await shop.appointment(`${day}T10:00`, {
      lines: [{ ...cut, price: amount * 100 }],
      status: 'done',
    });
};

async function middleOf(app: App, label: string) {
  const box = await chart(app).getByText(label, { exact: true }).boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The line's pixels on the page, from the top down, with everything else in the chart hidden. */
async function linePixels(app: App) {
  const style = '[role=img] :not(canvas) { visibility: hidden } canvas { visibility: visible }';
  const box = await chart(app).boundingBox();
  const { data, width } = PNG.sync.read(await app.page.screenshot({ style }));
  const pixels = [];
  for (let y = Math.ceil(box.y); y < box.y + box.height; y++)
    for (let x = 0; x < width; x++) if (data[(y * width + x) * 4 + 1] < 140) pixels.push({ x, y });
  return pixels;
}

test('check 9: 150 this month after 100 last month shows 150 and +50%', async ({ app }) => {
  await app.openWith(
    takings({ '2026-12-10': 60, '2026-12-31': 40, '2027-01-01': 50, '2027-01-12': 100 }),
  );
  await app.tab('Metrics');
  await expect(app.control('Month', 'radio')).toBeChecked();
  await expect(app.text('Revenue so far').locator('../..')).toHaveText(/2 appointments£150.00$/);
  await expect(app.text('+50% vs December 2026')).toBeVisible();
  await expect(app.text('+150% vs 1–14 Dec 2026')).toBeVisible();

  await app.tap('Previous period');
  await expect(app.text('— vs November 2026')).toBeVisible();
  await app.tap('Previous period');
  await expect(app.text('No completed appointments in this period.')).toBeVisible();
});

test('check 10: three done appointments, cancelled together, drop out of revenue', async ({
  app,
}) => {
  const names = ['Ana', 'Ben', 'Cleo', 'Dev'];
  await app.openWith(
    async (shop) => {
      const lines = [await shop.service('Cut', 30, 15)];
      for (const [index, name] of names.entries())
        await shop.appointment(`1${index}:00`, {
          client: await shop.client(name),
          lines,
          status: 'done',
        });
    },
    { now: '2027-01-14T18:00' },
  );
  const headline = app.text('Revenue so far').locator('../..');
  await app.tab('Metrics');
  await expect(headline).toHaveText(/4 appointments£60.00$/);

  await app.tab('Agenda');
  await app.longPress(/Ana · Cut/);
  await app.tap(/Ben · Cut/, 'checkbox');
  await app.tap(/Cleo · Cut/, 'checkbox');
  await app.tap('Cancel');
  await app.tap('Yes, cancel');
  await expect(app.control(/£15.00 · Cancelled$/)).toHaveCount(3);

  await app.tab('Metrics');
  await expect(headline).toHaveText(/1 appointment£15.00$/);
  await expect(app.text('Dev')).toBeVisible();
  await expect(app.text('Ana')).toHaveCount(0);
});

test('metrics: a lone 300 is drawn at 300 in every period, and the line stops at today', async ({
  app,
  page,
}) => {
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  await app.openWith(takings({ '2027-05-08': 300 }), { now: '2027-05-22T12:00' });
  expect(fetched.filter((url) => /canvaskit|Skia|\/line-/.test(url))).toEqual([]);
  await app.tab('Metrics');

  async function expectTrueLine(marks: { peak?: string; end?: string }) {
    await expect(async () => {
      const pixels = await linePixels(app);
      // The line is two pixels thick, so its outer rows lie one pixel either side of its middle.
      const offsets = [
        pixels[0].y + 1 - (await middleOf(app, '300')).y,
        pixels.at(-1).y - (await middleOf(app, '0')).y,
      ];
      for (const offset of offsets) expect(Math.abs(offset)).toBeLessThanOrEqual(1);
      const drawn = { peak: pixels[0].x, end: Math.max(...pixels.map(({ x }) => x)) };
      for (const [part, label] of Object.entries(marks))
        expect(Math.abs(drawn[part] - (await middleOf(app, label)).x)).toBeLessThanOrEqual(3);
    }).toPass({ timeout: 20_000 });
  }

  await expectTrueLine({ peak: '8', end: '22' });
  await app.tap('Quarter', 'radio');
  await expect(app.text('3–9 May · £300.00')).toBeVisible();
  await expectTrueLine({});
  await app.tap('Year', 'radio');
  await expectTrueLine({ peak: 'May', end: 'May' });
  await app.tap('Week', 'radio');
  await app.tap('Previous period');
  await app.tap('Previous period');
  await expectTrueLine({ peak: 'Sat', end: 'Sun' });

  await app.tab('Agenda');
  await app.tab('Metrics');
  await expectTrueLine({ peak: 'Sat', end: 'Sun' });
});

test('metrics: the chart gives exact amounts under a finger, and in words', async ({
  app,
  page,
}) => {
  await app.openWith(takings({ '2027-01-11': 12.5, '2027-01-13': 80 }));
  await app.tab('Metrics');
  await app.tap('Week', 'radio');
  await expect(chart(app)).toHaveAccessibleName(
    'Revenue chart. Mon 11 Jan · £12.50; Tue 12 Jan · £0.00; Wed 13 Jan · £80.00; Thu 14 Jan · £0.00 so far',
  );
  await expect(app.text('Wed 13 Jan · £80.00')).toBeVisible();

  const tuesday = await middleOf(app, 'Tue');
  await page.touchscreen.tap(tuesday.x, tuesday.y - 80);
  await expect(app.text('Tue 12 Jan · £0.00')).toBeVisible();
  await app.drag(chart(app), { dx: -140 });
  await expect(app.text('Mon 11 Jan · £12.50')).toBeVisible();
  await app.drag(chart(app), { dx: 140 });
  await expect(app.text('Thu 14 Jan · £0.00 so far')).toBeVisible();
});

test('metrics: one barber’s unmarked appointments are linked, and count once marked', async ({
  app,
}) => {
  await app.openWith(async (shop) => {
    const barberId = await shop.barber('Carlos');
    const lines = [await shop.service('Cut', 30, 15)];
    await shop.appointment('2027-01-11T10:00', { lines });
    for (const date of [11, 12, 13, 15])
      await shop.appointment(`2027-01-${date}T10:00`, { barberId, lines });
  });
  await app.tab('Metrics');
  await expect(app.control('4 past appointments unmarked')).toBeVisible();
  await app.tap('Carlos', 'radio');
  await app.tap('3 past appointments unmarked');
  await app.tap('No-show: Walk-in, Yesterday, 10:00');
  await app.tap('Mark all 2 done');
  await app.tap('Back to Metrics');
  await expect(app.text('2 appointments')).toBeVisible();
  await expect(app.text('No-show rate').locator('..')).toHaveText(/33.3%1 of 3$/);
  await app.tap('All barbers', 'radio');
  await expect(app.control('1 past appointment unmarked')).toBeVisible();
});
