import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SearchScreen } from '@/components/jobs/search-screen';

export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';

export default function SearchRoute(): ReactElement {
  const { q } = useLocalSearchParams();
  return <SearchScreen queryParam={q} />;
}
