import type { Token } from './lexicon';
import { soundingLike, type Roster } from './roster';
import type { Term } from './terms';

/** Every word or pair of words, after "with" or a greeting, that names exactly one barber. */
export const barberTerms = (tokens: readonly Token[], roster: Roster): Term<'barberName'>[] =>
  tokens.flatMap((_, from) => {
    if (!tokens[from - 1]?.tags.some((tag) => tag === 'with' || tag === 'greeting')) return [];
    const sounds = tokens.slice(from, from + 2).map(({ key }) => roster.soundOf(key));
    return sounds.flatMap((_, index): Term<'barberName'>[] => {
      const length = index + 1;
      const [barber, another] = soundingLike(roster, sounds.slice(0, length));
      if (!barber || another) return [];
      return [{ tag: 'barberName', value: barber.id, from, to: from + length, weight: length }];
    });
  });
