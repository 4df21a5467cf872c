import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerAndroidChecks } from '@/scripts/native-checks/android-checks';
import { registerAutolinkingChecks } from '@/scripts/native-checks/autolinking-checks';
import { registerIosChecks } from '@/scripts/native-checks/ios-checks';
import { registerSyntaxChecks } from '@/scripts/native-checks/syntax-checks';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'app-intents',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
  'targets',
];

/** Prebuild also writes to package.json and targets/, so it runs on a copy of its inputs. */
function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    stdio: 'inherit',
    env: {
      ...process.env,
      APPLE_TEAM_ID: 'ABCDE12345',
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      INCLUDE_WATCH_APP: '1',
    },
  });
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'nableaf-prebuild-'));
process.on('exit', () => rmSync(projectDirectory, { recursive: true }));
generateNativeProjects(projectDirectory);
registerIosChecks(projectDirectory);
registerAndroidChecks(projectDirectory);
registerAutolinkingChecks();
registerSyntaxChecks(projectDirectory);
