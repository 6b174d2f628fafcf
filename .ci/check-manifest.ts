// Checks the manifests that Gradle merges: the prebuild output and those of the autolinked libraries.
// Run it from the project root after `expo prebuild`. Manifests of Maven dependencies are not read.
import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { type AndroidLibrary, listAndroidLibraries } from './autolinking';

const APP_DIRECTORY = 'android/app';
const MAIN_MANIFEST_PATH = `${APP_DIRECTORY}/src/main/AndroidManifest.xml`;
const DEBUG_VARIANTS = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const MODULE_CLASS_NAME = 'app.awaynote.listener.NotificationListenerModule';
const EXPECTED_SERVICES = [
  {
    name: 'app.awaynote.listener.ListenerService',
    permission: 'android.permission.BIND_NOTIFICATION_LISTENER_SERVICE',
    action: 'android.service.notification.NotificationListenerService',
  },
  {
    name: 'app.awaynote.listener.MasterSwitchTileService',
    permission: 'android.permission.BIND_QUICK_SETTINGS_TILE',
    action: 'android.service.quicksettings.action.QS_TILE',
  },
];

const RuleSchema = v.object({ $: v.object({ domain: v.string(), path: v.optional(v.string()) }) });
const SectionSchema = v.optional(
  v.array(v.object({ exclude: v.optional(v.array(RuleSchema), []) })),
);
const ExtractionRulesSchema = v.object({
  'data-extraction-rules': v.object({
    'cloud-backup': SectionSchema,
    'device-transfer': SectionSchema,
  }),
});

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Lists the manifests of the source sets that a release build of `projectDirectory` can include. */
function listReleaseManifests(projectDirectory: string): string[] {
  const sourceDirectory = path.join(projectDirectory, 'src');
  return readdirSync(sourceDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !/^(debug|test|androidTest)/.test(entry.name))
    .flatMap(({ name }) =>
      readdirSync(path.join(sourceDirectory, name))
        .filter((fileName) => /^AndroidManifest.*\.xml$/.test(fileName))
        .map((fileName) => path.join(sourceDirectory, name, fileName)),
    );
}

async function readPermissions(manifestPath: string) {
  const document = await XML.readXMLAsync({ path: manifestPath });
  // An empty <manifest> element parses as a string.
  if (typeof document.manifest !== 'object') return [];
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  const entries = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  return entries.map(({ $ }) => ({ name: $['android:name'], mergeRule: $['tools:node'] }));
}

async function checkReleasePermissions(libraries: AndroidLibrary[]): Promise<string[]> {
  const errors: string[] = [];
  const blockedNames = (await readPermissions(MAIN_MANIFEST_PATH))
    .filter(({ mergeRule }) => mergeRule === 'remove')
    .map(({ name }) => name);

  for (const directory of [APP_DIRECTORY, ...libraries.map((library) => library.directory)]) {
    for (const manifestPath of listReleaseManifests(directory)) {
      for (const { name, mergeRule } of await readPermissions(manifestPath)) {
        // A removal in the main manifest overrides the libraries, but not the app's own manifests.
        const isBlocked = directory !== APP_DIRECTORY && blockedNames.includes(name);
        if (mergeRule !== 'remove' && !isBlocked) {
          errors.push(
            `${manifestPath} adds ${name} to the release build; ` +
              'remove it or add it to android.blockedPermissions in app.json',
          );
        }
      }
    }
  }
  return errors;
}

async function checkDebugPermissions(): Promise<string[]> {
  const errors: string[] = [];
  for (const variant of DEBUG_VARIANTS) {
    const manifestPath = `${APP_DIRECTORY}/src/${variant}/AndroidManifest.xml`;
    const hasInternet = (await readPermissions(manifestPath)).some(
      ({ name, mergeRule }) => name === INTERNET_PERMISSION && mergeRule === 'replace',
    );
    if (!hasInternet) {
      errors.push(`${manifestPath} must request ${INTERNET_PERMISSION} with tools:node="replace"`);
    }
  }
  return errors;
}

async function checkBackup(): Promise<string[]> {
  const errors: string[] = [];
  const attributes = getMainApplicationOrThrow(
    await readAndroidManifestAsync(MAIN_MANIFEST_PATH),
  ).$;
  if (attributes['android:allowBackup'] !== 'false') {
    errors.push(`${MAIN_MANIFEST_PATH} must set android:allowBackup="false"`);
  }

  const resourceName = attributes['android:dataExtractionRules']?.replace('@xml/', '');
  const rulesPath = `${APP_DIRECTORY}/src/main/res/xml/${resourceName}.xml`;
  if (resourceName === undefined || !existsSync(rulesPath)) {
    return [...errors, `${MAIN_MANIFEST_PATH} must set android:dataExtractionRules to an XML file`];
  }

  const rules = v.parse(ExtractionRulesSchema, await XML.readXMLAsync({ path: rulesPath }));
  for (const sectionName of ['cloud-backup', 'device-transfer'] as const) {
    const exclusions = rules['data-extraction-rules'][sectionName]?.[0]?.exclude ?? [];
    for (const domain of STORAGE_DOMAINS) {
      if (!exclusions.some(({ $ }) => $.domain === domain && $.path === undefined)) {
        errors.push(`${rulesPath} must exclude the whole domain "${domain}" in <${sectionName}>`);
      }
    }
  }
  return errors;
}

async function checkListenerModule(libraries: AndroidLibrary[]): Promise<string[]> {
  const library = libraries.find(({ moduleClassNames }) =>
    moduleClassNames.includes(MODULE_CLASS_NAME),
  );
  if (!library) return [`${MODULE_CLASS_NAME} is not autolinked`];

  const manifestPath = path.join(library.directory, 'src/main/AndroidManifest.xml');
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  const services = manifest.application?.[0]?.service ?? [];

  return EXPECTED_SERVICES.flatMap(({ name, permission, action }) => {
    const service = services.find(({ $ }) => $['android:name'] === name);
    const hasAction = service?.['intent-filter']?.some((filter) =>
      filter.action?.some(({ $ }) => $['android:name'] === action),
    );
    return hasAction && service?.$['android:permission'] === permission
      ? []
      : `${manifestPath} must declare ${name} with permission ${permission} and action ${action}`;
  });
}

async function checkManifests(): Promise<string[]> {
  if (!existsSync(MAIN_MANIFEST_PATH)) {
    return [`${MAIN_MANIFEST_PATH} does not exist; run expo prebuild --platform android first`];
  }
  const libraries = listAndroidLibraries();
  return [
    ...(await checkReleasePermissions(libraries)),
    ...(await checkDebugPermissions()),
    ...(await checkBackup()),
    ...(await checkListenerModule(libraries)),
  ];
}

checkManifests().then((errors) => {
  for (const error of errors) console.error(`Manifest check failed: ${error}`);
  if (errors.length > 0) process.exitCode = 1;
  else console.log('Manifest check passed');
});
