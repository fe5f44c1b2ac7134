import { openShop } from '../../../test/shop';
import { deleteClient } from '../../book/clients';
import { isoDay, stampOf } from '../../domain/time';
import { rebuildAlerts } from './alerts';

async function openPhone({ permission = 'granted', answer = 'granted', ...phone } = {}) {
  const shop = await openShop(phone);
  let scheduled = [];
  const alerts = {
    prepare: async () => permission,
    request: jest.fn(async () => (permission = answer)),
    replace: async (wanted) => void (scheduled = wanted),
  };
  /** Each alert as its moment in UTC, the day it opens and its text. */
  async function rebuild(ask = false) {
    await rebuildAlerts(shop.book, alerts, ask);
    return scheduled.map(({ at, day, body }) => [
      stampOf(at).slice(0, 16),
      day && isoDay(day),
      body,
    ]);
  }
  return { shop, alerts, rebuild };
}

test('seven nights each list the day after, and an eighth says to open the app', async () => {
  const { shop, rebuild } = await openPhone();
  const gone = await shop.client('Bea');
  await shop.appointment('2027-01-15T10:00');
  await shop.appointment('2027-01-15T09:00', { client: await shop.client('Ana') });
  await shop.appointment('2027-01-15T11:00', { status: 'cancelled' });
  await shop.appointment('2027-01-21T23:30', { client: gone });
  await shop.run(deleteClient, { id: gone, cancelFuture: false });
  const empty = (date) => [
    `2027-01-${date}T20:00`,
    `2027-01-${date + 1}`,
    'No appointments tomorrow',
  ];
  expect(await rebuild()).toEqual([
    ['2027-01-14T20:00', '2027-01-15', '2 appointments tomorrow: 09:00 Ana, 10:00 Walk-in'],
    ...[15, 16, 17, 18, 19].map(empty),
    ['2027-01-20T20:00', '2027-01-21', '1 appointment tomorrow: 23:30 Deleted client'],
    ['2027-01-21T20:00', null, 'Open the app to keep these alerts coming.'],
  ]);
});

test('names can be hidden, and the alert turned off', async () => {
  const { shop, rebuild } = await openPhone({ region: { language: 'es' } });
  await shop.appointment('2027-01-15T09:00', { client: await shop.client('{{count}} $&') });
  expect((await rebuild())[0][2]).toBe('1 cita mañana: 09:00 {{count}} $&');
  await shop.settings({ alertHidesNames: true });
  expect((await rebuild())[0][2]).toBe('1 cita mañana: 09:00');
  await shop.settings({ alertsOn: false });
  expect(await rebuild()).toEqual([]);
});

test.each([
  ['19:59', 14, 21],
  ['20:00', 14, 22],
  ['20:59', 14, 22],
  ['21:00', 15, 22],
])(
  'at %s the alerts run from the %dth to the %d, sparing one that may be late',
  async (now, first, last) => {
    const alerts = await (await openPhone({ now })).rebuild();
    expect([alerts[0][0], alerts.at(-1)[0]]).toEqual([
      `2027-01-${first}T20:00`,
      `2027-01-${last}T20:00`,
    ]);
  },
);

test('the alert stays at 20:00 through a clock change and a change of zone', async () => {
  const { shop, rebuild } = await openPhone({ zone: 'Europe/Madrid', now: '2027-03-27T08:00' });
  const firstTwo = async () => (await rebuild()).slice(0, 2).map(([at]) => at);
  expect(await firstTwo()).toEqual(['2027-03-27T19:00', '2027-03-28T18:00']);
  shop.system.resumeAt('2027-03-27T15:00', 'Asia/Kathmandu');
  expect(await firstTwo()).toEqual(['2027-03-27T14:15', '2027-03-28T14:15']);
});

test('permission is asked for only once there is an appointment to list', async () => {
  const { shop, alerts, rebuild } = await openPhone({ permission: 'askable' });
  expect(await rebuild()).toEqual([]);
  expect(alerts.request).not.toHaveBeenCalled();
  await shop.appointment('2027-01-16T09:00');
  expect(await rebuild()).toHaveLength(8);
});

test('an owner who declined is asked again only at their own request', async () => {
  const { shop, alerts, rebuild } = await openPhone({ permission: 'askable', answer: 'askable' });
  await shop.appointment('2027-01-16T09:00');
  await rebuild();
  await rebuild();
  expect(alerts.request).toHaveBeenCalledTimes(1);
  await rebuild(true);
  expect(alerts.request).toHaveBeenCalledTimes(2);
});
