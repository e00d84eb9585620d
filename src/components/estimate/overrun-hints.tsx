import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { createContingencyLine } from '@/lib/estimate/contingency';
import { calculateOverrunHints, type OverrunHint } from '@/lib/insights/overrun-hints';
import { COST_KIND_LABELS } from '@/lib/jobs/cost-labels';
import type { CostLine } from '@/lib/jobs/cost-line';
import { roundHalfUp } from '@/lib/money/decimal';
import { formatRate } from '@/lib/numbers/format-number';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectOverrunTrends } from '@/store/insights/insights-selectors';

import { useMoneyFormatter } from '../common/use-money-formatter';
import { useOperation } from '../common/use-operation';
import { Notice } from '../ui/notice';

interface OverrunHintsProps {
  costLines: CostLine[];
  chosenPrice: number;
  currency: string;
  onAddLine: (line: CostLine) => Promise<void>;
}

/** Warns about each kind of cost that recent jobs underestimated. It never changes a price itself. */
export function OverrunHints({ onAddLine, ...estimate }: OverrunHintsProps): ReactElement {
  const { locale, createId } = useServices();
  const formatAmount = useMoneyFormatter(estimate.currency);
  const trends = useAppSelector((state) => selectOverrunTrends(state, estimate.currency));
  const addAllowance = useOperation('Allowance not added', (hint: OverrunHint) =>
    onAddLine(createContingencyLine(hint, createId())),
  );

  function describeHint({ kind, overrunPct, jobCount, projectedProfit }: OverrunHint): string {
    const subject = kind === 'other' ? 'Other costs' : COST_KIND_LABELS[kind].plural;
    const outcome = `${projectedProfit < 0 ? 'loses' : 'makes'} ${formatAmount(Math.abs(projectedProfit))}`;
    return `${subject} ran ${formatRate(roundHalfUp(overrunPct, 1), locale)} over on your last ${jobCount} jobs. At that rate this job ${outcome}.`;
  }

  return (
    <>
      {calculateOverrunHints(trends, estimate).map((hint) => (
        <Notice
          key={hint.kind}
          icon={TrendingUp}
          message={describeHint(hint)}
          actions={[
            {
              label: `Add a ${formatAmount(hint.allowance)} allowance`,
              onPress: () => addAllowance.run(hint),
            },
          ]}
        />
      ))}
    </>
  );
}
