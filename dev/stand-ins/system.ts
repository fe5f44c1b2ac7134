import { system as phone } from '../../src/device/system';
import type { Weekday } from '../../src/domain/time';
import type { System } from '../../src/ports/system';

type WeekLocale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** In a browser, expo-localization knows neither the clock nor the week's first day. */
export const system: System = {
  ...phone,
  region() {
    // eslint-disable-next-line no-restricted-properties -- only a browser runs this
    const locale: WeekLocale = new Intl.Locale(navigator.language);
    const { hour12 = false } = new Intl.DateTimeFormat(locale, {
      hour: 'numeric',
    }).resolvedOptions();
    const weekStart = ((locale.getWeekInfo?.().firstDay ?? 1) - 1) as Weekday;
    return { ...phone.region(), hour12, weekStart };
  },
};
