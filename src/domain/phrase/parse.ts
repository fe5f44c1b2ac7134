import { Refusal } from '../refusal';
import type { Span } from '../spans';
import { dayOf, type WallTime } from '../time';
import { barberTerms } from './barbers';
import { applyCorrections } from './corrections';
import { GRAMMAR } from './grammar';
import { lookUp, type Token } from './lexicon';
import { nameTerms } from './names';
import type { Phrasebook } from './phrasebook';
import { bestReading } from './reading';
import { applyRules } from './rules';
import { serviceTerms } from './services';
import { tagged, type Term } from './terms';
import { whenOf, type When } from './when';
import { whoOf, type ClientHeard } from './who';

export const MAX_PHRASE_LENGTH = 2000;

export interface Phrase extends When {
  client: ClientHeard | null;
  /** In the order said. */
  serviceIds: string[];
  /** The client's usual services were asked for. */
  usual: boolean;
  barberId: string | null;
  /** The stretches of the text that were not understood or not used. */
  unmatched: Span[];
}

function unmatchedIn(
  tokens: readonly Token[],
  reading: readonly Term[],
  unused: readonly Term[],
): Span[] {
  const understood = tokens.map(({ quiet }) => quiet);
  for (const { from, to } of reading) understood.fill(true, from, to);
  for (const { from, to } of unused) understood.fill(false, from, to);
  const spans: Span[] = [];
  tokens.forEach(({ start, end }, index) => {
    if (understood[index]) return;
    spans.push({
      start: understood[index - 1] === false ? (spans.pop() as Span).start : start,
      end,
    });
  });
  return spans;
}

/** Reads a booking out of spoken, typed or pasted text. Refuses only text that is too long. */
export function parsePhrase(text: string, book: Phrasebook, now: WallTime): Phrase {
  if (text.length > MAX_PHRASE_LENGTH) throw new Refusal('tooLong');

  // Every sense of every word goes into the chart, and the best reading then picks among them.
  const { tokens, chart } = lookUp(text, book.lexicon);
  for (const term of [
    ...serviceTerms(tokens, chart, book.menu, book.lexicon),
    ...barberTerms(tokens, book.barbers),
  ]) {
    chart[term.from]?.push(term);
    tokens.slice(term.from, term.to).forEach(({ tags }) => tags.push(term.tag));
  }
  // Names come last, since a word that nothing else knows is likely to be one.
  for (const term of nameTerms(tokens, book.clients, text.includes('?')))
    chart[term.from]?.push(term);
  applyRules(chart, GRAMMAR, { now, today: dayOf(now), monthFirst: book.monthFirst });
  const reading = bestReading(chart, tokens);

  const said = applyCorrections(reading, tokens);
  const [when, unusedTimes] = whenOf(said, book.week, now);
  const [client, unusedNames] = whoOf(said);
  const serviceIds = tagged(said.terms, 'services').flatMap(({ value }) => value.ids);
  return {
    ...when,
    client,
    serviceIds: [...new Set(serviceIds)].filter((id) => !said.unwanted.includes(id)),
    usual: tagged(said.terms, 'usual').length > 0,
    barberId: tagged(said.terms, 'barber').pop()?.value ?? null,
    unmatched: unmatchedIn(tokens, reading, [...unusedTimes, ...unusedNames]),
  };
}
