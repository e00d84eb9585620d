import type { CostKind } from '../jobs/cost-line';
import { memoizeByObject } from '../memoize';
import { matchesSearchWords, normalizeSearchText, splitSearchQuery } from '../search/search-text';

import type { SavedCost } from './saved-cost';

const MAX_SUGGESTION_COUNT = 8;

export const getCostSearchText = memoizeByObject((cost: { description: string }) =>
  normalizeSearchText(cost.description),
);

export function compareByUseCount(left: SavedCost, right: SavedCost): number {
  return right.useCount - left.useCount || Date.parse(right.updatedAt) - Date.parse(left.updatedAt);
}

export function searchSavedCosts(savedCosts: SavedCost[], query: string): SavedCost[] {
  const words = splitSearchQuery(query);
  return savedCosts.filter((cost) => matchesSearchWords(getCostSearchText(cost), words));
}

/** Keeps the order of `savedCosts`. Typed text matches any kind; without it, only `kind` does. */
export function suggestSavedCosts(
  savedCosts: SavedCost[],
  { kind, description, currency }: { kind: CostKind; description: string; currency: string },
): SavedCost[] {
  const matches =
    description.trim() === ''
      ? savedCosts.filter((cost) => cost.kind === kind)
      : searchSavedCosts(savedCosts, description);
  return matches.filter((cost) => cost.currency === currency).slice(0, MAX_SUGGESTION_COUNT);
}
