import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Speech, SpeechFault, Tongue } from '../ports/speech';

const FAULTS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFault>> = {
  'not-allowed': 'denied',
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  'audio-capture': 'microphone',
  busy: 'microphone',
  interrupted: 'interrupted',
  aborted: 'interrupted',
};

/** The locale in which this phone is certain to keep speech to itself, if there is one. */
async function onDeviceLocale({
  language,
  country,
}: Tongue): Promise<{ tag: string; installed: boolean } | null> {
  if (!recogniser.supportsOnDeviceRecognition()) return null;
  const { locales, installedLocales } = await recogniser.getSupportedLocales({});

  // iOS answered for the phone's own locale, and sends any other to a server if it lacks a model.
  if (Platform.OS === 'ios') {
    const [{ languageCode, regionCode }] = getLocales();
    const tag = `${languageCode}-${regionCode}`;
    return languageCode === language && locales.includes(tag) ? { tag, installed: true } : null;
  }

  // Before Android 13, which is the first to honour the request, both lists are empty.
  const closest = (tags: string[]): string | undefined =>
    tags.find((tag) => tag === `${language}-${country}`) ??
    tags.find((tag) => tag.startsWith(`${language}-`));
  const tag = closest(installedLocales) ?? closest(locales);
  return tag ? { tag, installed: installedLocales.includes(tag) } : null;
}

function recognise(
  lang: string,
  onWords: (alternatives: string[]) => void,
  stop: AbortSignal,
): Promise<SpeechFault | null> {
  const subscriptions: { remove(): void }[] = [];
  const finish = (): void => recogniser.stop();
  return new Promise<SpeechFault | null>((resolve) => {
    let heard = false;
    let fault: SpeechFault = 'silence';
    subscriptions.push(
      recogniser.addListener('result', ({ results }) => {
        // iOS 18 follows its last words with an empty result.
        if (!results[0]?.transcript) return;
        heard = true;
        onWords(results.map(({ transcript }) => transcript));
      }),
      recogniser.addListener('error', ({ error }) => (fault = FAULTS[error] ?? 'failed')),
      recogniser.addListener('end', () => resolve(heard && fault === 'silence' ? null : fault)),
    );
    stop.addEventListener('abort', finish);
    // Android writes `contextualStrings` to its log, so no client's name is given as a hint.
    recogniser.start({
      lang,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      maxAlternatives: 5,
    });
  }).finally(() => {
    stop.removeEventListener('abort', finish);
    subscriptions.forEach((subscription) => subscription.remove());
  });
}

export const speech: Speech = {
  async listen(tongue, onWords, stop) {
    try {
      const locale = await onDeviceLocale(tongue).catch(() => null);
      if (!locale) return 'unavailable';
      if (!locale.installed) return 'needsDownload';
      if (!(await recogniser.requestPermissionsAsync()).granted) return 'denied';
      return stop.aborted ? null : await recognise(locale.tag, onWords, stop);
    } catch {
      return 'failed';
    }
  },

  async download(tongue) {
    try {
      const locale = await onDeviceLocale(tongue);
      if (locale) await recogniser.androidTriggerOfflineModelDownload({ locale: locale.tag });
      return locale !== null;
    } catch {
      return false;
    }
  },
};
