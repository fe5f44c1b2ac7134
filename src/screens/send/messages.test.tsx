import { screen } from '@testing-library/react-native';
import { alerts } from '../../../dev/stand-ins/alerts';
import { links } from '../../../dev/stand-ins/links';
import { launchApp, tap, type } from '../../../test/app';

test('with no number and no messaging app, a reminder counts only once the owner says it was sent', async () => {
  const { sql, outside } = await launchApp({
    ports: { links: { ...links, open: async () => false } },
    fill: (shop) => shop.appointment('2027-01-15T10:00', { client: { name: 'Ana' } }),
  });
  const reminded = () => sql('SELECT 1 FROM appointments WHERE reminderSentAt IS NOT NULL');
  await tap("Remind tomorrow's clients");
  await tap('Send to Ana');
  await type('Phone', '+34 612');
  await tap('Save');
  await screen.findByText(/not a full phone number/);
  await type('Phone', '+34 612 345 678');
  await tap('Save');
  await tap('Not sent');
  expect(outside()).toMatchObject([{ kind: 'share', text: expect.stringMatching(/^Hi Ana/) }]);
  expect(await sql('SELECT phone FROM clients')).toEqual([{ phone: '+34612345678' }]);
  expect(await reminded()).toHaveLength(0);

  await tap('Send to Ana');
  await tap('Yes, sent');
  await screen.findByText('Nothing left to send');
  expect(await reminded()).toHaveLength(1);
});

test('the owner is told when the phone refuses a share or an alert', async () => {
  const refuse = () => Promise.reject(new Error('Refused'));
  await launchApp({
    ports: { links: { ...links, share: refuse }, alerts: { ...alerts, replace: refuse } },
    fill: (shop) => shop.settings({ ownerPhone: '+34612345678' }),
  });
  await tap('Share', 'tab');
  await screen.findByRole('img', { name: 'QR code of your booking link' });
  await tap('Share link');
  expect(screen.getByText('The phone could not do that. Please try again.')).toBeOnTheScreen();
  await tap('Settings', 'tab');
  await screen.findByText('The nightly alert could not be scheduled.', {}, { timeout: 10_000 });
});
