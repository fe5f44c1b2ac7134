import { screen } from '@testing-library/react-native';
import { launchApp, tap } from '../../../test/app';
import { day } from '../../../test/system';
import { setStatus } from '../../book/appointments';
import { saveWait } from '../../book/waitlist';

test('a freed time is announced to the first in line, and the list offers it to the rest', async () => {
  const app = await launchApp({
    async fill(shop) {
      await shop.hours('10:00', '10:30');
      const id = await shop.appointment('10:00');
      const want = { barberId: null, serviceIds: [], days: [day('2027-01-14')], partOfDay: 'any' };
      for (const name of ['Ana', 'Ben {{shop}} $&'])
        await shop.run(saveWait, { client: { name, phone: '+12025550101' }, ...want });
      await shop.run(setStatus, { ids: [id], status: 'cancelled' });
    },
  });
  expect(await screen.findByText('Ana is waiting and now fits: Today, 10:00')).toBeTruthy();

  await tap('See 1 more');
  await tap(/^Message Ben/);
  expect(app.outside().at(-1).text).toBe(
    'Hi Ben {{shop}} $&, a time has come free at My barbershop:\nThu 14: 10:00\nWould you like it?',
  );

  await tap(/^Ana/);
  expect(screen.queryByText('Any barber')).toBeNull();
  await tap('Today', 'checkbox');
  await tap('Save');
  expect(screen.getByText('Choose a day and part of day that are still ahead.')).toBeTruthy();
  await tap('Remove');
  expect(await app.sql('SELECT id FROM waitlist')).toHaveLength(1);
});
