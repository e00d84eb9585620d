import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';

import { filterByPhase } from '@/lib/jobs/cost-line';
import type { Job } from '@/lib/jobs/job';
import { formatRate } from '@/lib/numbers/format-number';
import { calculateEstimate } from '@/lib/pricing/estimate';
import { useServices } from '@/services/services-context';
import { selectUnsavedForm } from '@/store/estimate/estimate-selectors';
import { useAppSelector } from '@/store/hooks';

import { useMoneyFormatter } from '../common/use-money-formatter';
import { CostLineList } from '../costs/cost-line-list';
import { LockedJobNotice } from '../paywall/locked-job-notice';
import { AmountRow } from '../ui/amount-row';
import { Footnote } from '../ui/footnote';
import { Group } from '../ui/group';
import { PageTitle } from '../ui/page-title';
import { ScreenBody } from '../ui/screen-body';
import { Section } from '../ui/section';
import { StackScreenLayout } from '../ui/stack-screen-layout';
import { Text } from '../ui/text';

import { ProfitRow } from './profit-row';

/** The read-only form of the editor. */
export function LockedEstimateScreen({ job }: { job: Job }): ReactElement {
  const { locale } = useServices();
  const hasUnsavedChanges = useAppSelector(
    (state) => selectUnsavedForm(state, job.id) !== undefined,
  );
  const formatAmount = useMoneyFormatter(job.currency);
  const estimate = calculateEstimate({ ...job, customPrice: job.chosenPrice });

  return (
    <StackScreenLayout isModal title={`Estimate ${job.quoteRef}`}>
      <ScreenBody>
        <LockedJobNotice />
        {hasUnsavedChanges && (
          <Footnote icon={FilePenLine}>
            Your unsaved changes are kept, and come back when this job is unlocked.
          </Footnote>
        )}
        <PageTitle>{job.title}</PageTitle>
        {job.scope !== '' && <Text color="textSecondary">{job.scope}</Text>}
        <Section title="Costs" amount={formatAmount(estimate.estimatedCost)}>
          <CostLineList
            costLines={filterByPhase(job.costLines, 'estimate')}
            currency={job.currency}
          />
        </Section>
        <Section title="Price">
          <Group>
            <AmountRow label="Target margin" amount={formatRate(job.targetMarginPct, locale)} />
            <AmountRow label="Your price" amount={formatAmount(estimate.chosenPrice)} />
            <ProfitRow estimate={estimate} currency={job.currency} />
            <AmountRow
              label={`${job.taxLabel} at ${formatRate(job.taxRatePct, locale)}`}
              amount={formatAmount(estimate.tax)}
            />
            <AmountRow label="Client total" amount={formatAmount(estimate.clientTotal)} />
          </Group>
        </Section>
      </ScreenBody>
    </StackScreenLayout>
  );
}
