import type { Collection } from '../database/database';
import { filterByPhase, type CostLine } from '../jobs/cost-line';
import type { Job } from '../jobs/job';
import { normalizeSearchText } from '../search/search-text';

import type { SavedCost } from './saved-cost';
import { getCostSearchText } from './saved-cost-search';

type CostIdentity = Pick<CostLine, 'kind' | 'unit' | 'description'>;

/** Two costs are the same item when these fields match, ignoring case and accents. */
function getCostKey(cost: CostIdentity): string {
  return `${cost.kind}\n${normalizeSearchText(cost.unit)}\n${getCostSearchText(cost)}`;
}

function indexLines(job: Job | undefined): Map<string, CostLine> {
  const lines = filterByPhase(job?.costLines ?? [], 'estimate').filter(
    (line) => line.description !== '' && !line.isContingency,
  );
  return new Map(lines.map((line) => [getCostKey(line), line]));
}

/**
 * Returns the saved costs to write for `job`. Lines unchanged since `previousJob` are skipped, so
 * saving an old job neither reverts a newer cost nor brings back a deleted one.
 */
export function buildSavedCostUpserts(
  job: Job,
  previousJob: Job | undefined,
  savedCosts: Collection<SavedCost>,
  createId: () => string,
): SavedCost[] {
  const previousLines = indexLines(previousJob);
  const changedLines = [...indexLines(job)].filter(
    ([key, line]) => previousLines.get(key)?.unitCost !== line.unitCost,
  );
  if (changedLines.length === 0) return [];

  const savedCostsByKey = new Map(
    Object.values(savedCosts)
      .filter(({ currency }) => currency === job.currency)
      .map((savedCost) => [getCostKey(savedCost), savedCost]),
  );
  return changedLines.map(([key, { kind, description, unit, unitCost }]) => {
    const savedCost = savedCostsByKey.get(key);
    const addedUseCount = savedCost && previousLines.has(key) ? 0 : 1;
    return {
      id: savedCost?.id ?? createId(),
      kind,
      description,
      unit,
      currency: job.currency,
      unitCost,
      useCount: (savedCost?.useCount ?? 0) + addedUseCount,
      updatedAt: job.updatedAt,
    };
  });
}
