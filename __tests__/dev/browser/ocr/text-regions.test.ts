import { findTextRegions } from '@/dev/browser/ocr/text-regions';

/** Each digit is a pixel's probability in tenths. */
function findRegions(rows: string[]) {
  const probabilities = Float32Array.from(rows.join(''), (digit) => Number(digit) / 10);
  return findTextRegions(probabilities, rows[0].length);
}

describe('findTextRegions', () => {
  it('returns the bounding box of connected pixels', () => {
    expect(findRegions(['0000', '0090', '0990', '0900'])).toEqual([
      { left: 1, top: 1, width: 2, height: 3 },
    ]);
  });

  it('does not join the end of a row to the start of the next', () => {
    expect(findRegions(['909', '909', '909'])).toHaveLength(2);
  });

  it('omits a region with a low mean probability', () => {
    expect(findRegions(['44', '44', '44'])).toEqual([]);
  });
});
