import assert from 'node:assert/strict';

import { launchChromium } from '@/scripts/browser/launch-chromium';
import { openPreview, type PreviewDriver } from '@/scripts/browser/open-preview';
import { startDevServer } from '@/scripts/browser/start-dev-server';

/** The title of the newest sample in a fresh photo library. */
const EXPECTED_TITLE = 'Dinner at Casa Oliva';

/** Follows a new user from onboarding to a saved leaf, with real text recognition. */
async function checkFirstImport({ page, reloadPage }: PreviewDriver): Promise<void> {
  const pressButton = (name: string): Promise<void> =>
    page.getByRole('button', { name, exact: true }).click();
  const leafCard = page.getByRole('button', { name: EXPECTED_TITLE }).first();

  await pressButton('Get started');
  await pressButton('Continue');
  await pressButton('Catch');
  assert.equal(await page.getByRole('textbox', { name: 'Title' }).inputValue(), EXPECTED_TITLE);
  await pressButton('Save leaf');
  await leafCard.waitFor();

  await reloadPage();
  await leafCard.click();
  await pressButton('Add to calendar');
  const startTime = await page.waitForFunction(
    () => window.preview.services.calendar.presentedEvents.at(0)?.start.time,
  );
  assert.equal(await startTime.jsonValue(), '20:00');
}

async function runCheck(): Promise<void> {
  const server = await startDevServer();
  const browser = await launchChromium();
  try {
    const driver = await openPreview(browser, server.url);
    await checkFirstImport(driver).finally(() =>
      driver.errors.forEach((error) => console.error(error)),
    );
    assert.equal(driver.errors.length, 0, 'The page logged errors or requested another host');
    console.log('browser: 1 passed, 0 failed');
  } finally {
    await browser.close();
    server.stopServer();
  }
}

void runCheck();
