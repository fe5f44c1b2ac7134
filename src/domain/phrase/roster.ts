import { distance } from 'fastest-levenshtein';
import { fold } from '../text';
import type { WordTable } from './languages/table';
import type { Named } from './terms';

interface Entry {
  person: Named;
  sounds: string[];
}

/** People by the sound of each word of their names. */
export interface Roster {
  soundOf(key: string): string;
  bySound: Map<string, Entry[]>;
  firstNames: Set<string>;
}

export function buildRoster(people: readonly Named[], rewrites: WordTable['sounds']): Roster {
  const soundOf = (key: string): string =>
    rewrites.reduce((sound, [pattern, into]) => sound.replace(pattern, into), key);
  const roster: Roster = { soundOf, bySound: new Map(), firstNames: new Set() };
  // Thousands of clients share a few hundred first names and surnames.
  const known = new Map<string, string[]>();
  const soundsOf = (part: string): string[] => {
    const sounds = known.get(part) ?? fold(part).split(' ').filter(Boolean).map(soundOf);
    known.set(part, sounds);
    return sounds;
  };

  for (const person of people) {
    const [first = [], ...others] = person.name.split(' ').map(soundsOf);
    const entry = { person, sounds: first.concat(...others) };
    // Nobody calls Jean-Paul "Paul".
    for (const sound of new Set(first.slice(0, 1).concat(...others))) {
      const entries = roster.bySound.get(sound);
      if (entries) entries.push(entry);
      else roster.bySound.set(sound, [entry]);
    }
    roster.firstNames.add(entry.sounds[0] ?? '');
  }
  return roster;
}

const entriesFor = (roster: Roster, sound = ''): Entry[] => roster.bySound.get(sound) ?? [];

/** Everyone whose name holds all of these sounds. */
export const soundingLike = (roster: Roster, said: readonly string[]): Named[] =>
  new Set(said).size < said.length
    ? []
    : entriesFor(roster, said[0])
        .filter(({ sounds }) => said.every((sound) => sounds.includes(sound)))
        .map(({ person }) => person);

const isClose = (a: string, b: string): boolean =>
  distance(a, b) <= (Math.min(a.length, b.length) + 1) / 4;

/** Everyone whose full name is a slip away, or who is in the book under part of it. */
export function nearlyLike(roster: Roster, [first = '', ...rest]: readonly string[]): Named[] {
  const sameFirstName = entriesFor(roster, first).filter(
    ({ sounds }) =>
      sounds.every((sound) => sound === first || rest.includes(sound)) ||
      rest.every((said) => sounds.some((sound) => isClose(said, sound))),
  );
  // A different ending is a different person: Mario is not María.
  const sameSurname = entriesFor(roster, rest.at(-1)).filter(
    ({ sounds: [own = ''] }) => own !== first && own.at(-1) === first.at(-1) && isClose(own, first),
  );
  return [...sameFirstName, ...sameSurname].map(({ person }) => person);
}
