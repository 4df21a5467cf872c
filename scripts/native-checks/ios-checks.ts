import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';

import { APP_ICONS } from '@/domain/settings';

const APP_TARGET = 'Nableaf';
const EXTENSION_TARGETS = ['ExpoWidgetsTarget', 'expo-sharing-extension'];
const EXPECTED_USAGE_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  // The app uses neither the camera nor Reminders, but libraries link their APIs (ITMS-90683).
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSFaceIDUsageDescription',
  // Added by expo-dev-launcher, which strips it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

/** Returns the first capture group of each match of `pattern`. */
function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

export function registerIosChecks(projectDirectory: string): void {
  const getPath = (file: string): string => path.join(projectDirectory, 'ios', file);
  const readFile = (file: string): string => readFileSync(getPath(file), 'utf8');
  const infoPlist = readFile(`${APP_TARGET}/Info.plist`);
  const xcodeProject = readFile(`${APP_TARGET}.xcodeproj/project.pbxproj`);

  test('iOS: the app embeds the widget, share and watch targets', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const embeddedTargets = findCaptures(xcodeProject, /([\w-]+)\.app(?:ex)? in Embed/g);
    assert.equal(IOSConfig.Target.getNativeTargets(project).length, 4);
    assert.deepEqual(new Set(embeddedTargets), new Set([...EXTENSION_TARGETS, 'NableafWatch']));
  });

  test('iOS: the app compiles the App Intents', () => {
    assert.match(xcodeProject, /fileSystemSynchronizedGroups = \([^)]*app-intents/);
  });

  test('iOS: the app group is the only entitlement, so there is no push or iCloud', () => {
    for (const target of [APP_TARGET, ...EXTENSION_TARGETS]) {
      const entitlements = readFile(`${target}/${target}.entitlements`);
      assert.deepEqual(findCaptures(entitlements, /<(?:key|string)>(.*?)</g), [
        'com.apple.security.application-groups',
        'group.app.nableaf',
      ]);
    }
  });

  test('iOS: only the permissions of linked APIs are declared', () => {
    const keys = findCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key>/g);
    assert.deepEqual(keys.sort(), EXPECTED_USAGE_KEYS);
  });

  test('iOS: no usage text is empty or a library default', () => {
    const texts = findCaptures(infoPlist, /UsageDescription<\/key>\s*<string>(.+?)</g);
    assert.equal(texts.length, EXPECTED_USAGE_KEYS.length);
    assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/);
  });

  test('iOS: there is no background mode for location, audio or push', () => {
    const [modes] = findCaptures(infoPlist, /UIBackgroundModes<\/key>(.*?)<\/array>/gs);
    assert.deepEqual(findCaptures(modes, /<string>(.*?)</g).sort(), ['fetch', 'processing']);
  });

  test('iOS: a launch without a scene starts the JavaScript runtime', () => {
    const appDelegate = readFile(`${APP_TARGET}/AppDelegate.swift`);
    assert.match(appDelegate, /let factory = .*initializeReactHost.*return super\.application/s);
  });

  test('iOS: the app opens nableaf links', () => {
    assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>nableaf</);
  });

  test('iOS: Live Activities and the lock-screen widget are enabled', () => {
    assert.match(infoPlist, /NSSupportsLiveActivities<\/key>\s*<true/);
    assert.match(readFile('ExpoWidgetsTarget/index.swift'), /WidgetLiveActivity\(\)/);
    assert.match(readFile('ExpoWidgetsTarget/TicketWidget.swift'), /\.accessoryRectangular/);
  });

  test('iOS: the share extension accepts images only', () => {
    const extensionPlist = readFile('expo-sharing-extension/Info.plist');
    const enabledRule = /NSExtensionActivationSupports(\w+)<\/key>\s*<(?:true|integer>[1-9])/g;
    assert.deepEqual(findCaptures(extensionPlist, enabledRule), ['ImageWithMaxCount']);
  });

  test('iOS: the share sheet shows the name of the app', () => {
    const extensionPlist = readFile('expo-sharing-extension/Info.plist');
    assert.match(extensionPlist, /CFBundleDisplayName<\/key>\s*<string>Nableaf</);
  });

  test('iOS: the privacy manifest gives the reason for app-group UserDefaults', () => {
    const manifest = readFile(`${APP_TARGET}/PrivacyInfo.xcprivacy`);
    const [reasons] = findCaptures(manifest, /CategoryUserDefaults(.*?)<\/array>/gs);
    assert.match(reasons, /<string>1C8F\.1</);
  });

  test('iOS: the app and each extension bundle the privacy manifest once', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const phasesById = project.hash.project.objects.PBXResourcesBuildPhase;
    for (const targetName of [APP_TARGET, ...EXTENSION_TARGETS]) {
      const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
      const buildPhases: { value: string }[] = target.buildPhases;
      const manifests = buildPhases
        .flatMap(({ value }) => phasesById[value]?.files ?? [])
        .filter(({ comment }) => comment === 'PrivacyInfo.xcprivacy in Resources');
      assert.deepEqual([targetName, manifests.length], [targetName, 1]);
    }
  });

  test('iOS: each alternate icon is compiled from an opaque image of 1024 pixels', async () => {
    const iconNames = APP_ICONS.filter((icon) => icon !== 'default');
    const [compiledNames] = findCaptures(xcodeProject, /ALTERNATE_APPICON_NAMES = "(.*?)"/g);
    assert.deepEqual(compiledNames.split(' '), iconNames);
    for (const name of iconNames) {
      const imagePath = getPath(`${APP_TARGET}/Images.xcassets/${name}.appiconset/icon.png`);
      const { width, height, hasAlpha } = await sharp(imagePath).metadata();
      assert.deepEqual([name, width, height, hasAlpha], [name, 1024, 1024, false]);
    }
  });
}
