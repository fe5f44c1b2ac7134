import { screen } from '@testing-library/react-native';
import { launchApp, tap } from '../../../test/app';

test('the arrows turn the day', async () => {
  await launchApp({
    fill: async (shop) =>
      shop.appointment('2027-01-15T10:00', { client: await shop.client('Ana') }),
  });
  expect(screen.getByText('No appointments this day')).toBeOnTheScreen();
  await tap('Next day');
  expect(screen.getByRole('button', { name: /^10:00–10:30 · Ana/ })).toBeOnTheScreen();
});
