import { useMemo } from 'react';

import type { CostLine } from '@/lib/jobs/cost-line';
import { getLabourRate, isTimedLabour, type LabourRate } from '@/lib/jobs/cost-line-form';
import { selectBusiness } from '@/store/business/business-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectJobsNewestFirst } from '@/store/jobs/job-selectors';

/**
 * The rate and unit that prefill a labour line: the job's own, or else the business default. With
 * no default, such as for someone who works by the day, it is that of the latest job with labour.
 */
export function useLabourRate(costLines: CostLine[], currency: string): LabourRate {
  const business = useAppSelector(selectBusiness);
  const defaultRate = business.currency === currency ? business.defaultLabourRate : 0;
  const needsEarlierRate = defaultRate === 0 && !costLines.some(isTimedLabour);
  const earlierJob = useAppSelector((state) =>
    needsEarlierRate
      ? selectJobsNewestFirst(state).find(
          (job) => job.currency === currency && job.costLines.some(isTimedLabour),
        )
      : undefined,
  );
  return useMemo(
    () => getLabourRate(earlierJob?.costLines ?? costLines, defaultRate),
    [earlierJob, costLines, defaultRate],
  );
}
