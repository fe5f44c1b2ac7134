import type { Said } from './corrections';
import { tagged, type Named, type NameSaid, type Term } from './terms';

export type ClientHeard =
  | ({ kind: 'known' } & Named)
  /** The barber must say which. With one candidate, the doubt is whether this is someone new. */
  | { kind: 'choice'; among: Named[]; heard: string }
  | { kind: 'new'; name: string };

/** How strongly the way it was said suggests that a name is the client's. */
function standing({ unsure, aside, same }: NameSaid): number {
  if (aside) return 0;
  return unsure ? (same.length > 0 ? 2 : 1) : 3;
}

/** The client, and the names that went unused. */
export function whoOf({ terms }: Said): [ClientHeard | null, Term[]] {
  const all = tagged(terms, 'name').filter(
    ({ value }) => value.aside !== 'greeted' || value.near.length > 0,
  );
  const best = Math.max(...all.map(({ value }) => standing(value)));
  const names = all.filter(({ value }) => standing(value) === best);
  const main = names.find(({ value }) => value.same.length === 0) ?? names[0];
  if (!main) return [null, []];

  const { heard, same } = main.value;
  const unused = all.filter((term) => term.value.heard !== heard && term.value.aside !== 'greeted');
  const among = [...new Set(names.flatMap(({ value }) => [...value.same, ...value.near]))];
  if (among.length === 0 || tagged(terms, 'newClient').length > 0)
    return [{ kind: 'new', name: heard }, unused];

  // "David … David Chen" is one person. Two people named are a choice.
  const [only, another] = same.filter((person) =>
    names.every(({ value }) => value.same.includes(person)),
  );
  return only && !another
    ? [
        { kind: 'known', id: only.id, name: only.name },
        unused.filter((term) => standing(term.value) < best),
      ]
    : [{ kind: 'choice', among, heard }, unused];
}
