import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { selectIsPro } from '@/store/entitlement/entitlement-selectors';
import { useAppStore } from '@/store/hooks';

import { openPaywall, type PaywallReason } from './paywall-reasons';

/** Returns a function that runs `action` on Pro, or else opens the paywall and runs it after a purchase. */
export function useProGate(reason: PaywallReason, action: () => void): () => void {
  const store = useAppStore();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (selectIsPro(store.getState())) pendingActionRef.current?.();
      pendingActionRef.current = null;
    }, [store]),
  );

  return () => {
    if (selectIsPro(store.getState())) return action();
    pendingActionRef.current = action;
    openPaywall(reason);
  };
}
