import { mkdir, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { formatAppLink } from '@/domain/app-link';
import { composeStrip } from '@/scripts/browser/compose-strip';
import type { PreviewDriver } from '@/scripts/browser/open-preview';
import { runPreview, type AppInstaller } from '@/scripts/browser/run-preview';

const OUTPUT_DIRECTORY = 'docs/images';
const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 30;

const LIST_SAMPLES = ['Dinner chat', 'Discount email', 'Festival poster'];
const TRIP_SAMPLES = ['Flight confirmation', 'Boarding pass', 'Gate change'];
const COLLECTION_SAMPLES = ['Recipe page', 'Place listing', 'Product page'];

function setClockDate(app: PreviewDriver, date: string): Promise<void> {
  return app.setClock(`${date}T09:41:00-05:00`);
}

/** Stops the clock and the animations, and numbers the ids, so that each run draws the same. */
async function installDeterministicApp(
  installApp: AppInstaller,
  colorScheme: 'light' | 'dark',
): Promise<PreviewDriver> {
  const app = await installApp({ colorScheme, reducedMotion: 'reduce' });
  await app.page.clock.setFixedTime(Date.now());
  await setClockDate(app, '2027-03-08');
  await app.page.evaluate(() => {
    let idCount = 0;
    window.preview.services.createUuid = () => `id-${(idCount += 1)}`;
  });
  await app.updateSettings({ hasCompletedOnboarding: true, homeView: 'list' });
  await app.grantPro();
  return app;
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
  await setClockDate(app, '2027-03-10');
  await app.addSample('Dinner chat');
  await app.pressButton('Catch');
  await app.page.getByRole('textbox', { name: 'Title' }).waitFor();
  return captureStableScreen(app);
}

async function captureLeafScreens(app: PreviewDriver): Promise<Buffer[]> {
  // A sample's dates follow the clock. These make the parcel and the dinner due on 11 March.
  await app.addSampleLeaves({ sampleNames: ['Shipping email'] });
  await setClockDate(app, '2027-03-10');
  const [tripId] = await app.addSampleLeaves({ sampleNames: TRIP_SAMPLES });
  await app.addSampleLeaves({ sampleNames: LIST_SAMPLES });
  await setClockDate(app, '2027-03-11');
  const list = await captureStableScreen(app);

  await app.addSampleLeaves({ sampleNames: COLLECTION_SAMPLES, minLeafCount: 15 });
  await app.updateSettings({ homeView: 'tree' });
  const tree = await captureStableScreen(app);

  await app.page.getByRole('tab', { name: 'Ask' }).click();
  await app.page.getByPlaceholder('Ask your leaves').fill('What’s my gate and seat to London?');
  await app.page.keyboard.press('Enter');
  const answer = await captureStableScreen(app);

  await setClockDate(app, '2027-03-12');
  await app.openLink(formatAppLink({ target: 'leaf', leafId: tripId }));
  await app.page.getByRole('button', { name: 'Show ticket' }).waitFor();
  const trip = await captureStableScreen(app);

  return [list, trip, tree, answer];
}

async function writeStrips(installApp: AppInstaller): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['light', 'dark'] as const) {
    const strip = await composeStrip([
      await captureImportSheet(await installDeterministicApp(installApp, colorScheme)),
      ...(await captureLeafScreens(await installDeterministicApp(installApp, colorScheme))),
    ]);
    const outputPath = `${OUTPUT_DIRECTORY}/screens-${colorScheme}.png`;
    await writeFile(outputPath, strip);
    console.log(`${outputPath}: ${Math.round(strip.length / 1000)} kB`);
  }
}

void runPreview(writeStrips);
