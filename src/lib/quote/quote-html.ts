import { clsx } from 'clsx';
import escapeHtml from 'escape-html';

import { formatLongDate } from '../dates/format-date';
import type { DeviceLocale } from '../locale/device-locale';
import { formatMoney } from '../money/format-money';
import { formatQuantity, formatRate } from '../numbers/format-number';

import { getPageWidthPixels } from './paper';
import { buildQuoteCss } from './quote-css';
import type { PaperSize, QuoteDocument, QuoteLine } from './quote-document';

interface RenderOptions {
  locale: DeviceLocale;
  paperSize: PaperSize;
  logoDataUri: string | null;
}

/** The iOS print renderer runs scripts, so the document itself forbids them and the network. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'";

/** A heading of more characters than this is set in a smaller size. */
const LONG_HEADING_LENGTH = 60;

/** Renders escaped `text` in its own writing direction, or nothing when it is empty. */
function renderText(tagName: string, text: string, className = ''): string {
  if (text === '') return '';
  const classAttribute = className === '' ? '' : ` class="${className}"`;
  return `<${tagName}${classAttribute} dir="auto">${escapeHtml(text)}</${tagName}>`;
}

/** Each line takes its own direction, or a phone number under an Arabic address would reverse. */
function renderParagraphs(text: string): string {
  if (text === '') return '';
  return text
    .split('\n')
    .map((line) => (line === '' ? '<br>' : renderText('p', line)))
    .join('');
}

function renderHeading(tagName: 'h1' | 'h2', text: string): string {
  return renderText(tagName, text, clsx({ long: text.length > LONG_HEADING_LENGTH }));
}

function renderAmount(
  tagName: 'td' | 'dd',
  amount: number,
  currency: string,
  locale: DeviceLocale,
): string {
  return `<${tagName} class="amount">${escapeHtml(formatMoney(amount, currency, locale))}</${tagName}>`;
}

function renderHeader(quote: QuoteDocument, logoDataUri: string | null): string {
  return `<header>
  ${logoDataUri === null ? '' : `<img class="logo" alt="" src="${escapeHtml(logoDataUri)}">`}
  <div class="business">
    ${renderHeading('h1', quote.businessName)}
    ${quote.businessContactLines.map((line) => renderText('p', line)).join('')}
  </div>
  <div class="reference">
    <p class="document-type">Quote</p>
    <p class="quote-ref">${escapeHtml(quote.quoteRef)}</p>
    ${quote.revision > 1 ? `<p class="label">Revision ${quote.revision}</p>` : ''}
  </div>
</header>`;
}

function renderDetails(quote: QuoteDocument, locale: DeviceLocale): string {
  return `<section class="details">
  <div class="client">
    <p class="label">Prepared for</p>
    ${renderText('p', quote.clientName, 'client-name')}
    ${renderParagraphs(quote.clientContact)}
  </div>
  <div class="date"><p class="label">Date</p><p>${formatLongDate(quote.issuedOn, locale)}</p></div>
  <div class="date"><p class="label">Valid until</p><p>${formatLongDate(quote.validUntil, locale)}</p></div>
</section>`;
}

function renderQuantityCell({ quantity, unit }: QuoteLine, locale: DeviceLocale): string {
  const text = quantity === null ? '' : `${formatQuantity(quantity, locale)} ${unit}`.trim();
  return `<td class="quantity">${renderText('span', text)}</td>`;
}

function renderLines({ lines, currency }: QuoteDocument, locale: DeviceLocale): string {
  const isItemized = lines.some(({ quantity }) => quantity !== null);
  const rows = lines.map(
    (line) => `<tr>
    <td dir="auto">${escapeHtml(line.description)}</td>
    ${isItemized ? renderQuantityCell(line, locale) : ''}
    ${renderAmount('td', line.amount, currency, locale)}
  </tr>`,
  );
  return `<table class="${clsx('lines', { itemized: isItemized })}">
  <thead><tr>
    <th>Description</th>
    ${isItemized ? '<th class="quantity">Quantity</th>' : ''}
    <th class="amount">Amount</th>
  </tr></thead>
  <tbody>${rows.join('')}</tbody>
</table>`;
}

function renderTotals(quote: QuoteDocument, locale: DeviceLocale): string {
  function renderRow(labelHtml: string, amount: number, isTotal = false): string {
    const amountHtml = renderAmount('dd', amount, quote.currency, locale);
    return `<div class="${clsx({ total: isTotal })}"><dt>${labelHtml}</dt>${amountHtml}</div>`;
  }

  const rows = [renderRow('Subtotal', quote.subtotal)];
  // A trader who is not registered for tax must not appear to charge it.
  if (quote.taxRatePct > 0) {
    const taxLabel = renderText('span', quote.taxLabel || 'Tax');
    rows.push(renderRow(`${taxLabel} at ${formatRate(quote.taxRatePct, locale)}`, quote.tax));
  }
  rows.push(renderRow('Total', quote.total, true));
  if (quote.deposit !== null) {
    const { depositPct, amount, balance } = quote.deposit;
    rows.push(
      renderRow(`Deposit of ${formatRate(depositPct, locale)}`, amount),
      renderRow('Balance', balance),
    );
  }
  return `<dl class="totals">${rows.join('')}</dl>`;
}

function renderTerms(terms: string): string {
  if (terms === '') return '';
  return `<section class="terms"><h3 class="label">Terms</h3>${renderParagraphs(terms)}</section>`;
}

/** Renders the self-contained HTML document that is both the preview and the source of the PDF. */
export function renderQuoteHtml(
  quote: QuoteDocument,
  { locale, paperSize, logoDataUri }: RenderOptions,
): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=${getPageWidthPixels(paperSize)}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>Quote ${escapeHtml(quote.quoteRef)}</title>
<style>${buildQuoteCss(paperSize)}</style>
</head>
<body>
${renderHeader(quote, logoDataUri)}
${renderDetails(quote, locale)}
${renderHeading('h2', quote.title)}
${renderParagraphs(quote.scope)}
${renderLines(quote, locale)}
${renderTotals(quote, locale)}
${renderTerms(quote.terms)}
<section class="acceptance"><p class="label">Accepted by</p><p class="label">Date</p></section>
</body>
</html>`;
}
