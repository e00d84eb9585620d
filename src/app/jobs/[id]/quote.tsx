import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JobLoader } from '@/components/common/job-loader';
import { QuoteScreen } from '@/components/quote/quote-screen';

export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';

export default function QuoteRoute(): ReactElement {
  const { id, revision } = useLocalSearchParams<{ id: string; revision?: string }>();
  return (
    <JobLoader jobId={id}>{(job) => <QuoteScreen job={job} revisionParam={revision} />}</JobLoader>
  );
}
