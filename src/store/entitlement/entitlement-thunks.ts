import { trackEvent } from '../analytics/track-event';
import { commitChanges } from '../database/database-thunks';
import type { AppThunk } from '../store-types';

import { selectEntitlement } from './entitlement-selectors';

import type { SubscriptionStatus } from '@/services/billing';

function cacheEntitlement({ isPro, expiresAt }: SubscriptionStatus): AppThunk<Promise<void>> {
  return commitChanges((state, now) => ({
    entitlement: {
      isPro,
      // Billing may forget a lapsed subscription; the date still explains why jobs are locked.
      expiresAt: isPro ? expiresAt : (expiresAt ?? selectEntitlement(state).expiresAt),
      lastCheckedAt: now,
    },
  }));
}

/** A failed check is logged and leaves the cached entitlement in force. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, logger }) => {
    const cachedEntitlement = selectEntitlement(getState());
    try {
      const status = await billing.getEntitlement();
      // A purchase that finished during a slow check is newer than the check's result.
      if (selectEntitlement(getState()) === cachedEntitlement) {
        await dispatch(cacheEntitlement(status));
      }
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
