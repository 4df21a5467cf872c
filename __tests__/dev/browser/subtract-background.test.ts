import { subtractBackground } from '@/dev/browser/subtract-background';

const SIZE = 120;

/** Returns the result at the page, the bubble and the glyph of three concentric squares. */
function processBubble(page: number, bubble: number, glyph: number): number[] {
  const data = new Uint8ClampedArray(SIZE * SIZE * 4).map((_, byteIndex) => {
    const index = Math.floor(byteIndex / 4);
    const [x, y] = [index % SIZE, Math.floor(index / SIZE)];
    const radius = Math.max(Math.abs(x - SIZE / 2), Math.abs(y - SIZE / 2));
    if (radius < 3) return glyph;
    return radius < 30 ? bubble : page;
  });
  subtractBackground({ data, width: SIZE, height: SIZE });
  return [10, 40, 60].map((x) => data[((SIZE / 2) * SIZE + x) * 4]);
}

it.each([
  ['dark text in a light bubble', 255, 230, 20],
  ['white text in a coloured bubble on a white page', 255, 90, 255],
  ['white text in a dark bubble on a black page', 0, 40, 255],
])('turns %s into black on white', (_title, page, bubble, glyph) => {
  expect(processBubble(page, bubble, glyph)).toEqual([255, 255, 0]);
});
