import type { CostLine } from '@/lib/jobs/cost-line';
import { getLabourRate, type LabourRate } from '@/lib/jobs/cost-line-form';
import { selectBusiness } from '@/store/business/business-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectJobsNewestFirst } from '@/store/jobs/job-selectors';

/**
 * The rate and unit that prefill a labour line: the job's own, or else the business default. With
 * no default, such as for someone who works by the day, it is that of the latest job.
 */
export function useLabourRate(costLines: CostLine[], currency: string): LabourRate {
  const business = useAppSelector(selectBusiness);
  const latestJob = useAppSelector((state) => selectJobsNewestFirst(state)[0]);
  const defaultRate = business.currency === currency ? business.defaultLabourRate : 0;
  const earlierLines =
    defaultRate === 0 && latestJob?.currency === currency ? latestJob.costLines : [];
  return getLabourRate([...costLines, ...earlierLines], defaultRate);
}
