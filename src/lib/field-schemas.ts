import { z } from 'zod/v3';

import {
  MAX_DESCRIPTION_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_MARGIN_PCT,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
} from './limits';

export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
/** An instant in the `Date.toISOString` format, so string order equals time order. */
export const timestampSchema = z.string().datetime({ precision: 3 });
/** A day in the `YYYY-MM-DD` format, with no time zone. */
export const calendarDateSchema = z.string().date();
/** An ISO 4217 code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const nameSchema = z.string().max(MAX_NAME_LENGTH);
export const descriptionSchema = z.string().max(MAX_DESCRIPTION_LENGTH);
export const longTextSchema = z.string().max(MAX_LONG_TEXT_LENGTH);
export const unitSchema = z.string().max(MAX_UNIT_LENGTH);

export const amountSchema = z.number().finite().nonnegative();
export const percentSchema = z.number().min(0).max(100);
export const marginSchema = z.number().min(0).max(MAX_MARGIN_PCT);

export type Timestamp = z.infer<typeof timestampSchema>;
export type CalendarDate = z.infer<typeof calendarDateSchema>;
