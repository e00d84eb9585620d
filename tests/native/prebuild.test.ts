import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = [
  'app.json',
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
];
const ANDROID_MAIN = 'android/app/src/main';

let projectRoot;
let androidManifest;

function runCommand(command, args) {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', command), args, {
    cwd: projectRoot,
    env: { ...process.env, APP_VARIANT: 'production', CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

function readXmlResource(name) {
  return XML.parseXMLAsync(readProjectFile(`${ANDROID_MAIN}/res/xml/${name}.xml`));
}

function readInfoPlist() {
  return readProjectFile('ios/Quotewright/Info.plist');
}

function getApplicationAttributes() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).$;
}

/** Reads the main manifest of each linked library: prebuild does not run the manifest merger. */
function readLibraryPermissions() {
  const resolve = (command) =>
    JSON.parse(runCommand('expo-modules-autolinking', [command, '-p', 'android', '--json']));
  const sourceDirectories = [
    ...resolve('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(resolve('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ].map(({ sourceDir }) => sourceDir);

  return sourceDirectories
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

beforeAll(async () => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'quotewright-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
  );
  runCommand('expo', ['prebuild', '--no-install']);
  androidManifest = await XML.parseXMLAsync(readProjectFile(`${ANDROID_MAIN}/AndroidManifest.xml`));
});

afterAll(() => fs.rmSync(projectRoot, { recursive: true, force: true }));

test('compiles the App Intents in the app target', () => {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const { uuid } = project.getTarget('com.apple.product-type.application');

  const sourceNames = project.pbxSourcesBuildPhaseObj(uuid).files.map(({ comment }) => comment);

  expect(sourceNames).toContain('JobIntents.swift in Sources');
});

test('copies the App Intents source unchanged', () => {
  expect(readProjectFile('ios/Quotewright/JobIntents.swift')).toBe(
    readProjectFile('modules/system-search/app-intents/JobIntents.swift'),
  );
});

test('autolinks the system search module and its subscriber', () => {
  const output = runCommand('expo-modules-autolinking', ['resolve', '-p', 'apple', '--json']);

  const linkedModule = JSON.parse(output).modules.find(
    ({ packageName }) => packageName === 'system-search',
  );

  expect(linkedModule).toMatchObject({
    swiftModuleNames: ['SystemSearch'],
    modules: [{ class: 'SystemSearchModule' }],
    appDelegateSubscribers: ['SystemSearchAppDelegateSubscriber'],
  });
});

test('requests no iOS entitlement', () => {
  expect(readProjectFile('ios/Quotewright/Quotewright.entitlements')).not.toContain('<key>');
});

test('requests no iOS permission or background mode', () => {
  expect(readInfoPlist()).not.toMatch(/UsageDescription|UIBackgroundModes/);
});

test('omits the local network keys of the development client', () => {
  expect(readInfoPlist()).not.toMatch(/NSBonjourServices|LocalNetwork/);
});

test('adopts the iOS scene life cycle', () => {
  expect(readInfoPlist()).toContain('<string>EXExpoAppSceneDelegate</string>');
});

test('excludes the stored data from iCloud backup', () => {
  expect(readInfoPlist()).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
});

test('declares no tracking in the iOS privacy manifest', () => {
  expect(readProjectFile('ios/Quotewright/PrivacyInfo.xcprivacy')).toMatch(
    /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
  );
});

test('requests exactly five Android permissions, those of libraries included', () => {
  const entries = androidManifest.manifest['uses-permission'].map((element) => element.$);
  const permissions = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...readLibraryPermissions(),
  ]);

  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
  ]);
});

test('turns Android cloud backup off', () => {
  expect(getApplicationAttributes()).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', async (section) => {
  const rules = (await readXmlResource('data_extraction_rules'))['data-extraction-rules'];

  expect(rules[section][0].exclude).toContainEqual({ $: { domain: 'database', path: '.' } });
});

test('raises the Android database cap to 1,024 MB', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(
    /^AsyncStorage_db_size_in_MB=1024$/m,
  );
});

test('references the shortcuts resource from the launcher activity', () => {
  expect(AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest)['meta-data']).toEqual([
    { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
  ]);
});

test('routes the App Actions search capability to the search screen', async () => {
  const { shortcuts } = await readXmlResource('shortcuts');

  expect(shortcuts.capability).toMatchObject([
    {
      $: { 'android:name': 'actions.intent.GET_THING' },
      intent: [
        {
          'url-template': [{ $: { 'android:value': 'quotewright://search{?q}' } }],
          parameter: [{ $: { 'android:name': 'thing.name', 'android:key': 'q' } }],
        },
      ],
    },
  ]);
});
