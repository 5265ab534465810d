import { type ColorName, darkColors, lightColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const textPairs: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'surfaceMuted'],
  ['textSecondary', 'primaryContainer'],
  ['primaryText', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onInverse', 'formHeader'],
  ['onInverseSecondary', 'inverseSurface'],
  ['onCourt', 'court'],
  ['warning', 'warningContainer'],
  ['success', 'successContainer'],
  ['error', 'errorContainer'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(textPairs)('has enough contrast for %s on %s', (foreground, background) => {
    const values = [colors[foreground], colors[background]].map((hex) => getLuminance(hex) + 0.05);

    expect(Math.max(...values) / Math.min(...values)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
