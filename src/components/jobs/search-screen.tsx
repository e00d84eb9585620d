import type { ReactElement } from 'react';

import { parseQueryParam, type LinkParam } from '@/lib/links/link-params';

import { LinkErrorNotice } from '../common/link-error-notice';
import { StackScreenLayout } from '../ui/stack-screen-layout';

import { JobList } from './job-list';

/** The results of a search from a link, the voice assistant or a shortcut. */
export function SearchScreen({ queryParam }: { queryParam: LinkParam }): ReactElement {
  const result = parseQueryParam(queryParam);
  const query = 'value' in result ? result.value : '';
  return (
    <StackScreenLayout title="Search">
      <JobList
        key={query}
        initialQuery={query}
        header={'error' in result && <LinkErrorNotice reasons={[result.error]} />}
      />
    </StackScreenLayout>
  );
}
