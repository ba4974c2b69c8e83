import { darkTheme, lightTheme } from '../../../src/themes/themes.js';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ...['text', 'muted', 'action'].flatMap((foreground) =>
    ['background', 'header', 'strip', 'card'].map((background) => [foreground, background]),
  ),
  ...['success', 'warning', 'error'].flatMap((kind) => [
    [kind, `${kind}Surface`],
    [kind, 'background'],
    [kind, 'card'],
  ]),
  ['onAction', 'action'],
];

/** The WCAG 2 relative luminance of a `#RRGGBB` colour. */
const getLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

test.each(Object.entries(lightTheme.toxColors))(
  'the %s band has a contrast of at least 4.5',
  (_category, { background, text }) => {
    expect(getContrast(text, background)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  },
);
