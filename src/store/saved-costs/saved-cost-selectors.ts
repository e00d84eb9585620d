import { createSelector } from '@reduxjs/toolkit';

import { compareByUseCount } from '@/lib/saved-costs/saved-cost-search';

import { selectDatabase } from '../database/database-selectors';
import type { RootState } from '../store-types';

/** Most used first. */
export const selectSavedCosts = createSelector(
  [(state: RootState) => selectDatabase(state).savedCosts],
  (savedCosts) => Object.values(savedCosts).sort(compareByUseCount),
);
