import assert from 'node:assert/strict';

import type { PreviewDriver } from '@/scripts/browser/open-preview';
import { runPreview } from '@/scripts/browser/run-preview';

/** The title of the newest sample in the initial photo library. */
const EXPECTED_TITLE = 'Dinner at Casa Oliva';

/** Follows a new user from onboarding to a saved leaf, with real text recognition. */
async function checkFirstImport({ page, pressButton, reloadPage }: PreviewDriver): Promise<void> {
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

  await page.keyboard.press('Escape');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

void runPreview(async (installApp) => checkFirstImport(await installApp())).then(() =>
  console.log('browser: 1 passed, 0 failed'),
);
