import { darkColors, lightColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** The relative luminance of a `#RRGGBB` colour, as defined by WCAG 2. */
const computeLuminance = color => {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (...colorPair) => {
  const luminances = colorPair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'up', 'down', 'accent'].flatMap(
    foreground =>
      ['background', 'surface', 'tint'].map(background => [
        foreground,
        background,
      ]),
  ),
  ['up', 'upTint'],
  ['down', 'downTint'],
  ['accent', 'accentTint'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'down'],
  ['onHeaderSecondary', 'headerEnd'],
];

it('defines the same colours in both themes', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  it('meets the WCAG text contrast in every pair', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) =>
        computeContrast(colors[foreground], colors[background]) <
        MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  });

  it('meets the WCAG graphic contrast in lines and indicators', () => {
    const failingColors = [
      ...colors.series,
      colors.unread,
      colors.switchTrack,
    ].filter(
      color => computeContrast(color, colors.surface) < MIN_GRAPHIC_CONTRAST,
    );
    expect(failingColors).toEqual([]);
  });
});
