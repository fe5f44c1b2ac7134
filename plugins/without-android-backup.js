const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const everything = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const withRules = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      await XML.writeXMLAsync({
        path: path.join(project.modRequest.platformProjectRoot, `app/src/main/res/xml/${NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything },
        },
      });
      return project;
    },
  ]);

// From Android 12, `allowBackup: false` no longer stops a transfer from phone to phone.
module.exports = (config) =>
  withAndroidManifest(withRules(config), (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${NAME}`;
    return manifest;
  });
