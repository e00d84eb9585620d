import { setCurrentTime } from '@/store/session/session-slice';

/** Stops the clock of a `createTestStore` result at `timestamp`, and tells its store. */
export function setStoreTime({ store, services }, timestamp) {
  services.clock.getCurrentTime = () => new Date(timestamp);
  store.dispatch(setCurrentTime(new Date(timestamp)));
}
