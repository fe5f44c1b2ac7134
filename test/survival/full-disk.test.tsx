import { screen } from '@testing-library/react-native';
import { launchApp, tap, type } from '../app';

test('on a full phone a booking is refused in words, stays in the form, and saves once there is room', async () => {
  const notes = 'Wedding. '.repeat(200);
  const { sql } = await launchApp({
    async fill(shop) {
      for (const start of ['2027-01-11T10:00', '2027-01-12T10:00'])
        await shop.appointment(start, { notes });
    },
  });
  await tap('New appointment');
  await type('Notes', notes);
  await sql('PRAGMA max_page_count = 1');
  await tap('Save');
  expect(
    screen.getByText('Not saved: the phone is out of space. Free some and try again.'),
  ).toBeOnTheScreen();
  expect(await sql('SELECT notes FROM appointments')).toHaveLength(2);

  await sql('PRAGMA max_page_count = 1000000');
  await tap('Save');
  expect(await sql('SELECT notes FROM appointments')).toEqual(Array(3).fill({ notes }));
});
