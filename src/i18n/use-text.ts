import { createContext, use, useMemo } from 'react';
import type { Language } from '../domain/model';
import type { Catalogue } from './catalogue';
import { commonText } from './text/common';
import { translator, type Common, type Translate } from './translate';

export const LanguageContext = createContext<Language>('en');

export function useText<Own extends Catalogue = Common>(text?: Own): Translate<Own> {
  const language = use(LanguageContext);
  return useMemo(
    () => translator(text ?? (commonText as Catalogue as Own), language),
    [text, language],
  );
}
