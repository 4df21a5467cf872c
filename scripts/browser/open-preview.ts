import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import type { SampleLeafOptions } from '@/dev/browser/preview-controller';
import type { Settings } from '@/domain/settings';

const TIMEOUT_MS = 60_000;
const DEFAULT_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  locale: 'en-US',
  timezoneId: 'America/New_York',
};

/** One installation of the app in the browser preview, with its own storage. */
export interface PreviewDriver {
  page: Page;
  /** Console errors, uncaught exceptions and blocked requests to other hosts. */
  errors: string[];
  pressButton(name: string): Promise<void>;
  addSample(sampleName: string): Promise<void>;
  addSampleLeaves(options?: SampleLeafOptions): Promise<string[]>;
  grantPro(): Promise<void>;
  /** `time` is an ISO 8601 string with an offset. The clock keeps running from there. */
  setClock(time: string): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  openLink(url: string): Promise<void>;
  reloadPage(): Promise<void>;
  /** Returns a PNG without the call banner and the label of the panel's handle. */
  captureScreenshot(outputPath?: string): Promise<Buffer>;
}

async function recordErrors(page: Page, serverUrl: string): Promise<string[]> {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  await page.context().route(
    (url) => url.origin !== new URL(serverUrl).origin,
    (route) => {
      errors.push(`Blocked a request to ${route.request().url()}`);
      return route.abort();
    },
  );
  return errors;
}

async function loadPage(page: Page, serverUrl: string): Promise<void> {
  const [bundle] = await Promise.all([page.waitForResponse(/\.bundle\?/), page.goto(serverUrl)]);
  if (!bundle.ok()) throw new Error('The bundle failed to build. The server log has the cause.');
  await page.evaluate(() => document.documentElement.classList.add('fills-window'));
  await page.waitForFunction(() => window.preview !== undefined);
}

/** Opens a new installation that fills the viewport. */
export async function openPreview(
  browser: Browser,
  serverUrl: string,
  contextOptions: BrowserContextOptions = {},
): Promise<PreviewDriver> {
  const page = await browser.newPage({ ...DEFAULT_CONTEXT_OPTIONS, ...contextOptions });
  page.setDefaultTimeout(TIMEOUT_MS);
  const errors = await recordErrors(page, serverUrl);
  await loadPage(page, serverUrl).catch((cause) => {
    throw new Error(['The preview did not start', ...errors].join('\n'), { cause });
  });
  return {
    page,
    errors,
    pressButton: (name) => page.getByRole('button', { name, exact: true }).click(),
    addSample: (sampleName) => page.evaluate((name) => window.preview.addSample(name), sampleName),
    addSampleLeaves: (options) =>
      page.evaluate((value) => window.preview.addSampleLeaves(value), options),
    async grantPro() {
      await page.evaluate(() => window.preview.services.billing.setEntitlement('lifetime'));
      await page.waitForFunction(() => window.preview.store.getState().settings.isPro);
    },
    setClock: (time) =>
      page.evaluate((value) => window.preview.services.clock.setTime(value), time),
    updateSettings: (changes) =>
      page.evaluate((value) => window.preview.updateSettings(value), changes),
    openLink: (url) =>
      page.evaluate((value) => window.preview.services.externalRequests.openLink(value), url),
    reloadPage: () => loadPage(page, serverUrl),
    captureScreenshot(outputPath) {
      const style = '.call-banner { display: none } .panel-handle { color: transparent }';
      return page.screenshot({ path: outputPath, style });
    },
  };
}
