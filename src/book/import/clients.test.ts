import { dumpBook } from '../../../test/dump';
import { candidatesIn } from '../../../test/import-files';
import { openShop } from '../../../test/shop';
import { deleteClient } from '../clients';
import { importClients } from './clients';

const names = (count) => Array.from({ length: count }, (_, index) => `Ana ${index}`).join('\n');

test('a file adds only those whose name and phone are not both known, and nothing the second time', async () => {
  const shop = await openShop();
  await shop.client('José Muñoz', { phone: '+34612345678' });
  await shop.client('Ana');
  await shop.run(deleteClient, { id: await shop.client('Eva'), cancelFuture: false });
  const candidates = await candidatesIn(
    'JOSE MUNOZ,612 34 56 78\nJosé Muñoz,699111222\nana,\nEva,\nEva,\n,655443322',
  );
  expect(await shop.run(importClients, { candidates, source: 'file' })).toEqual({
    new: 2,
    duplicate: 3,
    overLimit: 0,
    unusable: 1,
  });
  expect(await shop.run(importClients, { candidates, source: 'file' })).toMatchObject({
    new: 0,
    duplicate: 5,
  });
});

test('contacts are skipped by number alone', async () => {
  const shop = await openShop();
  await shop.client('José', { phone: '+34612345678' });
  const candidates = await candidatesIn(
    'Pepe,0034 612345678\nAna,699111222\nAna work,+34 699 111 222',
  );
  expect(await shop.run(importClients, { candidates, source: 'contacts' })).toMatchObject({
    new: 1,
    duplicate: 2,
  });
});

test('an import stops at the free limit, and takes the rest after an upgrade', async () => {
  const shop = await openShop();
  await shop.client('Ana 59');
  const input = { candidates: await candidatesIn(names(60)), source: 'file' };
  expect(await shop.run(importClients, input)).toEqual({
    new: 49,
    duplicate: 1,
    overLimit: 10,
    unusable: 0,
  });
  await shop.goPro();
  expect(await shop.run(importClients, input)).toMatchObject({ new: 10, overLimit: 0 });
});

test('an import that fails halfway, or is undone, leaves the book as it was', async () => {
  const shop = await openShop();
  await shop.goPro();
  const before = await shop.read(dumpBook);
  const input = { candidates: await candidatesIn(names(1200)), source: 'file' };
  const pace = (fraction) => (fraction > 0.5 ? Promise.reject(new Error('Stopped')) : undefined);
  await expect(shop.run(importClients, { ...input, pace })).rejects.toThrow('Stopped');
  expect(await shop.read(dumpBook)).toEqual(before);

  const { undo } = await shop.book.write(importClients, input);
  expect(await shop.sql('SELECT id FROM clients')).toHaveLength(1200);
  await undo();
  expect(await shop.read(dumpBook)).toEqual(before);
});
