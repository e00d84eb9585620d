import { z } from 'zod/v3';

import { timestampSchema } from '../field-schemas';
import { QUOTE_LAYOUTS } from '../quote/quote-document';

const TIP_IDS = ['suggestedPrice', 'actuals', 'searchAndVoice'] as const;
export type TipId = (typeof TIP_IDS)[number];

export const appPrefsSchema = z.object({
  analyticsEnabled: z.boolean(),
  dismissedTips: z.array(z.enum(TIP_IDS)),
  /** True once the user has passed the setup screen, which shows the analytics notice. */
  onboarded: z.boolean(),
  isDisclaimerAcknowledged: z.boolean(),
  defaultQuoteLayout: z.enum(QUOTE_LAYOUTS),
  lastBackupAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export type AppPrefs = z.infer<typeof appPrefsSchema>;

export const DEFAULT_APP_PREFS: AppPrefs = {
  analyticsEnabled: true,
  dismissedTips: [],
  onboarded: false,
  isDisclaimerAcknowledged: false,
  defaultQuoteLayout: 'byCategory',
  lastBackupAt: null,
  updatedAt: new Date(0).toISOString(),
};
