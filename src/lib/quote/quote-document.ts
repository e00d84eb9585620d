import { z } from 'zod/v3';

import {
  amountSchema,
  calendarDateSchema,
  currencySchema,
  descriptionSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  percentSchema,
  unitSchema,
} from '../field-schemas';

export const QUOTE_LAYOUTS = ['byCategory', 'eachItem', 'onePrice'] as const;
export type QuoteLayout = (typeof QUOTE_LAYOUTS)[number];

export type PaperSize = 'a4' | 'letter';

export const quoteRefSchema = z.string().regex(/^Q-\d{4,10}$/);

const quoteLineSchema = z.object({
  description: descriptionSchema,
  /** Null in the layouts that print no quantity. */
  quantity: amountSchema.nullable(),
  /** The unit as printed, such as "hours" or "m²". */
  unit: unitSchema,
  /** The line's share of the price, never its cost. */
  amount: amountSchema,
});

/** Everything that the client sees. It has no field for a cost, rate, margin, profit or note. */
export const quoteDocumentSchema = z.object({
  quoteRef: quoteRefSchema,
  /** Starts at 1. */
  revision: z.number().int().positive(),
  issuedOn: calendarDateSchema,
  validUntil: calendarDateSchema,
  businessName: nameSchema,
  businessContactLines: z.array(descriptionSchema),
  logoId: idSchema.nullable(),
  clientName: nameSchema,
  clientContact: descriptionSchema,
  title: nameSchema,
  scope: longTextSchema,
  terms: longTextSchema,
  currency: currencySchema,
  lines: z.array(quoteLineSchema),
  subtotal: amountSchema,
  taxLabel: nameSchema,
  taxRatePct: percentSchema,
  tax: amountSchema,
  total: amountSchema,
  deposit: z
    .object({ depositPct: percentSchema, amount: amountSchema, balance: amountSchema })
    .nullable(),
});

export type QuoteLine = z.infer<typeof quoteLineSchema>;
export type QuoteDocument = z.infer<typeof quoteDocumentSchema>;
