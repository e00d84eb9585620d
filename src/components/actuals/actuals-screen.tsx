import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { getJobOutcome } from '@/lib/insights/job-outcome';
import { getCostLineTitle } from '@/lib/jobs/cost-labels';
import { filterByPhase, type CostLine } from '@/lib/jobs/cost-line';
import type { Job } from '@/lib/jobs/job';
import { canRecordActuals } from '@/lib/jobs/job-status';
import { listUnrecordedKinds } from '@/lib/pricing/actuals';
import { selectIsJobLocked, selectIsPro } from '@/store/entitlement/entitlement-selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { removeActualLine, saveActualLine } from '@/store/jobs/actuals-thunks';

import { Tip } from '../common/tip';
import { useMoneyFormatter } from '../common/use-money-formatter';
import { useOperation } from '../common/use-operation';
import { CostLineList } from '../costs/cost-line-list';
import { CostLineSheet } from '../costs/cost-line-sheet';
import { useCostLineSheet } from '../costs/use-cost-line-sheet';
import { useLabourRate } from '../costs/use-labour-rate';
import { LockedJobNotice } from '../paywall/locked-job-notice';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { ScreenBody } from '../ui/screen-body';
import { Section } from '../ui/section';
import { StackScreenLayout } from '../ui/stack-screen-layout';
import { showToast } from '../ui/toast';

import { ActualsComparison } from './actuals-comparison';
import { ActualsTotals } from './actuals-totals';
import { UnrecordedKinds } from './unrecorded-kinds';

export function ActualsScreen({ job }: { job: Job }): ReactElement {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const isLocked = useAppSelector((state) => selectIsJobLocked(state, job.id));
  const labourRate = useLabourRate(job.costLines, job.currency);
  const formatAmount = useMoneyFormatter(job.currency);
  const costSheet = useCostLineSheet();

  const { currency } = job;
  const { actuals } = getJobOutcome(job);
  const isEditable = !isLocked && canRecordActuals(job);
  const unrecordedKinds = listUnrecordedKinds(actuals);
  const Summary = isPro ? ActualsComparison : ActualsTotals;

  const saveLine = (line: CostLine): Promise<void> => dispatch(saveActualLine(job.id, line));
  const undoRemoval = useOperation('Cost not restored', saveLine);
  const removeLine = useOperation('Cost not removed', async (line: CostLine) => {
    await dispatch(removeActualLine(job.id, line.id));
    const action = { label: 'Undo', onPress: () => undoRemoval.run(line) };
    showToast({ type: 'info', title: `Removed ${getCostLineTitle(line)}`, action });
  });

  return (
    <StackScreenLayout title="Actuals">
      <ScreenBody
        footer={
          isEditable && (
            <Button
              icon={Plus}
              label="Record a cost"
              onPress={() => costSheet.addLine(unrecordedKinds[0]?.kind ?? 'labour')}
            />
          )
        }
      >
        {isLocked && <LockedJobNotice />}
        {!isLocked && !canRecordActuals(job) && (
          <Notice
            icon={Info}
            message="You can record actuals once this job is marked as accepted."
          />
        )}
        {isEditable && (
          <Tip
            id="actuals"
            message="Record costs as you go, or all at the end. Each one you add helps you price the next job."
          />
        )}
        {actuals.hasActuals ? (
          <Summary actuals={actuals} currency={currency} />
        ) : (
          <EmptyState
            icon={ClipboardCheck}
            title="No costs recorded"
            message={`You estimated ${formatAmount(actuals.estimatedCost)} of costs for this job.`}
          />
        )}
        {isEditable && (
          <UnrecordedKinds jobId={job.id} kinds={unrecordedKinds} currency={currency} />
        )}
        {actuals.hasActuals && (
          <Section title="Recorded" amount={formatAmount(actuals.actualCost)}>
            <CostLineList
              costLines={filterByPhase(job.costLines, 'actual')}
              currency={currency}
              onLinePress={isEditable ? costSheet.editLine : undefined}
            />
          </Section>
        )}
      </ScreenBody>
      <CostLineSheet
        controller={costSheet}
        phase="actual"
        currency={currency}
        labourRate={labourRate}
        onSave={saveLine}
        onRemove={removeLine.run}
      />
    </StackScreenLayout>
  );
}
