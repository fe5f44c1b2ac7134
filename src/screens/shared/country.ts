import { updateSettings } from '../../book/shop';
import { needsCountry, phoneCountries, readPhone, showPhone } from '../../domain/phones';
import { countryName } from '../../i18n/countries';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { choose } from '../../ui/ask';
import { pickFromList } from './search-sheet';
import { useShop } from './shop';
import { useWrite } from './write';

interface Country {
  /** A saved number as it is dialled here, or empty for none. */
  show(phone: string | null | undefined): string;
  /** Lets the owner pick the shop's country, and saves it. Null if they back out. */
  change(): Promise<string | null>;
  /** The country that numbers without + are read in. The first time, the owner is asked. Null if they back out. */
  confirm(): Promise<string | null>;
  /**
   * Reads a form's phone field, confirming the country if that matters, and saves with the result.
   * An empty field is null, and an untouched one keeps `saved`. Answers with the field's fault, if any.
   */
  withPhone(
    typed: { text: string; saved?: string | null },
    save: (phone: string | null) => Promise<unknown>,
  ): Promise<{ phone: 'badPhone' } | undefined>;
}

export function useCountry(): Country {
  const t = useText(pickerText);
  const write = useWrite();
  const { country, countryConfirmed, language } = useShop().settings;

  async function save(code: string | null): Promise<string | null> {
    return code !== null && (await write(updateSettings, { country: code, countryConfirmed: true }))
      ? code
      : null;
  }

  async function change(): Promise<string | null> {
    const options = phoneCountries().map((code) => ({
      value: code,
      label: countryName(code, language),
    }));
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

  const withPhone: Country['withPhone'] = async ({ text, saved }, finish) => {
    if (text.trim() === '') return void (await finish(null));
    if (saved && text === showPhone(saved, country)) return void (await finish(saved));
    const assumed = needsCountry(text) ? await confirm() : country;
    if (assumed === null) return undefined;
    const phone = readPhone(text, assumed);
    return phone === null ? { phone: 'badPhone' } : void (await finish(phone));
  };

  return { show: (phone) => (phone ? showPhone(phone, country) : ''), change, confirm, withPhone };
}
