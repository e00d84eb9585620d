import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ActualsScreen } from '@/components/actuals/actuals-screen';
import { JobLoader } from '@/components/common/job-loader';

export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';

export default function ActualsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JobLoader jobId={id}>{(job) => <ActualsScreen key={job.id} job={job} />}</JobLoader>;
}
