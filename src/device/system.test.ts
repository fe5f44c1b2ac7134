import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { isoWall } from '../domain/time';
import { wallAt } from '../domain/zone';
import { system } from './system';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('country-to-currency', () => ({ MX: 'MXN', US: 'USD' }));

afterEach(() => jest.restoreAllMocks());

test('the clock is read in zones that iOS leaves out of its list, also after a move', () => {
  const { DateTimeFormat } = Intl;
  const met = new Set();
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (!options?.timeZone) met.add(getCalendars()[0].timeZone);
    else if (Platform.OS === 'ios' && !met.has(options.timeZone))
      throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });
  const clocks = ['Asia/Kolkata', 'US/Pacific'].map((timeZone) => {
    jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
    return isoWall(wallAt(Date.parse('2027-01-14T12:00Z'), system.zone()));
  });
  expect(clocks).toEqual(['2027-01-14T17:30', '2027-01-14T04:00']);
});

test('the region takes the first language and country that the app knows', () => {
  jest.mocked(getCalendars).mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);
  jest.mocked(getLocales).mockReturnValue([
    { languageCode: 'fr', regionCode: null },
    { languageCode: 'es', regionCode: '419' },
    { languageCode: 'en', regionCode: 'MX' },
  ]);
  expect(system.region()).toEqual({
    language: 'es',
    country: 'MX',
    currency: 'MXN',
    weekStart: 6,
    hour12: true,
  });
});
