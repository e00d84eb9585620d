import { buildCostLine, buildSentJob, buildWashroomCostLines } from './builders';

/** The washroom job, completed at `completedAt` with actual labour of `hours` at 50 and materials of 350. */
export function buildCompletedJob({
  hours = 12,
  completedAt = '2027-01-08T12:00:00.000Z',
  ...overrides
} = {}) {
  return buildSentJob({
    status: 'completed',
    statusEvents: [{ id: 'event-1', from: 'accepted', to: 'completed', at: completedAt }],
    costLines: [
      ...buildWashroomCostLines(),
      buildCostLine({ phase: 'actual', kind: 'labour', quantity: hours, unitCost: 50 }),
      buildCostLine({ phase: 'actual', kind: 'material', unitCost: 350 }),
    ],
    ...overrides,
  });
}
