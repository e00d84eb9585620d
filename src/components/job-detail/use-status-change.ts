import { router } from 'expo-router';

import { filterByPhase } from '@/lib/jobs/cost-line';
import type { Job, JobStatus } from '@/lib/jobs/job';
import { getNextStatus } from '@/lib/jobs/job-status';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/hooks';
import { changeJobStatus } from '@/store/jobs/status-thunks';

import { useOperation, type Operation } from '../common/use-operation';
import type { ConfirmOptions } from '../ui/confirm-dialog';
import { useConfirmation } from '../ui/confirm-provider';

const FORWARD_MESSAGES: Partial<Record<JobStatus, string>> = {
  sent: 'This fixes the price and keeps a copy of the quote as you sent it.',
  accepted: 'Your client has said yes. You can record actual costs from now on.',
  completed: 'It leaves your pipeline and counts as revenue.',
};

function getStatusPrompt(job: Job, status: JobStatus): ConfirmOptions {
  const forwardMessage = status === getNextStatus(job.status) && FORWARD_MESSAGES[status];
  return forwardMessage
    ? {
        title: `Mark ${job.quoteRef} as ${status}?`,
        message: forwardMessage,
        confirmLabel: `Mark as ${status}`,
        cancelLabel: 'Not yet',
      }
    : {
        title: `Move ${job.quoteRef} back to ${status}?`,
        message: 'Its costs, quotes and history are all kept.',
        confirmLabel: `Move back to ${status}`,
      };
}

/** Asks, then moves `job` one step. Completing a job without actuals offers to record them. */
export function useStatusChange(job: Job): Operation<[status: JobStatus, onChanged?: () => void]> {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();

  return useOperation('Status not changed', async (status: JobStatus, onChanged?: () => void) => {
    if (!(await requestConfirmation(getStatusPrompt(job, status)))) return;
    await dispatch(changeJobStatus(job.id, status));
    haptics.playFeedback('success');
    onChanged?.();
    if (status !== 'completed' || filterByPhase(job.costLines, 'actual').length > 0) return;

    const shouldRecordActuals = await requestConfirmation({
      title: 'Record what it really cost?',
      message: 'Add the hours and materials you used while they are fresh in your mind.',
      confirmLabel: 'Record actuals',
      cancelLabel: 'Later',
    });
    if (shouldRecordActuals) router.navigate(`/jobs/${job.id}/actuals`);
  });
}
