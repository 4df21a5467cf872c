import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { copyVendorFiles } from '@/dev/copy-vendor-files';

const DEFAULT_PORT = '8081';
const POLL_INTERVAL_MS = 250;

/** Requests the page's script, so that the first visit does not wait for the bundler. */
async function buildBundle(pageUrl: string): Promise<void> {
  let pageResponse: Response | null = null;
  while (pageResponse === null) {
    await sleep(POLL_INTERVAL_MS);
    pageResponse = await fetch(pageUrl).catch(() => null);
  }
  const scriptPath = /<script src="([^"]+)"/.exec(await pageResponse.text())?.[1];
  if (scriptPath === undefined) throw new Error(`${pageUrl} is served by another program`);
  const response = await fetch(new URL(scriptPath, pageUrl));
  await response.arrayBuffer();
  if (!response.ok) throw new Error(`The bundle request returned status ${response.status}`);
}

function startServer(expoArguments: string[]): void {
  const { port } = parseArgs({
    args: expoArguments,
    options: { port: { type: 'string', short: 'p', default: DEFAULT_PORT } },
    strict: false,
  }).values;
  copyVendorFiles();
  const server = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--port', `${port}`, ...expoArguments],
    {
      stdio: 'inherit',
      // Headless mode omits the prompts for phones and the download of the native debugger.
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  server.on('exit', (exitCode) => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => server.kill(signal));

  const pageUrl = `http://localhost:${port}`;
  buildBundle(pageUrl).then(
    () => console.log(`\nNableaf is ready at ${pageUrl}\n`),
    (error: Error) => console.log(`\nNableaf failed to build. ${error.message}\n`),
  );
}

startServer(process.argv.slice(2));
