import { recordPayment } from '../src/book/appointments';
import { wall } from '../test/system';
import { expect, test } from './fixtures';
import { sharedFile } from './steps';

const pounds = (hundredths) =>
  (hundredths / 100).toLocaleString('en-GB', { style: 'currency', currency: 'GBP' });

test('payday: 40% of 23.00 and 15.00 plus a 2.00 tip is 17.20, even after a raise', async ({
  app,
}) => {
  await app.openWith(async (shop) => {
    const barberId = await shop.barber('Carlos', { commissionRate: 4000 });
    const [cut, beard] = [await shop.service('Cut', 30, 15), await shop.service('Beard', 20, 8)];
    const id = await shop.appointment('2027-01-11T10:00', {
      barberId,
      lines: [cut, beard],
      status: 'done',
    });
    await shop.run(recordPayment, { id, paymentMethod: 'cash', tip: 200 });
    await shop.appointment('2027-01-12T10:00', { barberId, lines: [cut], status: 'done' });
    await shop.appointment('2027-01-12T10:00', { lines: [cut], status: 'done' });
  });
  await app.tab('Metrics');
  await app.tap('Payday');
  await app.tap(/^Commission rates/);
  await app.tap(/^Carlos/);
  await app.type('Commission (%)', '50');
  await app.tap('Save');
  await expect(app.control(/50% commission/)).toBeVisible();
  await app.tap('Back');
  await expect(app.control('Carlos', 'group')).toHaveText(/40% of £38.00.*Amount due£17.20$/);

  await app.tap('Appointments: Carlos');
  await expect(app.control(/40% of £23.00 · £2.00 tip £11.20$/)).toBeVisible();
  await expect(app.control(/40% of £15.00 £6.00$/)).toBeVisible();
  await app.tap('Back');

  await app.tap('Share: Carlos');
  const [heading, ...rest] = (await app.outside()).at(-1).text.split('\n\n');
  expect(heading).toBe('Payday · My barbershop\n1 Jan 2027 – 31 Jan 2027');
  expect(rest).toEqual([
    'Carlos\nAppointments: 2\nRevenue: £38.00\nCommission: £15.20\nTips: £2.00\nAmount due: £17.20',
    expect.stringContaining('rounded to the nearest cent on each appointment'),
  ]);
});

test('payday: a fortnight of the sample shop is shared as CSV and as text', async ({ app }) => {
  await app.openSample();
  const expected = await app.sql(
    `SELECT name, count(*) AS count, sum(totalPrice) AS revenue, sum(tip) AS tips,
       total(round(totalPrice * a.commissionRate / 10000.0)) AS commission
     FROM appointments a JOIN barbers b ON b.id = barberId
     WHERE status = 'done' AND start >= ? AND start < ? GROUP BY b.rowid ORDER BY b.rowid`,
    [wall('2026-12-21T00:00'), wall('2027-01-04T00:00')],
  );
  expect(expected).toHaveLength(3);

  await app.tab('Metrics');
  await app.tap('Payday');
  await app.tap(/^From: /);
  await app.tap('Monday 4 January');
  await app.tap(/^Until: /);
  await app.tap('Sunday 17 January');
  await app.tap('Previous period');
  for (const { name, commission, tips } of expected)
    await expect(app.control(name, 'group')).toContainText(
      `Amount due${pounds(commission + tips)}`,
    );

  const { name, text } = await sharedFile(app, 'Share as CSV');
  expect(name).toBe('payday-2026-12-21-2027-01-03.csv');
  const [header, ...rows] = text.trim().split('\r\n');
  expect(header).toBe('Barber,From,Until,Appointments,Revenue,Commission,Tips,Amount due');
  expect(
    rows.map((row) => row.split(',').map((cell, column) => (column < 3 ? cell : Number(cell)))),
  ).toEqual(
    expected.map(({ name, count, revenue, commission, tips }) => [
      name,
      '2026-12-21',
      '2027-01-03',
      count,
      ...[revenue, commission, tips, commission + tips].map((amount) => amount / 100),
    ]),
  );

  await app.tap('Share as text');
  const due = expected.reduce((sum, { commission, tips }) => sum + commission + tips, 0);
  expect((await app.outside()).at(-1).text).toContain(`Total due: ${pounds(due)}`);
});
