import { z } from 'zod/v3';

import { amountSchema, descriptionSchema, idSchema, unitSchema } from '../field-schemas';

export const COST_KINDS = ['labour', 'material', 'overhead', 'other'] as const;
export type CostKind = (typeof COST_KINDS)[number];

export const LABOUR_UNITS = ['hour', 'day'] as const;

export const costLineSchema = z.object({
  id: idSchema,
  kind: z.enum(COST_KINDS),
  phase: z.enum(['estimate', 'actual']),
  /** May be empty; the line is then labelled by its kind. */
  description: descriptionSchema,
  quantity: amountSchema,
  /** One of `LABOUR_UNITS` on a labour line; otherwise free text, which may be empty. */
  unit: unitSchema,
  unitCost: amountSchema,
  /** An allowance for overruns. Like an overhead, it never appears on the quote. */
  isContingency: z.boolean(),
});

export type CostLine = z.infer<typeof costLineSchema>;
export type CostPhase = CostLine['phase'];

export function filterByPhase(costLines: CostLine[], phase: CostPhase): CostLine[] {
  return costLines.filter((line) => line.phase === phase);
}

/** Replaces the line that has the `id` of `line`, or appends `line`. */
export function upsertCostLine(costLines: CostLine[], line: CostLine): CostLine[] {
  return costLines.some(({ id }) => id === line.id)
    ? costLines.map((existingLine) => (existingLine.id === line.id ? line : existingLine))
    : [...costLines, line];
}
