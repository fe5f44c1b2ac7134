import Papa from 'papaparse';
import { searchClients } from '../../src/book/clients';
import { clientHistory } from '../../src/book/history';
import { importClients } from '../../src/book/import/clients';
import { findTwins } from '../../src/book/merge';
import { readPhone } from '../../src/domain/phones';
import { writeClients } from '../../src/screens/export/sheets';
import { candidatesIn } from '../import-files';
import { openShop } from '../shop';
import { exported } from '../spreadsheet';

test('fault: a father and son with one phone are two clients with two histories', async () => {
  const shop = await openShop();
  const candidates = await candidatesIn('Juan Gil,612345678\nPablo Gil,612345678');
  await shop.run(importClients, { candidates, source: 'file' });
  const family = await shop.read(searchClients, { text: '612345678', limit: 9 });
  expect(family.map(({ name }) => name)).toEqual(['Juan Gil', 'Pablo Gil']);
  expect(await shop.read(findTwins)).toEqual([]);
  for (const { id } of family) {
    const visit = await shop.appointment('10:00', { client: id, status: 'done' });
    expect((await shop.read(clientHistory, { id, limit: 9 })).past).toMatchObject([{ id: visit }]);
  }
});

test('fault: in Mexico, +52 1 55 1234 5678 and 55 1234 5678 are one number', async () => {
  expect(readPhone('+52 1 55 1234 5678', 'MX')).toBe('+525512345678');
  const shop = await openShop();
  const candidates = await candidatesIn(
    'Luis,+52 1 55 1234 5678\nLucho,55 1234 5678\nLuisito,5215512345678',
    'MX',
  );
  expect(await shop.run(importClients, { candidates, source: 'contacts' })).toMatchObject({
    new: 1,
    duplicate: 2,
  });
});

test('fault: João with a two-line note is one CSV record, marked as UTF-8 for Excel', async () => {
  const shop = await openShop();
  await shop.client('João', { notes: 'Máquina 2\nSem álcool' });
  const text = await exported(shop, 'pt-BR', writeClients);
  expect(Buffer.from(text).toString('hex', 0, 3)).toBe('efbbbf');
  expect(Papa.parse(text, { delimiter: ';', skipEmptyLines: true }).data).toEqual([
    ['Nome', 'Telefone', 'Observações', 'Avaliação'],
    ['João', '', 'Máquina 2\nSem álcool', ''],
  ]);
});
