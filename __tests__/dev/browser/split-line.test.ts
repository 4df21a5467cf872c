import { splitLine } from '@/dev/browser/split-line';

function buildWord(text: string, left: number, confidence = 95) {
  return { text, confidence, bbox: { x0: left, x1: left + 100, y0: 200, y1: 240 } };
}

it('splits a line between columns and not between words', () => {
  const words = [buildWord('New', 0), buildWord('York', 115), buildWord('London', 600)];

  expect(splitLine(words, 1).map(({ text }) => text)).toEqual(['New York', 'London']);
});

it('returns frames in the pixels of the unscaled image', () => {
  const [line] = splitLine([buildWord('Gate', 60)], 2);

  expect(line.frame).toEqual({ left: 30, top: 100, width: 50, height: 20 });
});

it('drops low-confidence text', () => {
  expect(splitLine([buildWord('ull', 0, 10)], 1)).toEqual([]);
});

it.each(['K7XR4M', '22:30', '3/12/25'])('keeps %s despite a low confidence', (text) => {
  expect(splitLine([buildWord(text, 0, 10)], 1)).toHaveLength(1);
});
