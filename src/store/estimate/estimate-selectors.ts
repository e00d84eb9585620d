import { createSelector } from '@reduxjs/toolkit';

import { findRecord } from '@/lib/database/database';
import type { EstimateForm } from '@/lib/estimate/estimate-form';
import { resumeForm } from '@/lib/estimate/resume-form';
import type { DeviceLocale } from '@/lib/locale/device-locale';

import { selectDatabase } from '../database/database-selectors';
import type { RootState } from '../store-types';

export const selectUnsavedEstimates = createSelector(
  [(state: RootState) => selectDatabase(state).unsavedEstimates],
  (unsavedEstimates) => Object.values(unsavedEstimates),
);

export function selectUnsavedForm(state: RootState, jobId: string): EstimateForm | undefined {
  return findRecord(selectDatabase(state).unsavedEstimates, jobId)?.form;
}

/** The form that continuing the unsaved estimate of `jobId` opens. */
export function selectResumedForm(
  state: RootState,
  jobId: string,
  locale: DeviceLocale,
): EstimateForm | undefined {
  const { unsavedEstimates, jobs, clients } = selectDatabase(state);
  const unsavedEstimate = findRecord(unsavedEstimates, jobId);
  if (!unsavedEstimate) return undefined;
  const clientId = unsavedEstimate.form.client.id;
  const client = clientId === null ? undefined : findRecord(clients, clientId);
  return resumeForm(unsavedEstimate, { job: findRecord(jobs, jobId), client }, locale);
}
