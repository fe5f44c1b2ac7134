import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { speech } from './speech';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));

const ENGLISH = { language: 'en', country: 'GB' };
const SPANISH = { language: 'es', country: 'MX' };
const listeners = new Map();
const emit = (name, event?) => listeners.get(name)(event);
const result = (...transcripts) => [
  'result',
  { results: transcripts.map((transcript) => ({ transcript })) },
];

/** A phone in British English that answers `start` with those events. */
function phone(events, more = {}) {
  Object.assign(recogniser, {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({
      locales: ['en-AU', 'en-GB', 'es-ES'],
      installedLocales: ['en-AU', 'en-GB'],
    }),
    requestPermissionsAsync: async () => ({ granted: true }),
    androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'download_success' })),
    addListener(name, listener) {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
    start: jest.fn(() => events.forEach((event) => emit(...event))),
    stop: () => emit('end'),
    ...more,
  });
}

const listen = (tongue = ENGLISH, onWords = () => {}, { signal } = new AbortController()) =>
  speech.listen(tongue, onWords, signal);

test('it listens on the device only, passes on each set of alternatives and lets go', async () => {
  phone([result('Tim'), result('Tim at 4', 'Tom at 4'), result(), ['end']]);
  const onWords = jest.fn();
  expect(await listen(ENGLISH, onWords)).toBeNull();
  expect(onWords.mock.calls).toEqual([[['Tim']], [['Tim at 4', 'Tom at 4']]]);
  expect(recogniser.start).toHaveBeenCalledWith({
    lang: 'en-GB',
    requiresOnDeviceRecognition: true,
    interimResults: true,
    maxAlternatives: 5,
  });
  expect(listeners.size).toBe(0);
});

test.each([
  ['no on-device model', 'unavailable', { supportsOnDeviceRecognition: () => false }],
  [
    'no list of languages',
    'unavailable',
    { getSupportedLocales: async () => ({ locales: [], installedLocales: [] }) },
  ],
  ['a list that fails', 'unavailable', { getSupportedLocales: () => Promise.reject(new Error()) }],
  ['no permission', 'denied', { requestPermissionsAsync: async () => ({ granted: false }) }],
])('with %s, the microphone never opens', async (_, fault, more) => {
  phone([], more);
  expect(await listen()).toBe(fault);
  expect(recogniser.start).not.toHaveBeenCalled();
});

test('a language that may not be on the phone is never sent to a server', async () => {
  phone([]);
  const android = Platform.OS === 'android';
  expect(await listen(SPANISH)).toBe(android ? 'needsDownload' : 'unavailable');
  expect(recogniser.start).not.toHaveBeenCalled();
  expect(await speech.download(SPANISH)).toBe(android);
  expect(recogniser.androidTriggerOfflineModelDownload.mock.calls).toEqual(
    android ? [[{ locale: 'es-ES' }]] : [],
  );
});

test.each([
  ['no-speech', 'silence'],
  ['audio-capture', 'microphone'],
  ['interrupted', 'interrupted'],
  ['service-not-allowed', 'unavailable'],
  ['network', 'failed'],
])('the error %s is %s', async (error, fault) => {
  phone([['error', { error }], ['end']]);
  expect(await listen()).toBe(fault);
});

test('stopping ends the listening, or prevents it while permission is being asked', async () => {
  const session = new AbortController();
  phone([result('Tim')]);
  expect(await listen(ENGLISH, () => session.abort(), session)).toBeNull();
  expect(await listen(ENGLISH, () => {}, session)).toBeNull();
  expect(recogniser.start).toHaveBeenCalledTimes(1);
});
