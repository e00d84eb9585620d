import { createSelector } from '@reduxjs/toolkit';

import { getPaperSize } from '@/lib/business/region-defaults';
import type { Job } from '@/lib/jobs/job';
import type { DeviceLocale } from '@/lib/locale/device-locale';
import type { QuoteDocument } from '@/lib/quote/quote-document';
import { renderQuoteHtml } from '@/lib/quote/quote-html';
import { getCurrentQuote } from '@/lib/quote/quote-revisions';

import { selectBusiness, selectLogoDataUri } from '../business/business-selectors';
import { selectJobClient } from '../clients/client-selectors';
import { selectToday } from '../session/session-slice';
import type { RootState } from '../store-types';

export const selectCurrentQuote = createSelector(
  [(_state: RootState, job: Job) => job, selectJobClient, selectBusiness, selectToday],
  (job, client, business, today) => getCurrentQuote(job, { client, business, today }),
);

/** The one document behind the preview, the PDF and the print dialog. */
export const selectQuoteHtml = createSelector(
  [
    (_state: RootState, quote: QuoteDocument) => quote,
    (state: RootState, quote: QuoteDocument) => selectLogoDataUri(state, quote.logoId),
    (_state: RootState, _quote: QuoteDocument, locale: DeviceLocale) => locale,
  ],
  (quote, logoDataUri, locale) =>
    renderQuoteHtml(quote, { locale, paperSize: getPaperSize(locale), logoDataUri }),
);
