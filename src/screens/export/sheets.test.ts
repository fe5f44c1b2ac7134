import { loadSample } from '../../../dev/sample/load';
import { SIZES } from '../../../dev/sample/sizes';
import { candidatesIn } from '../../../test/import-files';
import { openShop } from '../../../test/shop';
import { exported } from '../../../test/spreadsheet';
import { day } from '../../../test/system';
import { allClients } from '../../book/export';
import { importClients } from '../../book/import/clients';
import { LAST_DAY } from '../../domain/schemas';
import { writeAppointments, writeClients } from './sheets';

const TODAY = { from: day('2027-01-14'), to: day('2027-01-14') };

test.each(['en-GB', 'es-ES', 'es-MX', 'pt-BR'])(
  'clients exported in %s import back unchanged',
  async (locale) => {
    const shop = await openShop();
    await shop.client('João "Jota" Gil', {
      phone: '+5511987654321',
      notes: 'a, "b"; "c"\n\nsep=;\nd\te',
      rating: 'reliable',
    });
    await shop.client('=1+1', { notes: "'=kept", rating: 'vip' });
    await shop.client('@ana 💈', {
      phone: '+447400123456',
      notes: '- short\n+ beard',
      rating: 'problematic',
    });
    await shop.client('Total Look');
    await shop.client('Cliente');
    const text = await exported(shop, locale, writeClients);
    expect(text).not.toMatch(/(\r\n|[,;])"?[=+\-@]/);

    const other = await openShop();
    await other.run(importClients, { candidates: await candidatesIn(text, 'US'), source: 'file' });
    expect(await other.read(allClients)).toEqual(await shop.read(allClients));
  },
);

test.each([
  ['en-GB', "2027-01-14,10:00,10:30,Ana,'+34612345678,Me,Cut,Done,12.5,0,,'=late"],
  ['es-ES', "2027-01-14;10:00;10:30;Ana;'+34612345678;Me;Cut;Hecha;12,5;0;;'=late"],
])('appointments in %s use its separator and decimal mark', async (locale, line) => {
  const shop = await openShop();
  const client = await shop.client('Ana', { phone: '+34612345678' });
  await shop.appointment('10:00', {
    client,
    lines: [await shop.service('Cut', 30, 12.5)],
    notes: '=late',
    status: 'done',
  });
  await shop.appointment('2027-01-15T00:00');
  expect((await exported(shop, locale, writeAppointments, TODAY)).split('\r\n').slice(1)).toEqual([
    line,
    '',
  ]);
});

test('appointments that share a start are each written once across pages', async () => {
  const shop = await openShop();
  for (let index = 0; index < 510; index++) await shop.appointment('10:00', { notes: `n${index}` });
  const notes = (await exported(shop, 'en-GB', writeAppointments, TODAY)).match(/n\d+/g);
  expect([notes.length, new Set(notes).size]).toEqual([510, 510]);
});

test('a booking made during a long export neither waits for it nor changes it', async () => {
  const shop = await openShop();
  await shop.book.replace(loadSample, SIZES.sample);
  const [{ barberId, count }] = await shop.sql(
    'SELECT barberId, count(*) AS count FROM appointments',
  );
  const bookMeanwhile = () => shop.appointment('10:00', { barberId, notes: 'Meanwhile' });
  const text = await exported(
    shop,
    'en-GB',
    writeAppointments,
    { from: 0, to: LAST_DAY },
    bookMeanwhile,
  );
  expect(text.match(/\r\n\d/g)).toHaveLength(count);
  expect(text).not.toContain('Meanwhile');
});
