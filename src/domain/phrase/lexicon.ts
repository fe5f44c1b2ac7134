import type { WordTable } from './languages/table';
import type { Chart, Tag, Term } from './terms';
import { isDigits, splitWords, type Word } from './words';

/** Each phrase of a table with its senses. The start of a longer phrase has an empty list. */
export type Lexicon = Map<string, { tag: Tag; value: unknown; plain: boolean }[]>;

/** A word, with what the table says of it. */
export interface Token extends Word {
  /** The tags of every phrase of the table that it is part of. */
  tags: Tag[];
  /** It can be passed over with nothing lost: "please", "the". */
  quiet: boolean;
}

const SIGNS = { at: '@', and: '&, +' };

const extend = (phrase: string, word: Word): string =>
  phrase === '' || word.suffix ? phrase + word.key : `${phrase} ${word.key}`;

export function buildLexicon({ valued, plain, trade }: WordTable): Lexicon {
  const lexicon: Lexicon = new Map();
  const add = (tag: string, value: unknown, list: string, isPlain = false): void => {
    for (const entry of list.split(',')) {
      const mark = entry.trim().startsWith('-') ? '-' : '';
      let phrase = '';
      for (const word of splitWords(entry)) {
        phrase = mark + extend(phrase, word);
        if (!lexicon.has(phrase)) lexicon.set(phrase, []);
      }
      lexicon.get(phrase)?.push({ tag: tag as Tag, value, plain: isPlain });
    }
  };
  for (const [tag, lists] of Object.entries(valued)) {
    for (const [value, list] of Object.entries(lists)) {
      add(tag, Number.isNaN(Number(value)) ? value : Number(value), list ?? '');
    }
  }
  for (const [tag, list] of [...Object.entries(plain), ...Object.entries(SIGNS)]) {
    add(tag, tag, list, tag !== 'alsoName' && tag !== 'alsoSurname');
  }
  trade.forEach((list, index) => add('trade', index, list));
  for (const sign of ':/.-') lexicon.set(sign, [{ tag: 'sign', value: sign, plain: false }]);
  return lexicon;
}

/** Splits a text into words and finds every phrase of the table in it. */
export function lookUp(text: string, lexicon: Lexicon): { tokens: Token[]; chart: Chart } {
  const tokens = splitWords(text).map((word): Token => ({ ...word, tags: [], quiet: false }));
  const chart = tokens.map((token, from) => {
    const terms: Term[] = [];
    const add = (tag: Tag, value: unknown, to: number, plain: boolean): void => {
      terms.push({ tag, value, from, to, weight: to - from } as Term);
      for (const covered of tokens.slice(from, to)) {
        covered.tags.push(tag);
        covered.quiet ||= plain;
      }
    };
    const addSenses = (phrase: string, to: number): boolean => {
      lexicon.get(phrase)?.forEach(({ tag, value, plain }) => add(tag, value, to, plain));
      return lexicon.has(phrase);
    };

    // The "mañana" of "la mañana" is not tomorrow, nor the "dia" of "meio-dia" a day.
    if (token.tags.includes('part')) return terms;
    const { key, pause } = token;
    if (isDigits(key))
      add('number', { value: Number(key), digits: key.length, pause }, from + 1, false);
    if (token.suffix) addSenses(`-${key}`, from + 1);
    let phrase = key;
    for (let to = from + 1; addSenses(phrase, to); to++) {
      const next = tokens[to];
      if (!next) break;
      phrase = extend(phrase, next);
    }
    return terms;
  });
  return { tokens, chart };
}
