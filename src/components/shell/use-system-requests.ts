import { router } from 'expo-router';
import { useEffect } from 'react';

import { buildJobHref } from '@/lib/system-search/search-record';
import { useServices } from '@/services/services-context';

/** Opens what a notification, a search result, a shortcut or the voice assistant asks for. */
export function useSystemRequests(): void {
  const { systemSearch, notifications } = useServices();
  useEffect(
    () => systemSearch.subscribeToRequests((href) => router.navigate(href)),
    [systemSearch],
  );
  useEffect(
    () => notifications.subscribeToTaps((jobId) => router.navigate(buildJobHref(jobId))),
    [notifications],
  );
}
