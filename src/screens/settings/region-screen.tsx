import currencies from 'country-to-currency';
import type { ReactNode } from 'react';
import { updateSettings } from '../../book/shop';
import type { Settings } from '../../domain/model';
import { countryName } from '../../i18n/countries';
import { capitalised } from '../../i18n/format';
import { settingsText } from '../../i18n/text/settings';
import { useText } from '../../i18n/use-text';
import { ChoiceSection, type Option } from '../../ui/chip';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useCountry } from '../shared/country';
import { pickFromList } from '../shared/search-sheet';
import { useFormat, useShop } from '../shared/shop';
import { useWrite } from '../shared/write';

// Each is written in itself, for someone who cannot read the current language.
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
  { value: 'pt', label: 'Português' },
] as const;

const WEEK_STARTS = [0, 5, 6] as const;
const MOST_COUNTRIES_NAMED = 3;

export function RegionScreen(): ReactNode {
  const t = useText(settingsText);
  const write = useWrite();
  const format = useFormat();
  const country = useCountry();
  const { settings } = useShop();

  function choice<Key extends keyof Settings>(
    key: Key,
    label: string,
    options: readonly Option<Settings[Key]>[],
  ): ReactNode {
    return (
      <ChoiceSection
        label={label}
        options={options}
        value={settings[key]}
        onChange={(value) => write(updateSettings, { [key]: value })}
      />
    );
  }

  async function changeCurrency(): Promise<void> {
    const options = [...new Set(Object.values(currencies))].map((code) => {
      const users = Object.entries(currencies).flatMap(([place, own]) =>
        own === code ? countryName(place, settings.language) : [],
      );
      return {
        value: code,
        label: code,
        detail: users.length <= MOST_COUNTRIES_NAMED ? users.join(', ') : undefined,
      };
    });
    const currency = await pickFromList({
      title: t('currency'),
      options,
      value: settings.currency,
    });
    if (currency !== null) await write(updateSettings, { currency }, { done: t('saved') });
  }

  return (
    <Screen title={t('region')}>
      <Row
        title={t('country')}
        detail={t('countryHint')}
        value={countryName(settings.country, settings.language)}
        onPress={country.change}
      />
      <Row
        title={t('currency')}
        detail={t('currencyHint')}
        value={settings.currency}
        onPress={changeCurrency}
      />
      {choice('language', t('language'), LANGUAGES)}
      {choice(
        'weekStart',
        t('weekStart'),
        WEEK_STARTS.map((value) => ({ value, label: capitalised(format.weekday(value)) })),
      )}
      {choice('hour12', t('clock'), [
        { value: false, label: t('hours24') },
        { value: true, label: t('hours12') },
      ])}
    </Screen>
  );
}
