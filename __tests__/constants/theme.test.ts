import { DARK_THEME, FIXED_COLORS, KIND_COLORS, LIGHT_THEME } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

// The formulas are those of WCAG 2.
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastBackgrounds(textColor: string, backgrounds: string[]) {
  return backgrounds.filter(
    (background) => computeContrast(textColor, background) < MIN_TEXT_CONTRAST,
  );
}

it('computes the published contrast of #767676 on white', () => {
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, tones, seasons }) => {
  const pageBackgrounds = [colors.background, colors.surface];
  const allBackgrounds = [
    ...pageBackgrounds,
    colors.surfaceStrong,
    colors.primaryTint,
    ...Object.values(tones).map(({ fill }) => fill),
    ...Object.values(seasons).flatMap(({ canopy, ground }) => [canopy, ground]),
  ];

  it.each(['text', 'textSecondary', 'primary', 'danger'] as const)(
    'gives %s a contrast of 4.5 on every background',
    (colorName) => {
      expect(findLowContrastBackgrounds(colors[colorName], allBackgrounds)).toEqual([]);
    },
  );

  it.each(Object.entries(tones))(
    'gives %s text a contrast of 4.5 on its fill and on the page',
    (_tone, { text, fill }) => {
      expect(findLowContrastBackgrounds(text, [fill, ...pageBackgrounds])).toEqual([]);
    },
  );

  it('gives button labels a contrast of 4.5', () => {
    expect(findLowContrastBackgrounds(colors.onPrimary, [colors.primary, colors.danger])).toEqual(
      [],
    );
  });

  it.each(['inverseText', 'inversePrimary'] as const)(
    'gives %s a contrast of 4.5 on a toast',
    (colorName) => {
      expect(findLowContrastBackgrounds(colors[colorName], [colors.inverseSurface])).toEqual([]);
    },
  );
});

it.each(Object.entries(KIND_COLORS))('gives the %s badge icon a contrast of 3', (_kind, color) => {
  expect(computeContrast(FIXED_COLORS.white, color)).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
});
