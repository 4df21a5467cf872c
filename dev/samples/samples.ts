import { encodeCanvas } from '@/dev/browser/canvas';
import type { Fakes } from '@/dev/fakes/create-fakes';
import { DINNER_CHAT, FESTIVAL_POSTER } from '@/dev/samples/event-samples';
import { ARTICLE_PAGE, PLACE_LISTING, RECIPE_PAGE } from '@/dev/samples/page-samples';
import { CARD_DETAILS, PLAIN_NOTE, WIFI_DETAILS } from '@/dev/samples/personal-samples';
import type { Sample } from '@/dev/samples/sample';
import { drawSystemBars } from '@/dev/samples/screen-blocks';
import { loadPainterFonts, ScreenPainter } from '@/dev/samples/screen-painter';
import { DISCOUNT_EMAIL, PRODUCT_PAGE, SHIPPING_EMAIL } from '@/dev/samples/shopping-samples';
import { BOARDING_PASS, FLIGHT_CONFIRMATION, GATE_CHANGE } from '@/dev/samples/trip-samples';
import type { DetectedBarcode, Screenshot } from '@/domain/images/screenshot';
import { createDateValue } from '@/domain/time/date-value';
import { MINUTE_MS } from '@/domain/time/duration';
import type { Clock } from '@/services/clock';

export const SAMPLES: readonly Sample[] = [
  DINNER_CHAT,
  FLIGHT_CONFIRMATION,
  BOARDING_PASS,
  GATE_CHANGE,
  FESTIVAL_POSTER,
  PLAIN_NOTE,
  PLACE_LISTING,
  PRODUCT_PAGE,
  SHIPPING_EMAIL,
  RECIPE_PAGE,
  ARTICLE_PAGE,
  DISCOUNT_EMAIL,
  WIFI_DETAILS,
  CARD_DETAILS,
];

/** `lines` and `barcodes` are as they were drawn, without recognition. */
interface RenderedSample extends Pick<Screenshot, 'lines' | 'capturedAt'> {
  barcodes: DetectedBarcode[];
  bytes: Uint8Array;
}

/** Draws `sample` as a PNG screenshot taken at the clock's time. */
export async function renderSample(
  sample: Sample,
  clock: Clock,
  variantIndex = 0,
): Promise<RenderedSample> {
  await loadPainterFonts();
  // A different time in the status bar gives each variant its own content hash.
  const capturedAt = clock.getTime() - variantIndex * MINUTE_MS;
  const { date, time } = createDateValue(capturedAt, clock.getTimeZone());
  const painter = new ScreenPainter(sample.palette);
  drawSystemBars(painter, time);
  sample.paintScreen(painter, { today: date, variantIndex });
  const bytes = await encodeCanvas(await painter.renderScreen(), 'image/png');
  return { bytes, capturedAt, lines: painter.lines, barcodes: painter.barcodes };
}

export async function addSampleToLibrary(
  { clock, photoLibrary }: Fakes,
  sample: Sample,
): Promise<void> {
  photoLibrary.addNewestAsset((await renderSample(sample, clock)).bytes);
}

/** Adds every sample, with the first as the newest screenshot. */
export async function fillLibrary(fakes: Fakes): Promise<void> {
  for (const sample of [...SAMPLES].reverse()) await addSampleToLibrary(fakes, sample);
}

export function getSample(name: string): Sample {
  const sample = SAMPLES.find((candidate) => candidate.name === name);
  if (sample === undefined) throw new RangeError(`name "${name}" is not in SAMPLES`);
  return sample;
}
