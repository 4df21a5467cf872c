import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const ML_KIT_PACKAGE = '@react-native-ml-kit/text-recognition';

/** Runs the command that CocoaPods and Gradle run to find native code. */
function runAutolinking<Output>(command: string, platform: string): Output {
  const parameters = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, parameters, { encoding: 'utf8' }));
}

function listUnlinkedModules(platform: 'apple' | 'android', sourceDirectory: string): string[] {
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>('resolve', platform);
  return readdirSync('modules')
    .filter((name) => existsSync(path.join('modules', name, sourceDirectory)))
    .filter((name) => !modules.some(({ packageName }) => packageName === name));
}

function isLibraryLinked(packageName: string, platform: 'ios' | 'android'): boolean {
  const { dependencies } = runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  return packageName in dependencies;
}

export function registerAutolinkingChecks(): void {
  test('iOS: every local module is autolinked', () => {
    assert.deepEqual(listUnlinkedModules('apple', 'ios'), []);
  });

  test('Android: every local module is autolinked', () => {
    assert.deepEqual(listUnlinkedModules('android', 'android'), []);
  });

  test('ML Kit is linked on Android only', () => {
    assert.equal(isLibraryLinked(ML_KIT_PACKAGE, 'android'), true);
    assert.equal(isLibraryLinked(ML_KIT_PACKAGE, 'ios'), false);
  });
}
