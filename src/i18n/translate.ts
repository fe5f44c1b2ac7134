import type { Language } from '../domain/model';
import type { Catalogue, Entry } from './catalogue';
import { commonText } from './text/common';

type Holes<Sentence> = Sentence extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Holes<Rest>
  : never;
type Needs<One extends Entry> = One['en'] extends string
  ? Holes<One['en']>
  : 'count' | Holes<One['en'][number]>;
type Values<One extends Entry> = [Needs<One>] extends [never]
  ? []
  : [Record<Needs<One>, string | number>];

export type Common = typeof commonText;
type WithCommon<Own extends Catalogue> = Own & Omit<Common, keyof Own>;

/** Takes a key of its own catalogue or the common one, and exactly the values its sentence needs. */
export type Translate<Own extends Catalogue = Common> = <
  Key extends keyof WithCommon<Own> & string,
>(
  key: Key,
  ...values: Values<WithCommon<Own>[Key]>
) => string;

export function translator<Own extends Catalogue>(text: Own, language: Language): Translate<Own> {
  return (key, ...[given]) => {
    const values = (given ?? {}) as Record<string, string | number>;
    const forms = (text[key] ?? commonText[key as keyof Common])[language];
    const sentence = typeof forms === 'string' ? forms : forms[values.count === 1 ? 0 : 1];
    // One pass, so that a name which itself holds braces stays as it is.
    return sentence.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
  };
}
