import type { Token } from './lexicon';
import type { Chart, Tag, Term } from './terms';

interface Role {
  /** Marks the field as filled. A booking has one client, one date and one time. */
  bit: number;
  /** Added to the weight of the first term that fills the field, and of any further one. */
  first: number;
  again: number;
}

const flat = (bonus: number): Role => ({ bit: 0, first: bonus, again: bonus });

/** The tags that can stand in a reading. All others are only parts of these. */
const ROLES: Partial<Record<Tag, Role>> = {
  name: { bit: 1, first: 3, again: -0.4 },
  date: { bit: 2, first: 3, again: -0.6 },
  time: { bit: 4, first: 3, again: -0.6 },
  services: { bit: 8, first: 0.8, again: 0 },
  barber: flat(4),
  idiom: flat(4),
  newClient: flat(1),
  usual: flat(0),
  weeksAhead: flat(0.5),
  dayPart: flat(-1),
  length: flat(-0.5),
  correction: flat(0),
  not: flat(0.5),
};

// Each term costs a little, so that one long term beats two short ones.
const TERM_COST = 0.2;
const QUIET_WORD = 0.1;

interface Path {
  score: number;
  term?: Term;
  before?: Path;
}

/** A lone word that is also filler, such as "ter" (Tuesday, or to have), is a guess too. */
const isUnsure = ({ value, from, to }: Term, first: Token): boolean =>
  typeof value === 'object' &&
  (('unsure' in value && value.unsure === true) ||
    (to - from === 1 && first.tags.includes('filler')));

/** Whether a term that starts or ends here would cut 10:30, 24/9 or 12th in two. */
function splitsANumber(tokens: readonly Token[], index: number): boolean {
  const joins = (token: Token | undefined): boolean =>
    token !== undefined && token.tags.includes('sign') && token.key !== '-';
  const token = tokens[index];
  return joins(token) || joins(tokens[index - 1]) || (token?.tags.includes('ordinalMark') ?? false);
}

/** "One" and "una" are seldom a time unless something says so. */
const isJustAWord = (term: Term, token: Token): boolean =>
  term.tag === 'time' &&
  isUnsure(term, token) &&
  term.value.hour <= 1 &&
  token.tags.includes('cardinal');

/** The terms, in order and not overlapping, that together make the most of the words. */
export function bestReading(chart: Chart, tokens: readonly Token[]): Term[] {
  // The best path to each word, for each set of fields filled on the way.
  const paths = Array.from({ length: tokens.length + 1 }, () => new Map<number, Path>());
  const offer = (to: number, filled: number, score: number, before?: Path, term?: Term): void => {
    if (score > (paths[to]?.get(filled)?.score ?? -1))
      paths[to]?.set(filled, { score, term, before });
  };

  offer(0, 0, 0);
  tokens.forEach((token, from) => {
    const here = paths[from] as Map<number, Path>;
    here.forEach((path, filled) =>
      offer(from + 1, filled, path.score + (token.quiet ? QUIET_WORD : 0), path),
    );
    if (splitsANumber(tokens, from)) return;
    for (const term of chart[from] ?? []) {
      const role = ROLES[term.tag];
      if (!role || splitsANumber(tokens, term.to) || isJustAWord(term, token)) continue;
      // A guess earns no bonus, and is not made at all for a field that has been said.
      const [first, again] = isUnsure(term, token) ? [0, -Infinity] : [role.first, role.again];
      const reopens = term.tag === 'correction' || term.tag === 'not';
      here.forEach((path, filled) => {
        const score = path.score + term.weight - TERM_COST + (filled & role.bit ? again : first);
        offer(term.to, reopens ? 0 : filled | role.bit, score, path, term);
      });
    }
  });

  const reading: Term[] = [];
  const ends = [...(paths[tokens.length]?.values() ?? [])];
  for (let path = ends.sort((a, b) => b.score - a.score)[0]; path; path = path.before) {
    if (path.term) reading.push(path.term);
  }
  return reading.reverse();
}
