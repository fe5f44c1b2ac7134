import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { readdirSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { File, Paths } from '../../test/file-system';
import { files } from './files';

jest.mock('expo-file-system', () => require('../../test/file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SHEET = { name: 'clients.csv', mimeType: 'text/csv' };
const cached = () =>
  readdirSync(Paths.cache.path, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

let now = Date.parse('2027-01-14T08:00Z');
jest.spyOn(Date, 'now').mockImplementation(() => now);

function sweepAfter(minutes) {
  now += minutes * 60_000;
  files.sweep();
}

function pick(content) {
  const file = new File(Paths.cache, 'from the picker');
  writeFileSync(file.path, content);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: '../a b.json' }] });
  return files.pick();
}

beforeEach(() => sweepAfter(1000));

test('a shared file is whole, and stays for an hour so that the other app can read it', async () => {
  await files.share(SHEET, (append) => ['\ufeffJoão', ' 💈'].forEach((text) => append(text)));
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: 'text/csv' });
  expect(String(await new File(uri).bytes())).toBe('\ufeffJoão 💈');
  sweepAfter(59);
  expect(cached()).toEqual(['clients.csv']);
  sweepAfter(2);
  expect(cached()).toEqual([]);
});

test('a file that fails half way is neither shared nor kept', async () => {
  shareAsync.mockClear();
  const failing = files.share(SHEET, (append) => {
    append('half');
    throw new Error('No space left on device');
  });
  await expect(failing).rejects.toThrow('No space');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(cached()).toEqual([]);
});

test('a picked file of any type leaves the cache once it is read', async () => {
  const file = await pick('añb');
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: Platform.OS === 'android',
  });
  expect(file).toMatchObject({ name: '../a b.json', size: 4 });
  expect([await file.bytes(), await file.bytes()].map(String)).toEqual(['añb', 'añb']);
  expect(cached()).toEqual([]);
});

test('a picked file that is never read is swept away', async () => {
  await pick('too large');
  sweepAfter(61);
  expect(cached()).toEqual([]);
});

test('a cancelled pick gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});
