import { deleteClient } from '../../src/book/clients';
import { readPhrasebook } from '../../src/book/phrasebook';
import { LANGUAGES } from '../../src/domain/model';
import { read } from '../phrases';
import { openShop } from '../shop';

test.each(LANGUAGES)('fault: "jose munoz" finds José Muñoz by voice, in %s', async (language) => {
  const shop = await openShop({ region: { language } });
  await shop.run(deleteClient, { id: await shop.client('Jose Munoz'), cancelFuture: false });
  await shop.client('José Muñoz');
  await shop.client('José Moreno');
  expect(read('jose munoz 10:30', await shop.read(readPhrasebook)).client).toBe('José Muñoz');
});
