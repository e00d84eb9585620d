import { z } from 'zod/v3';

import {
  amountSchema,
  currencySchema,
  descriptionSchema,
  idSchema,
  longTextSchema,
  marginSchema,
  nameSchema,
  percentSchema,
  timestampSchema,
} from '../field-schemas';
import { MAX_QUOTE_VALIDITY_DAYS } from '../limits';

export const businessProfileSchema = z.object({
  id: idSchema,
  name: nameSchema.min(1),
  contactLines: z.array(descriptionSchema),
  logoId: idSchema.nullable(),
  currency: currencySchema,
  taxLabel: nameSchema,
  defaultTaxRate: percentSchema,
  /** Cost per hour. */
  defaultLabourRate: amountSchema,
  defaultMarginPct: marginSchema,
  defaultTerms: longTextSchema,
  quoteValidityDays: z.number().int().min(1).max(MAX_QUOTE_VALIDITY_DAYS),
  updatedAt: timestampSchema,
});

export type BusinessProfile = z.infer<typeof businessProfileSchema>;
