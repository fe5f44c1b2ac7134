import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, settle, tap, type } from '../../../test/app';
import { testVendors } from '../../../test/vendors';

const SOON = { timeout: 20_000 };

const hear = (phrase) => async (_, onWords) => {
  onWords([phrase]);
  return null;
};

async function book(name, phone) {
  await tap('New appointment');
  await type('Client’s name or phone', name);
  await tap(`Add “${name}” as a new client`);
  await type('Phone', phone);
  await tap('Save');
}

const queued = async (app) =>
  (
    await app.sql(
      "SELECT json_array_length(value, '$.events') AS n FROM device WHERE key = 'usage'",
    )
  )[0]?.n;

test('a build with no vendors is the free tier, with no banner, sale or events', async () => {
  const app = await launchApp();
  await book('Ana', '+12025550101');
  expect(screen.queryByText('Remove ads')).toBeNull();
  await tap('Settings', 'tab');
  expect(screen.queryByText('Share anonymous analytics')).toBeNull();
  await tap(/^Plan/);
  expect(screen.getByText(/^Upgrades are unavailable in this build/)).toBeOnTheScreen();
  expect(screen.queryByText('Start 7-day free trial')).toBeNull();
  await act(() => new Promise((resolve) => setTimeout(resolve, 1100)));
  expect(await queued(app)).toBeUndefined();
});

test('the main flows send no name, phone, note or transcript, and nothing after an opt-out', async () => {
  const { backend, billing, analytics } = testVendors();
  const send = jest.spyOn(analytics, 'send');
  await backend.setCondition('offline');
  const app = await launchApp({
    ports: { billing, analytics, speech: { listen: hear('Wendell wants the blorptastic') } },
    async fill(shop) {
      for (let number = 1; number <= 48; number++) await shop.client(`Client ${number}`);
    },
  });

  await tap('Voice booking');
  await waitFor(async () => expect(await queued(app)).toBe(1), SOON);
  await tap('Back');
  await tap('Clients', 'tab');
  await tap('Add a client');
  await type('Name', 'Ximena Wolff');
  await type('Notes', 'Allergic to talc');
  await tap('Save');
  await tap('Agenda', 'tab');
  await book('Zebedee Quill', '+12025550101');
  await book('Yorick Vance', '+12025550102');
  await tap('Upgrade');
  await tap('Start 7-day free trial');
  await waitFor(async () => expect(await queued(app)).toBe(4), SOON);
  expect(await analytics.captured()).toEqual([]);

  await backend.setCondition('online');
  act(() => app.system.resumeAt('2027-01-14T08:01'));
  await waitFor(async () => expect(await queued(app)).toBe(0), SOON);
  expect((await analytics.captured()).map(({ name, fields }) => `${name} ${fields}`)).toEqual([
    'voice_parse_failed {}',
    'appointment_created {"count":1}',
    'limit_hit {"limit":"clients"}',
    'upgrade_started {}',
  ]);
  expect(JSON.stringify(send.mock.calls)).not.toMatch(
    /wendell|blorp|ximena|zebedee|yorick|202555010|talc/i,
  );

  await tap('Back');
  await tap('Back');
  await tap('Discard');
  await tap('Settings', 'tab');
  await tap(/^Share anonymous analytics/, 'switch');
  send.mockClear();
  await tap(/^Plan/);
  await tap('Start 7-day free trial');
  await act(() => new Promise((resolve) => setTimeout(resolve, 1100)));
  await settle();
  expect(screen.getByText('7 days left.')).toBeOnTheScreen();
  expect(send).not.toHaveBeenCalled();
});
