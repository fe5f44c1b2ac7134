import { fold } from './text';

interface SearchWord {
  /** Begins with a space, to be found in a folded name that has one before each word. */
  inName: string;
  inPhone: string;
}

const MAX_WORDS = 12;

/** Each typed word must begin a word of the name or, if it is digits, occur in the phone. */
export const searchWords = (typed: string): SearchWord[] =>
  fold(typed)
    .replace(/(\d) (?=\d)/g, '$1')
    .split(' ')
    .filter(Boolean)
    .slice(0, MAX_WORDS)
    // A number typed as it is dialled starts with zeros that E.164 leaves out.
    .map((word) => ({ inName: ` ${word}`, inPhone: word.replace(/^0+(?=\d)/, '') }));
