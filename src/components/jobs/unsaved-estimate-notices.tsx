import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';

import type { EstimateForm } from '@/lib/estimate/estimate-form';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { selectUnsavedEstimates } from '@/store/estimate/estimate-selectors';
import { discardUnsavedEstimate } from '@/store/estimate/estimate-thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectJob } from '@/store/jobs/job-selectors';

import { useOperation } from '../common/use-operation';
import { useConfirmation } from '../ui/confirm-provider';
import { DISCARD_CHANGES_PROMPT } from '../ui/discard-changes-prompt';
import { Notice } from '../ui/notice';

function UnsavedEstimateNotice({ form: { jobId, title } }: { form: EstimateForm }): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const isStoredJob = useAppSelector((state) => selectJob(state, jobId) !== undefined);
  const subject = title.trim() === '' ? 'a new job' : `“${title.trim().slice(0, MAX_NAME_LENGTH)}”`;

  const discard = useOperation('Estimate not discarded', async () => {
    const isConfirmed = await requestConfirmation({
      ...DISCARD_CHANGES_PROMPT,
      cancelLabel: 'Keep them',
    });
    if (isConfirmed) await dispatch(discardUnsavedEstimate(jobId));
  });

  return (
    <Notice
      icon={FilePenLine}
      message={`You have unsaved changes to ${subject}.`}
      actions={[
        {
          label: 'Continue',
          onPress: () =>
            router.navigate(isStoredJob ? `/jobs/${jobId}/edit` : `/jobs/new?unsavedId=${jobId}`),
        },
        { label: 'Discard', onPress: discard.run },
      ]}
    />
  );
}

/** Offers to continue each estimate that was open when the app was killed. */
export function UnsavedEstimateNotices(): ReactElement {
  const unsavedEstimates = useAppSelector(selectUnsavedEstimates);
  return (
    <>
      {unsavedEstimates.map(({ id, form }) => (
        <UnsavedEstimateNotice key={id} form={form} />
      ))}
    </>
  );
}
