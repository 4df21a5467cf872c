/** The window must be more than twice as wide as the thickest stroke of a headline. */
const WINDOW_RADIUS_RATIO = 1 / 18;
/** Sampling this many rows above and below a pixel keeps the cost independent of the radius. */
const SAMPLED_ROW_RADIUS = 7;
const CONTRAST_GAIN = 1.6;

type Pixels = Pick<ImageData, 'data' | 'width' | 'height'>;

function clampIndex(index: number, length: number): number {
  return Math.min(Math.max(index, 0), length - 1);
}

function computeLuminanceRows({ data, width, height }: Pixels): Uint8Array[] {
  return Array.from({ length: height }, (_, y) => {
    const row = new Uint8Array(width);
    for (let x = 0, offset = y * width * 4; x < width; x += 1, offset += 4) {
      row[x] = 0.299 * data[offset] + 0.587 * data[offset + 1] + 0.114 * data[offset + 2];
    }
    return row;
  });
}

/** Returns the median of a window centred on each column, using a sliding histogram. */
function computeSlidingMedians(rows: Uint8Array[], radius: number): Uint8Array {
  const width = rows[0].length;
  const medians = new Uint8Array(width);
  const histogram = new Int32Array(256);
  const halfCount = (rows.length * (2 * radius + 1)) / 2;
  let median = 0;
  let countBelowMedian = 0;

  function addColumn(x: number, weight: 1 | -1): void {
    const columnIndex = clampIndex(x, width);
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
      const luminance = rows[rowIndex][columnIndex];
      histogram[luminance] += weight;
      if (luminance < median) countBelowMedian += weight;
    }
  }

  for (let x = -radius; x <= radius; x += 1) addColumn(x, 1);
  for (let x = 0; x < width; x += 1) {
    while (countBelowMedian > halfCount) countBelowMedian -= histogram[--median];
    while (countBelowMedian + histogram[median] < halfCount)
      countBelowMedian += histogram[median++];
    medians[x] = median;
    addColumn(x - radius, -1);
    addColumn(x + radius + 1, 1);
  }
  return medians;
}

/**
 * Replaces each RGBA pixel, in place, with its distance from the local median luminance. Text of
 * any colour on any background becomes dark on white, the only polarity that Tesseract reads well.
 */
export function subtractBackground(pixels: Pixels): void {
  const { data, width, height } = pixels;
  const rows = computeLuminanceRows(pixels);
  const rowStep = Math.ceil((width * WINDOW_RADIUS_RATIO) / SAMPLED_ROW_RADIUS);
  rows.forEach((row, y) => {
    const sampledRows = Array.from(
      { length: 2 * SAMPLED_ROW_RADIUS + 1 },
      (_, index) => rows[clampIndex(y + (index - SAMPLED_ROW_RADIUS) * rowStep, height)],
    );
    const medians = computeSlidingMedians(sampledRows, rowStep * SAMPLED_ROW_RADIUS);
    for (let x = 0, offset = y * width * 4; x < width; x += 1, offset += 4) {
      const luminance = 255 - CONTRAST_GAIN * Math.abs(row[x] - medians[x]);
      data[offset] = data[offset + 1] = data[offset + 2] = luminance;
    }
  });
}
