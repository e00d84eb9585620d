import { z } from 'zod/v3';

import { calendarDateSchema, currencySchema, idSchema, timestampSchema } from '../field-schemas';
import { costLineSchema } from '../jobs/cost-line';

/** The amount that the user typed to set the price, if any. */
const priceEntrySchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('suggested') }),
  z.object({ source: z.literal('price'), text: z.string() }),
  z.object({ source: z.literal('clientTotal'), text: z.string() }),
]);

const clientEntrySchema = z.object({
  /** Null for a client that saving the job will create. */
  id: idSchema.nullable(),
  name: z.string(),
  contact: z.string(),
});

/** The job editor's content. Text is held as typed, so it may be invalid. */
const estimateFormSchema = z.object({
  /** Assigned when the editor opens, so a repeated save updates one job. */
  jobId: idSchema,
  currency: currencySchema,
  taxLabel: z.string(),
  title: z.string(),
  client: clientEntrySchema,
  deadline: calendarDateSchema.nullable(),
  scope: z.string(),
  terms: z.string(),
  costLines: z.array(costLineSchema),
  marginText: z.string(),
  priceEntry: priceEntrySchema,
  taxRateText: z.string(),
  depositText: z.string(),
});

/** The autosaved form of an open editor, which the next launch offers to continue. */
export const unsavedEstimateSchema = z.object({
  /** Equals `form.jobId`. */
  id: idSchema,
  form: estimateFormSchema,
  updatedAt: timestampSchema,
});

export type ClientEntry = z.infer<typeof clientEntrySchema>;
export type EstimateForm = z.infer<typeof estimateFormSchema>;
export type UnsavedEstimate = z.infer<typeof unsavedEstimateSchema>;
