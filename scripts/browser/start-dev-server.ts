import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

interface DevServer {
  url: string;
  stopServer(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs the same script as `npm run dev` on a free port, and waits until it has built the bundle. */
export async function startDevServer(): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/start-server.ts', '--port', `${port}`],
    {
      cwd: REPOSITORY_ROOT,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const stopServer = (): void => void server.kill();
  process.once('exit', stopServer);
  await new Promise<void>((resolve, reject) => {
    server.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
    createInterface(server.stdout).on('line', (line) => {
      console.log(line);
      if (line.includes(`ready at ${url}`)) resolve();
      if (line.includes('failed to build')) reject(new Error(line));
    });
  });
  return { url, stopServer };
}
