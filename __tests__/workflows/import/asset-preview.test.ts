import type { AssetSource } from '@/dev/fakes/fake-photo-library';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { listStoredLeaves } from '@/test/import-fixtures';
import { takeLoggedOperations } from '@/test/test-logger';
import { canPreviewAsset } from '@/workflows/import/asset-preview';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { filterNewScreenshots } from '@/workflows/import/new-screenshots';
import { setLeafPrivacy } from '@/workflows/leaves/leaf-commands';

const CROPPED_LINES = ['Password: otter-42!'];
const FULL_LINES = ['Cabin notes', 'Bins go out on the corner', ...CROPPED_LINES];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const addAsset = (lines: string[]) => addScreenshot(context.services, { lines });
const canPreview = ({ assetId, capturedAt }: AssetSource, signal?: AbortSignal) =>
  canPreviewAsset(context, { id: assetId, capturedAt }, signal);

/** Imports an image that is not in the photo library. */
async function shareImage(lines: string[], barcodes: string[] = []) {
  const { photoLibrary } = context.services;
  const { uri, assetId } = addScreenshot(context.services, { lines, barcodes });
  photoLibrary.assets = photoLibrary.assets.filter(({ id }) => id !== assetId);
  await importScreenshot(context, { uri, assetId: null, capturedAt: null });
}

describe('after a cropped copy of an older screenshot became a sensitive leaf', () => {
  let original: AssetSource;
  let unrelated: AssetSource;

  beforeEach(async () => {
    original = addAsset(FULL_LINES);
    unrelated = addAsset(['Paint for the hall']);
    context.services.clock.advanceTime(3 * DAY_MS);
    await shareImage(CROPPED_LINES);
  });

  it('the original has no preview', async () => {
    expect(await canPreview(original)).toBe(false);
  });

  it('an unrelated screenshot has a preview', async () => {
    expect(await canPreview(unrelated)).toBe(true);
  });

  it('a screenshot whose recognition fails has no preview', async () => {
    context.services.imageAnalyzer.recognitionResult = 'failed';
    expect(await canPreview(unrelated)).toBe(false);
    expect(takeLoggedOperations()).toEqual(['recognizeText']);
  });

  it('a screenshot from a later day has a preview without recognition', async () => {
    context.services.imageAnalyzer.recognitionResult = 'failed';
    context.services.clock.advanceTime(DAY_MS);
    expect(await canPreview(addAsset(['Tiles']))).toBe(true);
  });

  it('a repeated check runs no second recognition', async () => {
    const recognizeText = jest.spyOn(context.services.imageAnalyzer, 'recognizeText');
    await canPreview(unrelated);
    await canPreview(unrelated);
    expect(recognizeText).toHaveBeenCalledTimes(1);
  });

  it('an aborted check runs no recognition', async () => {
    const recognizeText = jest.spyOn(context.services.imageAnalyzer, 'recognizeText');
    await canPreview(unrelated, AbortSignal.abort());
    expect(recognizeText).not.toHaveBeenCalled();
  });
});

describe('canPreviewAsset', () => {
  it('is false for the original of a crop that the user made private', async () => {
    const original = addAsset(['Clinic portal', 'Blood results', 'Iron is low']);
    await shareImage(['Blood results', 'Iron is low']);
    expect(await canPreview(original)).toBe(true);

    const [{ id }] = await listStoredLeaves(context);
    await setLeafPrivacy(context, id, { isSensitive: true, visibleLabel: null });
    expect(await canPreview(original)).toBe(false);
  });

  it('is false for the original of a cropped barcode', async () => {
    const barcodes = ['WIFI:T:WPA;S:Attic;P:otter-42;;'];
    const original = addScreenshot(context.services, { lines: ['Scan to join'], barcodes });
    await shareImage([], barcodes);
    expect(await canPreview(original)).toBe(false);
  });

  it('is false for a crop that was saved beside the imported original', async () => {
    await importScreenshot(context, addAsset(FULL_LINES));
    context.services.clock.advanceTime(MINUTE_MS);
    expect(await canPreview(addAsset(CROPPED_LINES))).toBe(false);
  });

  it('links the original of a secret that was shared without photo access', async () => {
    const { photoLibrary } = context.services;
    const original = addAsset(CROPPED_LINES);
    photoLibrary.permission = 'denied';
    await importScreenshot(context, { uri: original.uri, assetId: null, capturedAt: null });
    photoLibrary.permission = 'granted';

    expect(await canPreview(original)).toBe(false);
    expect(await filterNewScreenshots(context, photoLibrary.assets)).toEqual([]);
  });
});
