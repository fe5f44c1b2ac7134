import { startSpreadsheet } from '../src/domain/spreadsheet';
import { exportText } from '../src/i18n/text/export';
import { translator } from '../src/i18n/translate';

/** The text of the file that one of the export screen's writers makes in that locale. */
export async function exported(shop, locale, write, ...more) {
  let text = '';
  const addRows = startSpreadsheet(locale, (piece) => (text += piece));
  const t = translator(exportText, locale.slice(0, 2));
  await write({ book: shop.book, phone: shop, t, addRows }, ...more);
  return text;
}
