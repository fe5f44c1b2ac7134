import { render, screen } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Text } from 'react-native';
import { launchApp, tap } from '../../../test/app';
import { pickedFile, plainBackup } from '../../../test/backup';
import { openShop } from '../../../test/shop';
import { scratchFolder } from '../../../test/storage';
import { Launch } from '../launch/launch';

async function openBackup(options) {
  const app = await launchApp(options);
  await tap('Settings', 'tab');
  await tap(/^Backup/);
  return app;
}

test('a build with no billing exports for free, and a failed export does not count', async () => {
  let text = '';
  const share = jest
    .fn((_, produce) => produce((piece) => (text += piece)))
    .mockRejectedValueOnce(new Error('No space left on device'));
  await openBackup({ fill: (shop) => shop.client('Ana'), ports: { files: { share } } });

  await tap('Export backup');
  expect(await screen.findByText(/^The backup was not exported/)).toBeTruthy();
  expect(screen.getByText('Never')).toBeTruthy();

  await tap('Export backup');
  await tap('Back');
  expect(await screen.findByText('Last export: Today, 08:00')).toBeTruthy();
  expect(screen.queryByText(/^The backup was not exported/)).toBeNull();
  expect(JSON.parse(text).clients).toMatchObject([{ name: 'Ana' }]);
});

test('a restore that fills the disk says so and changes nothing', async () => {
  const file = plainBackup();
  for (let id = 0; id < 50; id++)
    file.clients.push({ ...file.clients[0], id: String(id), notes: 'x'.repeat(2000) });
  const app = await openBackup({
    fill: (shop) => shop.client('Ana'),
    ports: { files: { pick: async () => pickedFile(JSON.stringify(file)) } },
  });
  await app.sql('PRAGMA max_page_count = 1');
  await tap('Restore backup');
  await tap('Replace all data');
  expect(await screen.findByText(/out of space/)).toBeTruthy();
  expect(await app.sql('SELECT name FROM clients')).toEqual([{ name: 'Ana' }]);
});

async function launchAfter(harm) {
  const shop = await openShop({ file: join(scratchFolder(), 'book.db') });
  await harm(shop);
  await shop.book.close();
  render(
    <Launch ports={shop}>
      <Text>The app</Text>
    </Launch>,
  );
}

test('a book from a newer release asks for an update, and offers nothing that would replace it', async () => {
  await launchAfter((shop) => shop.sql('PRAGMA user_version = 99'));
  expect(await screen.findByText('Update the app')).toBeTruthy();
  expect(screen.getByRole('button')).toHaveTextContent('Try again');
});

test('a damaged book with no copy can give way to a new one', async () => {
  await launchAfter((shop) => writeFileSync(shop.storage.pathOf('book.db'), 'x'.repeat(5000)));
  await tap('Start a new book');
  expect(await screen.findByText('The app')).toBeTruthy();
});
