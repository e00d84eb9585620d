import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JobLoader } from '@/components/common/job-loader';
import { EditJobScreen } from '@/components/estimate/edit-job-screen';

export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';

export default function EditJobRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JobLoader jobId={id}>{(job) => <EditJobScreen key={job.id} job={job} />}</JobLoader>;
}
