import { Platform } from 'react-native';
import { exportText } from '../../test/backup';
import { Paths } from '../../test/file-system';
import { openShop } from '../../test/shop';
import { keepDailyCopy } from '../book/backup/copies';
import { latestSoundCopy, recover } from '../book/backup/recovery';
import { storage } from './storage';

const mockExclude = jest.fn();
jest.mock('expo', () => ({
  requireNativeModule: (name) => ({ LocalOnly: { exclude: mockExclude } })[name],
}));
jest.mock('expo-file-system', () => require('../../test/file-system'));
jest.mock('@op-engineering/op-sqlite', () => ({
  async openAsync({ name, location }) {
    const db = require('../../test/database').openSqlite(`${location}/${name}`);
    return {
      execute: async (sql, params) => ({ rows: await db.execute(sql, params) }),
      closeAsync: db.close,
    };
  },
}));

test('the book is copied, exported and recovered inside one folder, which iCloud skips', async () => {
  const shop = await openShop({ storage });
  expect(mockExclude.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[`${Paths.document.uri}/book`]] : [],
  );

  await shop.client('Ana');
  await keepDailyCopy(shop, shop.read);
  await shop.client('Bea');
  expect(JSON.parse(await exportText(shop)).clients).toHaveLength(2);
  await shop.book.close();
  await recover(shop, await latestSoundCopy(shop));

  const reopened = await openShop({ storage });
  expect(await reopened.sql('SELECT name FROM clients')).toEqual([{ name: 'Ana' }]);
  const now = shop.system.now();
  expect(await storage.list()).toEqual(['book.db', `daily-${now}.db`, `damaged-${now}.db`]);
});
