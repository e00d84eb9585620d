import { useColorScheme, type TextStyle } from 'react-native';

const lightColors = {
  screenBackground: '#f8f2e7',
  surface: '#fffdf7',
  surfaceVariant: '#ede4d3',
  divider: '#e6dccb',
  textPrimary: '#171714',
  textSecondary: '#68645c',
  outline: '#1f201d',
  shadowColor: '#171714',
  scrim: '#17171473',
  inputBorder: '#8f8674',
  actionBackground: '#69d89d',
  actionText: '#102319',
  successText: '#1f7a4f',
  successSurface: '#e7f8ef',
  warningBackground: '#ffd34f',
  onWarningText: '#171714',
  warningText: '#6b4c00',
  warningSurface: '#fff1bd',
  errorText: '#c62f2f',
  errorSurface: '#fff0ef',
  infoText: '#1f5691',
  infoSurface: '#e3eefb',
  profitFill: '#2e9a65',
  textSelection: '#2e9a6555',
  labourFill: '#3f7fc4',
  labourSurface: '#e3eefb',
  materialFill: '#c9702e',
  materialSurface: '#fbe9d9',
  overheadFill: '#8466c9',
  overheadSurface: '#efe9fb',
  otherFill: '#7b8488',
  otherSurface: '#e9ebea',
  /** White in both themes: the quote's page, the business logo's backdrop and a switch's thumb. */
  paper: '#ffffff',
};

export type ColorName = keyof typeof lightColors;
type Palette = Record<ColorName, string>;

const darkColors: Palette = {
  ...lightColors,
  screenBackground: '#1b1a16',
  surface: '#27251f',
  surfaceVariant: '#36332b',
  divider: '#3a372e',
  textPrimary: '#f6f0e3',
  textSecondary: '#b9b1a1',
  outline: '#f0e8d8',
  shadowColor: '#79705d',
  scrim: '#000000a6',
  successText: '#7fe0ad',
  successSurface: '#1f3a2d',
  warningText: '#ffdc7d',
  warningSurface: '#40350f',
  errorText: '#ff9d94',
  errorSurface: '#402522',
  infoText: '#a6cdf5',
  infoSurface: '#1f3147',
  profitFill: '#43b87e',
  labourFill: '#8fbfee',
  labourSurface: '#1f3147',
  materialFill: '#eba56c',
  materialSurface: '#43301f',
  overheadFill: '#b7a1ee',
  overheadSurface: '#302a44',
  otherFill: '#aab2b5',
  otherSurface: '#333635',
};

interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Palette;
}

export const LIGHT_THEME: Theme = { colorScheme: 'light', colors: lightColors };
export const DARK_THEME: Theme = { colorScheme: 'dark', colors: darkColors };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export const FONTS = {
  regular: 'BricolageGrotesque_400Regular',
  semiBold: 'BricolageGrotesque_600SemiBold',
  bold: 'BricolageGrotesque_700Bold',
  extraBold: 'BricolageGrotesque_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.extraBold, fontSize: 48, lineHeight: 54 },
  figure: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  headline: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { screen: 20, section: 16, rowHorizontal: 16, rowVertical: 11 } as const;
export const RADII = { badge: 8, input: 12, button: 14, group: 16, sheet: 24 } as const;

export const MIN_TOUCH_TARGET = 48;
export const TRANSITION_MS = 220;
