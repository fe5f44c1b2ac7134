import { fold } from '../text';
import type { Token } from './lexicon';
import { nearlyLike, soundingLike, type Roster } from './roster';
import {
  has,
  isFirstName,
  isFree,
  isWellPlaced,
  runTogether,
  sentenceOf,
  soundsOf,
  type Sentence,
  type Stretch,
} from './sentence';
import type { Named, NameSaid, Term } from './terms';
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

type Reading = Pick<NameSaid, 'same' | 'near' | 'unsure'> & { weight: number };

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

/** The clients to ask about, for a name that is nobody's. */
function clientsNear(sentence: Sentence, { words, first, last }: Stretch): Named[] {
  const { roster } = sentence;
  const heard = soundsOf(sentence, words);
  // The other word of "Pedro gomez" or "bung pedro" may be a name, or one that the table lacks.
  if (first.capital && !last.capital) return soundingLike(roster, heard.slice(0, 1));
  if (!last.capital && !isFirstName(sentence, first) && isFirstName(sentence, last))
    return soundingLike(roster, heard.slice(-1));
  return nearlyLike(roster, heard);
}

function asClient(sentence: Sentence, stretch: Stretch, same: Named[]): Reading | null {
  const { words, first, last, before, after } = stretch;
  const guess = (weight: number): Reading => ({ same, near: [], unsure: true, weight });
  // "Tom Beard" is a name, and "Tom beard" a booking if no other service is said.
  if (words.length > 1) return { same, near: [], weight: words.length + (last.capital ? 1 : 0.2) };

  // An everyday word is no misspelt name: "se" is not Zé.
  const isStressed = first.capital && !first.opening;
  const speltSo = ({ name }: Named): boolean => fold(name).split(' ').includes(first.key);
  if (first.quiet && !isStressed && !same.some(speltSo)) return null;

  const isSurname = !isFirstName(sentence, first);
  if (isSurname && isFirstName(sentence, before) && runTogether(sentence, before, first)) {
    return guess(GUESS.afterAFirstName);
  }
  const isTableWord = first.tags.some((tag) => tag !== 'services');
  const isMarked =
    has(before, 'title') ||
    (has(first, 'alsoSurname') && (first.quiet ? isStressed : first.capital));
  if (isSurname && isTableWord && !isMarked) return null;
  const certain = { same, near: [], weight: 1 };
  const question = { ...guess(GUESS.alsoAWord), same: [], near: same };
  // A surname that opens small talk may be a plain word: "Long time no see".
  if (isSurname && first.opening && has(after, 'filler', 'lead', 'later')) return question;
  if (isWellPlaced(sentence, stretch)) return isFree(first) ? certain : guess(GUESS.alsoAWord);

  // So may any name that is out of place: "how long?", "Will Friday do?", "an hour max?".
  if (isSurname) return null;
  if (isFree(first) && (first.opening || !sentence.isQuestion)) return certain;
  const worthAsking = sentence.isQuestion && (first.opening || isFree(first));
  return worthAsking ? question : null;
}

function asStranger(sentence: Sentence, stretch: Stretch): Reading | null {
  const { words, first } = stretch;
  const follows = (word: Token, index: number): boolean => {
    const before = words[index];
    if (word.pause || word.key === before?.key) return false;
    if (!isFree(word)) return has(word, 'particle') || (word.capital && has(word, 'alsoName'));
    return has(before, 'particle')
      ? first.capital || !word.capital
      : runTogether(sentence, before, word);
  };
  const knownFirstName = isFirstName(sentence, first);
  if (!(isFree(first) || knownFirstName) || !words.slice(1).every(follows)) return null;
  // "Mark Omar down" names nobody called Mark.
  if (first.quiet && isFirstName(sentence, words[1])) return null;

  const near = clientsNear(sentence, stretch);
  const isEvident =
    words.some((word) => isFree(word) && word.capital && !word.opening) ||
    (knownFirstName && words.length > 1 && (!first.quiet || isWellPlaced(sentence, stretch)));
  if (isEvident) return { same: [], near, weight: words.length * 0.9 };
  if (!isWellPlaced(sentence, stretch)) return null;
  const capitalised = isFree(first) ? GUESS.capitalised : GUESS.alsoAWord;
  return { same: [], near, unsure: true, weight: first.capital ? capitalised : GUESS.unknownWord };
}

/** In "Pedro Tarde" and "john best", a word of the table is a surname if nothing else wants it. */
function withWordAsSurname(sentence: Sentence, stretch: Stretch): Reading | null {
  const { last: surname } = stretch;
  const words = stretch.words.slice(0, -1);
  const last = words[words.length - 1];
  const standsOut =
    (surname.capital && !surname.pause && !sentence.isTitleCase) ||
    (has(surname, 'alsoSurname') && runTogether(sentence, last, surname));
  if (!last || !standsOut || surname.key.length < 3 || has(surname, 'trade')) return null;
  const start = read(sentence, { ...stretch, words, last, after: surname });
  const near = clientsNear(sentence, stretch);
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
  const sentence = sentenceOf(tokens, roster, isQuestion);
  const mayStart = (token: Token): boolean =>
    !isDigits(token.key) &&
    (isFree(token) ||
      has(token, 'alsoName') ||
      roster.bySound.has(sentence.sounds.get(token) ?? ''));
  const mayFollow = (token: Token): boolean =>
    mayStart(token) ||
    token.capital ||
    has(token, 'particle', 'alsoSurname') ||
    token.key.length === 1;

  const terms: Term<'name'>[] = [];
  tokens.forEach((first, from) => {
    if (!mayStart(first)) return;
    for (let to = from + 1; to <= from + LONGEST_NAME; to++) {
      const [before, last, after] = [tokens[from - 1], tokens[to - 1], tokens[to]];
      if (!last || !mayFollow(last)) break;
      const stretch = { words: tokens.slice(from, to), first, last, before, after };
      const reading = read(sentence, stretch);
      if (!reading) continue;
      const value = nameSaid(sentence, stretch, reading);
      terms.push({ tag: 'name', value, from, to, weight: reading.weight });
    }
  });
  return terms;
}
