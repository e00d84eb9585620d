import type { SavedCost } from '@/lib/saved-costs/saved-cost';

import { commitChanges } from '../database/database-thunks';
import type { AppThunk } from '../store-types';

export function updateSavedCost(savedCost: SavedCost): AppThunk<Promise<void>> {
  return commitChanges((_state, now) => ({
    upserts: { savedCosts: [{ ...savedCost, updatedAt: now }] },
  }));
}

export function deleteSavedCost(savedCostId: string): AppThunk<Promise<void>> {
  return commitChanges(() => ({ deletedIds: { savedCosts: [savedCostId] } }));
}
