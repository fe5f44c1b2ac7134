import { distance } from 'fastest-levenshtein';
import { lookUp, type Lexicon, type Token } from './lexicon';
import { tagged, type Chart, type Named, type Term } from './terms';
import { isDigits } from './words';

/** A word or phrase in the form in which services are compared. */
interface Stem {
  key: string;
  from: number;
  to: number;
  /** A link ("and") or a number tells services apart, but names none by itself. */
  kind: 'word' | 'link' | 'number' | 'quiet';
  /** A plural or a misspelling. */
  loose?: boolean;
}

export type Menu = { id: string; keys: string[] }[];

const MOST_WORDS_SKIPPED = 2;
const SHORTEST_MISSPELT = 6;

function stemAt(token: Token, from: number, terms: Term[] | undefined, lexicon: Lexicon): Stem {
  const one = { from, to: from + 1 };
  const trade = tagged(terms, 'trade').pop();
  if (trade) return { key: `#${trade.value}`, from, to: trade.to, kind: 'word' };
  if (token.tags.includes('and')) return { ...one, key: '&', kind: 'link' };
  const number = tagged(terms, 'cardinal')[0]?.value ?? tagged(terms, 'number')[0]?.value.value;
  if (number !== undefined) return { ...one, key: String(number), kind: 'number' };

  const key = token.key.replace(/(..)s$/, '$1');
  const singular = lexicon.get(key)?.find(({ tag }) => tag === 'trade');
  if (singular) return { ...one, key: `#${singular.value}`, kind: 'word', loose: true };
  return { ...one, key, kind: token.quiet ? 'quiet' : 'word' };
}

function stemsOf(tokens: readonly Token[], chart: Chart, lexicon: Lexicon): Stem[] {
  let next = 0;
  return tokens.flatMap((token, from) => {
    if (from < next) return [];
    const stem = stemAt(token, from, chart[from], lexicon);
    next = stem.to;
    return stem;
  });
}

export const buildMenu = (services: readonly Named[], lexicon: Lexicon): Menu =>
  services.map(({ id, name }) => {
    const { tokens, chart } = lookUp(name, lexicon);
    const stems = stemsOf(tokens, chart, lexicon);
    const telling = stems.filter(({ kind }) => kind !== 'quiet');
    const named = telling.some(({ kind }) => kind === 'word');
    return { id, keys: (named ? telling : stems).map(({ key }) => key) };
  });

function respelt(stem: Stem, keys: readonly string[]): Stem {
  if (stem.kind !== 'word' || stem.key.length < SHORTEST_MISSPELT) return stem;
  const close = keys.filter((key) => distance(key, stem.key) <= 1);
  return close[0] && !close.includes(stem.key) ? { ...stem, key: close[0], loose: true } : stem;
}

/** Rejoins a word that the recogniser heard as two: "barbo terapia". */
function rejoined(stems: readonly Stem[], keys: readonly string[]): Stem[] {
  const whole: Stem[] = [];
  for (const stem of stems) {
    const before = whole[whole.length - 1];
    if (before?.kind === 'word' && keys.includes(before.key + stem.key)) {
      whole.splice(-1, 1, { ...before, key: before.key + stem.key, to: stem.to });
    } else whole.push(stem);
  }
  return whole;
}

/** Order counts only in a name with a link or a number, so "trim the beard" is a beard trim. */
function isPartOf(said: readonly Stem[], keys: readonly string[]): boolean {
  const ordered = keys.some((key) => key === '&' || isDigits(key));
  let left = keys;
  return said.every(({ key }) => {
    const found = left.indexOf(key);
    left = left.filter((_, index) => (ordered ? index > found : index !== found));
    return found >= 0;
  });
}

/** The service whose whole name was said, or else the only one whose name holds what was said. */
function serviceTerm(said: readonly Stem[], fitting: Menu): Term<'services'> | null {
  const [first, last] = [said[0] as Stem, said[said.length - 1] as Stem];
  const whole = fitting.find(({ keys }) => keys.length === said.length);
  const single = fitting.filter(({ keys }) => !keys.includes('&'));
  const [only, another] = single.length > 0 ? single : fitting;
  const partial = !another && last.kind !== 'link' && said.some(({ kind }) => kind === 'word');
  const service = whole ?? (partial ? only : undefined);
  if (!service) return null;
  // A whole name outweighs its words taken as separate services, and a part of one does not.
  const weight = said.reduce(
    (sum, { from, to, loose }) => sum + (loose ? 0.6 : whole ? to - from : 0.8 * (to - from)),
    0,
  );
  return {
    tag: 'services',
    value: { ids: [service.id] },
    from: first.from,
    to: last.to,
    weight: weight + (whole ? 0.1 * (said.length - 1) : 0),
  };
}

/** Every stretch of words that names a service. */
export function serviceTerms(
  tokens: readonly Token[],
  chart: Chart,
  menu: Menu,
  lexicon: Lexicon,
): Term<'services'>[] {
  const known = menu.flatMap(({ keys }) => keys);
  const stems = rejoined(stemsOf(tokens, chart, lexicon), known).map((stem) =>
    respelt(stem, known),
  );
  const terms: Term<'services'>[] = [];
  stems.forEach((first, start) => {
    if (first.kind === 'link') return;
    let said: Stem[] = [];
    let fitting = menu;
    for (let index = start; index - start - said.length <= MOST_WORDS_SKIPPED; index++) {
      const stem = stems[index];
      if (!stem || (index > start && tokens[stem.from]?.pause && stem.kind !== 'number')) break;
      const longer = [...said, stem];
      const still = fitting.filter(({ keys }) => keys.includes(stem.key) && isPartOf(longer, keys));
      if (still.length === 0) {
        if (index > start && tokens[stem.from]?.quiet && stem.kind !== 'link') continue;
        break;
      }
      [said, fitting] = [longer, still];
      const term = serviceTerm(said, fitting);
      if (term) terms.push(term);
    }
  });
  return terms;
}
