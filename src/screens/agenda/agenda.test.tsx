import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp, settle, tap, type } from '../../../test/app';

const ana = async (shop) =>
  shop.appointment('2027-01-15T10:00', { client: await shop.client('Ana') });

test('today is worked out again when the app resumes', async () => {
  const { system } = await launchApp({ fill: ana });
  expect(screen.getByText('No appointments this day')).toBeOnTheScreen();
  act(() => system.resumeAt('2027-01-15T07:00'));
  await settle();
  expect(screen.getByText('Today · 1 appointment')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^10:00–10:30 · Ana/ })).toBeOnTheScreen();
});

test('a long press selects, and cancelling asks first', async () => {
  const { sql } = await launchApp({ fill: ana });
  await tap('Next day');
  fireEvent(screen.getByRole('button', { name: /Ana/ }), 'longPress');
  await tap('Cancel');
  expect(await sql('SELECT status FROM appointments')).toEqual([{ status: 'booked' }]);
  await tap('Yes, cancel');
  expect(await sql('SELECT status FROM appointments')).toEqual([{ status: 'cancelled' }]);
});

test('a failed save says so and keeps what was typed', async () => {
  const { sql } = await launchApp();
  await tap('New appointment');
  await type('Notes', 'Wedding on Saturday');
  await sql('PRAGMA query_only = ON');
  await tap('Save');
  expect(screen.getByText('Not saved. Nothing was changed; please try again.')).toBeOnTheScreen();
  await sql('PRAGMA query_only = OFF');
  await tap('Save');
  expect(await sql('SELECT notes FROM appointments')).toEqual([{ notes: 'Wedding on Saturday' }]);
});

test('a day that cannot be read shows the recovery screen, never an empty day', async () => {
  const { sql } = await launchApp({ fill: ana });
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await sql('ALTER TABLE exceptions RENAME TO away');
  await tap('Next day');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await sql('ALTER TABLE away RENAME TO exceptions');
  await tap('Try again');
  await tap('Next day');
  expect(screen.getByRole('button', { name: /Ana/ })).toBeOnTheScreen();
  logged.mockRestore();
});
