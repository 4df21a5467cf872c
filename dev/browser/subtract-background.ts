/** The largest luminance change across a pixel that is a gradient or JPEG noise, not an edge. */
const MAX_SMOOTH_DIFFERENCE = 6;
/** A smooth region is background when it exceeds a square of this fraction of the image's width. */
const MIN_BACKGROUND_SIDE_RATIO = 1 / 12;
const CONTRAST_GAIN = 1.6;

type Pixels = Pick<ImageData, 'data' | 'width' | 'height'>;

/** One byte for each pixel, row by row. */
type Plane = Uint8Array;

function computeLuminance({ data, width, height }: Pixels): Plane {
  return new Uint8Array(width * height).map(
    (_, index) =>
      0.299 * data[4 * index] + 0.587 * data[4 * index + 1] + 0.114 * data[4 * index + 2],
  );
}

function findSmoothPixels(luminance: Plane, width: number): Plane {
  const isSmooth = (index: number, step: number): boolean =>
    Math.abs(luminance[index + step] - luminance[index - step]) <= MAX_SMOOTH_DIFFERENCE;
  return luminance.map((_, index) => Number(isSmooth(index, 1) && isSmooth(index, width)));
}

/** Marks the large smooth regions, such as the page, cards and chat bubbles, by flood fill. */
function findBackground(luminance: Plane, width: number): Plane {
  const minArea = (width * MIN_BACKGROUND_SIDE_RATIO) ** 2;
  const neighborOffsets = [-1, 1, -width, width];
  const unvisited = findSmoothPixels(luminance, width);
  const background = new Uint8Array(luminance.length);
  for (let seed = unvisited.indexOf(1); seed !== -1; seed = unvisited.indexOf(1, seed)) {
    const region = [seed];
    unvisited[seed] = 0;
    for (const index of region) {
      for (const offset of neighborOffsets) {
        if (unvisited[index + offset] !== 1) continue;
        unvisited[index + offset] = 0;
        region.push(index + offset);
      }
    }
    if (region.length >= minArea) for (const index of region) background[index] = 1;
  }
  return background;
}

/** Returns the luminance range of each pixel's nearest background in the four directions. */
function findBackgroundRange(luminance: Plane, width: number): { min: Plane; max: Plane } {
  const height = luminance.length / width;
  const background = findBackground(luminance, width);
  const min = new Uint8Array(luminance.length).fill(255);
  const max = new Uint8Array(luminance.length);

  function scanLine(startIndex: number, step: number, pixelCount: number): void {
    let backgroundLuminance = -1;
    for (let index = startIndex; index !== startIndex + step * pixelCount; index += step) {
      if (background[index] === 1) backgroundLuminance = luminance[index];
      if (backgroundLuminance === -1) continue;
      min[index] = Math.min(min[index], backgroundLuminance);
      max[index] = Math.max(max[index], backgroundLuminance);
    }
  }

  for (let y = 0; y < height; y += 1) {
    scanLine(y * width, 1, width);
    scanLine((y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x += 1) {
    scanLine(x, width, height);
    scanLine((height - 1) * width + x, -width, height);
  }
  return { min, max };
}

/**
 * Darkens each RGBA pixel from white, in place, by its distance from the surrounding background.
 * Text of any colour on any background becomes dark on white, which is what Tesseract reads well.
 */
export function subtractBackground(pixels: Pixels): void {
  const { data, width } = pixels;
  const luminance = computeLuminance(pixels);
  const { min, max } = findBackgroundRange(luminance, width);
  luminance.forEach((value, index) => {
    const distance = Math.max(min[index] - value, value - max[index], 0);
    // A pixel of a full-screen photograph has no background, and keeps its luminance.
    const result = min[index] <= max[index] ? 255 - CONTRAST_GAIN * distance : value;
    data[4 * index] = data[4 * index + 1] = data[4 * index + 2] = result;
  });
}
