import { openShop } from '../../test/shop';
import { addClient } from './clients';
import { forgetSentUsage, queueUsage, readUsageQueue, setAnalytics } from './usage';

const created = (count) => ({ name: 'appointment_created', count });
const countsIn = async (shop) => (await shop.read(readUsageQueue)).events.map(({ count }) => count);

test('the queue holds 500 events and drops the rest', async () => {
  const shop = await openShop();
  for (let count = 0; count < 503; count++) await shop.run(queueUsage, created(count));
  expect(await countsIn(shop)).toEqual([...Array(500).keys()]);
});

test('an event queued during a send stays queued', async () => {
  const shop = await openShop();
  await shop.run(queueUsage, created(1));
  const sent = await shop.read(readUsageQueue);
  await shop.run(queueUsage, created(2));
  await shop.run(forgetSentUsage, sent);
  expect(await countsIn(shop)).toEqual([2]);
  expect((await shop.read(readUsageQueue)).deviceId).toBe(sent.deviceId);
});

test('opting out empties the queue, stops it filling and retires the device id', async () => {
  const shop = await openShop();
  await shop.run(queueUsage, created(1));
  const { deviceId } = await shop.read(readUsageQueue);
  await shop.run(setAnalytics, false);
  await shop.run(queueUsage, created(2));
  expect(JSON.stringify(await shop.sql('SELECT * FROM device'))).not.toMatch(/appointment_created/);

  await shop.run(setAnalytics, true);
  await shop.run(queueUsage, created(3));
  expect(await countsIn(shop)).toEqual([3]);
  expect((await shop.read(readUsageQueue)).deviceId).not.toBe(deviceId);
});

test('text cannot get into an event', async () => {
  const shop = await openShop();
  await shop.run(queueUsage, { name: 'voice_parse_failed', transcript: 'Pedro at ten' });
  for (const event of [{ name: 'Pedro' }, created('Pedro'), { name: 'limit_hit', limit: 'Pedro' }])
    await expect(shop.run(queueUsage, event)).rejects.toThrow();
  expect((await shop.read(readUsageQueue)).events).toEqual([
    { name: 'voice_parse_failed', id: expect.any(String), at: '2027-01-14T08:00:00.000Z' },
  ]);
});

test('an event leaves the last Undo on offer', async () => {
  const shop = await openShop();
  const { undo } = await shop.book.write(addClient, { name: 'Ana' });
  await shop.run(queueUsage, created(1));
  await undo();
  expect(await shop.sql('SELECT * FROM clients')).toEqual([]);
});
