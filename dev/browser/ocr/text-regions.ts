import type { Frame } from '@/domain/images/screenshot';

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.55;
const MIN_REGION_HEIGHT = 3;

/** Flood-fills the region at `startIndex`, and sets its pixels to 0. Returns null for noise. */
function takeRegion(
  probabilities: Float32Array,
  mapWidth: number,
  startIndex: number,
): Frame | null {
  const pendingIndices = [startIndex];
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  let probabilitySum = 0;
  let pixelCount = 0;
  for (const index of pendingIndices) {
    const probability = probabilities[index] ?? 0;
    if (probability < MIN_PIXEL_PROBABILITY) continue;
    probabilities[index] = 0;
    probabilitySum += probability;
    pixelCount += 1;
    const x = index % mapWidth;
    const y = Math.floor(index / mapWidth);
    [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
    pendingIndices.push(index - mapWidth, index + mapWidth);
    if (x > 0) pendingIndices.push(index - 1);
    if (x < mapWidth - 1) pendingIndices.push(index + 1);
  }
  const height = bottom - top;
  const isText = height >= MIN_REGION_HEIGHT && probabilitySum / pixelCount >= MIN_MEAN_PROBABILITY;
  return isText ? { left, top, width: right - left, height } : null;
}

/** Returns the frame of each connected region in the detection model's probability map. */
export function findTextRegions(probabilityMap: Float32Array, mapWidth: number): Frame[] {
  const probabilities = probabilityMap.slice();
  const regions: Frame[] = [];
  for (let index = 0; index < probabilities.length; index += 1) {
    if (probabilities[index] < MIN_PIXEL_PROBABILITY) continue;
    const region = takeRegion(probabilities, mapWidth, index);
    if (region !== null) regions.push(region);
  }
  return regions;
}
