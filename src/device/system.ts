import currencies from 'country-to-currency';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import { LANGUAGES } from '../domain/model';
import type { Weekday } from '../domain/time';
import type { System } from '../ports/system';

const isCountry = (code: string | null): code is keyof typeof currencies =>
  code !== null && code in currencies;

let lastZone: string | undefined;

function zone(): string {
  const name = getCalendars()[0].timeZone ?? 'UTC';
  // On iOS, Hermes can refuse a name such as Asia/Kolkata until it has met it as its default zone.
  if (Platform.OS === 'ios' && name !== lastZone) new Intl.DateTimeFormat();
  return (lastZone = name);
}

export const system: System = {
  now: () => Date.now(),
  zone,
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
