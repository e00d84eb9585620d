import { useNavigation } from 'expo-router';

import { OperationError } from '@/lib/operation-error';
import { BillingError, type BillingErrorCode } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { purchasePro, restorePurchases } from '@/store/entitlement/entitlement-thunks';
import { useAppDispatch } from '@/store/hooks';

import { useOperation, type Operation } from '../common/use-operation';
import { showToast } from '../ui/toast';

const BILLING_ERROR_MESSAGES: Record<BillingErrorCode, string> = {
  cancelled: 'You cancelled, so nothing was charged or changed.',
  network: 'The store could not be reached. Check your connection and try again.',
  unavailable: 'Purchases are not available in this version of Quotewright.',
};

function describeBillingError(error: unknown): string {
  if (error instanceof BillingError) return BILLING_ERROR_MESSAGES[error.code];
  if (error instanceof OperationError) {
    return 'The store answered, but your phone could not save it. Free up some storage space, then restore purchases.';
  }
  return 'The store reported a problem. Try again later.';
}

/** `onActivated` runs once a purchase or a restore has given the user Pro. */
export function useBilling(onActivated?: () => void): { purchase: Operation; restore: Operation } {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const options = { describeError: describeBillingError };

  function announceActivation(title: string): void {
    haptics.playFeedback('success');
    showToast({ type: 'success', title });
    // The user may have left during a slow request.
    if (navigation.isFocused()) onActivated?.();
  }

  const purchase = useOperation(
    'Purchase not completed',
    async () => {
      if (await dispatch(purchasePro())) return announceActivation('Welcome to Pro');
      showToast({
        type: 'info',
        title: 'Purchase not confirmed yet',
        message: 'Pro starts as soon as the store confirms it.',
      });
    },
    options,
  );
  const restore = useOperation(
    'Purchases not restored',
    async () => {
      if (await dispatch(restorePurchases())) return announceActivation('Pro restored');
      showToast({
        type: 'info',
        title: 'Nothing to restore',
        message: 'This store account has no active subscription.',
      });
    },
    options,
  );
  return { purchase, restore };
}
