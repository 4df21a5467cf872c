import assert from 'node:assert/strict';
import type { BrowserContextOptions } from 'playwright-core';

import { launchChromium } from '@/scripts/browser/launch-chromium';
import { openPreview, type PreviewDriver } from '@/scripts/browser/open-preview';
import { startDevServer } from '@/scripts/browser/start-dev-server';

export type AppInstaller = (contextOptions?: BrowserContextOptions) => Promise<PreviewDriver>;

type Scenario = (installApp: AppInstaller) => Promise<void>;

async function runScenario(scenario: Scenario, serverUrl: string): Promise<void> {
  const browser = await launchChromium();
  const drivers: PreviewDriver[] = [];
  const listErrors = (): string[] => drivers.flatMap(({ errors }) => errors);
  try {
    await scenario(async (contextOptions) => {
      const driver = await openPreview(browser, serverUrl, contextOptions);
      drivers.push(driver);
      return driver;
    });
    assert.equal(listErrors().length, 0, 'The page logged errors or requested another host');
  } finally {
    listErrors().forEach((error) => console.error(error));
    await browser.close();
  }
}

/** Runs `scenario` in Chromium, against the server at PREVIEW_URL or else a temporary one. */
export async function runPreview(scenario: Scenario): Promise<void> {
  if (process.env.PREVIEW_URL !== undefined) return runScenario(scenario, process.env.PREVIEW_URL);
  const server = await startDevServer();
  await runScenario(scenario, server.url).finally(server.stopServer);
}
