import type { Client } from '@/lib/clients/client';
import type { CostKind } from '@/lib/jobs/cost-line';
import type { Job } from '@/lib/jobs/job';

export type SampleClient = Pick<Client, 'id' | 'name' | 'contact'>;

export type SampleCost = readonly [
  kind: CostKind,
  description: string,
  quantity: number,
  unit: string,
  unitCost: number,
];

/** A job described relative to the current time. `buildDatabase` derives its records. */
export interface SampleJob {
  id: string;
  title: string;
  client: SampleClient;
  scope: string;
  estimate: readonly SampleCost[];
  actuals?: readonly SampleCost[];
  /** Without it, the price is the suggested price. */
  customPrice?: number;
  createdDaysAgo: number;
  /** One entry for each move, to sent, accepted and completed. Its length gives the status. */
  statusChangeDaysAgo: number[];
  declinedDaysAgo?: number;
  /** Negative for a past date. */
  deadlineInDays?: number;
  reminder?: { inDays: number; message: string; done: boolean };
  overrides?: Partial<
    Pick<
      Job,
      | 'currency'
      | 'depositPct'
      | 'notes'
      | 'quoteLayout'
      | 'targetMarginPct'
      | 'taxLabel'
      | 'taxRatePct'
      | 'terms'
    >
  >;
}
