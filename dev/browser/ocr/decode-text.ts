const BLANK_INDEX = 0;
const MIN_MEAN_CONFIDENCE = 0.6;
/** The model was trained mostly on Chinese, so between words a space often scores below blank. */
const MIN_SPACE_PROBABILITY = 0.02;

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index += 1) {
    if (values[index] > values[maxIndex]) maxIndex = index;
  }
  return maxIndex;
}

/**
 * Greedy CTC decoding. `probabilities` has one row for each step and one column for each entry of
 * `alphabet`, which starts with the blank and ends with the space. Returns '' for unreadable text.
 */
export function decodeText(probabilities: Float32Array, alphabet: readonly string[]): string {
  let text = '';
  let previousIndex = BLANK_INDEX;
  let confidenceSum = 0;
  let characterCount = 0;
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const row = probabilities.subarray(offset, offset + alphabet.length);
    const index = findMaxIndex(row);
    if (index === BLANK_INDEX) {
      if (row[alphabet.length - 1] >= MIN_SPACE_PROBABILITY) text += ' ';
    } else if (index !== previousIndex) {
      text += alphabet[index];
      confidenceSum += row[index];
      characterCount += 1;
    }
    previousIndex = index;
  }
  if (confidenceSum < MIN_MEAN_CONFIDENCE * characterCount) return '';
  // The model returns full-width punctuation, and reads icons as Chinese characters.
  return text
    .normalize('NFKC')
    .replace(/[\p{Script=Han}\s]+/gu, ' ')
    .trim();
}
