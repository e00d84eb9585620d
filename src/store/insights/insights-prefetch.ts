import type { Services } from '@/services/services';

import { selectIsPro } from '../entitlement/entitlement-selectors';
import type { AppStore } from '../store-types';

import { prepareInsights } from './insights-thunks';

/** Leaves the first screen and the search index to finish first. */
const PREFETCH_DELAY_MS = 2_000;

/** Caches each job's outcome shortly after launch, so that Insights opens without waiting. */
export function startInsightsPrefetch(store: AppStore, { logger }: Services): () => void {
  const timer = setTimeout(() => {
    if (!selectIsPro(store.getState())) return;
    store
      .dispatch(prepareInsights())
      .catch((error: unknown) => logger.logError('prefetchInsights', error));
  }, PREFETCH_DELAY_MS);
  return () => clearTimeout(timer);
}
