import { useEffect, useRef, useState } from 'react';

import { getUserMessage } from '@/lib/operation-error';
import { useServices } from '@/services/services-context';

import { hideToastWithTitle, showToast } from '../ui/toast';

export interface Operation<Args extends unknown[] = []> {
  /** Ignored while an earlier call is pending, so a double tap acts once. */
  run: (...args: Args) => void;
  isPending: boolean;
}

interface OperationOptions {
  canRetry?: boolean;
  describeError?: (error: unknown) => string;
}

/** Runs a user action. A failure is logged and shown in a toast titled `failureTitle`. */
export function useOperation<Args extends unknown[] = []>(
  failureTitle: string,
  perform: (...args: Args) => Promise<unknown>,
  { canRetry = false, describeError = getUserMessage }: OperationOptions = {},
): Operation<Args> {
  const { logger, haptics } = useServices();
  const [isPending, setIsPending] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  // Retry must act on what the screen shows then, not on what it showed at the failure.
  const performRef = useRef(perform);
  useEffect(() => {
    performRef.current = perform;
  });

  async function runOperation(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    hideToastWithTitle(failureTitle);
    try {
      await performRef.current(...args);
    } catch (error) {
      logger.logError(failureTitle, error);
      haptics.playFeedback('error');
      showToast({
        type: 'error',
        title: failureTitle,
        message: describeError(error),
        action: canRetry
          ? { label: 'Retry', onPress: () => void runOperation(...args) }
          : undefined,
      });
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void runOperation(...args), isPending };
}
