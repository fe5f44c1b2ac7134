import { act, screen } from '@testing-library/react-native';
import { launchApp, settle, tap, type } from '../../../test/app';

test('words fill the preview as they come, and typing takes over from the microphone', async () => {
  const microphone = {};
  const listen = (_, onWords, stop) =>
    new Promise((end) => Object.assign(microphone, { onWords, stop, end }));
  async function hear(text) {
    act(() => microphone.onWords([text]));
    await settle();
  }
  const app = await launchApp({
    ports: { speech: { listen } },
    fill: (shop) => shop.client('Pedro Gil'),
  });

  await tap('Voice booking');
  await hear('Pedro tomorrow');
  screen.getByRole('button', { name: 'Client: Pedro Gil' });
  screen.getByRole('button', { name: 'Time: Choose a time' });

  await tap(/Tap to type or paste/);
  await type('Type a booking or paste a message', 'Pedro tomorrow at 11');
  expect(microphone.stop.aborted).toBe(true);
  await hear('Pedro tomorrow at 10');
  await act(async () => microphone.end('silence'));
  expect(screen.queryByText(/Nothing was heard/)).toBeNull();

  await tap('Confirm');
  await tap('Save');
  expect(await app.sql('SELECT clientId, start % 1440 AS time FROM appointments')).toEqual([
    { clientId: app.filled, time: 11 * 60 },
  ]);
});
