import { applySubscriptionStatus } from '@/lib/entitlement/entitlement';
import type { SubscriptionStatus } from '@/services/billing';

import { trackEvent } from '../analytics/track-event';
import { commitChanges } from '../database/database-thunks';
import type { AppThunk } from '../store-types';

import { selectEntitlement } from './entitlement-selectors';

function cacheEntitlement(status: SubscriptionStatus): AppThunk<Promise<void>> {
  return commitChanges((state, now) => ({
    entitlement: applySubscriptionStatus(selectEntitlement(state), status, now),
  }));
}

/** A failed check is logged and leaves the cached entitlement in force. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, clock, logger }) => {
    const initialEntitlement = selectEntitlement(getState());
    const startedAt = clock.getCurrentTime().toISOString();
    try {
      const status = await billing.getEntitlement();
      await dispatch(
        commitChanges((state) => {
          const entitlement = selectEntitlement(state);
          // A purchase or a later check committed after `startedAt` is newer than `status`.
          const isSuperseded =
            entitlement !== initialEntitlement && (entitlement.lastCheckedAt ?? '') >= startedAt;
          if (isSuperseded) return {};
          return { entitlement: applySubscriptionStatus(entitlement, status, startedAt) };
        }),
      );
    } catch (error) {
      logger.logError('refreshEntitlement', error);
    }
  };
}

/** Resolves to whether the user now has Pro. */
export function purchasePro(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { billing }) => {
    const status = await billing.purchase();
    await dispatch(cacheEntitlement(status));
    if (status.isPro) dispatch(trackEvent('proPurchased', {}));
    return status.isPro;
  };
}

/** Resolves to whether there was an active subscription to restore. */
export function restorePurchases(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { billing }) => {
    const status = await billing.restore();
    await dispatch(cacheEntitlement(status));
    return status.isPro;
  };
}
