import type { Token } from './lexicon';
import type { Roster } from './roster';
import type { Tag } from './terms';

/** A name is expected after these, and possible after the end of a time or service. */
const INTRODUCERS: Tag[] = ['title', 'lead', 'newClient', 'correction', 'with', 'greeting'];
const ENDINGS: Tag[] = ['oclock', 'next', 'services', 'usual'];

/** The clues to names in how a text is written. */
export interface Sentence {
  roster: Roster;
  sounds: Map<Token, string>;
  /** Keyboards capitalise the first word by themselves, so that one does not count. */
  usesCapitals: boolean;
  /** Even "At" and "The" have capitals. */
  isTitleCase: boolean;
  /** A client's message, in which few words are names. */
  isQuestion: boolean;
}

/** Some words in a row, and those on either side of them. */
export interface Stretch {
  words: Token[];
  first: Token;
  last: Token;
  before?: Token;
  after?: Token;
}

export const has = (token: Token | undefined, ...tags: Tag[]): boolean =>
  token?.tags.some((tag) => tags.includes(tag)) ?? false;

/** It is no word of the table, and names no service or barber. */
export const isFree = (token: Token | undefined): boolean => token?.tags.length === 0;

export function sentenceOf(
  tokens: readonly Token[],
  roster: Roster,
  isQuestion: boolean,
): Sentence {
  const capitalised = tokens.filter(
    ({ capital, opening, key }) => capital && !opening && key !== 'i',
  );
  return {
    roster,
    isQuestion,
    sounds: new Map(tokens.map((token) => [token, roster.soundOf(token.key)])),
    usesCapitals: capitalised.length > 0,
    isTitleCase: capitalised.some((token) => has(token, 'at', 'the', 'and')),
  };
}

export const isFirstName = ({ roster, sounds }: Sentence, token: Token | undefined): boolean =>
  token !== undefined && (has(token, 'alsoName') || roster.firstNames.has(sounds.get(token) ?? ''));

/** Whether nothing in the writing parts two neighbours. A repeated word is a stammer. */
export function runTogether({ usesCapitals }: Sentence, left?: Token, right?: Token): boolean {
  if (!left || !right || right.pause || left.key === right.key) return false;
  return left.capital === right.capital || (left.capital && !usesCapitals);
}

/** Whether it stands where a name would: "book april", but not "in april" or "any chance". */
export function isWellPlaced({ isQuestion }: Sentence, { first, before }: Stretch): boolean {
  if (has(before, ...INTRODUCERS)) return true;
  if (has(first, 'lead')) return false;
  if (first.capital && !first.opening)
    return isFree(first) || !has(before, 'of', 'in', 'this', 'next');
  return !isQuestion && (first.pause || !before?.quiet || has(before, ...ENDINGS));
}

/** Leaves out "de" and "da", and rejoins a name heard as two words: "Mc Allister". */
export function soundsOf({ roster, sounds }: Sentence, words: readonly Token[]): string[] {
  const heard: string[] = [];
  words.forEach((word, index) => {
    if (has(word, 'particle')) return;
    const before = words[index - 1];
    const joinable = before && !has(before, 'particle') && isFree(word) && word.key.length > 2;
    const joined = joinable ? roster.soundOf(before.key + word.key) : '';
    if (roster.bySound.has(joined)) heard.splice(-1, 1, joined);
    else heard.push(sounds.get(word) ?? '');
  });
  return heard;
}
