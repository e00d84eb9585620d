import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewJobScreen } from '@/components/estimate/new-job-screen';

export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';

export default function NewJobRoute(): ReactElement {
  return <NewJobScreen params={useLocalSearchParams()} />;
}
