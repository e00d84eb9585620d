import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JobLoader } from '@/components/common/job-loader';
import { JobDetailScreen } from '@/components/job-detail/job-detail-screen';

export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';

export default function JobRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JobLoader jobId={id}>{(job) => <JobDetailScreen key={job.id} job={job} />}</JobLoader>;
}
