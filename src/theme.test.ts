import { TONE_COLORS } from './components/ui/tones';
import { DARK_THEME, LIGHT_THEME } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ['textPrimary', 'textSecondary', 'successText', 'warningText', 'errorText'],
    ['screenBackground', 'surface'],
  ),
  ...Object.values(TONE_COLORS).map(({ text, background }) => [text, background]),
  ['textSecondary', 'surfaceVariant'],
  ['actionText', 'actionBackground'],
  ['onWarningText', 'warningBackground'],
];

const GRAPHIC_PAIRS = [
  ...listPairs(['inputBorder', 'profitFill'], ['screenBackground', 'surface']),
  ...['labour', 'material', 'overhead', 'other'].flatMap((kind) =>
    listPairs([`${kind}Fill`], [`${kind}Surface`, 'surface']),
  ),
];

/** WCAG 2 relative luminance of a `#rrggbb` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findPairsBelow(minContrast, pairs, { colors }) {
  return pairs.filter((pair) => {
    const luminances = pair.map((name) => getLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minContrast;
  });
}

test.each([LIGHT_THEME, DARK_THEME])(
  'all text meets WCAG AA contrast in the $colorScheme theme',
  (theme) => {
    expect(findPairsBelow(MIN_TEXT_CONTRAST, TEXT_PAIRS, theme)).toEqual([]);
  },
);

test.each([LIGHT_THEME, DARK_THEME])(
  'icons, bars and borders have a contrast of 3 in the $colorScheme theme',
  (theme) => {
    expect(findPairsBelow(MIN_GRAPHIC_CONTRAST, GRAPHIC_PAIRS, theme)).toEqual([]);
  },
);
