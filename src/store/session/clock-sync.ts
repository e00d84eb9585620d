import type { Services } from '@/services/services';

import type { AppStore } from '../store-types';

import { setCurrentTime } from './session-slice';

const MINUTE_MS = 60_000;

/** Updates the store's time on each full minute, midnight included, and on foreground. */
export function startClockSync(store: AppStore, { clock, application }: Services): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateCurrentTime(): void {
    const currentTime = clock.getCurrentTime();
    store.dispatch(setCurrentTime(currentTime));
    clearTimeout(timer);
    timer = setTimeout(updateCurrentTime, MINUTE_MS - (currentTime.getTime() % MINUTE_MS));
  }

  updateCurrentTime();
  const unsubscribe = application.subscribeToForeground((isForeground) => {
    if (isForeground) updateCurrentTime();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
