// Hermes has no Intl.DisplayNames.
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import type { Language } from '../domain/model';

const NAMES: Record<Language, { countries: Record<string, string | string[]> }> = { en, es, pt };

export const countryName = (code: string, language: Language): string =>
  [NAMES[language].countries[code]].flat()[0] ?? code;
