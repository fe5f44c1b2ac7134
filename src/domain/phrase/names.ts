import type { Token } from './lexicon';
import { nearlyLike, soundingLike, type Roster } from './roster';
import type { Named, NameSaid, Tag, Term } from './terms';
import { isDigits } from './words';

const LONGEST_NAME = 5;

// What a name weighs when its word could be something else. A word of a date or service weighs 1.
const GUESS = {
  spareWord: 0.15,
  afterAFirstName: 0.3,
  unknownWord: 0.5,
  alsoAWord: 0.75,
  capitalised: 0.8,
};

/** A name is expected after these, and possible after the end of a time or service. */
const INTRODUCERS: Tag[] = ['title', 'lead', 'newClient', 'correction', 'with', 'greeting'];
const ENDINGS: Tag[] = ['oclock', 'next', 'services', 'usual'];

interface Sentence {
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
interface Stretch {
  words: Token[];
  first: Token;
  last: Token;
  before?: Token;
  after?: Token;
}

type Reading = Pick<NameSaid, 'same' | 'near' | 'unsure'> & { weight: number };

const has = (token: Token | undefined, ...tags: Tag[]): boolean =>
  token?.tags.some((tag) => tags.includes(tag)) ?? false;

/** It is no word of the table, and names no service or barber. */
const isFree = (token: Token | undefined): boolean => token?.tags.length === 0;

const isFirstName = ({ roster, sounds }: Sentence, token: Token | undefined): boolean =>
  token !== undefined && (has(token, 'alsoName') || roster.firstNames.has(sounds.get(token) ?? ''));

/** Whether nothing in the writing parts two neighbours. A repeated word is a stammer. */
function runTogether({ usesCapitals }: Sentence, left?: Token, right?: Token): boolean {
  if (!left || !right || right.pause || left.key === right.key) return false;
  return left.capital === right.capital || (left.capital && !usesCapitals);
}

/** Whether it stands where a name would: "book april", but not "in april" or "any chance". */
function isWellPlaced({ isQuestion }: Sentence, { first, before }: Stretch): boolean {
  if (has(before, ...INTRODUCERS)) return true;
  if (has(first, 'lead')) return false;
  if (first.capital && !first.opening) return !has(before, 'of', 'in', 'this', 'next');
  return !isQuestion && (first.pause || !before?.quiet || has(before, ...ENDINGS));
}

/** Leaves out "de" and "da", and rejoins a name heard as two words: "Mc Allister". */
function soundsOf({ roster, sounds }: Sentence, words: readonly Token[]): string[] {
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

/** The clients whose name this is. "Mike P" is short for Mike Petrakis. */
function clientsCalled(sentence: Sentence, { words, last, after }: Stretch): Named[] {
  const heard = soundsOf(sentence, words);
  const isInitial = last.key.length === 1 && (isFree(last) || (last.capital && !after?.capital));
  if (words.length === 1 || !isInitial) return soundingLike(sentence.roster, heard);
  const initial = ` ${last.key.toUpperCase()}`;
  return soundingLike(sentence.roster, heard.slice(0, -1)).filter(({ name }) =>
    name.includes(initial),
  );
}

function asClient(sentence: Sentence, stretch: Stretch, same: Named[]): Reading | null {
  const { words, first, last, before } = stretch;
  const guess = (weight: number): Reading => ({ same, near: [], unsure: true, weight });
  // "Tom Beard" is a name, and "Tom beard" a booking if no other service is said.
  if (words.length > 1) return { same, near: [], weight: words.length + (last.capital ? 1 : 0.2) };

  const isSurname = !isFirstName(sentence, first);
  if (isSurname && isFirstName(sentence, before) && runTogether(sentence, before, first)) {
    return guess(GUESS.afterAFirstName);
  }
  const isTableWord = first.tags.some((tag) => tag !== 'services');
  if (isSurname && isTableWord && !has(before, 'title')) return null;
  const certain = { same, near: [], weight: 1 };
  if (isWellPlaced(sentence, stretch)) return isFree(first) ? certain : guess(GUESS.alsoAWord);

  // Out of place, a name may be a plain word: "how long?", "Will Friday do?", "an hour max?".
  if (isSurname) return null;
  if (isFree(first) && (first.opening || !sentence.isQuestion)) return certain;
  const worthAsking = sentence.isQuestion && (first.opening || isFree(first));
  return worthAsking ? { ...guess(GUESS.alsoAWord), same: [], near: same } : null;
}

function asStranger(sentence: Sentence, stretch: Stretch): Reading | null {
  const { words, first, last } = stretch;
  const follows = (word: Token, index: number): boolean => {
    const before = words[index];
    if (word.pause || word.key === before?.key) return false;
    if (!isFree(word)) return has(word, 'particle') || (word.capital && has(word, 'alsoName'));
    return has(before, 'particle') || runTogether(sentence, before, word);
  };
  const knownFirstName = isFirstName(sentence, first);
  if (!(isFree(first) || knownFirstName) || !words.slice(1).every(follows)) return null;
  // "Mark Omar down" names nobody called Mark.
  if (first.quiet && isFirstName(sentence, words[1])) return null;

  // In "Pedro gomez", the second word may be a surname or just a word that the table lacks.
  const heard = soundsOf(sentence, words);
  const near =
    first.capital && !last.capital
      ? soundingLike(sentence.roster, heard.slice(0, 1))
      : nearlyLike(sentence.roster, heard);
  const isEvident =
    words.some((word) => isFree(word) && word.capital && !word.opening) ||
    (knownFirstName && words.length > 1 && (!first.quiet || isWellPlaced(sentence, stretch)));
  if (isEvident) return { same: [], near, weight: words.length * 0.9 };
  if (!isWellPlaced(sentence, stretch)) return null;
  const capitalised = isFree(first) ? GUESS.capitalised : GUESS.alsoAWord;
  return { same: [], near, unsure: true, weight: first.capital ? capitalised : GUESS.unknownWord };
}

/** In "Pedro Bueno", a word of the table is a surname by its capital, if nothing else wants it. */
function withWordAsSurname(sentence: Sentence, stretch: Stretch): Reading | null {
  const { last: surname } = stretch;
  const words = stretch.words.slice(0, -1);
  const last = words[words.length - 1];
  const standsOut = surname.capital && !surname.pause && !sentence.isTitleCase;
  if (!last || !standsOut || surname.key.length < 3 || has(surname, 'trade')) return null;
  const start = read(sentence, { ...stretch, words, last, after: surname });
  const near = nearlyLike(sentence.roster, soundsOf(sentence, stretch.words));
  return start && { ...start, same: [], near, weight: start.weight + GUESS.spareWord };
}

function read(sentence: Sentence, stretch: Stretch): Reading | null {
  const { words, first, last, before, after } = stretch;
  if (has(first, 'particle') || has(last, 'particle')) return null;
  const same = clientsCalled(sentence, stretch);

  // Half of a longer name is never enough: Lucas Figueiredo is not Lucas Martins.
  const isFullName = same.length > 0 && words.length > 1;
  const couldBelong = (word?: Token): boolean => isFree(word) && (!isFullName || !!word?.capital);
  if (couldBelong(before) && runTogether(sentence, before, first)) return null;
  if (couldBelong(after) && runTogether(sentence, last, after)) return null;

  if (same.length > 0) return asClient(sentence, stretch, same);
  return asStranger(sentence, stretch) ?? withWordAsSurname(sentence, stretch);
}

function nameSaid(
  { isQuestion }: Sentence,
  { words, first, before, after }: Stretch,
  { weight, ...reading }: Reading,
): NameSaid {
  const heard = words
    .map((word) =>
      has(word, 'particle') ? word.raw : word.raw.replace(/^./, (letter) => letter.toUpperCase()),
    )
    .join(' ');
  // A client's "hi Mike" is more likely to the barber than about the client Mike.
  const isMessage = isQuestion || after?.pause || has(after, 'filler');
  return has(before, 'greeting') && !first.pause && isMessage
    ? { heard, same: [], near: reading.same, aside: 'greeted' }
    : { heard, ...reading };
}

/** Every stretch of words that could name a client, known or new. */
export function nameTerms(
  tokens: readonly Token[],
  roster: Roster,
  isQuestion: boolean,
): Term<'name'>[] {
  const sounds = new Map(tokens.map((token) => [token, roster.soundOf(token.key)]));
  const usesCapitals = tokens.some(
    ({ capital, opening, key }) => capital && !opening && key !== 'i',
  );
  const isTitleCase = tokens.some(
    (token) => token.capital && !token.opening && has(token, 'at', 'the', 'and'),
  );
  const sentence = { roster, sounds, usesCapitals, isTitleCase, isQuestion };
  const mayBeAName = (token: Token): boolean =>
    !isDigits(token.key) &&
    (isFree(token) || has(token, 'alsoName') || roster.bySound.has(sounds.get(token) ?? ''));

  const terms: Term<'name'>[] = [];
  tokens.forEach((first, from) => {
    if (!mayBeAName(first)) return;
    for (let to = from + 1; to <= from + LONGEST_NAME; to++) {
      const last = tokens[to - 1];
      if (
        !last ||
        !(mayBeAName(last) || last.capital || has(last, 'particle') || last.key.length === 1)
      )
        break;
      const stretch = {
        words: tokens.slice(from, to),
        first,
        last,
        before: tokens[from - 1],
        after: tokens[to],
      };
      const reading = read(sentence, stretch);
      if (reading)
        terms.push({
          tag: 'name',
          value: nameSaid(sentence, stretch, reading),
          from,
          to,
          weight: reading.weight,
        });
    }
  });
  return terms;
}
