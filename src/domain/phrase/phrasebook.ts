import type { Week } from '../hours';
import type { Language } from '../model';
import { en } from './languages/en';
import { es } from './languages/es';
import { pt } from './languages/pt';
import type { WordTable } from './languages/table';
import { buildLexicon, type Lexicon } from './lexicon';
import { buildRoster, type Roster } from './roster';
import { buildMenu, type Menu } from './services';
import type { Named } from './terms';

const TABLES: Record<Language, WordTable> = { en, es, pt };

export interface PhraseShop {
  language: Language;
  week: Week;
  /** 3/4 is in March. */
  monthFirst: boolean;
  clients: readonly Named[];
  services: readonly Named[];
  barbers: readonly Named[];
}

/** A shop's words and names, indexed once for any number of phrases. */
export interface Phrasebook extends Pick<PhraseShop, 'week' | 'monthFirst'> {
  lexicon: Lexicon;
  clients: Roster;
  barbers: Roster;
  menu: Menu;
}

const lexicons: Partial<Record<Language, Lexicon>> = {};

export function buildPhrasebook(shop: PhraseShop): Phrasebook {
  const table = TABLES[shop.language];
  const lexicon = (lexicons[shop.language] ??= buildLexicon(table));
  return {
    week: shop.week,
    monthFirst: shop.monthFirst,
    lexicon,
    clients: buildRoster(shop.clients, table.sounds),
    barbers: buildRoster(shop.barbers, table.sounds),
    menu: buildMenu(shop.services, lexicon),
  };
}

const MONTH_FIRST_COUNTRIES = ['US', 'CA', 'PH', 'PR'];

export const writesMonthFirst = (language: Language, country: string): boolean =>
  language === 'en' && MONTH_FIRST_COUNTRIES.includes(country);
