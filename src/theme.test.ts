import Color from 'color';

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

function findPairsBelow(minContrast, pairs, { colors }) {
  return pairs.filter(
    ([foreground, background]) =>
      Color(colors[foreground]).contrast(Color(colors[background])) < minContrast,
  );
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
