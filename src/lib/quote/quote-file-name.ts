import type { QuoteDocument } from './quote-document';

/** At up to 4 bytes per code point, this keeps the file name under the 255-byte limit. */
const MAX_CLIENT_NAME_CODE_POINTS = 54;

/** Characters reserved by a file system or by file URIs, and control and direction characters. */
const UNSAFE_CHARACTERS =
  /[/\\:*?"<>|#%[\]{}^`\u0000-\u001F\u007F-\u009F\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
/** Matches one code point only when it is an unpaired surrogate, which UTF-8 cannot encode. */
const UNPAIRED_SURROGATE = /^[\uD800-\uDFFF]$/;

function sanitizeClientName(clientName: string): string {
  const safeName = clientName.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  return Array.from(safeName)
    .filter((codePoint) => !UNPAIRED_SURROGATE.test(codePoint))
    .slice(0, MAX_CLIENT_NAME_CODE_POINTS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
}

/** Returns "Q-0007 Harbour Bakery.pdf", or "Q-0007 rev 2 Harbour Bakery.pdf" for a revision. */
export function buildQuoteFileName({
  quoteRef,
  revision,
  clientName,
}: Pick<QuoteDocument, 'quoteRef' | 'revision' | 'clientName'>): string {
  const reference = revision > 1 ? `${quoteRef} rev ${revision}` : quoteRef;
  const baseName = `${reference} ${sanitizeClientName(clientName)}`.trim();
  return `${baseName}.pdf`;
}
