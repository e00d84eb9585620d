import { z } from 'zod/v3';

import {
  amountSchema,
  currencySchema,
  descriptionSchema,
  idSchema,
  timestampSchema,
  unitSchema,
} from '../field-schemas';
import { COST_KINDS } from '../jobs/cost-line';

export const savedCostSchema = z.object({
  id: idSchema,
  kind: z.enum(COST_KINDS),
  description: descriptionSchema.min(1),
  unit: unitSchema,
  currency: currencySchema,
  unitCost: amountSchema,
  /** The number of jobs that have used this cost. */
  useCount: z.number().int().nonnegative(),
  updatedAt: timestampSchema,
});

export type SavedCost = z.infer<typeof savedCostSchema>;
