import {DARK_COLORS, LIGHT_COLORS} from './colors';
import {createTheme} from './createTheme';
import {TONES} from './tones';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'link', 'danger'].flatMap(foreground => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...TONES.map(tone => [tone, `${tone}Container`]),
  ['link', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onEmergency', 'emergency'],
  ['text', 'border'],
];

// Relative luminance and contrast ratio, as WCAG 2 defines them.
const getLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every %s text color meets WCAG AA on its background', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) =>
      getContrastRatio(colors[foreground], colors[background]) <
      MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

test('the text size setting multiplies the font size', () => {
  const {typography} = createTheme({textScale: 1.5, systemFontScale: 1});

  expect(typography.body.style.fontSize).toBe(24);
});

test.each([1, 1.3, 2])(
  'the system scales body text to at most 32 pt at text scale %d',
  textScale => {
    const {body} = createTheme({textScale, systemFontScale: 3}).typography;

    expect(body.style.fontSize * body.maxFontSizeMultiplier).toBeCloseTo(32);
  },
);
