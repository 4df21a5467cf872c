import { mkdir, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { formatAppLink } from '@/domain/app-link';
import { composeStrip } from '@/scripts/browser/compose-strip';
import type { PreviewDriver } from '@/scripts/browser/open-preview';
import { runPreview, type AppInstaller } from '@/scripts/browser/run-preview';

const OUTPUT_DIRECTORY = 'docs/images';
const IMPORT_TIME = '2027-03-10T09:41:00-05:00';
/** The sample dinner and parcel are due at this time. */
const CAPTURE_TIME = '2027-03-11T09:41:00-05:00';
const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 30;

const LIST_SAMPLES = ['Shipping email', 'Discount email', 'Festival poster'];
const TRIP_SAMPLES = ['Flight confirmation', 'Boarding pass', 'Gate change'];
const COLLECTION_SAMPLES = ['Recipe page', 'Place listing', 'Product page'];

/** Stops the clock and numbers the ids, because both affect the order and position of leaves. */
async function fixTimeAndIds({ page, setClock }: PreviewDriver): Promise<void> {
  await page.clock.setFixedTime(IMPORT_TIME);
  await setClock(IMPORT_TIME);
  await page.evaluate(() => {
    let idCount = 0;
    window.preview.services.createUuid = () => `id-${(idCount += 1)}`;
  });
}

/** Waits until two consecutive screenshots are equal. */
async function captureStableScreen({ page, captureScreenshot }: PreviewDriver): Promise<Buffer> {
  await page.mouse.move(0, 0);
  let previousScreenshot = await captureScreenshot();
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await sleep(POLL_INTERVAL_MS);
    const screenshot = await captureScreenshot();
    if (screenshot.equals(previousScreenshot)) return screenshot;
    previousScreenshot = screenshot;
  }
  throw new Error(`The screen was still changing after ${MAX_POLL_COUNT} screenshots`);
}

async function captureImportSheet(app: PreviewDriver): Promise<Buffer> {
  await app.addSample('Dinner chat');
  await app.pressButton('Catch');
  await app.page.getByRole('textbox', { name: 'Title' }).waitFor();
  const screenshot = await captureStableScreen(app);
  await app.pressButton('Save leaf');
  return screenshot;
}

async function captureScreens(app: PreviewDriver): Promise<Buffer[]> {
  await fixTimeAndIds(app);
  await app.updateSettings({ hasCompletedOnboarding: true, homeView: 'list' });
  await app.grantPro();
  const importSheet = await captureImportSheet(app);

  const [tripId] = await app.addSampleLeaves({ sampleNames: TRIP_SAMPLES });
  await app.addSampleLeaves({ sampleNames: LIST_SAMPLES });
  await app.setClock(CAPTURE_TIME);
  await app.openLink(formatAppLink({ target: 'leaf', leafId: tripId }));
  await app.page.getByRole('button', { name: 'Back' }).waitFor();
  const trip = await captureStableScreen(app);

  await app.pressButton('Back');
  const list = await captureStableScreen(app);

  await app.addSampleLeaves({ sampleNames: COLLECTION_SAMPLES, minLeafCount: 15 });
  await app.updateSettings({ homeView: 'tree' });
  const tree = await captureStableScreen(app);

  await app.page.getByRole('tab', { name: 'Ask' }).click();
  await app.page.getByPlaceholder('Ask your leaves').fill('What’s my gate and seat to London?');
  await app.page.keyboard.press('Enter');
  const answer = await captureStableScreen(app);

  return [importSheet, list, trip, tree, answer];
}

async function writeStrips(installApp: AppInstaller): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['light', 'dark'] as const) {
    // Reduced motion keeps the mascot on one frame.
    const app = await installApp({ colorScheme, reducedMotion: 'reduce' });
    const strip = await composeStrip(await captureScreens(app));
    const outputPath = `${OUTPUT_DIRECTORY}/screens-${colorScheme}.png`;
    await writeFile(outputPath, strip);
    console.log(`${outputPath}: ${Math.round(strip.length / 1000)} kB`);
  }
}

void runPreview(writeStrips);
