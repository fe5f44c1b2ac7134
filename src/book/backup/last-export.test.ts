import { openShop } from '../../../test/shop';
import { noteExport, readExportStatus, takeNudge } from './last-export';

async function nudgesOn(shop, dates, { pro = true, forSale = true } = {}) {
  const nudges = [];
  for (const date of dates) {
    shop.system.resumeAt(`2027-${date}T08:00`);
    if (pro) await shop.goPro();
    if (await shop.run(takeNudge, forSale)) nudges.push(date);
  }
  return nudges;
}

const DATES = ['01-14', '02-12', '02-13', '02-14', '03-14', '03-15'];

test('a paid user who never exports is nudged once every 30 days', async () => {
  expect(await nudgesOn(await openShop(), DATES)).toEqual(['02-13', '03-15']);
});

test('an export starts the 30 days again', async () => {
  const shop = await openShop();
  await nudgesOn(shop, DATES.slice(0, 2));
  await shop.run(noteExport);
  expect(await nudgesOn(shop, DATES.slice(2))).toEqual(['03-14']);
  expect(await shop.read(readExportStatus, true)).toEqual({
    allowed: true,
    overdue: true,
    exportedAt: Date.parse('2027-02-12T08:00Z'),
  });
});

test('a free user is not nudged, unless the build leaves export open', async () => {
  expect(await nudgesOn(await openShop(), DATES, { pro: false })).toEqual([]);
  expect(await nudgesOn(await openShop(), DATES, { pro: false, forSale: false })).toHaveLength(2);
});
