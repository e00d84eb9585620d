import { isProActive, type Entitlement } from '@/lib/entitlement/entitlement';
import { FREE_JOB_LIMIT } from '@/lib/entitlement/free-plan';

import { selectDatabase } from '../database/database-selectors';
import { selectJobCount, selectJobsNewestFirst } from '../jobs/job-selectors';
import { selectNow } from '../session/session-slice';
import type { RootState } from '../store-types';

export function selectEntitlement(state: RootState): Entitlement {
  return selectDatabase(state).entitlement;
}

export function selectIsPro(state: RootState): boolean {
  return isProActive(selectEntitlement(state), selectNow(state));
}

export function selectHasProEnded(state: RootState): boolean {
  return !selectIsPro(state) && selectEntitlement(state).expiresAt !== null;
}

export function selectIsJobLocked(state: RootState, jobId: string): boolean {
  if (selectIsPro(state)) return false;
  const editableJobs = selectJobsNewestFirst(state).slice(0, FREE_JOB_LIMIT);
  return !editableJobs.some((job) => job.id === jobId);
}

export function selectLockedJobCount(state: RootState): number {
  return selectIsPro(state) ? 0 : Math.max(0, selectJobCount(state) - FREE_JOB_LIMIT);
}

export function selectCanCreateJob(state: RootState): boolean {
  return selectIsPro(state) || selectJobCount(state) < FREE_JOB_LIMIT;
}

export function selectCanExportCsv(state: RootState): boolean {
  return selectIsPro(state) || selectLockedJobCount(state) > 0;
}
