import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { LANGUAGES } from '../../src/domain/model';
import { mismatches, type Finding } from './finding';

const PURPOSES = [
  'NSContactsUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

// expo-dev-launcher adds this one, with a build step that strips it from a release.
const DEVELOPMENT_ONLY = 'NSLocalNetworkUsageDescription';

const UNWANTED = ['UIBackgroundModes', 'UIFileSharingEnabled'];

function releaseSettings(folder: string): object {
  const project = IOSConfig.XcodeUtils.getPbxproj(folder);
  const release = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
    buildConfiguration: 'Release',
  });
  return release?.buildSettings ?? {};
}

export function checkIos(folder: string): Finding[] {
  const app = IOSConfig.Paths.getSourceRoot(folder);
  const read = (file: string): string => readFileSync(join(app, file), 'utf8');
  const info: Record<string, unknown> = plist.parse(read('Info.plist'));
  const entitlements: object = plist.parse(read(`${basename(app)}.entitlements`));

  function untranslated(language: string): string[] {
    const file = `Supporting/${language}.lproj/InfoPlist.strings`;
    const strings = existsSync(join(app, file)) ? read(file) : '';
    return PURPOSES.filter((key) => {
      const sentence = new RegExp(`^${key} = "(.+)";$`, 'm').exec(strings)?.[1];
      return sentence === undefined || sentence === info[key];
    }).map((key) => `not in ${language}: ${key}`);
  }

  return [
    {
      claim: 'ios: exactly the permissions needed',
      faults: mismatches(
        Object.keys(info).filter(
          (key) => /UsageDescription$/.test(key) && key !== DEVELOPMENT_ONLY,
        ),
        PURPOSES,
      ),
    },
    {
      claim: 'ios: every purpose is given in every language',
      faults: LANGUAGES.filter((language) => language !== 'en').flatMap(untranslated),
    },
    {
      claim: 'ios: no push or iCloud entitlement, background mode or file sharing',
      faults: [...Object.keys(entitlements), ...UNWANTED.filter((key) => info[key])],
    },
    {
      claim: 'ios: a release keeps debug tables out of its bytecode',
      faults: 'SOURCEMAP_FILE' in releaseSettings(folder) ? [] : ['SOURCEMAP_FILE is not set'],
    },
  ];
}
