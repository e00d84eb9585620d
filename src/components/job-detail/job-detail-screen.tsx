import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { Job } from '@/lib/jobs/job';
import { canRecordActuals, getPreviousStatus } from '@/lib/jobs/job-status';
import { selectIsJobLocked, selectIsPro } from '@/store/entitlement/entitlement-selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deleteJob } from '@/store/jobs/job-thunks';

import { useOperation } from '../common/use-operation';
import { LockedJobNotice } from '../paywall/locked-job-notice';
import { DueReminderNotice } from '../reminders/due-reminder-notice';
import { Button } from '../ui/button';
import { Columns } from '../ui/columns';
import { useConfirmation } from '../ui/confirm-provider';
import { IconButton } from '../ui/icon-button';
import { navigateBack } from '../ui/navigate-back';
import { ScreenBody } from '../ui/screen-body';
import { StackScreenLayout } from '../ui/stack-screen-layout';
import { TileButton } from '../ui/tile-button';
import { showToast } from '../ui/toast';

import { JobDetails } from './job-details';
import { JobFooter } from './job-footer';
import { JobHistory } from './job-history';
import { JobSummary } from './job-summary';
import { QuoteNotice } from './quote-notice';
import { StatusStepper } from './status-stepper';
import { useStatusChange } from './use-status-change';

export function JobDetailScreen({ job }: { job: Job }): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const isLocked = useAppSelector((state) => selectIsJobLocked(state, job.id));
  const isPro = useAppSelector(selectIsPro);
  const changeStatus = useStatusChange(job);
  const previousStatus = getPreviousStatus(job.status);

  function openQuote(): void {
    router.navigate(`/jobs/${job.id}/quote`);
  }

  const remove = useOperation('Job not deleted', async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${job.quoteRef}?`,
      message: `Its costs, quotes, history and reminder are deleted for good.${isPro || isLocked ? '' : ' This frees a slot.'}`,
      confirmLabel: 'Delete job',
      cancelLabel: 'Keep job',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteJob(job.id));
    navigateBack();
    showToast({ type: 'success', title: `${job.quoteRef} deleted` });
  });

  return (
    <StackScreenLayout
      title={job.quoteRef}
      actions={
        <>
          <IconButton
            icon={Copy}
            label="Duplicate job"
            onPress={() => router.navigate(`/jobs/new?copyOf=${job.id}`)}
          />
          <IconButton icon={Trash} label="Delete job" onPress={remove.run} />
        </>
      }
    >
      <ScreenBody footer={!isLocked && <JobFooter job={job} onStatusChange={changeStatus.run} />}>
        <JobSummary job={job} />
        {isLocked && <LockedJobNotice />}
        <QuoteNotice
          job={job}
          onRenew={isLocked ? undefined : () => changeStatus.run('draft', openQuote)}
        />
        <DueReminderNotice job={job} isLocked={isLocked} />
        <StatusStepper job={job} isLocked={isLocked} onSelect={changeStatus.run} />
        <Columns minColumnWidth={84} gap={8}>
          <TileButton
            isVertical
            icon={isLocked ? Eye : Pencil}
            label={isLocked ? 'View estimate' : 'Edit estimate'}
            onPress={() => router.navigate(`/jobs/${job.id}/edit`)}
          />
          <TileButton isVertical icon={FileText} label="Quote" onPress={openQuote} />
          <TileButton
            isVertical
            icon={ClipboardCheck}
            label={isLocked ? 'View actuals' : 'Record actuals'}
            isDisabled={!canRecordActuals(job)}
            onPress={() => router.navigate(`/jobs/${job.id}/actuals`)}
          />
        </Columns>
        <JobDetails job={job} isLocked={isLocked} />
        <JobHistory job={job} />
        {previousStatus && !isLocked && job.declinedAt === null && (
          <Button
            variant="link"
            label={`Move back to ${previousStatus}`}
            onPress={() => changeStatus.run(previousStatus)}
          />
        )}
      </ScreenBody>
    </StackScreenLayout>
  );
}
