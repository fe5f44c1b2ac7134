import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { Language } from '../domain/model';
import type { Catalogue, Entries, Entry } from './catalogue';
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

export type Common = typeof commonText.entries;
type WithCommon<Own extends Entries> = Own & Omit<Common, keyof Own>;

/** Takes a key of its own catalogue or the common one, and exactly the values its sentence needs. */
export type Translate<Own extends Entries = Common> = <Key extends keyof WithCommon<Own> & string>(
  key: Key,
  ...values: Values<WithCommon<Own>[Key]>
) => string;

const i18next = createInstance();
void i18next.init({
  resources: {},
  lng: 'en',
  fallbackLng: false,
  fallbackNS: commonText.name,
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

function load({ name, entries }: Catalogue, language: Language): void {
  if (i18next.hasResourceBundle(language, name)) return;
  const sentences = Object.entries(entries).flatMap(([key, entry]) => {
    const own = entry[language];
    if (typeof own === 'string') return [[key, own]];
    // The plural rules count a Portuguese zero as singular, which nobody writes.
    return [
      [`${key}_zero`, own[1]],
      [`${key}_one`, own[0]],
      [`${key}_many`, own[1]],
      [`${key}_other`, own[1]],
    ];
  });
  i18next.addResourceBundle(language, name, Object.fromEntries(sentences));
}

export function translator<Own extends Entries>(
  text: Catalogue<Own>,
  language: Language,
): Translate<Own> {
  load(commonText, language);
  load(text, language);
  return (key, ...[values]) => {
    const replace = values as { count?: number } | undefined;
    return i18next.t(key, { lng: language, ns: text.name, count: replace?.count, replace });
  };
}
