import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import type { Job } from '@/lib/jobs/job';

import { JobChoiceSheet } from '../common/job-choice-sheet';
import { Notice } from '../ui/notice';
import { useSheet } from '../ui/use-sheet';

interface IncompleteJobsNoticeProps {
  jobs: Job[];
  message: string;
  /** Labels the action and titles the list that it opens. */
  title: string;
}

/** Leads to the actuals of the jobs that make the figures incomplete. */
export function IncompleteJobsNotice({
  jobs,
  message,
  title,
}: IncompleteJobsNoticeProps): ReactElement | null {
  const sheet = useSheet();
  if (jobs.length === 0) return null;
  return (
    <>
      <Notice
        icon={CircleAlert}
        message={message}
        actions={[{ label: title, onPress: sheet.openSheet }]}
      />
      <JobChoiceSheet
        controller={sheet}
        title={title}
        jobs={jobs}
        onSelect={(job) => router.navigate(`/jobs/${job.id}/actuals`)}
      />
    </>
  );
}
