// Letters that Unicode does not split into a base letter and an accent.
const PLAIN: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** The form in which names are compared: lower case, no accents, single spaces between words. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’`´]/g, '')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(/[\s!-/:-@[-`{-~¡¿«»\u2000-\u206f]+/g, ' ')
    .trim();
}

/** Drops NULs and halves of emoji, which SQLite and links cannot carry. */
export const wellFormed = (text: string): string =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g, (found) =>
    found.length === 2 ? found : '',
  );

export const clipped = (text: string, max: number): string => wellFormed(text.slice(0, max)).trim();

/** Each distinct part that is not empty, on its own line. */
export const asLines = (parts: readonly (string | false | null | undefined)[]): string =>
  [...new Set(parts)].filter(Boolean).join('\n');

/** Sorts what was typed into a search into a new client's name or phone. */
export const nameOrPhone = (typed: string): { name: string; phone: string } =>
  /^[\d\s+().-]+$/.test(typed) ? { name: '', phone: typed } : { name: typed, phone: '' };
