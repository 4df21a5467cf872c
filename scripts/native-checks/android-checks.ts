import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
/**
 * Libraries declare these, and Gradle would merge them into the app's manifest. Do not add
 * DETECT_SCREEN_CAPTURE: without it, expo-screen-capture throws at launch on Android 14 and later.
 */
const EXPECTED_REMOVED_PERMISSIONS = [
  'CAMERA',
  'READ_CALENDAR',
  'READ_CONTACTS',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
  'WRITE_CONTACTS',
  'WRITE_SETTINGS',
  'com.google.android.c2dm.permission.RECEIVE',
];
const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
  'external',
];

function listPermissions({ manifest }: AndroidManifest, mergeRule: 'merge' | 'remove'): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] ?? 'merge') === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

/** Returns the schemes and MIME types that the main activity accepts for `actionName`. */
function listIntentData(manifest: AndroidManifest, actionName: string): (string | undefined)[] {
  return (getMainActivityOrThrow(manifest)['intent-filter'] ?? [])
    .filter(({ action }) => action?.[0].$['android:name'] === `android.intent.action.${actionName}`)
    .flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme'] ?? $['android:mimeType']));
}

export function registerAndroidChecks(projectDirectory: string): void {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const readManifest = (): Promise<AndroidManifest> => readAndroidManifestAsync(manifestPath);
  const activityPath = AndroidConfig.Paths.getProjectFilePath(projectDirectory, 'MainActivity');
  const activitySource = readFileSync(activityPath, 'utf8');

  test('Android: only the permissions in use are requested', async () => {
    assert.deepEqual(listPermissions(await readManifest(), 'merge'), EXPECTED_PERMISSIONS);
  });

  test('Android: unused library permissions and push are removed', async () => {
    assert.deepEqual(listPermissions(await readManifest(), 'remove'), EXPECTED_REMOVED_PERMISSIONS);
  });

  /** Returns the rules inside the element `sectionName` of an XML resource. */
  function listBackupRules(fileName: string, sectionName: string): string[] {
    const xml = readFileSync(path.join(path.dirname(manifestPath), 'res', fileName), 'utf8');
    const [, section] = xml.split(new RegExp(`</?${sectionName}>`));
    return section.trim().split('\n');
  }

  test("Android: backup follows the app's own rules", async () => {
    assert.partialDeepStrictEqual(getMainApplicationOrThrow(await readManifest()).$, {
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
  });

  test('Android: a cloud backup excludes every domain', () => {
    const expected = BACKUP_DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`);
    assert.deepEqual(listBackupRules('xml/data_extraction_rules.xml', 'cloud-backup'), expected);
    assert.deepEqual(listBackupRules('xml/backup_rules.xml', 'full-backup-content'), expected);
  });

  test('Android: only a device transfer includes the database and images', () => {
    const rules = ['SQLite', 'images', 'thumbnails'].map(
      (name) => `<include domain="file" path="${name}"`,
    );
    assert.deepEqual(
      listBackupRules('xml/data_extraction_rules.xml', 'device-transfer'),
      rules.map((rule) => `${rule} />`),
    );
    assert.deepEqual(
      listBackupRules('xml-v28/backup_rules.xml', 'full-backup-content'),
      rules.map((rule) => `${rule} requireFlags="deviceToDeviceTransfer" />`),
    );
  });

  test('Android: the metrics backend of ML Kit is removed', async () => {
    const { service: services = [] } = getMainApplicationOrThrow(await readManifest());
    const backend = services.find(({ $ }) =>
      $['android:name'].endsWith('.TransportBackendDiscovery'),
    );
    assert.partialDeepStrictEqual(backend?.$, { 'tools:node': 'remove' });
  });

  test('Android: the app opens nableaf links', async () => {
    assert.ok(listIntentData(await readManifest(), 'VIEW').includes('nableaf'));
  });

  test('Android: a replayed launch intent is cleared before modules read it', () => {
    assert.match(activitySource, /LAUNCHED_FROM_HISTORY.*super\.onCreate/s);
  });

  test('Android: R8 accepts the rules of libraries that predate Gradle plugin 9', () => {
    const properties = readFileSync(
      path.join(projectDirectory, 'android/gradle.properties'),
      'utf8',
    );
    assert.match(properties, /^android\.r8\.proguardAndroidTxt\.disallowed=false$/m);
    assert.match(properties, /^android\.r8\.strictFullModeForKeepRules=false$/m);
  });

  test('Android: the app accepts one or many shared images and nothing else', async () => {
    const manifest = await readManifest();
    assert.deepEqual(listIntentData(manifest, 'SEND'), ['image/*']);
    assert.deepEqual(listIntentData(manifest, 'SEND_MULTIPLE'), ['image/*']);
  });
}
