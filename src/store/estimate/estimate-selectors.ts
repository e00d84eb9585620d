import { createSelector } from '@reduxjs/toolkit';

import { findRecord } from '@/lib/database/database';
import type { EstimateForm } from '@/lib/estimate/estimate-form';

import { selectDatabase } from '../database/database-selectors';
import type { RootState } from '../store-types';

export const selectUnsavedEstimates = createSelector(
  [(state: RootState) => selectDatabase(state).unsavedEstimates],
  (unsavedEstimates) => Object.values(unsavedEstimates),
);

export function selectUnsavedForm(state: RootState, jobId: string): EstimateForm | undefined {
  return findRecord(selectDatabase(state).unsavedEstimates, jobId)?.form;
}
