import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 9_000_000;
/** Source map paths are relative to the repository and start with a slash. */
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|__tests__|scripts)\//;

type Platform = (typeof PLATFORMS)[number];

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}

/** Returns one message for each violation. */
function checkBundle(outputDirectory: string, platform: Platform): string[] {
  const metadata: { fileMetadata: Record<Platform, { bundle: string }> } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  // Without this, a change of path format would let the pattern above pass on any bundle.
  if (!sources.includes(ENTRY_SOURCE)) violations.push(`has no ${ENTRY_SOURCE} in its source map`);
  if (!bundlePath.endsWith('.hbc')) violations.push('is not Hermes bytecode');
  if (byteCount > MAX_BUNDLE_BYTES) violations.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return violations.map((violation) => `The ${platform} bundle ${violation}`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'nableaf-bundles-'));
try {
  exportBundles(outputDirectory);
  const violations = PLATFORMS.flatMap((platform) => checkBundle(outputDirectory, platform));
  violations.forEach((violation) => console.error(violation));
  if (violations.length > 0) process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
