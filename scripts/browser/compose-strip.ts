import sharp from 'sharp';

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const CORNER_RADIUS = 40;
const GAP_WIDTH = 24;
/** Visible on both a white and a black page. */
const BORDER_COLOR = '#8B949E';

function createOutlineSvg(paintAttributes: string): Buffer {
  return Buffer.from(
    `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}">
      <rect x="1" y="1" width="${SCREEN_WIDTH - 2}" height="${SCREEN_HEIGHT - 2}" rx="${CORNER_RADIUS}" ${paintAttributes} />
    </svg>`,
  );
}

function roundCorners(screenshot: Buffer): Promise<Buffer> {
  return sharp(screenshot)
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .composite([
      { input: createOutlineSvg('fill="black"'), blend: 'dest-in' },
      { input: createOutlineSvg(`fill="none" stroke="${BORDER_COLOR}" stroke-width="2"`) },
    ])
    .toBuffer();
}

/** Returns one indexed-colour PNG with `screenshots` side by side on a transparent background. */
export async function composeStrip(screenshots: Buffer[]): Promise<Buffer> {
  const screens = await Promise.all(screenshots.map(roundCorners));
  const stride = SCREEN_WIDTH + GAP_WIDTH;
  const width = screens.length * stride - GAP_WIDTH;
  return sharp({ create: { width, height: SCREEN_HEIGHT, channels: 4, background: 'transparent' } })
    .composite(screens.map((input, index) => ({ input, left: index * stride, top: 0 })))
    .png({ palette: true, dither: 0, effort: 10, compressionLevel: 9 })
    .toBuffer();
}
