import currencies from 'country-to-currency';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { LANGUAGES } from '../domain/model';
import type { Weekday } from '../domain/time';
import type { System } from '../ports/system';

const isCountry = (code: string | null): code is keyof typeof currencies =>
  code !== null && code in currencies;

export const system: System = {
  now: () => Date.now(),
  zone: () => getCalendars()[0].timeZone ?? 'UTC',
  newId: () => randomUUID(),

  region() {
    const locales = getLocales();
    const [calendar] = getCalendars();
    // A region can be a whole continent, as in es-419.
    const country = locales.map(({ regionCode }) => regionCode).find(isCountry) ?? 'US';
    return {
      language:
        locales.flatMap(({ languageCode }) =>
          LANGUAGES.filter((known) => known === languageCode),
        )[0] ?? 'en',
      country,
      currency: currencies[country],
      // The phone counts from Sunday as 1.
      weekStart: (((calendar.firstWeekday ?? 2) + 5) % 7) as Weekday,
      hour12: calendar.uses24hourClock === false,
    };
  },

  onResume(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
