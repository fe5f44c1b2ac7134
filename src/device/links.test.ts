import { printAsync } from 'expo-print';
import { Linking, Share } from 'react-native';
import { links } from './links';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('a link that no app takes answers false, and its error goes no further', async () => {
  const url = 'whatsapp://send?phone=34612345678&text=Hi';
  jest
    .spyOn(Linking, 'openURL')
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error(`Unable to open URL: ${url}`));
  expect([await links.open(url), await links.open(url)]).toEqual([true, false]);
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('a dismissed share sheet is no failure', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(links.share('Hi')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({ message: 'Hi' });
});

test('a closed print dialog is no failure, but a failed job is', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(links.print('<p>')).resolves.toBeUndefined();
  await expect(links.print('<p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
