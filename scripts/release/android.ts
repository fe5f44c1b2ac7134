import { AndroidConfig, XML, type AndroidManifest } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './expo';
import { mismatches, type Finding } from './finding';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

// docs/phone-build.md gives the reason for each.
const PERMISSIONS = [
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const manifestIn = (project: string): string => join(project, 'src/main/AndroidManifest.xml');

const autolink = <Answer>(command: string): Answer =>
  JSON.parse(runExpo('autolinking', command, '--platform', 'android', '--json'));

function libraryManifests(): Promise<AndroidManifest[]> {
  type Project = { sourceDir: string };
  const { modules } = autolink<{ modules: { projects: Project[] }[] }>('resolve');
  const { dependencies } = autolink<{
    dependencies: Record<string, { platforms: { android: Project | null } }>;
  }>('react-native-config');
  const files = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => manifestIn(sourceDir));
  return Promise.all(files.filter(existsSync).map(readAndroidManifestAsync));
}

/** As Gradle merges them: every library's permissions, less those that the app removes. */
async function mergedPermissions(app: AndroidManifest): Promise<string[]> {
  const asked = [app, ...(await libraryManifests())].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(asked.map(({ $ }) => $['android:name']));
  for (const { $ } of app.manifest['uses-permission'] ?? [])
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names];
}

async function backupFaults(project: string, app: AndroidManifest): Promise<string[]> {
  const { $ } = getMainApplicationOrThrow(app);
  if ($['android:allowBackup'] !== 'false') return ['allowBackup is on'];
  const resource = $['android:dataExtractionRules']?.slice(1);
  if (!resource) return ['there are no data-extraction rules'];

  const xml = await XML.readXMLAsync({ path: join(project, `src/main/res/${resource}.xml`) });
  type Rules = Record<string, [{ exclude?: { $: { domain: string; path: string } }[] }]>;
  const rules = xml['data-extraction-rules'] as Rules;
  return ['cloud-backup', 'device-transfer'].flatMap((route) =>
    mismatches(
      rules[route]?.[0].exclude?.map(({ $ }) => `${route} excludes ${$.domain}/${$.path}`) ?? [],
      DATA_DOMAINS.map((domain) => `${route} excludes ${domain}/.`),
    ),
  );
}

export async function checkAndroid(folder: string): Promise<Finding[]> {
  const project = join(folder, 'android/app');
  const app = await readAndroidManifestAsync(manifestIn(project));
  return [
    {
      claim: 'android: exactly the permissions needed',
      faults: mismatches(await mergedPermissions(app), PERMISSIONS),
    },
    {
      claim: 'android: cloud backup and phone-to-phone transfer are off',
      faults: await backupFaults(project, app),
    },
  ];
}
