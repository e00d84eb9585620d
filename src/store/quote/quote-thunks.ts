import { getPaperSize } from '@/lib/business/region-defaults';
import { isSameValue } from '@/lib/is-same-value';
import type { Job } from '@/lib/jobs/job';
import type { QuoteDocument, QuoteLayout } from '@/lib/quote/quote-document';
import { buildQuoteFileName } from '@/lib/quote/quote-file-name';
import { recordSentQuote } from '@/lib/quote/quote-revisions';

import { trackEvent } from '../analytics/track-event';
import { commitChanges } from '../database/database-thunks';
import { requireEditableJob, requireJob } from '../jobs/job-guards';
import { selectPrefs } from '../prefs/prefs-selectors';
import type { AppThunk } from '../store-types';

import { selectCurrentQuote, selectQuoteHtml } from './quote-selectors';

/** The layout also becomes the default for the next job. */
export function setQuoteLayout(jobId: string, quoteLayout: QuoteLayout): AppThunk<Promise<void>> {
  return commitChanges((state, now) => ({
    prefs: { ...selectPrefs(state), defaultQuoteLayout: quoteLayout, updatedAt: now },
    upserts: { jobs: [{ ...requireEditableJob(state, jobId), quoteLayout, updatedAt: now }] },
  }));
}

/**
 * Stores `quote` if it is a new revision of a sent job. It runs before the quote leaves the app,
 * which the system may kill in the background, and it is allowed on a locked job.
 */
function recordNewRevision(jobId: string, quote: QuoteDocument): AppThunk<Promise<void>> {
  return commitChanges((state, now) => {
    const job = requireJob(state, jobId);
    if (job.status === 'draft' || quote.revision <= job.quoteRevisions.length) return {};
    // The job may have changed while the PDF was rendering, or before a retry.
    const hasUnsharedChanges = !isSameValue(quote, selectCurrentQuote(state, job));
    const sentJob = { ...recordSentQuote(job, quote, now), hasUnsharedChanges, updatedAt: now };
    return { upserts: { jobs: [sentJob] } };
  });
}

function recordSharedDraft(jobId: string, quote: QuoteDocument): AppThunk<Promise<void>> {
  return commitChanges((state) => ({
    upserts: { jobs: [{ ...requireJob(state, jobId), sharedDraftQuote: quote }] },
  }));
}

function restoreRevisions({
  id,
  quoteRevisions,
  hasUnsharedChanges,
}: Job): AppThunk<Promise<void>> {
  return commitChanges((state, now) => {
    const job = requireJob(state, id);
    if (job.quoteRevisions === quoteRevisions) return {};
    return { upserts: { jobs: [{ ...job, quoteRevisions, hasUnsharedChanges, updatedAt: now }] } };
  });
}

/** Records what the client gets, then runs `deliver`. A new revision is withdrawn if it fails. */
function deliverQuote(
  jobId: string,
  quote: QuoteDocument,
  deliver: () => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { logger }) => {
    const previousJob = requireJob(getState(), jobId);
    if (previousJob.status === 'draft') {
      // A draft can be shared from a full phone; it is then dated on the day it is marked as sent.
      await dispatch(recordSharedDraft(jobId, quote)).catch((error: unknown) =>
        logger.logError('recordSharedDraft', error),
      );
      return deliver();
    }
    await dispatch(recordNewRevision(jobId, quote));
    try {
      await deliver();
    } catch (error) {
      await dispatch(restoreRevisions(previousJob));
      throw error;
    }
  };
}

/** Never changes the status, because the share sheet does not report a cancellation. */
export function shareQuote(jobId: string, quote: QuoteDocument): AppThunk<Promise<void>> {
  return async (dispatch, getState, { printer, files, locale }) => {
    const html = selectQuoteHtml(getState(), quote, locale);
    const uri = await printer.createPdf(html, getPaperSize(locale), buildQuoteFileName(quote));
    await dispatch(deliverQuote(jobId, quote, () => files.shareFile(uri, 'pdf')));
    dispatch(trackEvent('quoteShared', {}));
  };
}

export function printQuote(jobId: string, quote: QuoteDocument): AppThunk<Promise<void>> {
  return async (dispatch, getState, { printer, locale }) => {
    const html = selectQuoteHtml(getState(), quote, locale);
    await dispatch(deliverQuote(jobId, quote, () => printer.printHtml(html, getPaperSize(locale))));
  };
}
