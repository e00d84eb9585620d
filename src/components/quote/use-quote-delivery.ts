import type { Job } from '@/lib/jobs/job';
import { DISCLAIMER } from '@/lib/notices';
import { getUserMessage, OperationError } from '@/lib/operation-error';
import type { QuoteDocument } from '@/lib/quote/quote-document';
import { useServices } from '@/services/services-context';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { selectPrefs } from '@/store/prefs/prefs-selectors';
import { updatePrefs } from '@/store/prefs/prefs-thunks';
import { printQuote, shareQuote } from '@/store/quote/quote-thunks';

import { useOperation, type Operation } from '../common/use-operation';
import { useConfirmation } from '../ui/confirm-provider';

function describeDeliveryError(error: unknown): string {
  return error instanceof OperationError
    ? getUserMessage(error)
    : 'The PDF could not be made or opened.';
}

/** Sharing and printing. The first of either shows the disclaimer. */
export function useQuoteDelivery(
  job: Job,
  quote: QuoteDocument,
  onShared: () => void,
): { share: Operation; print: Operation } {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { logger } = useServices();
  const requestConfirmation = useConfirmation();

  async function confirmDisclaimer(): Promise<boolean> {
    if (selectPrefs(store.getState()).isDisclaimerAcknowledged) return true;
    const isConfirmed = await requestConfirmation({
      title: 'Before you send your first quote',
      message: DISCLAIMER,
      confirmLabel: 'I understand',
      cancelLabel: 'Check the quote',
    });
    if (!isConfirmed) return false;
    // If this write fails, the notice shows again next time, which is no reason to stop the quote.
    await dispatch(updatePrefs({ isDisclaimerAcknowledged: true })).catch((error: unknown) =>
      logger.logError('acknowledgeDisclaimer', error),
    );
    return true;
  }

  const options = { canRetry: true, describeError: describeDeliveryError };
  const share = useOperation(
    'Quote not shared',
    async () => {
      if (!(await confirmDisclaimer())) return;
      await dispatch(shareQuote(job.id, quote));
      onShared();
    },
    options,
  );
  const print = useOperation(
    'Quote not printed',
    async () => {
      if (await confirmDisclaimer()) await dispatch(printQuote(job.id, quote));
    },
    options,
  );
  return { share, print };
}
