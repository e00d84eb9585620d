import type { ColorName } from '@/theme';

/** The text colour and the background that it is designed for. */
export const TONE_COLORS = {
  neutral: { text: 'textPrimary', background: 'surfaceVariant' },
  inverse: { text: 'screenBackground', background: 'textPrimary' },
  info: { text: 'infoText', background: 'infoSurface' },
  success: { text: 'successText', background: 'successSurface' },
  warning: { text: 'warningText', background: 'warningSurface' },
  error: { text: 'errorText', background: 'errorSurface' },
} satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
