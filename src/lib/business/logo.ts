import { z } from 'zod/v3';

import { idSchema, timestampSchema } from '../field-schemas';

/** Immutable: sent quotes reference a logo by `id`, so a new image gets a new record. */
export const logoSchema = z.object({
  id: idSchema,
  dataUri: z.string().regex(/^data:image\/(png|jpeg);base64,[A-Za-z0-9+/=]+$/),
  updatedAt: timestampSchema,
});

export type Logo = z.infer<typeof logoSchema>;
