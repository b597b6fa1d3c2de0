import { createTint, DARK_PALETTE, LIGHT_PALETTE } from './palette';

const MIN_TEXT_CONTRAST = 4.5;
const ACCENTS = [
  'onSurfaceVariant',
  'primary',
  'food',
  'water',
  'other',
  'success',
  'warning',
  'error',
];

const SOLID_PAIRS = [
  ...['background', 'surface', 'surfaceVariant'].flatMap((background) =>
    ['onSurface', ...ACCENTS].map((text) => [text, background]),
  ),
  ...['primary', 'food', 'water'].map((background) => ['onPrimary', background]),
  ['onDestructive', 'destructive'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];
const TINTED_PAIRS = ['background', 'surface'].flatMap((background) =>
  ACCENTS.map((text) => [text, background]),
);

function parseChannels(color) {
  return color.match(/[0-9A-F]{2}/g).map((pair) => parseInt(pair, 16) / 255);
}

function compositeOver(color, background) {
  const [red, green, blue, alpha] = parseChannels(color);
  const backgroundChannels = parseChannels(background);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backgroundChannels[index] * (1 - alpha),
  );
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(text, backgroundChannels) {
  const luminances = [parseChannels(text), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('%s palette', (name, palette) => {
  test.each(SOLID_PAIRS)('%s on %s meets AA', (text, background) => {
    expect(
      calculateContrast(palette[text], parseChannels(palette[background])),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(TINTED_PAIRS)('%s on its tint over %s meets AA', (text, background) => {
    const tint = compositeOver(createTint(palette[text], name === 'dark'), palette[background]);

    expect(calculateContrast(palette[text], tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test('scanner text meets AA on the scrim over a white camera image', () => {
  const scrim = compositeOver(DARK_PALETTE.backdrop, '#FFFFFF');

  expect(calculateContrast(DARK_PALETTE.onSurface, scrim)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
