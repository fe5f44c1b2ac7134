import { clipped, wellFormed } from '../text';

/** One line of text, without the invisible marks that copying and pasting leaves behind. */
export const tidy = (text: string): string =>
  wellFormed(text)
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

const EXCERPT_LENGTH = 26;

export const excerpt = (text: string): string =>
  tidy(text.length > EXCERPT_LENGTH ? `${clipped(text, EXCERPT_LENGTH)}…` : text);

/** Letters that were lost, or UTF-8 that was once read as something else: JosÃ©. */
export const isGarbled = (text: string): boolean =>
  /[\ufffd\x80-\x9f]|[ÃÂ][¡-¿ƒ‡‰Š‘“”•š]|â€|ï¿½/.test(text);

/** A name can be judged more strictly: JosŽ and Mu–oz from a Mac, Mu¤oz from DOS, ?ukasz from Excel. */
export const isGarbledName = (name: string): boolean =>
  isGarbled(name) || /[a-z][Ž‚‡‹¤¢£Æ]|[a-z][–—¡][a-z]|\?[a-z]|^\?\?/.test(name);
