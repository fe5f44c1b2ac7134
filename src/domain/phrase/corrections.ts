import type { Token } from './lexicon';
import type { Term } from './terms';

/** A reading once the speaker's second thoughts are applied. */
export interface Said {
  /** What still stands. */
  terms: Term[];
  /** For a term that corrects another, the one that it replaced. */
  replaced: Map<Term, Term>;
  /** The services taken back one by one: "cut and beard, skip the beard". */
  unwanted: string[];
}

// "Not on Friday" rules Friday out, and "that is not what I said, Friday" does not.
const REACH_OF_NOT = 1;

function rulesOut(cue: Term | undefined, term: Term, tokens: readonly Token[]): boolean {
  return (
    cue?.tag === 'not' &&
    term.from - cue.to <= REACH_OF_NOT &&
    !tokens.slice(cue.to, term.from + 1).some(({ pause }) => pause)
  );
}

function corrects(cue: Term | undefined, term: Term, tokens: readonly Token[]): boolean {
  if (cue?.tag !== 'correction') return false;
  const between = tokens.slice(cue.to, term.from);
  // "Actually, add a beard trim" takes nothing back, and a stray word does not displace a client.
  if (term.tag === 'services') return !between.some(({ tags }) => tags.includes('and'));
  return (
    term.tag !== 'name' || !term.value.unsure || between.every(({ tags }) => tags.includes('lead'))
  );
}

/** "Leo, wait, not Leo" takes the first Leo back too. */
const repeatsName = (earlier: Term, term: Term): boolean =>
  earlier.tag === 'name' &&
  term.tag === 'name' &&
  `${term.value.heard} `.startsWith(`${earlier.value.heard} `);

/** Applies "Friday, no, Saturday" and "at one, not two". */
export function applyCorrections(reading: readonly Term[], tokens: readonly Token[]): Said {
  const latest = new Map<string, Term>();
  const replaced = new Map<Term, Term>();
  const dropped = new Set<Term>();
  const unwanted: string[] = [];
  let correcting = false;
  reading.forEach((term, index) => {
    const cue = reading[index - 1];
    const earlier = latest.get(term.tag);
    if (rulesOut(cue, term, tokens)) {
      if (term.tag === 'services' && term.value.ids.length === 1) unwanted.push(...term.value.ids);
      dropped.add(term);
      if (earlier && repeatsName(earlier, term)) dropped.add(earlier);
      return;
    }
    // One "no" covers both parts of "no, Friday at five".
    const direct = corrects(cue, term, tokens);
    correcting ||= direct;
    if (earlier && (direct || (correcting && (term.tag === 'date' || term.tag === 'time')))) {
      replaced.set(term, earlier);
      dropped.add(earlier);
    }
    latest.set(term.tag, term);
  });
  return { terms: reading.filter((term) => !dropped.has(term)), replaced, unwanted };
}
