import { updateSettings } from '../../book/shop';
import { needsCountry, phoneCountries, readPhone } from '../../domain/phones';
import { countryName } from '../../i18n/countries';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { choose } from '../../ui/ask';
import { pickFromList } from './search-sheet';
import { useShop } from './shop';
import { useWrite } from './write';

interface Country {
  /** Lets the owner pick the shop's country, and saves it. Null if they back out. */
  change(): Promise<string | null>;
  /** The country that numbers without + are read in. The first time, the owner is asked. Null if they back out. */
  confirm(): Promise<string | null>;
  /** Reads a typed number, confirming the country if that matters. `phone` is null if it is not a number. */
  readTyped(text: string): Promise<{ phone: string | null } | null>;
}

export function useCountry(): Country {
  const t = useText(pickerText);
  const write = useWrite();
  const { country, countryConfirmed, language } = useShop().settings;

  async function save(code: string | null): Promise<string | null> {
    return code !== null && (await write(updateSettings, { country: code, countryConfirmed: true })) ? code : null;
  }

  async function change(): Promise<string | null> {
    const options = phoneCountries().map((code) => ({ value: code, label: countryName(code, language) }));
    return save(await pickFromList({ title: t('country'), options, value: country }));
  }

  async function confirm(): Promise<string | null> {
    if (countryConfirmed) return country;
    const next = await choose({
      title: t('countryTitle'),
      lines: [t('countryAssumed', { country: countryName(country, language) })],
      answers: [
        { label: t('countryRight'), value: () => save(country) },
        { label: t('changeCountry'), value: change },
      ],
    });
    return next?.() ?? null;
  }

  async function readTyped(text: string): Promise<{ phone: string | null } | null> {
    const assumed = needsCountry(text) ? await confirm() : country;
    return assumed === null ? null : { phone: readPhone(text, assumed) };
  }

  return { change, confirm, readTyped };
}
