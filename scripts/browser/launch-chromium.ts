import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath =
    process.env.CHROMIUM_PATH ??
    searchPath
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (executablePath === undefined)
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findExecutable(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
