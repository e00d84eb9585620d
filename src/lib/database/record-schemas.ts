import { z } from 'zod/v3';

import { businessProfileSchema } from '../business/business-profile';
import { logoSchema } from '../business/logo';
import { clientSchema } from '../clients/client';
import { entitlementSchema } from '../entitlement/entitlement';
import { unsavedEstimateSchema } from '../estimate/estimate-form';
import { jobSchema } from '../jobs/job';
import { appPrefsSchema } from '../prefs/app-prefs';
import { savedCostSchema } from '../saved-costs/saved-cost';

import type { TableName } from './database';

export const RECORD_SCHEMAS = {
  nextQuoteNumber: z.number().int().positive(),
  business: businessProfileSchema,
  prefs: appPrefsSchema,
  entitlement: entitlementSchema,
  logos: logoSchema,
  clients: clientSchema,
  jobs: jobSchema,
  savedCosts: savedCostSchema,
  unsavedEstimates: unsavedEstimateSchema,
} satisfies Record<TableName, z.ZodTypeAny>;

export function isTableName(name: string): name is TableName {
  return Object.hasOwn(RECORD_SCHEMAS, name);
}
