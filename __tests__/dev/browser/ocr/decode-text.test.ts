import { decodeText } from '@/dev/browser/ocr/decode-text';

const ALPHABET = ['', 'a', ' '];
const BLANK = [1, 0, 0];
const LETTER = [0, 1, 0];

function decodeRows(...rows: number[][]) {
  return decodeText(Float32Array.from(rows.flat()), ALPHABET);
}

describe('decodeText', () => {
  it('repeats a character only after a blank', () => {
    expect(decodeRows(LETTER, LETTER, BLANK, LETTER)).toBe('aa');
  });

  it('keeps a space that scores below the blank', () => {
    expect(decodeRows(LETTER, [0.9, 0, 0.1], LETTER)).toBe('a a');
  });

  it('returns no text at a low confidence', () => {
    expect(decodeRows([0.3, 0.4, 0.3])).toBe('');
  });
});
