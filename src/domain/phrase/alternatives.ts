import type { WallTime } from '../time';
import { parsePhrase, type Phrase } from './parse';
import type { Phrasebook } from './phrasebook';
import type { Named } from './terms';

export interface Heard extends Phrase {
  text: string;
}

function clientsIn({ client }: Phrase): Named[] {
  if (client?.kind === 'known') return [{ id: client.id, name: client.name }];
  return client?.kind === 'choice' ? client.among : [];
}

function merit(phrase: Phrase): number {
  const { client, day, time, barberId, serviceIds, unmatched } = phrase;
  const filled = [client, day, time, barberId].filter((field) => field !== null);
  return filled.length + serviceIds.length - unmatched.length;
}

/** The best reading of a recogniser's alternatives, with a choice if they name different people. */
export function bestOf(
  alternatives: readonly string[],
  book: Phrasebook,
  now: WallTime,
): Heard | null {
  const all = alternatives.map((text) => ({ text, ...parsePhrase(text, book, now) }));
  const [best] = [...all].sort((a, b) => merit(b) - merit(a) || all.indexOf(a) - all.indexOf(b));
  const likeliest = all.find(({ client }) => client)?.client;
  if (!best || !likeliest) return best ?? null;

  // A stranger's name further down the list is a mishearing, and only at the top a new client.
  const among = [...new Map(all.flatMap(clientsIn).map((client) => [client.id, client])).values()];
  const agreed = among.length === (all[0]?.client?.kind === 'known' ? 1 : 0);
  const heard = likeliest.kind === 'choice' ? likeliest.heard : likeliest.name;
  return { ...best, client: agreed ? likeliest : { kind: 'choice', among, heard } };
}
