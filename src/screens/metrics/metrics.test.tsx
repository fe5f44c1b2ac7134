import { screen } from '@testing-library/react-native';
import { launchApp, tap } from '../../../test/app';
import { editBarber } from '../../book/barbers';

test('a solo barber with nothing done sees the empty state and no team controls', async () => {
  await launchApp();
  await tap('Metrics', 'tab');
  expect(screen.getByText('No completed appointments in this period.')).toBeOnTheScreen();
  expect(screen.queryByText('Payday')).toBeNull();
  expect(screen.queryByText('All barbers')).toBeNull();
});

test('a solo barber on commission reads every figure, and shares their statement', async () => {
  const { outside } = await launchApp({
    now: '2027-01-14T18:00',
    async fill(shop) {
      await shop.run(editBarber, { id: shop.me, commissionRate: 4000 });
      const [cut, beard] = [await shop.service('Cut', 30, 15), await shop.service('Beard', 30, 8)];
      const client = await shop.client('Pedro');
      await shop.appointment('10:00', { client, lines: [cut, beard], status: 'done' });
      await shop.appointment('11:00', { lines: [cut], status: 'done' });
      await shop.appointment('12:00', { lines: [cut], status: 'noshow' });
    },
  });
  await tap('Metrics', 'tab');
  for (const figure of [
    '£38.00',
    '— vs December 2026',
    '2 times',
    'Pedro',
    '£19.00',
    '33.3%',
    '20%',
  ])
    expect(screen.getByText(figure)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /Thu 14 Jan · £38.00 so far$/ })).toBeOnTheScreen();

  await tap('Payday');
  await tap('Share as text');
  expect(outside()[0].text).toContain('Amount due: £15.20');
});
