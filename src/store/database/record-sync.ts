import type { Services } from '@/services/services';

import type { AppStore } from '../store-types';

import { selectDatabase } from './database-selectors';

/**
 * Runs `sync` now, after each change to a job or client, and on each return to the foreground.
 * Runs never overlap, changes during a run cause one more, and none is part of the task that
 * saves. `sync` must not reject. Returns the function that stops it.
 */
export function startRecordSync(
  store: AppStore,
  { application, clock }: Services,
  sync: (isForeground: boolean) => Promise<void>,
): () => void {
  let observedDatabase = selectDatabase(store.getState());
  let isForeground = true;
  let isQueued = false;
  let isStopped = false;
  let previousRun = Promise.resolve();

  function queueRun(): void {
    if (isQueued) return;
    isQueued = true;
    previousRun = previousRun.then(async () => {
      await clock.yieldToEventLoop();
      isQueued = false;
      if (!isStopped) await sync(isForeground);
    });
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const { jobs, clients } = observedDatabase;
    observedDatabase = selectDatabase(store.getState());
    if (observedDatabase.jobs !== jobs || observedDatabase.clients !== clients) queueRun();
  });
  const unsubscribeFromForeground = application.subscribeToForeground((isNowForeground) => {
    isForeground = isNowForeground;
    if (isForeground) queueRun();
  });
  queueRun();

  return () => {
    isStopped = true;
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
