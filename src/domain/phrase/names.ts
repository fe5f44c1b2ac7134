import type { Token } from './lexicon';
import { nearlyLike, soundingLike, type Roster } from './roster';
import type { NameSaid, Tag, Term } from './terms';
import { isDigits } from './words';

const LONGEST_NAME = 5;

// What a name weighs when its words could be something else. A word of a date or service weighs 1.
const WEIGHT = { unknownWord: 0.5, alsoAWord: 0.75, capitalised: 0.8 };

const has = (token: Token | undefined, tag: Tag): boolean => token?.tags.includes(tag) ?? false;

/** Neither the word table nor the services know it. */
const isFree = (token: Token | undefined): boolean => token?.tags.length === 0;

const written = (said: readonly Token[]): string =>
  said
    .map(({ raw, tags }) =>
      tags.includes('particle') ? raw : raw.charAt(0).toUpperCase() + raw.slice(1),
    )
    .join(' ');

/** Every stretch of words that could name a client, known or new. */
export function nameTerms(tokens: readonly Token[], roster: Roster): Term<'name'>[] {
  const sounds = new Map(tokens.map((token) => [token, roster.soundOf(token.key)]));
  const soundOf = (token: Token): string => sounds.get(token) ?? '';
  const isFirstName = (token: Token | undefined): boolean =>
    token !== undefined && (has(token, 'alsoName') || roster.firstNames.has(soundOf(token)));
  // Keyboards capitalise the first word by themselves.
  const usesCapitals = tokens.some(
    ({ capital, opening, raw }) => capital && !opening && raw !== 'I',
  );

  /** Whether nothing in the writing parts the word at `index` from the one before. */
  function runsOn(index: number): boolean {
    const [before, token] = [tokens[index - 1], tokens[index]];
    if (!before || !token || token.pause) return false;
    return before.capital === token.capital || (before.capital && !usesCapitals);
  }

  /** Leaves out "de" and "da", and rejoins a name heard as two words: "Mc Allister". */
  function soundsIn(said: readonly Token[]): string[] {
    const result: string[] = [];
    said.forEach((token, index) => {
      const before = said[index - 1];
      const joined = before && isFree(token) && roster.soundOf(before.key + token.key);
      if (
        joined &&
        roster.bySound.has(joined) &&
        !has(before, 'particle') &&
        token.key.length > 2
      ) {
        result.splice(-1, 1, joined);
      } else if (!has(token, 'particle')) result.push(soundOf(token));
    });
    return result;
  }

  function read(from: number, to: number): [NameSaid, number] | null {
    const said = tokens.slice(from, to);
    const [first, ...rest] = said as [Token, ...Token[]];
    const last = rest[rest.length - 1] ?? first;
    const before = tokens[from - 1];
    const titled = has(before, 'title');
    if (has(last, 'particle')) return null;

    const heard = soundsIn(said);
    const initial =
      rest.length > 0 &&
      last.key.length === 1 &&
      (isFree(last) || (last.capital && !tokens[to]?.capital));
    const same = initial
      ? soundingLike(roster, heard.slice(0, -1)).filter(({ name }) =>
          name.includes(` ${last.key.toUpperCase()}`),
        )
      : soundingLike(roster, heard);
    const name: NameSaid = { heard: written(said), same, near: [] };
    if (has(before, 'greeting') && !first.pause) name.aside = 'greeted';

    // Half of a longer name is never enough: Lucas Figueiredo is not Lucas Martins.
    const whole = same.length > 0 && rest.length > 0;
    const continues = (index: number, other: Token | undefined): boolean =>
      isFree(other) && runsOn(index) && !(whole && !other?.capital);
    if (continues(from, before) || continues(to, tokens[to])) return null;

    // "Tom Beard" is a name, and "Tom beard" a booking if no other service is said.
    if (whole) return [name, said.length + (last.capital ? 1 : 0.2)];
    if (same.length > 0) {
      const surname = !isFirstName(first);
      if (surname && isFirstName(before) && runsOn(from))
        return [{ ...name, unsure: true }, WEIGHT.unknownWord - 0.2];
      if (isFree(first)) return [name, 1];
      const plausible = !surname || titled || first.tags.every((tag) => tag === 'services');
      return plausible ? [{ ...name, unsure: true }, WEIGHT.alsoAWord] : null;
    }

    const fits = (token: Token): boolean =>
      isFree(token) || has(token, 'particle') || (token.capital && has(token, 'alsoName'));
    if (!(isFree(first) || isFirstName(first)) || !rest.every(fits)) return null;
    // "Mark Omar down" names nobody called Mark.
    if (first.quiet && isFirstName(rest[0])) return null;
    if (
      rest.some(
        (token, index) =>
          token.pause || (isFree(token) && isFree(said[index]) && !runsOn(from + index + 1)),
      )
    )
      return null;

    // In "Pedro gomez", the second word may be a surname or just a word that the table lacks.
    name.near =
      first.capital && !last.capital
        ? soundingLike(roster, heard.slice(0, 1))
        : nearlyLike(roster, heard);
    const evident = said.some((token) => isFree(token) && token.capital && !token.opening);
    if (evident || (rest.length > 0 && isFirstName(first))) return [name, said.length * 0.9];
    if (first.capital)
      return [{ ...name, unsure: true }, isFree(first) ? WEIGHT.capitalised : WEIGHT.alsoAWord];
    const placed =
      !before?.quiet ||
      titled ||
      has(before, 'lead') ||
      has(before, 'newClient') ||
      has(before, 'correction');
    return placed ? [{ ...name, unsure: true }, WEIGHT.unknownWord - from / 1e4] : null;
  }

  const terms: Term<'name'>[] = [];
  const mayBeInName = (token: Token | undefined): boolean =>
    token !== undefined &&
    !isDigits(token.key) &&
    (isFree(token) || isFirstName(token) || roster.bySound.has(soundOf(token)));
  tokens.forEach((token, from) => {
    if (!mayBeInName(token) || has(token, 'particle')) return;
    for (let to = from + 1; to <= from + LONGEST_NAME; to++) {
      const found = read(from, to);
      if (found) terms.push({ tag: 'name', value: found[0], from, to, weight: found[1] });
      const next = tokens[to];
      if (!mayBeInName(next) && !has(next, 'particle') && next?.key.length !== 1) break;
    }
  });
  return terms;
}

/** Every word or pair of words that names exactly one barber. */
export function barberTerms(tokens: readonly Token[], roster: Roster): Term<'barberName'>[] {
  return tokens.flatMap((_, from) => {
    if (!has(tokens[from - 1], 'with') && !has(tokens[from - 1], 'greeting')) return [];
    return [from + 1, from + 2].flatMap((to): Term<'barberName'>[] => {
      const said = tokens.slice(from, to).map(({ key }) => roster.soundOf(key));
      const [barber, another] = to <= tokens.length ? soundingLike(roster, said) : [];
      return barber && !another
        ? [{ tag: 'barberName', value: barber.id, from, to, weight: to - from }]
        : [];
    });
  });
}
