import { act, screen } from '@testing-library/react-native';
import { useAddressBook } from '../../../dev/stand-ins/contacts';
import { launchApp, settle, tap, type } from '../../../test/app';
import { NOW } from '../../../test/system';

// The decoder takes a runtime with Buffer for Node, so it is loaded as on Hermes, which has none.
beforeAll(() => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  require('../../domain/import/decode');
  globalThis.Buffer = Buffer;
});

test('contacts appear on return from the phone’s settings, and a known number is skipped', async () => {
  useAddressBook.setState({ access: 'blocked' });
  const app = await launchApp({ fill: (shop) => shop.settings({ countryConfirmed: true }) });
  await tap('Clients', 'tab');
  await tap('Import contacts');
  expect(screen.getByText('No access to your contacts')).toBeOnTheScreen();

  useAddressBook.setState({ access: 'granted' });
  act(() => app.system.resumeAt(NOW));
  await settle();
  await type('Search by name or phone', '201 555 0101');
  await tap(/^Select all/, 'checkbox');
  await tap('Continue with 2 contacts');
  await tap('Import 1');
  await screen.findByText('Import finished');
  expect(await app.sql('SELECT name, phone, contactRef FROM clients')).toEqual([
    { name: 'Adam Adeyemi', phone: '+12015550101', contactRef: 'contact-0' },
  ]);
});

test('a file that cannot be read says so, and a UTF-16 one is imported', async () => {
  const bytes = Buffer.from('\ufeffJoão\t+351912345678', 'utf16le');
  const read = jest
    .fn()
    .mockRejectedValueOnce(new Error('Gone'))
    .mockResolvedValue(Uint8Array.from(bytes));
  const pick = async () => ({ name: 'clientes.txt', size: bytes.length, bytes: read });
  const app = await launchApp({ ports: { files: { pick, sweep() {} } } });
  await tap('Clients', 'tab');
  await tap('Import a file');
  await tap('Choose a file');
  expect(screen.getByText(/^The file could not be read/)).toBeOnTheScreen();
  await tap('Choose a file');
  await tap('Import 1');
  await screen.findByText('Import finished');
  expect(await app.sql('SELECT name FROM clients')).toEqual([{ name: 'João' }]);
});
