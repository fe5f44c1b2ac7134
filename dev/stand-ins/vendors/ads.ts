import type { Language } from '../../../src/domain/model';
import type { Ad, Ads } from '../../../src/ports/vendors';
import type { Backend } from './backend';
import image from './pomade.png';

const WORDS: Record<Language, Omit<Ad, 'image'>> = {
  en: { title: 'Matte pomade', text: 'Holds all day' },
  es: { title: 'Pomada mate', text: 'Fija todo el día' },
  pt: { title: 'Pomada matte', text: 'Fixa o dia todo' },
};

export const createAds = (backend: Backend): Ads => ({
  async loadBanner(language) {
    await backend.reach();
    return { image, ...WORDS[language] };
  },
});
