import { openShop } from '../../../test/shop';
import { testVendors } from '../../../test/vendors';
import { hasPro } from '../../book/plan';
import { checkStatus, purchase } from './billing';

test('a slow check from before a purchase does not take the purchase away', async () => {
  const shop = await openShop();
  const { billing } = testVendors(shop.system);
  let answer;
  const slow = { ...billing, getStatus: () => new Promise((resolve) => (answer = resolve)) };

  const check = checkStatus(shop.book, slow);
  await purchase(shop.book, slow, 'startTrial');
  answer({ pro: false, trialEnds: null });
  await check;
  expect(await shop.read(hasPro)).toBe(true);
});

test('a check that cannot run is not a refusal, and one that says no is', async () => {
  const shop = await openShop();
  const { billing, backend } = testVendors(shop.system);
  await shop.goPro();

  await backend.setCondition('offline');
  await expect(checkStatus(shop.book, billing)).rejects.toThrow();
  expect(await shop.read(hasPro)).toBe(true);

  await backend.setCondition('online');
  await checkStatus(shop.book, billing);
  expect(await shop.read(hasPro)).toBe(false);
});
