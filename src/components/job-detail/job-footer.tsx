import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getJobOutcome } from '@/lib/insights/job-outcome';
import type { Job, JobStatus } from '@/lib/jobs/job';
import { getNextStatus } from '@/lib/jobs/job-status';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/hooks';
import { setJobDeclined } from '@/store/jobs/status-thunks';

import { useOperation } from '../common/use-operation';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import type { ConfirmOptions } from '../ui/confirm-dialog';
import { useConfirmation } from '../ui/confirm-provider';

const DECLINE_PROMPT: ConfirmOptions = {
  title: 'Mark this quote as declined?',
  message: 'It leaves your pipeline and its reminder stops. You can reopen it later.',
  confirmLabel: 'Mark as declined',
};

const REOPEN_PROMPT: ConfirmOptions = {
  title: 'Reopen this quote?',
  message: 'It goes back into your pipeline as sent.',
  confirmLabel: 'Reopen quote',
};

interface JobFooterProps {
  job: Job;
  onStatusChange: (status: JobStatus) => void;
}

/** The job's next step. */
export function JobFooter({ job, onStatusChange }: JobFooterProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();
  const setDeclined = useOperation('Status not changed', async (isDeclined: boolean) => {
    if (!(await requestConfirmation(isDeclined ? DECLINE_PROMPT : REOPEN_PROMPT))) return;
    await dispatch(setJobDeclined(job.id, isDeclined));
    haptics.playFeedback('success');
  });

  const nextStatus = getNextStatus(job.status);
  if (job.declinedAt !== null)
    return <Button label="Reopen quote" onPress={() => setDeclined.run(false)} />;
  if (!nextStatus) {
    return (
      <Button
        label={getJobOutcome(job).actuals.hasActuals ? 'See what it cost' : 'Record what it cost'}
        onPress={() => router.navigate(`/jobs/${job.id}/actuals`)}
      />
    );
  }
  return (
    <ButtonRow>
      {job.status === 'sent' && (
        <Button variant="secondary" label="Declined" onPress={() => setDeclined.run(true)} />
      )}
      <Button label={`Mark as ${nextStatus}`} onPress={() => onStatusChange(nextStatus)} />
    </ButtonRow>
  );
}
