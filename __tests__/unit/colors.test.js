import { COVER_PALETTES, PALETTES } from '../../constants/colors';

const MIN_TEXT_CONTRAST = 4.5;

// WCAG 2 relative luminance and contrast ratio.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'link', 'error'].flatMap((foreground) =>
    ['background', 'surface', 'tint', 'tabBar'].map((background) => [foreground, background]),
  ),
  ...['header', 'primary', 'button', 'badge', 'errorButton', 'welcomeTop'].map((background) => [
    'onPrimary',
    background,
  ]),
  ['onPrimaryButton', 'onPrimary'],
  ['onBanner', 'banner'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

describe.each(Object.values(PALETTES))('$scheme palette', (palette) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (foreground, background) => {
    expect(getContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

describe.each(COVER_PALETTES)('cover $background', ({ background, text, hero }) => {
  test('its title is readable', () => {
    expect(getContrast(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(hero)('white is readable on its hero colour %s', (heroColor) => {
    expect(getContrast(PALETTES.light.onPrimary, heroColor)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
