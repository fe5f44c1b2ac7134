/** Hundredths of the shop's currency, whatever that currency is. */
export type Money = number;

export const MAX_PRICE: Money = 99_999_999_99;

// Prices have at most two decimals, so a mark before three digits groups thousands.
const AMOUNT = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Reads a price as people type it: `12,50`, `12.5`, `1.200,00`, `€ 15`. Null if it is not one. */
export function parseMoney(text: string): Money | null {
  const bare = text
    .replace(/\s+/g, ' ')
    .replace(/^ ?[A-Z]{0,2}[$€£¥₹]|[$€£¥₹] ?$/gi, '')
    .trim();
  const match = /\d/.test(bare) ? AMOUNT.exec(bare) : null;
  if (!match) return null;
  const [, whole = '', groupMark, decimalMark, fraction = ''] = match;
  if (groupMark && groupMark === decimalMark) return null;
  const amount = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return amount <= MAX_PRICE ? amount : null;
}
