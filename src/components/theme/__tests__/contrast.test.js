import { darkColors, lightColors } from '../../../constants/theme';
import { TONES } from '../../../constants/tones';

const MIN_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const TEXT_PAIRS = [
  ...Object.values(TONES).map(({ color, container }) => [color, container]),
  ...['background', 'surface', 'primaryContainer'].map((token) => ['textSecondary', token]),
  ...['personOwner', 'personSpouse', 'signalRed'].map((token) => ['onPerson', token]),
  ['onGradientSecondary', 'gradientStart'],
  ['inversePrimary', 'inverseSurface'],
];

/** Relative luminance of a `#RRGGBB` color, as defined by WCAG 2.2. */
function getLuminance(hexColor) {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text colors of the %s theme meet WCAG AA contrast', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) =>
      !(getContrastRatio(colors[text], colors[background]) >= MIN_TEXT_CONTRAST),
  );

  expect(failingPairs).toEqual([]);
});
