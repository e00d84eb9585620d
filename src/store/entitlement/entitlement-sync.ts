import type { Services } from '@/services/services';

import type { AppStore } from '../store-types';

import { refreshEntitlement } from './entitlement-thunks';

/** Checks the entitlement now and on each return to the foreground. */
export function startEntitlementSync(store: AppStore, { application }: Services): () => void {
  void store.dispatch(refreshEntitlement());
  return application.subscribeToForeground((isForeground) => {
    if (isForeground) void store.dispatch(refreshEntitlement());
  });
}
