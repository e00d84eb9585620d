import {
  addCalendarMonths,
  getCalendarMonth,
  listCalendarMonths,
  type CalendarMonth,
} from '../dates/calendar-month';
import type { CalendarDate } from '../field-schemas';
import type { Job } from '../jobs/job';
import { calculatePercentage, sumAmounts } from '../money/decimal';
import { listUnrecordedKinds, type Actuals } from '../pricing/actuals';

import { getJobOutcome } from './job-outcome';
import { calculateKindOverruns, type KindOverrun } from './kind-overruns';

const TOP_OVERRUN_COUNT = 5;

export type InsightsPeriod = 'allTime' | 'twelveMonths' | 'thisMonth';

export interface MonthTotals {
  month: CalendarMonth;
  revenue: number;
  actualProfit: number;
  jobCount: number;
}

interface JobOverrun {
  job: Job;
  overrunPct: number;
  overrunAmount: number;
}

export interface Insights {
  jobsWithActualsCount: number;
  revenue: number;
  /** Covers only the jobs with actuals. */
  actualProfit: number;
  averageOverrunPct: number | null;
  /** Covers every currency, since it adds no amounts. Null when no quote was decided. */
  winRatePct: number | null;
  /** Contiguous and ascending, ending with the current month. */
  months: MonthTotals[];
  kinds: KindOverrun[];
  /** In descending order of `overrunPct`. */
  topOverruns: JobOverrun[];
  jobsWithoutActuals: Job[];
  /** Jobs that have actuals, but none for a kind that they estimated. */
  jobsWithUnrecordedKind: Job[];
  /** Jobs completed in the period that are left out because of their currency. */
  otherCurrencyJobCount: number;
}

interface CompletedJob {
  job: Job;
  month: CalendarMonth;
  actuals: Actuals;
}

/** Returns null for a period with no start. */
function getFirstMonth(period: InsightsPeriod, currentMonth: CalendarMonth): CalendarMonth | null {
  if (period === 'allTime') return null;
  return period === 'twelveMonths' ? addCalendarMonths(currentMonth, -11) : currentMonth;
}

function isInPeriod(month: CalendarMonth, firstMonth: CalendarMonth | null): boolean {
  return firstMonth === null || month >= firstMonth;
}

function listCompletedJobs(
  jobs: readonly Job[],
  firstMonth: CalendarMonth | null,
  currentMonth: CalendarMonth,
): CompletedJob[] {
  const completedJobs = [];
  for (const job of jobs) {
    const { completedMonth, actuals } = getJobOutcome(job);
    if (completedMonth === null || !isInPeriod(completedMonth, firstMonth)) continue;
    // A clock change can date a job in a future month, for which the chart has no bar.
    const month = completedMonth > currentMonth ? currentMonth : completedMonth;
    completedJobs.push({ job, month, actuals });
  }
  return completedJobs;
}

function calculateWinRate(
  jobs: readonly Job[],
  firstMonth: CalendarMonth | null,
): Pick<Insights, 'winRatePct'> {
  let wonCount = 0;
  let decidedCount = 0;
  for (const job of jobs) {
    const { decision } = getJobOutcome(job);
    if (decision === null || !isInPeriod(decision.month, firstMonth)) continue;
    decidedCount += 1;
    if (decision.isWon) wonCount += 1;
  }
  return { winRatePct: calculatePercentage(wonCount, decidedCount) };
}

function calculateMonthTotals(
  completedJobs: CompletedJob[],
  firstMonth: CalendarMonth | null,
  currentMonth: CalendarMonth,
): MonthTotals[] {
  const jobsByMonth = new Map<CalendarMonth, CompletedJob[]>();
  for (const completedJob of completedJobs) {
    const monthJobs = jobsByMonth.get(completedJob.month) ?? [];
    monthJobs.push(completedJob);
    jobsByMonth.set(completedJob.month, monthJobs);
  }
  const earliestMonth = [...jobsByMonth.keys()].sort()[0] ?? currentMonth;
  return listCalendarMonths(firstMonth ?? earliestMonth, currentMonth).map((month) => {
    const monthJobs = jobsByMonth.get(month) ?? [];
    return {
      month,
      revenue: sumAmounts(monthJobs.map(({ job }) => job.chosenPrice)),
      // A job without actuals would count as pure profit.
      actualProfit: sumAmounts(
        monthJobs.map(({ actuals }) => (actuals.hasActuals ? actuals.actualProfit : 0)),
      ),
      jobCount: monthJobs.length,
    };
  });
}

/** Sorts only the candidates, not thousands of jobs. */
function findTopOverruns(overruns: JobOverrun[]): JobOverrun[] {
  let topOverruns: JobOverrun[] = [];
  for (const overrun of overruns) {
    if (overrun.overrunPct <= (topOverruns[TOP_OVERRUN_COUNT - 1]?.overrunPct ?? 0)) continue;
    topOverruns = [...topOverruns, overrun]
      .sort((first, second) => second.overrunPct - first.overrunPct)
      .slice(0, TOP_OVERRUN_COUNT);
  }
  return topOverruns;
}

function summarizeOverruns(
  completedJobs: CompletedJob[],
): Pick<Insights, 'averageOverrunPct' | 'topOverruns'> {
  const overruns: JobOverrun[] = [];
  for (const { job, actuals } of completedJobs) {
    const { overrunPct, overrunAmount } = actuals;
    if (overrunPct !== null) overruns.push({ job, overrunPct, overrunAmount });
  }
  const pctSum = overruns.reduce((sum, { overrunPct }) => sum + overrunPct, 0);
  return {
    averageOverrunPct: overruns.length === 0 ? null : pctSum / overruns.length,
    topOverruns: findTopOverruns(overruns),
  };
}

function hasUnrecordedKind({ actuals }: CompletedJob): boolean {
  return listUnrecordedKinds(actuals).length > 0;
}

export function calculateInsights(
  jobs: readonly Job[],
  { currency, period, today }: { currency: string; period: InsightsPeriod; today: CalendarDate },
): Insights {
  const currentMonth = getCalendarMonth(today);
  const firstMonth = getFirstMonth(period, currentMonth);
  const jobsInAnyCurrency = listCompletedJobs(jobs, firstMonth, currentMonth);
  const completedJobs = jobsInAnyCurrency.filter(({ job }) => job.currency === currency);
  const jobsWithActuals = completedJobs.filter(({ actuals }) => actuals.hasActuals);
  const months = calculateMonthTotals(completedJobs, firstMonth, currentMonth);
  return {
    jobsWithActualsCount: jobsWithActuals.length,
    revenue: sumAmounts(months.map(({ revenue }) => revenue)),
    actualProfit: sumAmounts(months.map(({ actualProfit }) => actualProfit)),
    ...summarizeOverruns(jobsWithActuals),
    ...calculateWinRate(jobs, firstMonth),
    months,
    kinds: calculateKindOverruns(jobsWithActuals.map(({ actuals }) => actuals)),
    jobsWithoutActuals: completedJobs
      .filter(({ actuals }) => !actuals.hasActuals)
      .map(({ job }) => job),
    jobsWithUnrecordedKind: jobsWithActuals.filter(hasUnrecordedKind).map(({ job }) => job),
    otherCurrencyJobCount: jobsInAnyCurrency.length - completedJobs.length,
  };
}
