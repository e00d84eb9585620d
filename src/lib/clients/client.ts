import { z } from 'zod/v3';

import { descriptionSchema, idSchema, nameSchema, timestampSchema } from '../field-schemas';

export const clientSchema = z.object({
  id: idSchema,
  name: nameSchema.min(1),
  /** May be empty, and may contain line breaks. */
  contact: descriptionSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Client = z.infer<typeof clientSchema>;
