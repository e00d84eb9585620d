import { isSentQuoteChanged } from '@/lib/estimate/apply-estimate';
import { createFormFromJob } from '@/lib/estimate/create-estimate-form';
import type { EstimateForm } from '@/lib/estimate/estimate-form';
import type { EstimateValues } from '@/lib/estimate/estimate-values';
import { isSameValue } from '@/lib/is-same-value';
import type { Job } from '@/lib/jobs/job';
import { calculateClientTotal } from '@/lib/pricing/estimate';
import { useServices } from '@/services/services-context';
import { selectJobClient } from '@/store/clients/client-selectors';
import { selectCanCreateJob } from '@/store/entitlement/entitlement-selectors';
import { useAppStore } from '@/store/hooks';

import { useMoneyFormatter } from '../common/use-money-formatter';
import { openPaywall } from '../paywall/paywall-reasons';
import type { ConfirmOptions } from '../ui/confirm-dialog';
import { useConfirmation } from '../ui/confirm-provider';

const OVERWRITE_PROMPT: ConfirmOptions = {
  title: 'Replace the newer changes?',
  message: 'This job was changed on another screen after you opened it here.',
  confirmLabel: 'Replace them',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns a function that asks whatever a save requires, and resolves to whether it may go ahead. */
export function useSaveConfirmation(
  job: Job | undefined,
  baselineForm: EstimateForm,
): (values: EstimateValues) => Promise<boolean> {
  const store = useAppStore();
  const { locale } = useServices();
  const requestConfirmation = useConfirmation();
  const formatAmount = useMoneyFormatter(baselineForm.currency);

  function getSentQuotePrompt(sentJob: Job, values: EstimateValues): ConfirmOptions {
    const oldTotal = formatAmount(calculateClientTotal(sentJob).clientTotal);
    const newTotal = formatAmount(calculateClientTotal(values).clientTotal);
    const totalChange =
      oldTotal === newTotal ? '' : `The client total goes from ${oldTotal} to ${newTotal}. `;
    return {
      title: 'Change a quote you have sent?',
      message: `${totalChange}Share it again afterwards, so your client has the new version.`,
      confirmLabel: 'Save changes',
      cancelLabel: 'Keep editing',
    };
  }

  return async (values) => {
    const state = store.getState();
    if (!job) {
      // Pro can lapse while the editor is open.
      const canCreateJob = selectCanCreateJob(state);
      if (!canCreateJob) openPaywall('jobLimit');
      return canCreateJob;
    }

    const client = selectJobClient(state, job);
    const isChangedElsewhere = !isSameValue(createFormFromJob(job, client, locale), baselineForm);
    if (isChangedElsewhere && !(await requestConfirmation(OVERWRITE_PROMPT))) return false;
    if (!isSentQuoteChanged(job, client, values)) return true;
    return requestConfirmation(getSentQuotePrompt(job, values));
  };
}
