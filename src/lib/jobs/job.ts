import { z } from 'zod/v3';

import {
  amountSchema,
  calendarDateSchema,
  currencySchema,
  descriptionSchema,
  idSchema,
  longTextSchema,
  marginSchema,
  nameSchema,
  percentSchema,
  timestampSchema,
} from '../field-schemas';
import { QUOTE_LAYOUTS, quoteDocumentSchema, quoteRefSchema } from '../quote/quote-document';

import { costLineSchema } from './cost-line';

/** In lifecycle order. */
export const JOB_STATUSES = ['draft', 'sent', 'accepted', 'completed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

const statusEventSchema = z.object({
  id: idSchema,
  from: z.enum(JOB_STATUSES),
  to: z.enum(JOB_STATUSES),
  at: timestampSchema,
});

const reminderSchema = z.object({
  /** Also the identifier of the scheduled notification. */
  id: idSchema,
  fireAt: timestampSchema,
  message: descriptionSchema,
  done: z.boolean(),
});

const quoteRevisionSchema = z.object({
  layout: z.enum(QUOTE_LAYOUTS),
  createdAt: timestampSchema,
  quote: quoteDocumentSchema,
});

export const jobSchema = z.object({
  id: idSchema,
  title: nameSchema.min(1),
  clientId: idSchema,
  quoteRef: quoteRefSchema,
  scope: longTextSchema,
  terms: longTextSchema,
  notes: longTextSchema,

  status: z.enum(JOB_STATUSES),
  deadline: calendarDateSchema.nullable(),
  sentAt: timestampSchema.nullable(),
  /** Non-null only while `status` is `sent`. */
  declinedAt: timestampSchema.nullable(),

  currency: currencySchema,
  targetMarginPct: marginSchema,
  /** Excludes tax and is rounded to the minor unit of `currency`. */
  chosenPrice: amountSchema,
  /** When false, `chosenPrice` follows the suggested price. */
  isPriceFixed: z.boolean(),
  taxLabel: nameSchema,
  taxRatePct: percentSchema,
  depositPct: percentSchema.nullable(),

  quoteLayout: z.enum(QUOTE_LAYOUTS),
  /** The quote that was last shared or printed as a draft, until the job is marked as sent. */
  sharedDraftQuote: quoteDocumentSchema.nullable(),
  /** The quotes as sent, oldest first. */
  quoteRevisions: z.array(quoteRevisionSchema),
  /** True from a change to a sent quote until the user shares it as a new revision. */
  hasUnsharedChanges: z.boolean(),

  costLines: z.array(costLineSchema),
  /** Oldest first. */
  statusEvents: z.array(statusEventSchema),
  reminders: z.array(reminderSchema),

  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Job = z.infer<typeof jobSchema>;
export type StatusEvent = z.infer<typeof statusEventSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
