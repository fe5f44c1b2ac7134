import type { Span } from '../spans';
import { fold } from '../text';

/** A run of letters, a run of digits or a sign, with its place in the text. */
export interface Word extends Span {
  raw: string;
  /** Lower case, with no accents. */
  key: string;
  capital: boolean;
  /** Letters written straight after digits, as in "5th". */
  suffix: boolean;
  /** Punctuation or a new line comes before it. */
  pause: boolean;
  /** It opens a sentence, so its capital says nothing. */
  opening: boolean;
}

const LETTER = '[a-zA-Zª°ºÀ-ÖØ-öø-\\u1fff\\u3040-\\ud7ff]';
// Chat apps put "[14/1/27, 10:32]" before each copied message.
const CHAT_STAMP = '\\[\\d[\\d\\s/.,:apmAPM-]{8,30}\\]';
const PIECE = new RegExp(`${CHAT_STAMP}|${LETTER}+(?:['’\`´]${LETTER}+)*|\\d+|[@#&+:/.-]`, 'g');

export const isDigits = (key: string): boolean => key.charAt(0) >= '0' && key.charAt(0) <= '9';

/** Whether the sign at `index` joins two numbers, as in 10:30. Elsewhere it is punctuation. */
function joinsDigits(text: string, index: number): boolean {
  const reach = ':/'.includes(text.charAt(index)) ? 2 : 1;
  return (
    /\d ?$/.test(text.slice(Math.max(0, index - reach), index)) &&
    /^ ?\d/.test(text.slice(index + 1, index + 1 + reach))
  );
}

/** "É" (is, or um) is spelt "eh" without its accent, since "e" is "and". */
const keyOf = (word: string): string => (word.toLowerCase() === 'é' ? 'eh' : fold(word));

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let end = 0;
  for (const { 0: piece, index: start } of text.matchAll(PIECE)) {
    if (piece.startsWith('[') || (':/.-'.includes(piece) && !joinsDigits(text, start))) continue;
    const gap = text.slice(end, start);
    const letters = piece >= 'A';
    const raw = piece.replace(/['’]s$/i, '');
    end = start + piece.length;
    words.push({
      start,
      end,
      raw,
      key: letters ? keyOf(raw) : raw,
      capital: raw.charAt(0) !== raw.charAt(0).toLowerCase(),
      suffix: letters && isDigits(text.charAt(start - (gap === '.' ? 2 : 1))),
      // Spaniards write half past four as 4'30 or 4,30.
      pause: /[^ \u00a0"'’-]| -/.test(gap) && !/^\d,\d$/.test(text.slice(start - 2, start + 1)),
      opening: words.length === 0 || /[.!?¿¡:\n]/.test(gap),
    });
  }
  return words;
}
